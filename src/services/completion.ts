import { listSubtasks, listSubtaskStates } from '@/db/subtaskRepository';
import { findTask } from '@/db/taskRepository';
import {
  buildOccurrence,
  buildSubtaskCompletion,
  buildTaskCompletion,
  canCheckOff,
  isParentDoneAfter,
} from '@/domain/completion';
import type { IsoDate, Timestamp } from '@/types/dates';
import type { Draft, RecordChange } from '@/types/records';
import type { TodoTarget } from '@/types/todos';

import type { ServiceContext } from './context';
import { readTodoStatus } from './todoRows';
import { type RecordWriter, writeRecords } from './writePath';

/** Sets a state and never toggles, so a repeated request changes nothing. */
export interface CompletionRequest extends TodoTarget {
  /** Present when the checkbox belongs to a sub-task. */
  subtaskId?: string;
  done: boolean;
}

/** Checks or unchecks a to-do or sub-task as of `completionTime`. A deleted target or future occurrence is ignored. */
export async function applyCompletion(
  { sql, now, today, saveRecords }: RecordWriter,
  request: CompletionRequest,
  completionTime: Timestamp = now,
): Promise<void> {
  const { taskId, occurrenceDate, subtaskId, done } = request;
  const task = await findTask(sql, taskId);
  if (!task || (done && !canCheckOff(occurrenceDate, today))) return;

  const wasDone = (await readTodoStatus(sql, { task, occurrenceDate })) === 'done';
  let isDone = done;
  const drafts: Draft[] = [];
  if (subtaskId) {
    const subtask = (await listSubtasks(sql, taskId)).find(({ id }) => id === subtaskId);
    if (!subtask) return;
    const siblings = (await listSubtaskStates(sql, [request])).map((state) => state.subtask);
    isDone = isParentDoneAfter({ id: subtaskId, done }, siblings, wasDone);
    drafts.push(buildSubtaskCompletion(subtask, occurrenceDate, done));
  }
  if (isDone !== wasDone) drafts.push(buildTaskCompletion(task, occurrenceDate, isDone ? completionTime : null));
  await saveRecords(drafts, completionTime);
}

export function setCompletion(context: ServiceContext, request: CompletionRequest): Promise<RecordChange[]> {
  return writeRecords(context, (writer) => applyCompletion(writer, request));
}

/** Skips the occurrence on `date`, or reopens it when `isSkipped` is false. */
export function setOccurrenceSkipped(
  context: ServiceContext,
  taskId: string,
  date: IsoDate,
  isSkipped: boolean,
): Promise<RecordChange[]> {
  return writeRecords(context, ({ saveRecords }) =>
    saveRecords([buildOccurrence(taskId, date, isSkipped ? 'skipped' : 'open')]),
  );
}

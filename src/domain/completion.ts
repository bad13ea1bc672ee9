import type { IsoDate, Timestamp } from '@/types/dates';
import type { Draft, Occurrence, Subtask, Task } from '@/types/records';
import type { TodoStatus, TodoSubtask } from '@/types/todos';

import { deriveOccurrenceId } from './ids';

/** A future occurrence can be skipped but not checked. A non-repeating task can be checked at any time. */
export function canCheckOff(occurrenceDate: IsoDate | null, today: IsoDate): boolean {
  return occurrenceDate === null || occurrenceDate <= today;
}

/** An open occurrence is stored as a tombstone, so that unchecking syncs. */
export function buildOccurrence(taskId: string, date: IsoDate, status: TodoStatus): Draft<Occurrence> {
  const id = deriveOccurrenceId(taskId, date);
  const isOpen = status === 'open';
  return { type: 'occurrence', id, taskId, date, status: isOpen ? 'done' : status, deleted: isOpen };
}

/** Returns the record that stores the completion of `task`. `completedAt` is `null` to reopen it. */
export function buildTaskCompletion(task: Task, occurrenceDate: IsoDate | null, completedAt: Timestamp | null): Draft {
  if (occurrenceDate === null) return { ...task, completedAt };
  return buildOccurrence(task.id, occurrenceDate, completedAt ? 'done' : 'open');
}

/** Returns the record that stores the completion of `subtask`. */
export function buildSubtaskCompletion(subtask: Subtask, occurrenceDate: IsoDate | null, done: boolean): Draft {
  if (occurrenceDate === null) return { ...subtask, done };
  const id = deriveOccurrenceId(subtask.id, occurrenceDate);
  return { type: 'subtaskOccurrence', id, subtaskId: subtask.id, date: occurrenceDate, deleted: !done };
}

/** Checking the last open sub-task completes the parent, and unchecking any sub-task reopens it. */
export function isParentDoneAfter(
  change: Pick<TodoSubtask, 'id' | 'done'>,
  subtasks: readonly TodoSubtask[],
  wasParentDone: boolean,
): boolean {
  return change.done && (wasParentDone || subtasks.every((subtask) => subtask.done || subtask.id === change.id));
}

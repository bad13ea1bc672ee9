import { PALETTE } from '@/constants/palette';
import { getStartOfDay } from '@/domain/dates';
import { createId, deriveOccurrenceId } from '@/domain/ids';
import { buildEmptyTask } from '@/domain/taskEdit';
import type { IsoDate, Timestamp } from '@/types/dates';
import type {
  Category,
  DataRecord,
  Occurrence,
  OccurrenceStatus,
  Subtask,
  SubtaskOccurrence,
  Task,
} from '@/types/records';

/** A Wednesday. It is the current date of every test that sets no other. */
export const TODAY: IsoDate = '2027-03-10';
/** A local time, so that `TODAY` holds in every time zone. */
export const NOW = `${TODAY}T09:41`;

const CREATED_AT: Timestamp = '2027-01-01T00:00:00.000Z';

function buildVersion(updatedAt: Timestamp): Pick<DataRecord, 'id' | 'updatedAt' | 'revisionId' | 'deleted'> {
  return { id: createId(), updatedAt, revisionId: createId(), deleted: false };
}

/** Returns the first instant of the local `date`. */
export function buildTimestamp(date: IsoDate): Timestamp {
  return getStartOfDay(date).toISOString();
}

export function buildCategory(fields: Partial<Category> = {}): Category {
  const { createdAt = CREATED_AT } = fields;
  const defaults = { name: 'Work', colorHex: PALETTE.Blue, sortOrder: 0, createdAt };
  return { type: 'category', ...buildVersion(createdAt), ...defaults, ...fields };
}

/** By default the task is open, due on `TODAY` and does not repeat. */
export function buildTask(fields: Partial<Task> = {}): Task {
  const { createdAt = CREATED_AT } = fields;
  const version = buildVersion(createdAt);
  const defaults = { title: 'Buy stamps', dueDate: TODAY, editedAt: createdAt, completionUpdatedAt: createdAt };
  return { ...buildEmptyTask(version.id, createdAt), ...version, ...defaults, ...fields };
}

export function buildSubtask(task: Task, fields: Partial<Subtask> = {}): Subtask {
  const times = { editedAt: task.createdAt, completionUpdatedAt: task.createdAt };
  const defaults = { taskId: task.id, title: 'Find the address', done: false, sortOrder: 0, ...times };
  return { type: 'subtask', ...buildVersion(task.createdAt), ...defaults, ...fields };
}

export function buildSubtasks(task: Task, titles: readonly string[]): Subtask[] {
  return titles.map((title, sortOrder) => buildSubtask(task, { title, sortOrder }));
}

export function buildOccurrences(task: Task, statuses: Record<IsoDate, OccurrenceStatus>): Occurrence[] {
  return Object.entries(statuses).map(([date, status]) => {
    const at = buildTimestamp(date);
    const id = deriveOccurrenceId(task.id, date);
    return { type: 'occurrence', ...buildVersion(at), id, taskId: task.id, date, status, at };
  });
}

export function buildSubtaskOccurrence(subtask: Subtask, date: IsoDate): SubtaskOccurrence {
  const at = buildTimestamp(date);
  const id = deriveOccurrenceId(subtask.id, date);
  return { type: 'subtaskOccurrence', ...buildVersion(at), id, subtaskId: subtask.id, date, at };
}

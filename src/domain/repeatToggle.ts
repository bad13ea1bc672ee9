import type { IsoDate, Timestamp } from '@/types/dates';
import type { Draft, Subtask, Task } from '@/types/records';
import type { Todo } from '@/types/todos';

import { buildOccurrence, buildSubtaskCompletion } from './completion';
import { toLocalDate } from './dates';
import { findNextOccurrence } from './recurrence';
import { addOccurrenceDate } from './scheduleChange';

/** Returns the records that move the checks of a non-repeating task to an occurrence, after `after` made it repeat. */
export function moveChecksToOccurrence(
  before: Task,
  after: Task,
  subtasks: readonly Subtask[],
  today: IsoDate,
): Draft[] {
  const wasDue = before.dueDate !== null && before.dueDate <= today;
  const doneDate = before.completedAt && (wasDue ? before.dueDate : toLocalDate(before.completedAt));
  const date = doneDate ?? findNextOccurrence(after, today);
  return [
    ...(doneDate ? [addOccurrenceDate(after, doneDate), buildOccurrence(after.id, doneDate, 'done')] : []),
    ...subtasks.filter((subtask) => subtask.done).map((subtask) => buildSubtaskCompletion(subtask, date, true)),
  ];
}

/**
 * Returns the records that set the checks of `task` after its repeat was turned off. A task that is due today takes
 * over those of today's `occurrence`. Any other starts open.
 */
export function moveChecksToTask(
  task: Task,
  subtasks: readonly Subtask[],
  occurrence: Pick<Todo, 'status' | 'subtasks'>,
  now: Timestamp,
): Draft[] {
  const today = toLocalDate(now);
  const isDueToday = task.dueDate === today;
  const doneIds = occurrence.subtasks.filter((subtask) => isDueToday && subtask.done).map((subtask) => subtask.id);
  const isDone = isDueToday && occurrence.status === 'done';
  return [
    ...(isDone ? [{ ...task, completedAt: now }, buildOccurrence(task.id, today, 'open')] : []),
    ...subtasks.map((subtask) => ({ ...subtask, done: doneIds.includes(subtask.id) })),
  ];
}

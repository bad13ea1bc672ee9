import type { ClockTime, IsoDate } from '@/types/dates';
import type { Task } from '@/types/records';
import type { SqlConnection } from '@/types/sql';

import { JSON_LIST, selectRecords } from './recordRepository';
import { HAS_SCHEDULE, IS_OPEN_NON_REPEATING } from './taskRepository';

/** Returns the first `limit` open, non-repeating tasks whose due time is after `time` on `date`. */
export function listTimedTasksAfter(
  sql: SqlConnection,
  date: IsoDate,
  time: ClockTime,
  limit: number,
): Promise<Task[]> {
  const clauses = `
    WHERE ${IS_OPEN_NON_REPEATING} AND dueTime IS NOT NULL AND (dueDate, dueTime) > (?, ?)
    ORDER BY dueDate, dueTime, createdAt, id LIMIT ?`;
  return selectRecords(sql, 'task', clauses, [date, time, limit]);
}

/** Returns the repeating tasks that have a due time, oldest first. */
export function listTimedRepeatingTasks(sql: SqlConnection): Promise<Task[]> {
  const clauses = `WHERE ${HAS_SCHEDULE} AND recurrence <> 'none' AND dueTime IS NOT NULL ORDER BY createdAt`;
  return selectRecords(sql, 'task', clauses);
}

/** Returns the tasks with `ids`, tombstones included. */
export function listTasksById(sql: SqlConnection, ids: readonly string[]): Promise<Task[]> {
  return selectRecords(sql, 'task', `WHERE id IN ${JSON_LIST}`, [JSON.stringify(ids)]);
}

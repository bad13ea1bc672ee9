import type { DateRange, IsoDate, Timestamp } from '@/types/dates';
import type { Task } from '@/types/records';
import type { SqlConnection } from '@/types/sql';

import { selectRecords } from './recordRepository';

// SQLite uses a partial index only for a query that repeats the condition of the index.
export const IS_NON_REPEATING = `deleted = 0 AND recurrence = 'none'`;
export const IS_OPEN_NON_REPEATING = `${IS_NON_REPEATING} AND completedAt IS NULL`;
export const HAS_SCHEDULE = `deleted = 0 AND (recurrence <> 'none' OR previousSchedules <> '[]')`;

export interface BacklogCounts {
  overdueCount: number;
  undatedCount: number;
}

/** Returns `undefined` for a missing or deleted task. */
export async function findTask(sql: SqlConnection, id: string): Promise<Task | undefined> {
  const [task] = await selectRecords(sql, 'task', 'WHERE id = ? AND deleted = 0', [id]);
  return task;
}

/** Returns the tasks that repeat or have repeated, oldest first. */
export function listScheduledTasks(sql: SqlConnection): Promise<Task[]> {
  return selectRecords(sql, 'task', `WHERE ${HAS_SCHEDULE} ORDER BY createdAt`);
}

/** Returns the non-repeating tasks that are due in `range`. */
export function listTasksDueIn(sql: SqlConnection, { startDate, endDate }: DateRange): Promise<Task[]> {
  return selectRecords(sql, 'task', `WHERE ${IS_NON_REPEATING} AND dueDate BETWEEN ? AND ?`, [startDate, endDate]);
}

/** Returns the overdue tasks, most recent first. A negative `limit` returns all. */
export function listOverdueTasks(sql: SqlConnection, today: IsoDate, limit = -1): Promise<Task[]> {
  const clauses = `WHERE ${IS_OPEN_NON_REPEATING} AND dueDate < ? ORDER BY dueDate DESC LIMIT ?`;
  return selectRecords(sql, 'task', clauses, [today, limit]);
}

/** Returns the tasks that were due before `today` and completed at or after `completedSince`. */
export function listTasksCompletedLate(sql: SqlConnection, today: IsoDate, completedSince: Timestamp): Promise<Task[]> {
  const clauses = `INDEXED BY taskByCompletion WHERE ${IS_NON_REPEATING} AND completedAt >= ? AND dueDate < ?`;
  return selectRecords(sql, 'task', clauses, [completedSince, today]);
}

export function listTasksInCategory(sql: SqlConnection, categoryId: string): Promise<Task[]> {
  return selectRecords(sql, 'task', 'WHERE deleted = 0 AND categoryId = ?', [categoryId]);
}

export async function countBacklog(sql: SqlConnection, today: IsoDate): Promise<BacklogCounts> {
  const [counts] = await sql.queryRows<BacklogCounts>(
    `SELECT (SELECT count(*) FROM task WHERE ${IS_OPEN_NON_REPEATING} AND dueDate < ?) AS overdueCount,
            (SELECT count(*) FROM task WHERE ${IS_OPEN_NON_REPEATING} AND dueDate IS NULL) AS undatedCount`,
    [today],
  );
  return counts ?? { overdueCount: 0, undatedCount: 0 };
}

import type { Progress } from '@/domain/stats';
import type { DateRange, IsoDate } from '@/types/dates';
import type { SqlConnection } from '@/types/sql';

import { HAS_SCHEDULE, IS_NON_REPEATING } from './taskRepository';

export interface CategoryTaskCounts {
  categoryId: string | null;
  taskCount: number;
  openCount: number;
}

/** Counts the non-repeating tasks due in `range`. A late completion counts on its due date. */
export function countProgressByCategory(
  sql: SqlConnection,
  { startDate, endDate }: DateRange,
): Promise<(Progress & { categoryId: string | null })[]> {
  return sql.queryRows(
    `SELECT categoryId, count(completedAt) AS doneCount, count(*) AS dueCount FROM task
     WHERE ${IS_NON_REPEATING} AND dueDate BETWEEN ? AND ? GROUP BY categoryId`,
    [startDate, endDate],
  );
}

/** Counts the completed non-repeating tasks of each due date in `range`. */
export async function countCompletionsByDate(
  sql: SqlConnection,
  { startDate, endDate }: DateRange,
): Promise<Record<IsoDate, number>> {
  const [row] = await sql.queryRows<{ counts: string }>(
    `SELECT json_group_object(dueDate, doneCount) AS counts FROM (
       SELECT dueDate, count(completedAt) AS doneCount FROM task
       WHERE ${IS_NON_REPEATING} AND dueDate BETWEEN ? AND ? GROUP BY dueDate HAVING doneCount > 0
     )`,
    [startDate, endDate],
  );
  return JSON.parse(row?.counts ?? '{}') as Record<IsoDate, number>;
}

export async function hasAnyCompletion(sql: SqlConnection): Promise<boolean> {
  const rows = await sql.queryRows(
    `SELECT 1 FROM task WHERE ${IS_NON_REPEATING} AND completedAt IS NOT NULL
     UNION ALL
     SELECT 1 FROM occurrence
     WHERE taskId IN (SELECT id FROM task WHERE ${HAS_SCHEDULE}) AND deleted = 0 AND status = 'done'
     LIMIT 1`,
  );
  return rows.length > 0;
}

/** A repeating task counts as open until its repeat ends. */
export function countTasksByCategory(sql: SqlConnection): Promise<CategoryTaskCounts[]> {
  return sql.queryRows(
    `SELECT categoryId, count(*) AS taskCount,
       sum(iif(recurrence = 'none', completedAt, repeatEndDate) IS NULL) AS openCount
     FROM task WHERE deleted = 0 GROUP BY categoryId`,
  );
}

import type { DateRange, IsoDate } from '@/types/dates';
import type { Task } from '@/types/records';
import type { SqlConnection } from '@/types/sql';

import { IS_NON_REPEATING } from './taskRepository';

export type TaskSummary = Pick<Task, 'title' | 'categoryId'> & { dueDate: IsoDate };

/** Returns what a month grid shows of the non-repeating tasks due in `range`. */
export function listTaskSummaries(sql: SqlConnection, { startDate, endDate }: DateRange): Promise<TaskSummary[]> {
  return sql.queryRows(
    `SELECT title, categoryId, dueDate FROM task WHERE ${IS_NON_REPEATING} AND dueDate BETWEEN ? AND ?
     ORDER BY dueDate, dueTime NULLS LAST, createdAt`,
    [startDate, endDate],
  );
}

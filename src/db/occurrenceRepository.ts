import { toDayNumber } from '@/domain/dates';
import { EMPTY_HISTORY } from '@/domain/streaks';
import type { DateRange, DayNumber } from '@/types/dates';
import type { OccurrenceStatus } from '@/types/records';
import type { SqlConnection } from '@/types/sql';
import type { History } from '@/types/todos';

/** Returns the history of one task. */
export type HistoryLookup = (taskId: string) => History;

function buildDaysSubquery(status: OccurrenceStatus): string {
  return `(SELECT json_group_array(dayNumber) FROM occurrence
           WHERE taskId = value AND deleted = 0 AND status = '${status}' AND dayNumber BETWEEN ?1 AND ?2)`;
}

function parseDays(json: string): Set<DayNumber> {
  return new Set(JSON.parse(json) as DayNumber[]);
}

/** Reads the done and skipped days of `tasks` in `range`, as one row per task. */
export async function readHistories(
  sql: SqlConnection,
  tasks: readonly { id: string }[],
  range: DateRange,
): Promise<HistoryLookup> {
  if (tasks.length === 0) return () => EMPTY_HISTORY;
  const taskIds = [...new Set(tasks.map((task) => task.id))];
  const rows = await sql.queryRows<{ taskId: string; done: string; skipped: string }>(
    `SELECT value AS taskId, ${buildDaysSubquery('done')} AS done, ${buildDaysSubquery('skipped')} AS skipped
     FROM json_each(?3)`,
    [toDayNumber(range.startDate), toDayNumber(range.endDate), JSON.stringify(taskIds)],
  );
  const histories = new Map(
    rows.map((row) => [row.taskId, { doneDays: parseDays(row.done), skippedDays: parseDays(row.skipped) }]),
  );
  return (taskId) => histories.get(taskId) ?? EMPTY_HISTORY;
}

import type { OpenTaskDate } from '@/domain/widgetSnapshot';
import type { IsoDate } from '@/types/dates';
import type { SqlConnection } from '@/types/sql';

import { IS_OPEN_NON_REPEATING } from './taskRepository';

/** Returns the open non-repeating tasks that are due before `date`. */
export function listOpenTaskDates(sql: SqlConnection, date: IsoDate): Promise<OpenTaskDate[]> {
  return sql.queryRows(`SELECT id, dueDate FROM task WHERE ${IS_OPEN_NON_REPEATING} AND dueDate < ? ORDER BY id`, [
    date,
  ]);
}

export async function readAppliedIntentIds(sql: SqlConnection): Promise<Set<string>> {
  const rows = await sql.queryRows<{ id: string }>('SELECT id FROM appliedIntent');
  return new Set(rows.map((row) => row.id));
}

/** An id is needed only while its intent file exists, so `ids` replaces the stored ones. */
export async function replaceAppliedIntentIds(sql: SqlConnection, ids: readonly string[]): Promise<void> {
  await sql.runStatement('DELETE FROM appliedIntent');
  await sql.runStatement('INSERT INTO appliedIntent (id) SELECT DISTINCT value FROM json_each(?)', [
    JSON.stringify(ids),
  ]);
}

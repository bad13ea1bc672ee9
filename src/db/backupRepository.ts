import type { RecordCounts } from '@/types/backup';
import type { DataRecord, RecordType } from '@/types/records';
import type { SqlConnection } from '@/types/sql';

import { RECORD_TYPES, selectRecords } from './recordRepository';

/** Counts the records of every type, tombstones included. */
export async function countStoredRecords(sql: SqlConnection): Promise<number> {
  const terms = RECORD_TYPES.map((type) => `(SELECT count(*) FROM ${type})`);
  const [row] = await sql.queryRows<{ count: number }>(`SELECT ${terms.join(' + ')} AS count`);
  return row?.count ?? 0;
}

/** Counts the categories and tasks that are not deleted. */
export async function countLiveRecords(sql: SqlConnection): Promise<Pick<RecordCounts, 'category' | 'task'>> {
  const [counts] = await sql.queryRows<Pick<RecordCounts, 'category' | 'task'>>(
    `SELECT (SELECT count(*) FROM category WHERE deleted = 0) AS category,
            (SELECT count(*) FROM task WHERE deleted = 0) AS task`,
  );
  return counts ?? { category: 0, task: 0 };
}

/** Returns up to `limit` records that follow `afterId` in id order, tombstones included. */
export function listRecordPage(
  sql: SqlConnection,
  type: RecordType,
  afterId: string,
  limit: number,
): Promise<DataRecord[]> {
  return selectRecords(sql, type, 'WHERE id > ? ORDER BY id LIMIT ?', [afterId, limit]);
}

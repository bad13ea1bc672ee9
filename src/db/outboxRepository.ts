import type { SqlConnection } from '@/types/sql';
import type { RecordKey, SyncRecord } from '@/types/sync';

import { RECORD_TYPES } from './recordRepository';

const SELECT_ENTRIES = 'SELECT value ->> 0, value ->> 1, value ->> 2 FROM json_each(?)';
const REPLACE_ENTRY = 'ON CONFLICT (id) DO UPDATE SET type = excluded.type, revisionId = excluded.revisionId';

function encodeEntries(records: readonly SyncRecord[]): string {
  return JSON.stringify(records.map((record) => [record.id, record.type, record.revisionId]));
}

function buildEnqueueStatement(selectEntries: string): string {
  return `INSERT INTO outbox (id, type, revisionId) ${selectEntries} WHERE true ${REPLACE_ENTRY}`;
}

/** Queues `records` for the next push. The outbox holds the latest revision of each id. */
export async function enqueueRecords(sql: SqlConnection, records: readonly SyncRecord[]): Promise<void> {
  await sql.runStatement(buildEnqueueStatement(SELECT_ENTRIES), [encodeEntries(records)]);
}

/** Queues every stored record and deletion marker. */
export async function enqueueAllRecords(sql: SqlConnection): Promise<void> {
  for (const type of [...RECORD_TYPES, 'deletionMarker']) {
    await sql.runStatement(buildEnqueueStatement(`SELECT id, '${type}', revisionId FROM ${type}`));
  }
}

/**
 * Dequeues exactly the versions in `records`, so that a write during a push stays queued.
 * `type` is compared too, because a marker has the revision of the record that it replaces.
 */
export async function dequeueRecords(sql: SqlConnection, records: readonly SyncRecord[]): Promise<void> {
  await sql.runStatement(`DELETE FROM outbox WHERE (id, type, revisionId) IN (${SELECT_ENTRIES})`, [
    encodeEntries(records),
  ]);
}

/** Parents come first: a device purges a child that arrives while it still holds a marker for the parent. */
export async function listQueuedKeys(sql: SqlConnection): Promise<RecordKey[]> {
  const keys = await sql.queryRows<RecordKey>(
    'SELECT id, coalesce(recordType, type) AS type FROM outbox LEFT JOIN deletionMarker USING (id)',
  );
  return RECORD_TYPES.flatMap((type) => keys.filter((key) => key.type === type));
}

export async function countQueuedRecords(sql: SqlConnection): Promise<number> {
  const [row] = await sql.queryRows<{ rowCount: number }>('SELECT count(*) AS rowCount FROM outbox');
  return row?.rowCount ?? 0;
}

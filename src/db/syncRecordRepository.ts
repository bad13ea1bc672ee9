import type { SqlConnection } from '@/types/sql';
import type { RecordKey, SyncRecord } from '@/types/sync';

import { findDeletionMarkers, removeDeletionMarkers, upsertDeletionMarkers } from './deletionMarkerRepository';
import { enqueueRecords } from './outboxRepository';
import { findRecords, RECORD_TYPES, upsertRecords } from './recordRepository';

/** Returns the stored record or deletion marker of each of `keys`, by id. */
export async function findSyncRecords(
  sql: SqlConnection,
  keys: readonly RecordKey[],
): Promise<Map<string, SyncRecord>> {
  const recordsById: Map<string, SyncRecord> = await findRecords(sql, keys);
  const missingIds = keys.map((key) => key.id).filter((id) => !recordsById.has(id));
  for (const marker of await findDeletionMarkers(sql, missingIds)) recordsById.set(marker.id, marker);
  return recordsById;
}

/** Replaces the stored record or marker of each id with its entry in `records`, and queues it for the next push. */
export async function storeSyncRecords(sql: SqlConnection, records: readonly SyncRecord[]): Promise<void> {
  if (records.length === 0) return;
  const markers = records.filter((record) => record.type === 'deletionMarker');
  const dataRecords = records.filter((record) => record.type !== 'deletionMarker');
  const dataRecordIds = dataRecords.map((record) => record.id);
  await upsertDeletionMarkers(sql, markers);
  await removeDeletionMarkers(sql, dataRecordIds);
  await upsertRecords(sql, dataRecords);
  await enqueueRecords(sql, records);
}

/** Whether any record or tombstone is stored. */
export async function hasStoredRecords(sql: SqlConnection): Promise<boolean> {
  const rows = await sql.queryRows(
    `${RECORD_TYPES.map((type) => `SELECT id FROM ${type}`).join(' UNION ALL ')} LIMIT 1`,
  );
  return rows.length > 0;
}

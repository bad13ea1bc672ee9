import { findSyncRecords, storeSyncRecords } from '@/db/syncRecordRepository';
import { mergeVersions } from '@/domain/merge';
import type { SqlConnection } from '@/types/sql';
import type { RecordKey, SyncRecord } from '@/types/sync';

function toRecordKey(record: SyncRecord): RecordKey {
  return record.type === 'deletionMarker' ? { type: record.recordType, id: record.id } : record;
}

/**
 * Merges `incomingRecords`, which may hold several versions of an id, inside the transaction of `sql`.
 * Stores, queues and returns the versions that changed. The caller notifies listeners after the commit.
 */
export async function mergeRecords(sql: SqlConnection, incomingRecords: readonly SyncRecord[]): Promise<SyncRecord[]> {
  const storedRecords = await findSyncRecords(sql, incomingRecords.map(toRecordKey));
  const changedRecords = new Map<string, SyncRecord>();
  for (const incoming of incomingRecords) {
    const current = changedRecords.get(incoming.id) ?? storedRecords.get(incoming.id);
    const merged = current ? mergeVersions(current, incoming) : incoming;
    if (merged !== current) changedRecords.set(merged.id, merged);
  }
  const records = [...changedRecords.values()];
  await storeSyncRecords(sql, records);
  return records;
}

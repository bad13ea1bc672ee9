import { TOMBSTONE_RETENTION_DAYS } from '@/constants/limits';
import { CHILD_TABLES, findTaskTombstones, listOrphans, listTombstonesBefore } from '@/db/purgeRepository';
import { storeSyncRecords } from '@/db/syncRecordRepository';
import { toDeletionMarker } from '@/domain/merge';
import type { DataRecord } from '@/types/records';
import type { SqlConnection } from '@/types/sql';

import type { ServiceContext } from './context';

const TOMBSTONE_RETENTION_MS = TOMBSTONE_RETENTION_DAYS * 24 * 60 * 60 * 1000;

/** Also purges the children of markers that arrived by sync, because the relay purges a task without its children. */
async function purgeRecords(
  { database, changes }: ServiceContext,
  listTombstones: (sql: SqlConnection) => Promise<DataRecord[]>,
): Promise<void> {
  let purgedCount = 0;
  await database.runWrite(async (sql) => {
    async function replaceWithMarkers(records: DataRecord[]): Promise<void> {
      await storeSyncRecords(sql, records.map(toDeletionMarker));
      purgedCount += records.length;
    }

    await replaceWithMarkers(await listTombstones(sql));
    for (const table of CHILD_TABLES) await replaceWithMarkers(await listOrphans(sql, table));
  });
  if (purgedCount > 0) changes.notifyListeners('local');
}

/** Replaces the deleted tasks among `taskIds`, their sub-tasks and their history with queued deletion markers. */
export function eraseTasks(context: ServiceContext, taskIds: readonly string[]): Promise<void> {
  return purgeRecords(context, (sql) => findTaskTombstones(sql, taskIds));
}

/** On a device that syncs, call this only after a complete pull: another device may have restored a task. */
export function purgeExpiredTombstones(context: ServiceContext): Promise<void> {
  const cutoff = new Date(context.adapters.clock.getNow().getTime() - TOMBSTONE_RETENTION_MS).toISOString();
  return purgeRecords(context, (sql) => listTombstonesBefore(sql, cutoff));
}

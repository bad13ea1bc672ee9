import { chunk } from 'es-toolkit/array';

import { BACKUP_BATCH_SIZE } from '@/constants/backup';
import { RECORD_TYPES } from '@/db/recordRepository';
import { findSyncRecords, storeSyncRecords } from '@/db/syncRecordRepository';
import { addToSummary, getParentId, planRestoreStep, type RecordState } from '@/domain/backup/restorePlan';
import type { Backup, ProgressListener, RestoreSummary } from '@/types/backup';
import type { Timestamp } from '@/types/dates';
import type { SqlConnection } from '@/types/sql';
import type { SyncRecord } from '@/types/sync';

import type { ServiceContext } from '../context';
import { syncOnce } from '../sync/syncOnce';

type BatchHandler = (versionsToStore: SyncRecord[], fraction: number) => Promise<void> | void;

/** Compares `backup` with the database in batches, parents before their children, and passes each to `handleBatch`. */
async function planRestore(
  sql: SqlConnection,
  backup: Backup,
  now: Timestamp,
  handleBatch: BatchHandler,
): Promise<RestoreSummary> {
  const orderedRecords = RECORD_TYPES.flatMap((type) => backup.records.filter((record) => record.type === type));
  const statesById = new Map<string | null, RecordState>();
  const summary: RestoreSummary = {};
  let plannedCount = 0;

  for (const batch of chunk(orderedRecords, BACKUP_BATCH_SIZE)) {
    const storedById = await findSyncRecords(sql, batch);
    const versionsToStore: SyncRecord[] = [];
    for (const fileRecord of batch) {
      const parentState = statesById.get(getParentId(fileRecord)) ?? 'live';
      const step = planRestoreStep({ fileRecord, stored: storedById.get(fileRecord.id), parentState, now });
      statesById.set(fileRecord.id, step.state);
      if (step.versionToStore) versionsToStore.push(step.versionToStore);
      if (step.effect) addToSummary(summary, step.effect, fileRecord.type);
    }
    plannedCount += batch.length;
    await handleBatch(versionsToStore, plannedCount / orderedRecords.length);
  }
  return summary;
}

/** Syncs if possible, then returns what `restoreBackup` would change. It stores nothing from `backup`. */
export async function previewRestore(
  context: ServiceContext,
  backup: Backup,
  onProgress?: ProgressListener,
): Promise<RestoreSummary> {
  onProgress?.({ phase: 'syncing', fraction: null });
  await syncOnce(context);
  const now = context.adapters.clock.getNow().toISOString();
  return context.database.runRead((sql) =>
    planRestore(sql, backup, now, (_versions, fraction) => onProgress?.({ phase: 'comparing', fraction })),
  );
}

/** Stores and queues `backup` in one transaction. It compares again, because the data may differ from the preview's. */
export async function restoreBackup(
  { adapters, database, changes }: ServiceContext,
  backup: Backup,
  onProgress?: ProgressListener,
): Promise<RestoreSummary> {
  onProgress?.({ phase: 'restoring', fraction: 0 });
  const summary = await database.runWrite((sql) =>
    planRestore(sql, backup, adapters.clock.getNow().toISOString(), async (versionsToStore, fraction) => {
      await storeSyncRecords(sql, versionsToStore);
      onProgress?.({ phase: 'restoring', fraction });
    }),
  );
  changes.notifyListeners('local');
  return summary;
}

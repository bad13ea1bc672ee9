import { throttle } from 'es-toolkit/function';

import type { PullResponse } from '@/api/generated/types.gen';
import { EpochMismatchError, pullPage } from '@/api/relayClient';
import { dequeueRecords, enqueueAllRecords } from '@/db/outboxRepository';
import { hasStoredRecords } from '@/db/syncRecordRepository';
import { readSyncCursor, writeSyncCursor } from '@/db/syncSettingRepository';
import { SyncError } from '@/domain/syncFailure';
import type { SqlConnection } from '@/types/sql';
import type { SyncCursor } from '@/types/sync';

import type { ServiceContext } from '../context';
import { mergeRecords } from '../mergeRecords';

/** Limits how often the open screen reloads during a pull of many pages. */
const NOTIFICATION_INTERVAL_MS = 1000;

/** Throws unless the device may join the epoch of `firstPage` without asking the user. */
async function checkEpochChange(
  { database }: ServiceContext,
  cursor: SyncCursor,
  firstPage: PullResponse,
): Promise<void> {
  const details = { unconfirmedEpoch: firstPage.epoch };
  if (firstPage.accountKey !== cursor.accountKey) throw new SyncError('accountChanged', details);
  if (cursor.wasCloudEmptied || (firstPage.records.length === 0 && (await database.runRead(hasStoredRecords)))) {
    await database.runWrite((sql) => writeSyncCursor(sql, { ...cursor, wasCloudEmptied: true }));
    throw new SyncError('cloudEmptied', details);
  }
}

async function pullNextPage(context: ServiceContext, confirmedEpoch: string | null): Promise<PullResponse> {
  const { relay } = context.adapters;
  const cursor = await context.database.runRead(readSyncCursor);
  try {
    return await pullPage(relay, cursor);
  } catch (error) {
    if (!cursor || !(error instanceof EpochMismatchError)) throw error;
    const firstPage = await pullPage(relay);
    if (firstPage.epoch !== confirmedEpoch) await checkEpochChange(context, cursor, firstPage);
    return firstPage;
  }
}

/** Returns whether any record changed. */
async function storePage(sql: SqlConnection, { records, accountKey, epoch, since }: PullResponse): Promise<boolean> {
  // The cloud of a new epoch may lack any record. Each page dequeues the versions that it proves to be there.
  if (epoch !== (await readSyncCursor(sql))?.epoch) await enqueueAllRecords(sql);
  const changedRecords = await mergeRecords(sql, records);
  await dequeueRecords(sql, records);
  await writeSyncCursor(sql, { accountKey, epoch, since });
  return changedRecords.length > 0;
}

/**
 * Merges every page after the stored cursor, and returns the epoch.
 * `confirmedEpoch` identifies the cloud copy that the user agreed to upload to.
 */
export async function pullChanges(context: ServiceContext, confirmedEpoch: string | null): Promise<string> {
  const notifyListeners = throttle(() => context.changes.notifyListeners('remote'), NOTIFICATION_INTERVAL_MS);
  try {
    for (;;) {
      const page = await pullNextPage(context, confirmedEpoch);
      if (await context.database.runWrite((sql) => storePage(sql, page))) notifyListeners();
      if (!page.hasMore) return page.epoch;
    }
  } finally {
    notifyListeners.flush();
    notifyListeners.cancel();
  }
}

import { countQueuedRecords } from '@/db/outboxRepository';
import { readLastSyncTime } from '@/db/syncSettingRepository';
import { getSyncState } from '@/domain/syncFailure';
import type { FailureCause, SyncStatus } from '@/types/sync';

import type { ServiceContext } from '../context';
import { getSyncRunner } from './syncRunner';

/** Returns `null` unless the last sync failed. */
export function getFailureCause(context: ServiceContext): FailureCause | null {
  return getSyncRunner(context).activity.getState().failure?.failureCause ?? null;
}

export function loadSyncStatus(context: ServiceContext): Promise<SyncStatus> {
  return context.database.runRead(async (sql) => {
    const [pendingCount, lastSyncAt = null] = await Promise.all([countQueuedRecords(sql), readLastSyncTime(sql)]);
    const { isSyncing, failure } = getSyncRunner(context).activity.getState();
    const failureCause = getFailureCause(context);
    return {
      syncState: isSyncing ? 'syncing' : getSyncState(failureCause),
      failureCause,
      unconfirmedEpoch: failure?.details.unconfirmedEpoch ?? null,
      lastSyncAt,
      pendingCount,
    };
  });
}

/** Calls `listener` when a sync starts or ends. Returns the function that unsubscribes. */
export function subscribeToSyncStatus(context: ServiceContext, listener: () => void): () => void {
  return getSyncRunner(context).activity.subscribe(listener);
}

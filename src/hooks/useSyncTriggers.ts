import { useEffect } from 'react';
import { AppState } from 'react-native';

import { isConfirmationCause } from '@/domain/syncFailure';
import type { ServiceContext } from '@/services/context';
import { startSyncScheduler } from '@/services/sync/syncScheduler';
import { getFailureCause, subscribeToSyncStatus } from '@/services/sync/syncStatus';

import { announceSyncFailure } from './announceSyncFailure';
import { useServices } from './useServices';

function scheduleSyncInForeground(context: ServiceContext): () => void {
  // iOS also mounts the app when it launches it for a background task.
  let scheduler = AppState.currentState === 'background' ? null : startSyncScheduler(context);
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') scheduler ??= startSyncScheduler(context);
    if (state === 'background') {
      scheduler?.flushPendingSync();
      scheduler?.stopScheduler();
      scheduler = null;
    }
  });
  return () => {
    subscription.remove();
    scheduler?.stopScheduler();
  };
}

/** Without this, sync could wait for a confirmation until the user happens to open Settings. */
function announceConfirmations(context: ServiceContext): () => void {
  let previousCause = getFailureCause(context);
  return subscribeToSyncStatus(context, () => {
    const cause = getFailureCause(context);
    if (cause !== previousCause && isConfirmationCause(cause)) announceSyncFailure(context);
    previousCause = cause;
  });
}

export function useSyncTriggers(): void {
  const context = useServices();
  useEffect(() => scheduleSyncInForeground(context), [context]);
  useEffect(() => announceConfirmations(context), [context]);
}

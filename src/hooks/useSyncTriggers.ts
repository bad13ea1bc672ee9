import { useEffect } from 'react';
import { AppState } from 'react-native';

import type { ServiceContext } from '@/services/context';
import { startSyncScheduler } from '@/services/sync/syncScheduler';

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

export function useSyncTriggers(): void {
  const context = useServices();
  useEffect(() => scheduleSyncInForeground(context), [context]);
}

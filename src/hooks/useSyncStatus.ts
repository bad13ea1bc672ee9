import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { loadSyncStatus, subscribeToSyncStatus } from '@/services/sync/syncStatus';
import type { SyncStatus } from '@/types/sync';

import { buildLocalQuery, refreshLocalQueries, useLocalQuery } from './useLocalQuery';
import { useServices } from './useServices';

const SYNC_STATUS_KEY = 'syncStatus';

/** Reads the status again when records change and when a sync starts or ends. */
export function useSyncStatus(): SyncStatus | undefined {
  const context = useServices();
  const queryClient = useQueryClient();
  useEffect(
    () => subscribeToSyncStatus(context, () => void refreshLocalQueries(queryClient, [SYNC_STATUS_KEY])),
    [context, queryClient],
  );
  return useLocalQuery(buildLocalQuery([SYNC_STATUS_KEY], () => loadSyncStatus(context)));
}

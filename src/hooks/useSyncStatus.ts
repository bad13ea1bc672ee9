import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { loadSyncStatus, subscribeToSyncStatus } from '@/services/sync/syncStatus';
import type { SyncStatus } from '@/types/sync';

import { buildLocalQuery, LOCAL_QUERY_KEY, useLocalQuery } from './useLocalQuery';
import { useServices } from './useServices';

const SYNC_STATUS_KEY = 'syncStatus';

/** Reads the status again when records change and when a sync starts or ends. */
export function useSyncStatus(): SyncStatus | undefined {
  const context = useServices();
  const queryClient = useQueryClient();
  useEffect(() => {
    const filters = { queryKey: [LOCAL_QUERY_KEY, SYNC_STATUS_KEY] };
    return subscribeToSyncStatus(
      context,
      () => void queryClient.cancelQueries(filters).then(() => queryClient.invalidateQueries(filters)),
    );
  }, [context, queryClient]);
  return useLocalQuery(buildLocalQuery([SYNC_STATUS_KEY], () => loadSyncStatus(context)));
}

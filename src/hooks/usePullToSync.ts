import { useState } from 'react';

import { syncOnce } from '@/services/sync/syncOnce';

import { useServices } from './useServices';
import { announceSyncFailure } from './useSyncAnnouncements';

/** Returns the props of a RefreshControl, or `undefined` when the build has no relay. */
export function usePullToSync(): { refreshing: boolean; onRefresh: () => void } | undefined {
  const context = useServices();
  const [refreshing, setRefreshing] = useState(false);

  async function runSync(): Promise<void> {
    setRefreshing(true);
    await syncOnce(context);
    setRefreshing(false);
    announceSyncFailure(context);
  }

  return context.adapters.relay.url === undefined ? undefined : { refreshing, onRefresh: () => void runSync() };
}

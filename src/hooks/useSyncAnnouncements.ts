import { router, usePathname } from 'expo-router';
import { useEffect } from 'react';

import { commonStrings } from '@/constants/strings/common';
import { getFailureStrings } from '@/constants/strings/sync';
import { isConfirmationCause } from '@/domain/syncFailure';
import type { ServiceContext } from '@/services/context';
import { getFailureCause, subscribeToSyncStatus } from '@/services/sync/syncStatus';
import { showSnackbar } from '@/store/snackbar';

import { useServices } from './useServices';

/** If the last sync failed, says so in a snackbar that leads to the explanation in Settings. */
export function announceSyncFailure(context: ServiceContext): void {
  const cause = getFailureCause(context);
  if (cause === null) return;
  showSnackbar({
    text: getFailureStrings(context.adapters.relay.identity.provider)[cause].title,
    action: { label: commonStrings.view, onPress: () => router.navigate('/settings') },
  });
}

/** Announces a sync that needs a confirmation, which would otherwise wait until the user happens to open Settings. */
export function useSyncAnnouncements(): void {
  const context = useServices();
  const isOnSettings = usePathname() === '/settings';
  useEffect(() => {
    if (isOnSettings) return;
    let previousCause = getFailureCause(context);
    return subscribeToSyncStatus(context, () => {
      const cause = getFailureCause(context);
      if (cause !== previousCause && isConfirmationCause(cause)) announceSyncFailure(context);
      previousCause = cause;
    });
  }, [context, isOnSettings]);
}

import { router } from 'expo-router';

import { commonStrings } from '@/constants/strings/common';
import { getFailureStrings } from '@/constants/strings/sync';
import type { ServiceContext } from '@/services/context';
import { getFailureCause } from '@/services/sync/syncStatus';
import { showSnackbar } from '@/store/snackbar';

/** If the last sync failed, says so in a snackbar that leads to the explanation in Settings. */
export function announceSyncFailure(context: ServiceContext): void {
  const cause = getFailureCause(context);
  if (cause === null) return;
  showSnackbar({
    text: getFailureStrings(context.adapters.relay.identity.provider)[cause].title,
    action: { label: commonStrings.view, onPress: () => router.navigate('/settings') },
  });
}

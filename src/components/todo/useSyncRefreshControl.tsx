import type { ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useColors } from '@/hooks/useColors';
import { usePullToSync } from '@/hooks/usePullToSync';

/** Returns the `refreshControl` of a list that syncs when it is pulled down. */
export function useSyncRefreshControl(): ReactElement<RefreshControlProps> | undefined {
  const { primary, secondaryText, surface } = useColors();
  const pullToSync = usePullToSync();
  return (
    pullToSync && (
      <RefreshControl {...pullToSync} tintColor={secondaryText} colors={[primary]} progressBackgroundColor={surface} />
    )
  );
}

import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { LOCAL_QUERY_KEY } from './useLocalQuery';
import { useServices } from './useServices';

/** Reads the focused screen's data again after each change of records. */
export function useQueryInvalidation(): void {
  const { changes } = useServices();
  const queryClient = useQueryClient();
  useEffect(() => {
    const filters = { queryKey: [LOCAL_QUERY_KEY] };
    // Invalidation alone does not restart a first read that is in progress, and its result may precede the change.
    return changes.subscribe(
      () => void queryClient.cancelQueries(filters).then(() => queryClient.invalidateQueries(filters)),
    );
  }, [changes, queryClient]);
}

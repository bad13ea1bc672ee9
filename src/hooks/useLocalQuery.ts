import {
  keepPreviousData,
  notifyManager,
  QueryCache,
  QueryClient,
  useQuery,
  type UseQueryOptions,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useState } from 'react';

import { commonStrings } from '@/constants/strings/common';
import { showSnackbar } from '@/store/snackbar';

/** The prefix of every query that reads SQLite. Each change of records invalidates it. */
const LOCAL_QUERY_KEY = 'local';

// By default React Query waits for a timer before it renders a result, which costs up to a frame.
notifyManager.setScheduler((notifyObservers) => void Promise.resolve().then(notifyObservers));

/** A failed refresh shows a message. A failed prefetch does not, because its screen reads again when it opens. */
export function createQueryClient(): QueryClient {
  const queryCache = new QueryCache({
    onError: (_error, query) => {
      if (query.state.data !== undefined) showSnackbar({ text: commonStrings.readFailed });
    },
  });
  return new QueryClient({ queryCache });
}

export function buildLocalQuery<Data>(key: unknown[], queryFn: () => Promise<Data>): UseQueryOptions<Data> {
  return { queryKey: [LOCAL_QUERY_KEY, ...key], queryFn, networkMode: 'always', staleTime: Infinity, retry: false };
}

/** Reads the focused queries under `key` again. Invalidation alone would not restart a first read in progress. */
export async function refreshLocalQueries(queryClient: QueryClient, key: unknown[] = []): Promise<void> {
  const filters = { queryKey: [LOCAL_QUERY_KEY, ...key] };
  await queryClient.cancelQueries(filters);
  await queryClient.invalidateQueries(filters);
}

export function waitForLocalQueries(queryClient: QueryClient): Promise<void> {
  return queryClient.refetchQueries({ queryKey: [LOCAL_QUERY_KEY], fetchStatus: 'fetching' }, { cancelRefetch: false });
}

/**
 * Returns `undefined` until the first result, and the previous result while a new key loads.
 * A screen that is not focused reads only once, if it was preloaded.
 * A failed first read of the focused screen reaches the error screen.
 */
export function useLocalQuery<Data>(options: UseQueryOptions<Data>): Data | undefined {
  const isFocused = useIsFocused();
  const [isPreloading, setIsPreloading] = useState(!isFocused);
  const { data, error, isPending, isLoadingError } = useQuery({
    ...options,
    subscribed: isFocused || isPreloading,
    placeholderData: keepPreviousData,
  });
  if (isPreloading && !isPending) setIsPreloading(false);
  // The `throwOnError` option would throw the cached error of a prefetch instead of reading again.
  if (isFocused && isLoadingError) throw error;
  return data;
}

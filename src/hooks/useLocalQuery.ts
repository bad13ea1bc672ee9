import { keepPreviousData, type QueryClient, useQuery, type UseQueryOptions } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useState } from 'react';

/** The prefix of every query that reads SQLite. Each change of records invalidates it. */
const LOCAL_QUERY_KEY = 'local';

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
  const { data } = useQuery({
    ...options,
    subscribed: isFocused || isPreloading,
    placeholderData: keepPreviousData,
    throwOnError: (_error, query) => isFocused && query.state.data === undefined,
  });
  if (isPreloading && data !== undefined) setIsPreloading(false);
  return data;
}

import { keepPreviousData, useQuery, type UseQueryOptions } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

/** The prefix of every query that reads SQLite. Each change of records invalidates it. */
export const LOCAL_QUERY_KEY = 'local';

export function buildLocalQuery<Data>(key: unknown[], queryFn: () => Promise<Data>): UseQueryOptions<Data> {
  return { queryKey: [LOCAL_QUERY_KEY, ...key], queryFn, networkMode: 'always', staleTime: Infinity, retry: false };
}

/**
 * Returns `undefined` until the first result, and the previous result while a new key loads.
 * A screen that is not focused reads nothing. A failed first read reaches the error screen.
 */
export function useLocalQuery<Data>(options: UseQueryOptions<Data>): Data | undefined {
  return useQuery({
    ...options,
    subscribed: useIsFocused(),
    placeholderData: keepPreviousData,
    throwOnError: (_error, query) => query.state.data === undefined,
  }).data;
}

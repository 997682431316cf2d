import { useIsFocused } from '@react-navigation/native';
import { notifyManager, useInfiniteQuery, useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback, useSyncExternalStore } from 'react';
import { useRuntime } from '../../contexts/RuntimeContext';

/** For a query that is too slow to repeat after each data change, and too large to keep cached. */
export const SINGLE_LOAD_OPTIONS = { staleTime: 'static', gcTime: 0, structuralSharing: false };

/**
 * Reads stored data with `loadData(runtime)`, and again after every change. A screen that is not
 * focused reloads when it regains focus. `options` are passed to useQuery.
 *
 * `loadData` must not write: a write reloads every query, this one included.
 */
export function useDataQuery(queryKey, loadData, options) {
  const runtime = useRuntime();
  const subscribed = useIsFocused();
  return useQuery({ queryKey, queryFn: () => loadData(runtime), subscribed, ...options });
}

/** Like useDataQuery, for data that initializes form state: it never returns a cached result. */
export function useFormQuery(queryKey, loadData) {
  const query = useDataQuery(queryKey, loadData, { subscribed: true });
  return query.isFetchedAfterMount ? query : { ...query, data: undefined };
}

/**
 * Like useDataQuery, for pages that `loadPage(runtime, cursor)` returns, each with its `nextCursor`.
 * Returns `[query, loadNextPage]`.
 */
export function usePagedQuery(queryKey, loadPage, options) {
  const runtime = useRuntime();
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => loadPage(runtime, pageParam),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    subscribed: useIsFocused(),
    ...options,
  });

  async function loadNextPage() {
    // fetchNextPage would either cancel a running reload or be dropped in its favor.
    const { hasNextPage } = query.isRefetching
      ? await query.refetch({ cancelRefetch: false })
      : query;
    if (hasNextPage) {
      await query.fetchNextPage({ cancelRefetch: false });
    }
  }

  return [query, loadNextPage];
}

// Matches the queries of the focused screen that hold earlier data because a refetch failed.
const FAILED_REFETCH_FILTER = {
  type: 'active',
  predicate: ({ state }) => state.status === 'error' && state.data !== undefined,
};

/** Returns `[hasFailedRefetch, retryRefetch]`. */
export function useFailedRefetch() {
  const queryClient = useQueryClient();
  const queryCache = queryClient.getQueryCache();
  const subscribeToCache = useCallback(
    (onChange) => queryCache.subscribe(notifyManager.batchCalls(onChange)),
    [queryCache],
  );
  const hasFailedRefetch = useSyncExternalStore(
    subscribeToCache,
    () => queryCache.findAll(FAILED_REFETCH_FILTER).length > 0,
  );
  return [hasFailedRefetch, () => queryClient.refetchQueries(FAILED_REFETCH_FILTER)];
}

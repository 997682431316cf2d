import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useRuntime } from '../../contexts/RuntimeContext';

/**
 * Reads stored data with `loadData(runtime)`, and again after every change. A screen that is not
 * focused reloads when it regains focus. `options` are passed to useQuery.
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

import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useRuntime } from '../contexts/RuntimeContext';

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

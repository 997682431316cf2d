import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useRuntime } from '../contexts/RuntimeContext';
import { getTimelinePage } from '../storage/timeline';

const selectEntries = (data) => data.pages.flatMap((page) => page.entries);

/** Returns the infinite query whose `data` is the loaded Timeline entries, newest first. */
export function useTimelineQuery() {
  const { database } = useRuntime();
  return useInfiniteQuery({
    queryKey: ['timeline'],
    queryFn: ({ pageParam }) => getTimelinePage(database, pageParam),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: selectEntries,
    subscribed: useIsFocused(),
  });
}

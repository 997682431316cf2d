import { useInfiniteQuery } from '@tanstack/react-query';
import { useRuntime } from '../contexts/RuntimeContext';
import { listAddableItems } from '../services/addReportItems';
import { getActivities } from '../storage/activities';
import { getCards } from '../storage/cards';

const PAGE_SIZE = 40;
const ENTITY_LOADERS = { card: getCards, activity: getActivities };

const selectData = ({ pages }) => ({
  items: pages[0].remainingItems,
  entities: pages.flatMap((page) => page.entities),
});

/**
 * Returns the infinite query for listAddableItems. Its `data` has all `items`, and the `entities`,
 * cards or activities, of the pages loaded so far.
 */
export function useAddableItemsQuery(request) {
  const runtime = useRuntime();

  async function loadPage({ pageParam }) {
    const remainingItems = pageParam ?? (await listAddableItems(runtime, request));
    const ids = remainingItems.slice(0, PAGE_SIZE).map((item) => item.itemId);
    const entities = await ENTITY_LOADERS[request.itemType](runtime.database, ids);
    return { remainingItems, entities };
  }

  return useInfiniteQuery({
    queryKey: ['addableItems', request],
    queryFn: loadPage,
    initialPageParam: null,
    getNextPageParam: ({ remainingItems }) =>
      remainingItems.length > PAGE_SIZE ? remainingItems.slice(PAGE_SIZE) : null,
    select: selectData,
    // Comparing 20,000 items with their previous version would cost more than rendering.
    structuralSharing: false,
    // A cached list would offer the items that were just added.
    gcTime: 0,
  });
}

import { listAddableItems } from '../services/addReportItems';
import { getActivities } from '../storage/activities';
import { getCards } from '../storage/cards';
import { usePagedQuery } from './usePagedQuery';

const PAGE_SIZE = 40;
const ENTITY_LOADERS = { card: getCards, activity: getActivities };

const selectData = ({ pages }) => ({
  items: pages[0].remainingItems,
  entities: pages.flatMap((page) => page.entities),
});

/**
 * Returns `[query, loadNextPage]` for listAddableItems. The query's data has all `items`, and the
 * `entities`, cards or activities, of the pages loaded so far.
 */
export function useAddableItemsQuery(request) {
  async function loadPage(runtime, cursor) {
    const remainingItems = cursor ?? (await listAddableItems(runtime, request));
    const ids = remainingItems.slice(0, PAGE_SIZE).map((item) => item.itemId);
    const entities = await ENTITY_LOADERS[request.itemType](runtime.database, ids);
    const nextCursor = remainingItems.length > PAGE_SIZE ? remainingItems.slice(PAGE_SIZE) : null;
    return { remainingItems, entities, nextCursor };
  }

  return usePagedQuery(['addableItems', request], loadPage, {
    select: selectData,
    // Comparing 20,000 items with their previous version would cost more than rendering.
    structuralSharing: false,
    // A cached list would offer the items that were just added.
    gcTime: 0,
  });
}

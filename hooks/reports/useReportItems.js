import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { listAddableItems } from '../../services/reports/addReportItems';
import { getActivities } from '../../storage/activities';
import { getCards } from '../../storage/cards';
import { listReportItemRows, replaceReportItems } from '../../storage/reportItems';
import { useAutoSave } from '../ui/useAutoSave';
import { useBlurListener } from '../ui/useBlurListener';
import { useDataQuery, usePagedQuery } from '../ui/useDataQuery';

/** Returns the query for the item rows of `reportId`, in report order. */
export function useReportItemsQuery(reportId) {
  return useDataQuery(getQueryKey(reportId), ({ database }) =>
    listReportItemRows(database, reportId),
  );
}

/**
 * Returns the `query` and the `items` of `reportId`, and `changeItems(nextItems, message)`, which
 * shows and saves them at once. With a `message`, `undoableChange` is `{ message, undoChange }` until
 * the next change.
 */
export function useReportItems(reportId) {
  const queryClient = useQueryClient();
  const query = useReportItemsQuery(reportId);
  const autoSave = useAutoSave(async ({ database, dataChanges }, fields) => {
    await replaceReportItems(database, reportId, fields.items);
    // A dropped row must not return to its old index while the query reloads.
    queryClient.setQueryData(getQueryKey(reportId), fields.items);
    dataChanges.emit();
  });
  const [undoableChange, setUndoableChange] = useState(null);
  const items = autoSave.edits.items ?? query.data;

  // Another screen can add or delete items, which restoring an older list would reverse.
  useBlurListener(() => {
    setUndoableChange(null);
    autoSave.clearSavedEdits();
  });

  async function changeItems(nextItems, message) {
    setUndoableChange(message ? { message, undoChange: () => changeItems(items) } : null);
    await autoSave.changeFields({ items: nextItems });
    autoSave.clearSavedEdits();
  }

  return { query, items, changeItems, undoableChange, errorMessage: autoSave.errorMessage };
}

function getQueryKey(reportId) {
  return ['reportItems', reportId];
}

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

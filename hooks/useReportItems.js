import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useRuntime } from '../contexts/RuntimeContext';
import { listReportItemSummaries } from '../storage/itemSummaries';
import { replaceReportItems } from '../storage/reportItems';
import { useBlurListener } from './useBlurListener';
import { useDataQuery } from './useDataQuery';

/** Returns the query for the item summaries of `reportId`, in report order. */
export function useReportItemsQuery(reportId) {
  return useDataQuery(getQueryKey(reportId), ({ database }) =>
    listReportItemSummaries(database, reportId),
  );
}

/**
 * Returns the `query` and the `items` of `reportId`, and `changeItems(nextItems, message)`, which
 * shows and saves them at once. With a `message`, `undoableChange` is `{ message, undoChange }` until
 * the next change.
 */
export function useReportItems(reportId) {
  const { database, backgroundErrors, dataChanges } = useRuntime();
  const queryClient = useQueryClient();
  const query = useReportItemsQuery(reportId);
  // A dropped row must not return to its old index while the write or an older read is pending.
  const [unsavedItems, setUnsavedItems] = useState(null);
  const [undoableChange, setUndoableChange] = useState(null);
  const items = unsavedItems ?? query.data;

  // Another screen can add or delete items, which restoring an older list would reverse.
  useBlurListener(() => setUndoableChange(null));

  async function changeItems(nextItems, message) {
    setUnsavedItems(nextItems);
    setUndoableChange(message ? { message, undoChange: () => changeItems(items) } : null);
    try {
      await replaceReportItems(database, reportId, nextItems);
      queryClient.setQueryData(getQueryKey(reportId), nextItems);
    } catch (error) {
      backgroundErrors.emit(error);
      setUndoableChange(null);
    }
    setUnsavedItems((latestItems) => (latestItems === nextItems ? null : latestItems));
    dataChanges.emit();
  }

  return { query, items, changeItems, undoableChange };
}

function getQueryKey(reportId) {
  return ['reportItems', reportId];
}

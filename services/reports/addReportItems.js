import { sortItemsByTime } from '../../models/reports/reportItems';
import { listActivityIds } from '../../storage/activities';
import { listCardIds } from '../../storage/cards';
import {
  getItemRows,
  appendReportItems,
  clearPristineFlag,
  excludeReportItems,
} from '../../storage/reportItems';

/**
 * Returns the `{ itemType, itemId }` items of `itemType` that `reportId` does not hold, newest
 * first. `filter` applies to cards.
 */
export async function listAddableItems({ database }, { reportId, itemType, filter }) {
  const ids =
    itemType === 'card'
      ? (await listCardIds(database, filter)).reverse()
      : await listActivityIds(database);
  const items = ids.map((itemId) => ({ itemType, itemId }));
  return excludeReportItems(database, reportId, items);
}

/** Appends those of `items` that `reportId` does not hold, oldest first, and returns them. */
export function addReportItems({ database }, reportId, items) {
  return database.runTransaction(async (transaction) => {
    const newItems = await excludeReportItems(transaction, reportId, items);
    const addedItems = sortItemsByTime(await getItemRows(transaction, newItems));
    await appendReportItems(transaction, reportId, addedItems);
    await clearPristineFlag(transaction, reportId);
    return addedItems;
  });
}

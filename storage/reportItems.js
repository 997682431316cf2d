import { getItemKey } from '../models/reportItems';

/** Returns the `{ itemType, itemId, sortOrder }` items of `reportId`, numbered from 1. */
export function listReportItems(database, reportId) {
  return database.getRows(
    `SELECT iif(cardId IS NULL, 'activity', 'card') AS itemType,
       coalesce(cardId, activityId) AS itemId,
       row_number() OVER (ORDER BY sortKey) AS sortOrder
     FROM report_items WHERE reportId = ? ORDER BY sortKey`,
    [reportId],
  );
}

/** Returns those of `items` that `reportId` does not hold. */
export async function excludeReportItems(database, reportId, items) {
  const reportKeys = new Set((await listReportItems(database, reportId)).map(getItemKey));
  return items.filter((item) => !reportKeys.has(getItemKey(item)));
}

/** Appends each `{ itemType, itemId }` of `items` that `reportId` does not hold yet. */
export async function appendReportItems(database, reportId, items) {
  await database.runStatement(
    `INSERT OR IGNORE INTO report_items (reportId, cardId, activityId, sortKey)
     SELECT ?1, value ->> 'card', value ->> 'activity',
       key + (SELECT coalesce(max(sortKey) + 1, 0) FROM report_items WHERE reportId = ?1)
     FROM json_each(?2)`,
    [reportId, encodeItems(items)],
  );
}

/** Makes `items`, in that order, the only items of `reportId`. */
export function replaceReportItems(database, reportId, items) {
  return database.runTransaction(async (transaction) => {
    await transaction.runStatement('DELETE FROM report_items WHERE reportId = ?', [reportId]);
    await appendReportItems(transaction, reportId, items);
  });
}

/** Returns `items` as a `json_each` parameter, each as `{ card: id }` or `{ activity: id }`. */
export function encodeItems(items) {
  return items.map(({ itemType, itemId }) => ({ [itemType]: itemId }));
}

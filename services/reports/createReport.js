import { v4 as createUuid } from 'uuid';
import { getLocalDate } from '../../models/captureTime';
import { sortItemsByTime, proposeItems, proposeTitle } from '../../models/reports/reportItems';
import { countOtherDayCards } from '../../storage/cards';
import { getItemRows, listDayItemRows, appendReportItems } from '../../storage/reportItems';
import { getReportDefaults, insertReport } from '../../storage/reports';

/**
 * Creates a report of `items`, each `{ itemType, itemId }`, oldest first, and returns its id. It
 * takes its author, paper size and layout from the newest report.
 */
export function createReport({ database }, items, now = new Date()) {
  return database.runTransaction(async (transaction) => {
    const id = createUuid();
    const itemRows = await getItemRows(transaction, items);
    await insertReport(transaction, {
      ...(await getReportDefaults(transaction)),
      id,
      title: proposeTitle(itemRows),
      createdAt: now.toISOString(),
    });
    await appendReportItems(transaction, id, sortItemsByTime(itemRows));
    return id;
  });
}

/**
 * Creates a report of today's items in the last used group. Returns its `reportId`, and its
 * `omissions`: `{ todayItems, otherDayCardCount }`, or null if nothing was omitted.
 */
export async function createProposedReport(runtime, now = new Date()) {
  const { database, deviceId } = runtime;
  const today = getLocalDate(now);
  const todayItems = await listDayItemRows(database, today);
  const { proposedItems, omittedItems } = proposeItems(todayItems, deviceId);
  const otherDayCardCount = await countOtherDayCards(database, today);
  const hasOmissions = omittedItems.length + otherDayCardCount > 0;
  return {
    reportId: await createReport(runtime, proposedItems, now),
    omissions: hasOmissions ? { todayItems: omittedItems, otherDayCardCount } : null,
  };
}

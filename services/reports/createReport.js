import { v4 as createUuid } from 'uuid';
import {
  countItems,
  getItemKey,
  proposeItems,
  proposeTitle,
  sortItemsByTime,
} from '../../models/reports/reportItems';
import { countCards } from '../../storage/cards';
import {
  appendReportItems,
  getItemRows,
  listDayItemRows,
  listReportItems,
} from '../../storage/reportItems';
import {
  deleteReport,
  getReportDefaults,
  insertReport,
  listPristineReportIds,
} from '../../storage/reports';
import { listOlderVersions } from '../../storage/versions';

/**
 * Creates a report of `items`, each `{ itemType, itemId }`, oldest first, and returns its id. `fields`
 * override its defaults; see getReportDefaults.
 */
export function createReport({ database }, items, fields = {}) {
  return database.runTransaction(async (transaction) => {
    const itemRows = await getItemRows(transaction, items);
    const report = {
      ...(await getReportDefaults(transaction)),
      id: createUuid(),
      title: proposeTitle(itemRows.map((item) => item.groupName)),
      isTitleProposed: true,
      includeCardList: true,
      createdAt: new Date().toISOString(),
      ...fields,
    };
    await insertReport(transaction, report);
    await appendReportItems(transaction, report.id, sortItemsByTime(itemRows));
    return report.id;
  });
}

/**
 * Creates a report of today's items in the last used group. Returns its `reportId`, and its
 * `omissions`: `{ todayItems, otherDayCardCount }`, or null if nothing was omitted.
 */
export async function createProposedReport({ database, deviceId }, now = new Date()) {
  const todayItems = await listDayItemRows(database, now);
  const newestItems = await excludeOlderVersions(database, todayItems);
  const { proposedItems, omittedItems } = proposeItems(newestItems, deviceId);
  const otherDayCardCount = (await countCards(database)) - countItems(todayItems).cardCount;
  const hasOmissions = omittedItems.length + otherDayCardCount > 0;
  return {
    reportId: await createPristineReport(database, proposedItems, now),
    omissions: hasOmissions ? { todayItems: omittedItems, otherDayCardCount } : null,
  };
}

async function excludeOlderVersions(database, items) {
  const olderKeys = new Set((await listOlderVersions(database, items)).map(getItemKey));
  return items.filter((item) => !olderKeys.has(getItemKey(item)));
}

/** The report replaces, under the same id, a pristine report that holds nothing but `items`. */
function createPristineReport(database, items, now) {
  return database.runTransaction(async (transaction) => {
    const reusedId = await findReusableReportId(transaction, items);
    if (reusedId) {
      await deleteReport(transaction, reusedId);
    }
    const fields = { id: reusedId ?? createUuid(), createdAt: now.toISOString(), isPristine: true };
    return createReport({ database: transaction }, items, fields);
  });
}

async function findReusableReportId(database, items) {
  const itemKeys = new Set(items.map(getItemKey));
  for (const reportId of await listPristineReportIds(database)) {
    const reportItems = await listReportItems(database, reportId);
    if (reportItems.every((item) => itemKeys.has(getItemKey(item)))) {
      return reportId;
    }
  }
  return null;
}

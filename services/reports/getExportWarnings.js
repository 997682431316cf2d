import { findNewestVersion } from '../../models/packets/versions';
import { describeSupersededItems, describeVersionPairs } from '../../models/reports/exportNotices';
import { describeOutdatedSummary } from '../../models/reports/outdatedSummary';
import { listReportItems } from '../../storage/reportItems';
import { getReport, getStoredSummary, getSummaryDraft } from '../../storage/reports';
import { listOlderVersions, listUnresolvedVersions } from '../../storage/versions';
import { loadReportContent } from './loadReportDocument';

/**
 * Returns what the user should check before exporting `reportId`: `summaryMessage` and
 * `versionMessage`, each null if it does not apply, and the `olderVersionIds` of the latter.
 */
export async function getExportWarnings({ database }, reportId) {
  const report = await getReport(database, reportId);
  const items = await listReportItems(database, reportId);
  const olderVersions = await listOlderVersions(database, items);
  const supersededItems = await listSupersededItems(database, items);
  const versionMessages = [
    olderVersions.length > 0 && describeVersionPairs(olderVersions, items),
    supersededItems.length > 0 && describeSupersededItems(supersededItems),
  ];
  return {
    summaryMessage: report?.includeSummary ? await getSummaryMessage(database, reportId) : null,
    versionMessage: versionMessages.filter(Boolean).join(' ') || null,
    olderVersionIds: [...olderVersions, ...supersededItems].map((item) => item.itemId),
  };
}

/** Returns those of `items` whose newest unresolved version is not among `items`. */
async function listSupersededItems(database, items) {
  const itemIds = new Set(items.map((item) => item.itemId));
  const olderIds = new Set(
    (await listUnresolvedVersions(database))
      .filter((rows) => !itemIds.has(findNewestVersion(rows).itemId))
      .flatMap((rows) => rows.map((row) => row.itemId)),
  );
  return items.filter((item) => olderIds.has(item.itemId));
}

async function getSummaryMessage(database, reportId) {
  const outdatedMessage =
    (await getStoredSummary(database, reportId)) &&
    (await describeOutdatedSummary(await loadReportContent(database, reportId)));
  if (outdatedMessage) {
    return outdatedMessage;
  }
  const hasDraft = (await getSummaryDraft(database, reportId)) !== null;
  return hasDraft ? 'The summary has unsaved changes, which exports leave out.' : null;
}

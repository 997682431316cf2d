import { describeVersionPairs } from '../../models/reports/exportNotices';
import { describeOutdatedSummary } from '../../models/reports/outdatedSummary';
import { listReportItems } from '../../storage/reportItems';
import { getReport, getStoredSummary, getSummaryDraft } from '../../storage/reports';
import { listOlderVersions } from '../../storage/versions';
import { loadReportContent } from './loadReportDocument';

/**
 * Returns what the user should check before exporting `reportId`: `summaryMessage` and
 * `versionMessage`, each null if it does not apply, and the `olderVersionIds` of the latter.
 */
export async function getExportWarnings({ database }, reportId) {
  const report = await getReport(database, reportId);
  const items = await listReportItems(database, reportId);
  const olderVersions = await listOlderVersions(database, items);
  return {
    summaryMessage: report?.includeSummary ? await getSummaryMessage(database, reportId) : null,
    versionMessage: olderVersions.length > 0 ? describeVersionPairs(olderVersions, items) : null,
    olderVersionIds: olderVersions.map((item) => item.itemId),
  };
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

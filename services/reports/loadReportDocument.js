import { buildReportDocument } from '../../exporters/buildReportDocument';
import { getReportContent } from '../../storage/reports';
import { getLabels, getLetterhead, getSettings } from '../../storage/settings';
import { UserError } from '../../utils/UserError';

/** Returns the ReportDocument of `reportId`. It only reads, so a pending photo has no files yet. */
export async function loadReportDocument(
  { database, fileSystem, keyValueStore },
  reportId,
  signal,
) {
  const content = await getReportContent(database, reportId);
  if (!content) {
    throw new UserError('This report was deleted');
  }
  const labels = await getLabels(keyValueStore);
  const letterhead = await getLetterhead(database);
  const { inheritRadiusM } = await getSettings(database);
  return buildReportDocument({ content, labels, letterhead, inheritRadiusM, fileSystem, signal });
}

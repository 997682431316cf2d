import { buildReportDocument } from '../../exporters/buildReportDocument';
import { getReportContent } from '../../storage/reports';
import { getLabels, getLetterhead, getSettings } from '../../storage/settings';
import { UserError } from '../../utils/UserError';

/** Like getReportContent, and throws a UserError if the report does not exist. */
export async function loadReportContent(database, reportId) {
  const content = await getReportContent(database, reportId);
  if (!content) {
    throw new UserError('This report was deleted');
  }
  return content;
}

/** Returns all stored data that an export of `reportId` depends on. */
export async function loadReportSource({ database, keyValueStore }, reportId) {
  return {
    content: await loadReportContent(database, reportId),
    labels: await getLabels(keyValueStore),
    letterhead: await getLetterhead(database),
    inheritRadiusM: (await getSettings(database)).inheritRadiusM,
  };
}

/** Returns the ReportDocument of `reportId`. It only reads, so a pending photo has no files yet. */
export async function loadReportDocument(runtime, reportId, signal) {
  const source = await loadReportSource(runtime, reportId);
  return buildReportDocument({ ...source, fileSystem: runtime.fileSystem, signal });
}

/**
 * Returns the `source` and the `reportDocument` of `reportId`, and the `geoDocument` for the geo
 * formats, which keep their positions with Include coordinates off.
 */
export async function loadExportDocuments(runtime, reportId, signal) {
  const source = await loadReportSource(runtime, reportId);
  const input = { ...source, fileSystem: runtime.fileSystem, now: new Date(), signal };
  const reportDocument = await buildReportDocument(input);
  const geoDocument = reportDocument.includeCoordinates
    ? reportDocument
    : await buildReportDocument({ ...input, includeCoordinates: true });
  return { source, reportDocument, geoDocument };
}

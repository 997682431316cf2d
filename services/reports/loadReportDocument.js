import { buildReportDocument } from '../../exporters/buildReportDocument';
import { getReportContent } from '../../storage/reports';
import { getLabels } from '../../storage/settings';
import { rejectOnAbort } from '../../utils/rejectOnAbort';
import { UserError } from '../../utils/UserError';
import { convertPendingPhotos } from '../photos/convertPendingPhotos';

/** Returns the ReportDocument of `reportId`, after every pending photo has been converted. */
export async function loadReportDocument(runtime, reportId, signal) {
  const { database, fileSystem, keyValueStore } = runtime;
  await rejectOnAbort(convertPendingPhotos(runtime), signal);
  const content = await getReportContent(database, reportId);
  if (!content) {
    throw new UserError('This report was deleted');
  }
  const labels = await getLabels(keyValueStore);
  return buildReportDocument({ content, labels, fileSystem, signal });
}

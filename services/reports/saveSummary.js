import { getTextLengthError } from '../../models/cards/card';
import { detectSummaryStyle } from '../../models/reports/summary';
import { encodeCitations, listReportPhotos } from '../../models/reports/summaryCitations';
import { getReportContent, deleteSummary, upsertSummary } from '../../storage/reports';
import { UserError } from '../../utils/UserError';

/**
 * Saves `text`, which cites photos by their current ID, as the summary of `reportId`. Blank `text`
 * removes the summary.
 */
export function saveSummary({ database }, reportId, text) {
  if (text.trim() === '') {
    return deleteSummary(database, reportId);
  }
  return database.runTransaction(async (transaction) => {
    const content = await getReportContent(transaction, reportId);
    if (!content) {
      throw new UserError('This report was deleted');
    }
    const photos = listReportPhotos(content.items);
    const errorMessage = getTextLengthError(text);
    if (errorMessage) {
      throw new UserError(errorMessage);
    }
    await upsertSummary(transaction, reportId, {
      style: detectSummaryStyle(text),
      text: encodeCitations(text.trim(), photos),
      generatedAt: new Date().toISOString(),
    });
  });
}

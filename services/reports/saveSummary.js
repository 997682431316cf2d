import { getTextLengthError } from '../../models/cards/card';
import { hashReportItems } from '../../models/reports/outdatedSummary';
import { detectSummaryStyle } from '../../models/reports/summary';
import { encodeCitations, listReportPhotos } from '../../models/reports/summaryCitations';
import { deleteSummary, setSummaryDraft, upsertSummary } from '../../storage/reports';
import { UserError } from '../../utils/UserError';
import { loadReportContent } from './loadReportDocument';

/**
 * Saves `text`, which cites photos by their current ID, as the summary of `reportId`, and deletes its
 * draft. Blank `text` removes the summary. `citablePhotos` defaults to all photos of the report.
 */
export async function saveSummary({ database }, reportId, text, citablePhotos) {
  const lengthError = getTextLengthError(text);
  if (lengthError) {
    throw new UserError(lengthError);
  }
  const { items } = await loadReportContent(database, reportId);
  const summary = {
    style: detectSummaryStyle(text),
    text: encodeCitations(text.trim(), citablePhotos ?? listReportPhotos(items)),
    generatedAt: new Date().toISOString(),
    contentHash: await hashReportItems(items),
  };
  await database.runTransaction(async (transaction) => {
    await setSummaryDraft(transaction, reportId, null);
    if (summary.text === '') {
      await deleteSummary(transaction, reportId);
    } else {
      await upsertSummary(transaction, reportId, summary);
    }
  });
}

import { getReportContent } from '../storage/reportContent';
import { UserError } from '../utils/UserError';
import { useFormQuery } from './useDataQuery';

/** Returns the query for the ReportContent of `reportId`, with `isModelAvailable`. */
export function useSummaryQuery(reportId) {
  return useFormQuery(['summary', reportId], async ({ database, summarizer }) => {
    const content = await getReportContent(database, reportId);
    if (!content) {
      throw new UserError('This report was deleted');
    }
    return { ...content, isModelAvailable: await summarizer.isModelAvailable() };
  });
}

import { QueryView } from '../../components/ui/QueryView';
import { useSummaryQuery } from '../../hooks/reports/useSummary';
import { SummaryForm } from './SummaryForm';

/** Generates, edits and saves the summary of `route.params.reportId`. */
export function SummaryScreen({ route }) {
  const query = useSummaryQuery(route.params.reportId);
  return <QueryView query={query}>{(content) => <SummaryForm content={content} />}</QueryView>;
}

import { QueryView } from '../../components/QueryView';
import { useSummaryQuery } from '../../hooks/useSummaryQuery';
import { SummaryForm } from './SummaryForm';

/** Generates, edits and saves the summary of `route.params.reportId`. */
export function SummaryScreen({ route }) {
  const query = useSummaryQuery(route.params.reportId);
  return <QueryView query={query}>{(content) => <SummaryForm content={content} />}</QueryView>;
}

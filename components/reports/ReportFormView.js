import { useReportForm } from '../../hooks/reports/useReports';
import { EmptyState } from '../ui/EmptyState';
import { QueryView } from '../ui/QueryView';

/** Renders `children(form)`, with the result of useReportForm, once `reportId` has loaded. */
export function ReportFormView({ reportId, children }) {
  const { query, ...form } = useReportForm(reportId);
  return (
    <QueryView query={query}>
      {() =>
        form.report ? (
          children(form)
        ) : (
          <EmptyState icon="reader-outline" title="This report was deleted" />
        )
      }
    </QueryView>
  );
}

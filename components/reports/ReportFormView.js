import { useReportForm } from '../../hooks/reports/useReports';
import { EmptyState } from '../ui/EmptyState';
import { QueryView } from '../ui/QueryView';

/** Renders `children({ report, changeReport })` once the report `reportId` has loaded. */
export function ReportFormView({ reportId, children }) {
  const { query, report, changeReport } = useReportForm(reportId);
  return (
    <QueryView query={query}>
      {() =>
        report ? (
          children({ report, changeReport })
        ) : (
          <EmptyState icon="reader-outline" title="This report was deleted" />
        )
      }
    </QueryView>
  );
}

import { useReportForm } from '../hooks/useReportForm';
import { EmptyState } from './EmptyState';
import { QueryView } from './QueryView';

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

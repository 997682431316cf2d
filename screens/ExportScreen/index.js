import { ReportFormView } from '../../components/reports/ReportFormView';
import { ExportForm } from './ExportForm';

/** Exports `route.params.reportId`. Closing the screen cancels a running export. */
export function ExportScreen({ route }) {
  return (
    <ReportFormView reportId={route.params.reportId}>
      {(form) => <ExportForm {...form} />}
    </ReportFormView>
  );
}

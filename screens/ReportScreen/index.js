import { ReportFormView } from '../../components/reports/ReportFormView';
import { ReportBuilder } from './ReportBuilder';

/** Edits `route.params.reportId`. A new report also has the `omissions` of createProposedReport. */
export function ReportScreen({ route }) {
  const { reportId, omissions } = route.params;
  return (
    <ReportFormView key={reportId} reportId={reportId}>
      {(form) => <ReportBuilder {...form} omissions={omissions} />}
    </ReportFormView>
  );
}

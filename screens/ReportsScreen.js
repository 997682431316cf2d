import { ReportList } from '../components/reports/ReportList';
import { Button } from '../components/ui/Button';
import { Screen } from '../components/ui/Screen';
import { useAction } from '../hooks/ui/useAction';
import { createProposedReport } from '../services/reports/createReport';

export function ReportsScreen({ navigation }) {
  const [openNewReport] = useAction(async (runtime) => {
    // The second tap of a double tap can arrive during the transition to the new report.
    if (navigation.isFocused()) {
      navigation.navigate('Report', await createProposedReport(runtime));
    }
  });

  return (
    <Screen footer={<Button title="New report" icon="add" onPress={openNewReport} />}>
      <ReportList
        emptyMessage="A new report starts with today’s cards. Share it as a PDF, a Word file or a map."
        onSelect={(report) => navigation.navigate('Report', { reportId: report.id })}
      />
    </Screen>
  );
}

import { HeaderButton } from '../../components/ui/HeaderButton';
import { useReportDeletion } from '../../hooks/reports/useReports';

export function DeleteReportButton({ reportId }) {
  const confirmDeletion = useReportDeletion(reportId);

  return (
    <HeaderButton title="Delete" label="Delete report" isDestructive onPress={confirmDeletion} />
  );
}

import { useNavigation } from '@react-navigation/native';
import { HeaderButton } from '../../components/ui/HeaderButton';
import { useAction } from '../../hooks/ui/useAction';
import { confirmDestructiveAction } from '../../services/dialogs';
import { deleteReport } from '../../storage/reports';

export function DeleteReportButton({ reportId }) {
  const navigation = useNavigation();
  const [confirmDeletion] = useAction(async (runtime) => {
    const isConfirmed = await confirmDestructiveAction(runtime, {
      title: 'Delete this report?',
      message: 'Its order, settings and summary are deleted. Its cards stay on this phone.',
    });
    if (isConfirmed) {
      await deleteReport(runtime.database, reportId);
      navigation.goBack();
    }
  });
  return <HeaderButton title="Delete" label="Delete report" onPress={confirmDeletion} />;
}

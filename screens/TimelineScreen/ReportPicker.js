import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { ReportList } from '../../components/reports/ReportList';
import { Button } from '../../components/ui/Button';
import { ModalScreen } from '../../components/ui/ModalScreen';
import { useUnmountToast } from '../../hooks/ui/toasts';
import { useAction } from '../../hooks/ui/useAction';
import { describeAddition } from '../../models/reports/reportItems';
import { addReportItems } from '../../services/reports/addReportItems';
import { createReport } from '../../services/reports/createReport';
import { spacing } from '../../theme';

/**
 * A modal that adds `cardIds` to an existing report and confirms that in a toast, or to a new report
 * and opens it. `onDone` and `onClose` must unmount it.
 */
export function ReportPicker({ cardIds, onDone, onClose }) {
  const navigation = useNavigation();
  const scheduleToast = useUnmountToast();

  const [addCards] = useAction(async (runtime, report) => {
    const items = cardIds.map((itemId) => ({ itemType: 'card', itemId }));
    if (report) {
      const addedItems = await addReportItems(runtime, report.id, items);
      scheduleToast(describeAddition(addedItems, items.length));
    } else {
      navigation.navigate('Report', { reportId: await createReport(runtime, items) });
    }
    onDone();
  });

  return (
    <ModalScreen title="Add to report" onClose={onClose}>
      <Button title="New report" icon="add" style={styles.button} onPress={() => addCards(null)} />
      <ReportList emptyMessage="Start one with the cards you selected." onSelect={addCards} />
    </ModalScreen>
  );
}

const styles = StyleSheet.create({ button: { margin: spacing.lg, marginBottom: 0 } });

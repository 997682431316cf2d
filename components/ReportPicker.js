import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useAction } from '../hooks/useAction';
import { useUnmountToast } from '../hooks/useUnmountToast';
import { describeAddition } from '../models/reportItems';
import { addReportItems } from '../services/addReportItems';
import { createReport } from '../services/createReport';
import { spacing } from '../theme';
import { Button } from './Button';
import { ModalScreen } from './ModalScreen';
import { ReportList } from './ReportList';

/**
 * A modal that adds `cardIds` to an existing report and confirms that in a toast, or to a new report
 * and opens it. `onAdded` and `onClose` must unmount it.
 */
export function ReportPicker({ cardIds, onAdded, onClose }) {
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
    onAdded();
  });

  return (
    <ModalScreen title="Add to report" onClose={onClose}>
      <Button title="New report" icon="add" style={styles.button} onPress={() => addCards(null)} />
      <ReportList emptyMessage="Start one with the cards you selected." onSelect={addCards} />
    </ModalScreen>
  );
}

const styles = StyleSheet.create({ button: { margin: spacing.lg, marginBottom: 0 } });

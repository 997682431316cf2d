import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/ui/Button';
import { Notice } from '../../components/ui/Notice';
import { describeOmissions } from '../../models/reports/reportItems';
import { sharedStyles } from '../../theme';

/** States what a new report left out. `onAdd` receives the item rows of today's omitted items. */
export function OmissionsNotice({ omissions, onAdd, onChoose, onClose }) {
  function addTodayItems() {
    onAdd(omissions.todayItems);
    onClose();
  }

  return (
    <Notice message={describeOmissions(omissions)}>
      <View style={styles.buttons}>
        <Button title="Dismiss" isDestructive variant="text" onPress={onClose} />
        <Button title="Choose" label="Choose what to add" variant="text" onPress={onChoose} />
        {omissions.todayItems.length > 0 && (
          <Button title="Add today’s" variant="text" onPress={addTodayItems} />
        )}
      </View>
    </Notice>
  );
}

const styles = StyleSheet.create({
  buttons: { ...sharedStyles.wrappingRow, flexShrink: 1, justifyContent: 'flex-end', gap: 0 },
});

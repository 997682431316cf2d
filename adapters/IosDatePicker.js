import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { Button } from '../components/ui/Button';
import { colors, sharedStyles, spacing } from '../theme';

// The calendar also reports a change of month or year, so the date is confirmed with Done.
export function IosDatePicker({ value, onSelect, onDismiss }) {
  const [date, setDate] = useState(value);

  return (
    <Modal transparent animationType="fade" onRequestClose={() => onDismiss()}>
      <View style={styles.backdrop}>
        <View style={sharedStyles.panel}>
          <DateTimePicker
            mode="date"
            display="inline"
            accentColor={colors.accent}
            value={date}
            onValueChange={(event, changedDate) => setDate(changedDate)}
          />
          <View style={styles.buttons}>
            <Button title="Cancel" variant="text" onPress={() => onDismiss()} />
            <Button title="Done" onPress={() => onSelect(date)} />
          </View>
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.backdrop,
  },
  buttons: {
    flexDirection: 'row',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    padding: spacing.md,
  },
});

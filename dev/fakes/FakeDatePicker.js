import { addMonths } from 'date-fns/addMonths';
import { format } from 'date-fns/format';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { isSameDay } from 'date-fns/isSameDay';
import { setDate } from 'date-fns/setDate';
import { useState } from 'react';
import { Modal, Pressable, StyleSheet, Text, View } from 'react-native';
import { colors, sharedStyles, sizes, spacing, typography } from '../../theme';

const DAY_WIDTH_PERCENT = 14.28;

/**
 * A month calendar whose day buttons are labelled like "15 January 2027". As in the native picker,
 * the selected date keeps the time of day of `value`.
 */
export function FakeDatePicker({ value, onSelect, onDismiss }) {
  const [monthOffset, setMonthOffset] = useState(0);
  const month = addMonths(value, monthOffset);
  const days = Array.from({ length: getDaysInMonth(month) }, (_, index) =>
    setDate(month, index + 1),
  );

  return (
    <Modal transparent onRequestClose={onDismiss}>
      <View style={styles.backdrop}>
        <View style={styles.calendar}>
          <View style={sharedStyles.row}>
            <Pressable
              role="button"
              aria-label="Previous month"
              style={styles.button}
              onPress={() => setMonthOffset(monthOffset - 1)}
            >
              <Text style={typography.heading}>‹</Text>
            </Pressable>
            <Text role="heading" style={[typography.title, styles.title]}>
              {format(month, 'MMMM yyyy')}
            </Text>
            <Pressable
              role="button"
              aria-label="Next month"
              style={styles.button}
              onPress={() => setMonthOffset(monthOffset + 1)}
            >
              <Text style={typography.heading}>›</Text>
            </Pressable>
          </View>
          <View style={styles.grid}>
            <View style={{ width: `${days[0].getDay() * DAY_WIDTH_PERCENT}%` }} />
            {days.map((day) => (
              <Pressable
                key={day.getDate()}
                role="button"
                aria-label={format(day, 'd MMMM yyyy')}
                style={[styles.button, styles.day, isSameDay(day, value) && styles.selectedDay]}
                onPress={() => onSelect(day)}
              >
                <Text style={typography.body}>{day.getDate()}</Text>
              </Pressable>
            ))}
          </View>
          <Pressable
            role="button"
            style={[styles.button, styles.cancelButton]}
            onPress={() => onDismiss()}
          >
            <Text style={typography.link}>Cancel</Text>
          </Pressable>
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
    padding: spacing.lg,
    backgroundColor: colors.backdrop,
  },
  calendar: {
    width: '100%',
    maxWidth: 352,
    padding: spacing.sm,
    borderRadius: 14,
    backgroundColor: colors.surface,
  },
  title: { flex: 1, textAlign: 'center' },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  day: { width: `${DAY_WIDTH_PERCENT}%` },
  selectedDay: { borderRadius: sizes.touchTarget / 2, backgroundColor: colors.primary },
  cancelButton: { width: '100%' },
});

import { subDays } from 'date-fns/subDays';
import { StyleSheet, Text, View } from 'react-native';
import { formatLocalDate, getLocalDate } from '../../models/captureTime';
import { sharedStyles, spacing, typography } from '../../theme';

function formatDayTitle(localDate, now) {
  const relativeNames = {
    [getLocalDate(now)]: 'Today',
    [getLocalDate(subDays(now, 1))]: 'Yesterday',
  };
  const dayName = relativeNames[localDate] ?? formatLocalDate(localDate, 'EEEE');
  return `${dayName}, ${formatLocalDate(localDate, 'd MMMM yyyy')}`;
}

export function DayHeader({ localDate }) {
  return (
    <View style={styles.header}>
      <Text role="heading" style={[typography.label, sharedStyles.fill]}>
        {formatDayTitle(localDate, new Date())}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ header: { ...sharedStyles.row, paddingTop: spacing.sm } });

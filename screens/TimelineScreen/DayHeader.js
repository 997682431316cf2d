import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { IconButton } from '../../components/ui/IconButton';
import { formatLocalDate } from '../../models/captureTime';
import { sharedStyles, sizes, typography } from '../../theme';

const DAY_NAMES_BY_AGE = ['Today', 'Yesterday'];

function formatDayName(localDate, currentDate) {
  const ageInDays = differenceInCalendarDays(parseISO(currentDate), parseISO(localDate));
  return DAY_NAMES_BY_AGE[ageInDays] ?? formatLocalDate(localDate, 'EEEE');
}

/** A boolean `isSelected` adds a checkbox, which calls `onSetSelected(localDate, isSelected)`. */
export const DayHeader = memo(function Header({
  localDate,
  currentDate,
  isSelected,
  onSetSelected,
}) {
  const dateText = formatLocalDate(localDate, 'd MMMM yyyy');
  return (
    <View style={styles.header}>
      <Text role="heading" style={[typography.label, sharedStyles.fill]}>
        {formatDayName(localDate, currentDate)}, {dateText}
      </Text>
      {isSelected !== undefined && (
        <IconButton
          role="checkbox"
          label={`Select ${dateText}`}
          aria-checked={isSelected}
          icon={isSelected ? 'checkbox' : 'square-outline'}
          onPress={() => onSetSelected(localDate, !isSelected)}
        />
      )}
    </View>
  );
});

// The height is the same with and without the checkbox, so no row moves under a long press.
const styles = StyleSheet.create({ header: { ...sharedStyles.row, minHeight: sizes.touchTarget } });

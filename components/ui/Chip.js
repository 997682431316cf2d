import { StyleSheet, Text } from 'react-native';
import { colors, sizes, spacing } from '../../theme';

/** A small read-only label, such as a group name in a row. */
export function Chip({ title, style }) {
  return (
    <Text style={[styles.chip, style]} numberOfLines={1}>
      {title}
    </Text>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexShrink: 1,
    overflow: 'hidden',
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: sizes.borderRadius,
    backgroundColor: colors.background,
    color: colors.text,
    fontSize: 13,
  },
});

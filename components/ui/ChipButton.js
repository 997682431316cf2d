import { StyleSheet, Text } from 'react-native';
import { colors, sharedStyles, sizes, spacing } from '../../theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const CHIP_HEIGHT = 40;

/** A pressable chip. `icon` precedes the title and `trailingIcon` follows it. */
export function ChipButton({
  title,
  label = title,
  icon,
  trailingIcon,
  isActive,
  ...touchableProps
}) {
  return (
    <Touchable
      label={label}
      hitSlop={(sizes.touchTarget - CHIP_HEIGHT) / 2}
      style={[sharedStyles.panel, styles.chip, isActive && styles.activeChip]}
      {...touchableProps}
    >
      {icon && <Icon name={icon} size={16} />}
      <Text style={styles.title} numberOfLines={1}>
        {title}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={16} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    ...sharedStyles.row,
    gap: spacing.xs,
    maxWidth: '100%',
    minHeight: CHIP_HEIGHT,
    paddingHorizontal: spacing.md,
  },
  activeChip: { backgroundColor: colors.primaryTint, borderColor: colors.primary },
  title: { flexShrink: 1, fontSize: 15, color: colors.text },
});

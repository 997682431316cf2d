import { StyleSheet, Text } from 'react-native';
import { colors, sharedStyles, sizes, spacing, typography } from '../../theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const TEXT_COLORS = {
  primary: colors.onPrimary,
  secondary: colors.accent,
  danger: colors.danger,
  text: colors.accent,
};

/** `variant` is 'primary', 'secondary', 'danger' or 'text'. `label` defaults to `title`. */
export function Button({
  title,
  label = title,
  icon,
  variant = 'primary',
  style,
  ...touchableProps
}) {
  const color = TEXT_COLORS[variant];
  return (
    <Touchable
      label={label}
      isDestructive={variant === 'danger'}
      style={[styles.button, styles[variant], style]}
      {...touchableProps}
    >
      {icon && <Icon name={icon} color={color} />}
      <Text style={[typography.title, styles.title, { color }]}>{title}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    ...sharedStyles.row,
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: sizes.borderRadius,
  },
  title: { flexShrink: 1, textAlign: 'center' },
  primary: { backgroundColor: colors.primary },
  secondary: sharedStyles.panel,
  danger: sharedStyles.panel,
  text: { paddingHorizontal: spacing.sm },
});

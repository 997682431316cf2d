import { StyleSheet, Text } from 'react-native';
import { colors, sizes, spacing } from '../../theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/**
 * An icon above its `title`. `label` defaults to `title`. With `isColumn`, it is one of the equal
 * columns of a toolbar.
 */
export function ActionButton({
  title,
  label = title,
  icon,
  color,
  isColumn,
  style,
  ...touchableProps
}) {
  return (
    <Touchable
      label={label}
      style={[styles.button, isColumn ? styles.column : styles.standalone, style]}
      {...touchableProps}
    >
      <Icon name={icon} color={color} size={isColumn ? 24 : sizes.icon} />
      {/* A larger multiplier would break a word in a 64 dp column. */}
      <Text
        style={isColumn ? styles.columnTitle : styles.standaloneTitle}
        numberOfLines={2}
        maxFontSizeMultiplier={1.3}
      >
        {title}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', gap: 2, minHeight: sizes.touchTarget },
  standalone: { justifyContent: 'center', paddingHorizontal: spacing.sm },
  standaloneTitle: { fontSize: 13, fontWeight: '700', color: colors.accent },
  column: { flex: 1, paddingHorizontal: 2, paddingVertical: spacing.sm },
  columnTitle: { alignSelf: 'stretch', color: colors.text, fontSize: 12, textAlign: 'center' },
});

import { StyleSheet, Text, View } from 'react-native';
import { colors, sharedStyles, sizes, spacing, typography } from '../../theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/**
 * A white row: `leading`, then a bold `title` over a gray `subtitle` and `children`, then `trailing`.
 * `trailing` is outside the pressable area, so it can hold buttons. A boolean `isChecked` makes the
 * row a checkbox. Without `label`, a screen reader reads the row's text.
 */
export function ListRow({
  leading,
  title,
  titleLineCount = 1,
  subtitle,
  trailing,
  isChecked,
  children,
  ...touchableProps
}) {
  const isCheckbox = isChecked !== undefined;
  const Body = touchableProps.onPress ? Touchable : View;
  const checkboxProps = isCheckbox && { role: 'checkbox', 'aria-checked': isChecked };
  return (
    <View style={[sharedStyles.panel, styles.row, isChecked && styles.checkedRow]}>
      <Body style={styles.body} {...checkboxProps} {...touchableProps}>
        {leading}
        <View style={styles.lines}>
          <Text style={typography.title} numberOfLines={titleLineCount}>
            {title}
          </Text>
          {Boolean(subtitle) && <Text style={typography.caption}>{subtitle}</Text>}
          {children}
        </View>
        {isCheckbox && <Icon name={isChecked ? 'checkbox' : 'square-outline'} />}
      </Body>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  checkedRow: { borderColor: colors.accent },
  body: {
    ...sharedStyles.row,
    flex: 1,
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    padding: spacing.md,
  },
  lines: { flex: 1, gap: spacing.xs },
});

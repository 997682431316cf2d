import { StyleSheet, Switch } from 'react-native';
import { colors, spacing } from '../../theme';
import { ListRow } from './ListRow';

export function SwitchRow({ title, subtitle, value, onValueChange }) {
  return (
    <ListRow
      title={title}
      titleLineCount={2}
      subtitle={subtitle}
      // The row enlarges the touch target. Screen readers and keyboards use the Switch.
      role="none"
      accessible={false}
      tabIndex={-1}
      onPress={() => onValueChange(!value)}
      trailing={
        <Switch
          // Unlike View, Switch does not convert aria-label to its native prop.
          accessibilityLabel={title}
          value={value}
          onValueChange={onValueChange}
          trackColor={{ true: colors.primary, false: colors.textSecondary }}
          thumbColor={colors.surface}
          style={styles.switch}
        />
      }
    />
  );
}

const styles = StyleSheet.create({ switch: { marginRight: spacing.md } });

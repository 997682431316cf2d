import { StyleSheet, Switch } from 'react-native';
import { colors, spacing } from '../theme';
import { ListRow } from './ListRow';

export function SwitchRow({ title, subtitle, value, onValueChange }) {
  return (
    <ListRow
      title={title}
      titleLineCount={2}
      subtitle={subtitle}
      trailing={
        <Switch
          aria-label={title}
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

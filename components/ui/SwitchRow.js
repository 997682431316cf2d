import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { ListRow } from './ListRow';
import { ThemedSwitch } from './ThemedSwitch';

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
        <ThemedSwitch
          label={title}
          value={value}
          onValueChange={onValueChange}
          style={styles.switch}
        />
      }
    />
  );
}

const styles = StyleSheet.create({ switch: { marginRight: spacing.md } });

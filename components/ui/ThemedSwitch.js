import { Switch } from 'react-native';
import { colors } from '../../theme';

/** A Switch in the app's colors, named `label`. */
export function ThemedSwitch({ label, ...switchProps }) {
  return (
    <Switch
      // Unlike View, Switch does not convert aria-label to its native prop.
      accessibilityLabel={label}
      trackColor={{ true: colors.primary, false: colors.textSecondary }}
      thumbColor={colors.surface}
      {...switchProps}
    />
  );
}

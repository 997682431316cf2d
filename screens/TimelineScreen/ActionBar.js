import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ActionButton } from '../../components/ui/ActionButton';
import { colors } from '../../theme';

/** Replaces the tab bar with `actions`, each `{ title, icon, color, onPress }`. */
export function ActionBar({ actions, disabled }) {
  const insets = useSafeAreaInsets();
  return (
    <View role="toolbar" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {actions.map((action) => (
        <ActionButton key={action.icon} isColumn disabled={disabled} {...action} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    borderTopColor: colors.border,
    borderTopWidth: 1,
    backgroundColor: colors.surface,
  },
});

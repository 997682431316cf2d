import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../components/ui/ActionButton';
import { colors, sizes } from '../../theme';

export function LightSwitch({ title, icon, isOn, onChange }) {
  return (
    <View style={isOn && styles.active}>
      <ActionButton
        title={title}
        role="switch"
        aria-checked={isOn}
        icon={isOn ? icon : `${icon}-outline`}
        onPress={() => onChange(!isOn)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  active: {
    borderRadius: sizes.borderRadius,
    backgroundColor: colors.primaryTint,
    boxShadow: `inset 0 0 0 2px ${colors.primary}`,
  },
});

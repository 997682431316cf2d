import { StyleSheet, Text } from 'react-native';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { colors, sizes, spacing } from '../../theme';

/** An icon above its `title`. `label` defaults to `title`. */
export function ActionButton({ title, label = title, icon, onPress }) {
  return (
    <Touchable label={label} style={styles.button} onPress={onPress}>
      <Icon name={icon} />
      <Text style={styles.title} maxFontSizeMultiplier={1.3}>
        {title}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
  },
  title: { fontSize: 13, fontWeight: '700', color: colors.accent },
});

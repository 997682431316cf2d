import { StyleSheet, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { colors, spacing } from '../../theme';

/** Replaces the tab bar with `actions`, each `{ title, icon, color, onPress }`. */
export function ActionBar({ actions, disabled }) {
  const insets = useSafeAreaInsets();
  return (
    <View role="toolbar" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {actions.map(({ title, icon, color, onPress }) => (
        <Touchable
          key={icon}
          label={title}
          disabled={disabled}
          style={styles.action}
          onPress={onPress}
        >
          <Icon name={icon} color={color} size={24} />
          {/* A larger multiplier would break a word in a 64 dp column. */}
          <Text style={styles.title} numberOfLines={2} maxFontSizeMultiplier={1.3}>
            {title}
          </Text>
        </Touchable>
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
  action: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: 2,
    paddingVertical: spacing.sm,
  },
  title: { alignSelf: 'stretch', color: colors.text, fontSize: 12, textAlign: 'center' },
});

import { Pressable, StyleSheet, Text, View } from 'react-native';
import { ThemedSwitch } from '../../components/ui/ThemedSwitch';
import { usePressGuard } from '../../hooks/ui/usePressGuard';
import { colors, sharedStyles, sizes, typography } from '../../theme';

const TITLE = 'One card per photo';

export function CardModeSwitch({ value, disabled, onValueChange }) {
  // The title is where the editor's Done button was.
  const guardProps = usePressGuard(() => onValueChange(!value), true);
  return (
    <View style={styles.row}>
      {/* The title enlarges the touch target. Screen readers and keyboards use the switch. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        disabled={disabled}
        style={styles.title}
        {...guardProps}
      >
        <Text style={[typography.label, styles.text]} maxFontSizeMultiplier={1.3}>
          {TITLE}
        </Text>
      </Pressable>
      <ThemedSwitch label={TITLE} disabled={disabled} value={value} onValueChange={onValueChange} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { ...sharedStyles.row, flexShrink: 1 },
  title: { flexShrink: 1, justifyContent: 'center', minHeight: sizes.touchTarget },
  text: { color: colors.text, textAlign: 'right' },
});

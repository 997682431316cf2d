import { Pressable, StyleSheet, Text, View } from 'react-native';
import { ThemedSwitch } from '../../components/ui/ThemedSwitch';
import { colors, sharedStyles, sizes, typography } from '../../theme';

const TITLE = 'One card per photo';

export function CardModeSwitch({ value, onValueChange }) {
  return (
    <View style={styles.row}>
      {/* The title enlarges the touch target. Screen readers and keyboards use the switch. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        style={styles.title}
        onPress={() => onValueChange(!value)}
      >
        <Text style={[typography.label, styles.text]} maxFontSizeMultiplier={1.3}>
          {TITLE}
        </Text>
      </Pressable>
      <ThemedSwitch label={TITLE} value={value} onValueChange={onValueChange} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { ...sharedStyles.row, flexShrink: 1 },
  title: { flexShrink: 1, justifyContent: 'center', minHeight: sizes.touchTarget },
  text: { color: colors.text, textAlign: 'right' },
});

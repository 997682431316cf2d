import { StyleSheet, Text, View } from 'react-native';
import { colors, sharedStyles, sizes, spacing, typography } from '../../theme';
import { Section } from './Section';
import { Touchable } from './Touchable';

/** Chooses one of `options`, each `{ value, label }`. */
export function SegmentedControl({ title, options, value, onChange }) {
  return (
    <Section title={title}>
      <View role="radiogroup" aria-label={title} style={[sharedStyles.panel, styles.control]}>
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="radio"
              label={option.label}
              aria-checked={isSelected}
              onPress={() => onChange(option.value)}
              style={[styles.segment, isSelected && styles.selectedSegment]}
            >
              <Text style={isSelected ? typography.title : typography.body}>{option.label}</Text>
            </Touchable>
          );
        })}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  control: { flexDirection: 'row', overflow: 'hidden' },
  segment: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    padding: spacing.sm,
  },
  selectedSegment: { backgroundColor: colors.primary },
});

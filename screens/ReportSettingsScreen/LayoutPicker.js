import { StyleSheet, Text, View } from 'react-native';
import { Section } from '../../components/ui/Section';
import { Touchable } from '../../components/ui/Touchable';
import { getLayout, LAYOUTS } from '../../exporters/layout/registry';
import { colors, sharedStyles, spacing, typography } from '../../theme';
import { LayoutThumbnail } from './LayoutThumbnail';

/** Chooses the key of one of LAYOUTS. */
export function LayoutPicker({ value, onChange }) {
  return (
    <Section title="Layout" hint={getLayout(value).description}>
      <View role="radiogroup" aria-label="Layout" style={styles.options}>
        {LAYOUTS.map(({ key, label }) => (
          <Touchable
            key={key}
            role="radio"
            label={label}
            aria-checked={key === value}
            style={[styles.option, key === value && styles.selectedOption]}
            onPress={() => onChange(key)}
          >
            <LayoutThumbnail layoutKey={key} />
            <Text style={[key === value ? typography.title : typography.body, styles.label]}>
              {label}
            </Text>
          </Touchable>
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', gap: spacing.sm },
  option: {
    ...sharedStyles.panel,
    flex: 1,
    alignItems: 'center',
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
  selectedOption: { backgroundColor: colors.primary, borderColor: colors.primary },
  label: { textAlign: 'center' },
});

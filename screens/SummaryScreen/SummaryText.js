import { StyleSheet, Text, View } from 'react-native';
import { splitIntoParagraphs } from '../../models/reports/summary';
import { splitByCitations } from '../../models/reports/summaryCitations';
import { colors, sharedStyles, spacing, typography } from '../../theme';

/** Shows `text` with its citations as chips, which call `onOpen(reference)`. */
export function SummaryText({ text, photosByReference, onOpen }) {
  function renderSegment(segment, index) {
    const { reference } = segment;
    if (!photosByReference.has(reference)) {
      return segment.text;
    }
    return (
      <Text
        key={index}
        role="link"
        aria-label={reference}
        style={styles.chip}
        onPress={() => onOpen(reference)}
      >
        {formatChipText(reference)}
      </Text>
    );
  }

  return (
    <View style={[sharedStyles.panel, styles.paragraphs]}>
      {splitIntoParagraphs(text).map((paragraph, index) => (
        <View key={index} style={styles.paragraph}>
          {paragraph.isBullet && <Text style={styles.text}>•</Text>}
          <Text style={[styles.text, sharedStyles.fill]}>
            {splitByCitations(paragraph.text).map(renderSegment)}
          </Text>
        </View>
      ))}
    </View>
  );
}

// A nested Text takes no padding. No-break characters pad the chip and keep it on one line.
function formatChipText(reference) {
  return `\u202f${reference.replace('-', '\u2011')}\u202f`;
}

const styles = StyleSheet.create({
  paragraphs: { gap: spacing.md, padding: spacing.lg },
  paragraph: { flexDirection: 'row', gap: spacing.sm },
  text: { ...typography.body, lineHeight: 26 },
  chip: { ...typography.link, backgroundColor: colors.primaryTint },
});

import { StyleSheet, Text } from 'react-native';
import { splitByMatches } from '../../models/search/searchHighlights';
import { colors } from '../../theme';

/** `text` with each match of the folded `terms` highlighted. Nest it in a Text for its style. */
export function HighlightedText({ text, terms }) {
  return splitByMatches(text, terms).map((segment, index) => (
    <Text key={index} style={segment.isMatch && styles.match}>
      {segment.text}
    </Text>
  ));
}

const styles = StyleSheet.create({
  match: { backgroundColor: colors.primary, color: colors.onPrimary, fontWeight: '700' },
});

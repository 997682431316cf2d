import { useMemo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { useLabels } from '../../hooks/settings/useSettings';
import { truncateLine } from '../../models/packets/itemNames';
import { listDifferences } from '../../models/packets/versionDifferences';
import { colors, sharedStyles, spacing, typography } from '../../theme';

/** What the conflict `item` changes in the user's own version. It belongs under the item's row. */
export function ConflictDifferences({ item }) {
  const labels = useLabels();
  const differences = useMemo(
    () => listDifferences([item.storedVersions[0], item], labels),
    [item, labels],
  );
  if (differences.length === 0) {
    return null;
  }
  return (
    <View style={[sharedStyles.panel, styles.differences]}>
      {differences.map(({ label, values: [ownValue, incomingValue] }, index) => (
        <Text key={index} style={typography.caption}>
          {label}: {truncateLine(ownValue)} →{' '}
          <Text style={styles.incomingValue}>{truncateLine(incomingValue)}</Text>
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  differences: {
    gap: spacing.xs,
    // The two panels share one border.
    marginTop: -1,
    zIndex: -1,
    padding: spacing.md,
    backgroundColor: colors.primaryTint,
  },
  incomingValue: { color: colors.text, fontWeight: '700' },
});

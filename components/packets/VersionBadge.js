import { StyleSheet, Text, View } from 'react-native';
import { useVersionAge } from '../../hooks/packets/useVersions';
import { colors, sharedStyles, spacing, typography } from '../../theme';
import { Icon } from '../ui/Icon';

const AGE_LABELS = { newer: 'Newer version', older: 'Older version' };

/** Marks the row of the card or activity `itemId` while the phone holds another version of it. */
export function VersionBadge({ itemId }) {
  const age = useVersionAge(itemId);
  if (age === null) {
    return null;
  }
  return (
    <View style={styles.badge}>
      <Icon name="copy-outline" size={16} />
      <Text style={[typography.label, styles.label]}>{AGE_LABELS[age]}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { ...sharedStyles.row, gap: spacing.xs },
  label: { flexShrink: 1, color: colors.accent },
});

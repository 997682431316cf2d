import { StyleSheet, Text, View } from 'react-native';
import { Icon } from '../../components/ui/Icon';
import { sharedStyles, spacing, typography } from '../../theme';
import { formatCount } from '../../utils/formatCount';

/** Lists what a restore will add. `counts` are those of a result of openBackups. */
export function CountTable({ counts }) {
  const { cardCount, photoCount, activityCount, reportCount, appliesSettings } = counts;
  const rows = [
    cardCount > 0 && { icon: 'albums-outline', text: formatCount(cardCount, 'card') },
    photoCount > 0 && { icon: 'images-outline', text: formatCount(photoCount, 'photo') },
    activityCount > 0 && {
      icon: 'stopwatch-outline',
      text: formatCount(activityCount, 'activity', 'activities'),
    },
    reportCount > 0 && { icon: 'document-text-outline', text: formatCount(reportCount, 'report') },
    appliesSettings && { icon: 'settings-outline', text: 'Your settings' },
  ].filter(Boolean);
  return (
    <View style={styles.table}>
      {rows.map(({ icon, text }) => (
        <View key={icon} style={styles.row}>
          <Icon name={icon} />
          <Text style={[typography.title, sharedStyles.fill]}>{text}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  table: { ...sharedStyles.panel, gap: spacing.md, padding: spacing.md },
  row: { ...sharedStyles.row, gap: spacing.md },
});

import { StyleSheet, View } from 'react-native';
import { ChipButton } from '../../components/ui/ChipButton';
import { useGroups } from '../../hooks/cards/useGroups';
import { useLabels } from '../../hooks/settings/useSettings';
import { sharedStyles, spacing } from '../../theme';

/** A one-line version of GroupSelectFields. */
export function SiteChips({ groupId, subgroupId, onOpen }) {
  const labels = useLabels();
  const selection = useGroups({ groupId, subgroupId });
  const levels = selection.group ? ['group', 'subgroup'] : ['group'];
  return (
    <View style={styles.row}>
      {levels.map((level) => (
        <View key={level} style={[styles.chip, level === 'subgroup' && styles.subgroupChip]}>
          <ChipButton
            title={selection[level]?.name ?? labels[level]}
            label={`${labels[level]}: ${selection[level]?.name ?? 'None'}`}
            trailingIcon={selection[level] ? undefined : 'chevron-down'}
            onPress={() => onOpen(level)}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { ...sharedStyles.row, gap: spacing.xs },
  chip: { flexShrink: 1 },
  // The subgroup changes more often, so the group name is truncated first.
  subgroupChip: { flexShrink: 0, maxWidth: '60%' },
});

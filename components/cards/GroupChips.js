import { StyleSheet, View } from 'react-native';
import { sharedStyles, spacing } from '../../theme';
import { Chip } from '../ui/Chip';

/** The group and subgroup names of `item`, a card or an activity. */
export function GroupChips({ item }) {
  if (item.groupName === null) {
    return null;
  }
  return (
    <View style={styles.chips}>
      <Chip title={item.groupName} />
      {item.subgroupName !== null && <Chip title={item.subgroupName} style={styles.subgroup} />}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { ...sharedStyles.row, gap: spacing.xs },
  // The subgroup tells adjacent rows apart, so the group name is truncated first.
  subgroup: { flexShrink: 0, maxWidth: '60%' },
});

import { StyleSheet, View } from 'react-native';
import { useGroups } from '../../hooks/cards/useGroups';
import { useLabels } from '../../hooks/settings/useSettings';
import { sharedStyles } from '../../theme';
import { SelectField } from '../ui/SelectField';

/** Shows a group and a subgroup. `onOpen(level)` receives 'group' or 'subgroup'. */
export function GroupSelectFields({ groupId, subgroupId, onOpen }) {
  const labels = useLabels();
  const { group, subgroup } = useGroups({ groupId, subgroupId });
  return (
    <View style={sharedStyles.wrappingRow}>
      <SelectField
        title={labels.group}
        value={group?.name}
        style={styles.field}
        onPress={() => onOpen('group')}
      />
      <SelectField
        title={labels.subgroup}
        value={subgroup?.name}
        style={styles.field}
        disabled={!group}
        onPress={() => onOpen('subgroup')}
      />
    </View>
  );
}

// A name that is too long for its half takes a row of its own.
const styles = StyleSheet.create({ field: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' } });

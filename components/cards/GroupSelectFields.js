import { View } from 'react-native';
import { useGroups } from '../../hooks/cards/useGroups';
import { useLabels } from '../../hooks/settings/useSettings';
import { sharedStyles } from '../../theme';
import { SelectField } from '../ui/SelectField';

/** Shows a group and a subgroup. `onOpen(level)` receives 'group' or 'subgroup'. */
export function GroupSelectFields({ groupId, subgroupId, onOpen }) {
  const labels = useLabels();
  const { group, subgroup } = useGroups({ groupId, subgroupId });
  return (
    <View style={sharedStyles.row}>
      <SelectField
        title={labels.group}
        value={group?.name}
        style={sharedStyles.fill}
        onPress={() => onOpen('group')}
      />
      <SelectField
        title={labels.subgroup}
        value={subgroup?.name}
        style={sharedStyles.fill}
        disabled={!group}
        onPress={() => onOpen('subgroup')}
      />
    </View>
  );
}

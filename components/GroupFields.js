import { useState } from 'react';
import { View } from 'react-native';
import { useAction } from '../hooks/useAction';
import { useGroups } from '../hooks/useGroups';
import { useLabels } from '../hooks/useLabels';
import { findOrCreateGroup, findOrCreateSubgroup } from '../storage/groups';
import { sharedStyles } from '../theme';
import { OptionPicker } from './OptionPicker';
import { SelectField } from './SelectField';

/** The group and subgroup pickers with inline create. Calls `onChange({ groupId, subgroupId })`. */
export function GroupFields({ groupId, subgroupId, onChange }) {
  const labels = useLabels();
  const { groups, group, subgroup } = useGroups({ groupId, subgroupId });
  const [openLevel, setOpenLevel] = useState(null);
  const closePicker = () => setOpenLevel(null);

  function selectGroup(id) {
    onChange({ groupId: id, subgroupId: id === groupId ? subgroupId : null });
    closePicker();
  }

  function selectSubgroup(id) {
    onChange({ groupId, subgroupId: id });
    closePicker();
  }

  const [createGroup] = useAction(async ({ database }, name) => {
    selectGroup((await findOrCreateGroup(database, name)).id);
  });
  const [createSubgroup] = useAction(async ({ database }, name) => {
    selectSubgroup((await findOrCreateSubgroup(database, groupId, name)).id);
  });

  return (
    <View style={sharedStyles.row}>
      <SelectField
        title={labels.group}
        value={group?.name}
        style={sharedStyles.fill}
        onPress={() => setOpenLevel('group')}
      />
      <SelectField
        title={labels.subgroup}
        value={subgroup?.name}
        style={sharedStyles.fill}
        disabled={!group}
        onPress={() => setOpenLevel('subgroup')}
      />
      {openLevel === 'group' && (
        <OptionPicker
          title={labels.group}
          options={groups}
          selectedId={groupId}
          onSelect={selectGroup}
          onCreate={createGroup}
          onClose={closePicker}
        />
      )}
      {openLevel === 'subgroup' && (
        <OptionPicker
          title={labels.subgroup}
          options={group.subgroups}
          selectedId={subgroupId}
          onSelect={selectSubgroup}
          onCreate={createSubgroup}
          onClose={closePicker}
        />
      )}
    </View>
  );
}

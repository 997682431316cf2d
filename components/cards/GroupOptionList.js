import { useGroupActions, useGroups } from '../../hooks/cards/useGroups';
import { useLabels } from '../../hooks/settings/useSettings';
import { useAction } from '../../hooks/ui/useAction';
import { OptionList } from '../ui/OptionList';

/** Selects or creates a name of `level`, 'group' or 'subgroup'. Calls `onSelect({ groupId, subgroupId })`. */
export function GroupOptionList({ level, groupId, subgroupId, onSelect }) {
  const labels = useLabels();
  const { groups, group } = useGroups({ groupId });
  const groupActions = useGroupActions();

  const selectGroup = (id) =>
    onSelect({ groupId: id, subgroupId: id === groupId ? subgroupId : null });
  const selectSubgroup = (id) => onSelect({ groupId, subgroupId: id });

  const [createGroup] = useAction(async (_, name) => {
    selectGroup((await groupActions.createGroup(name)).id);
  });
  const [createSubgroup] = useAction(async (_, name) => {
    selectSubgroup((await groupActions.createSubgroup(groupId, name)).id);
  });

  return level === 'group' ? (
    <OptionList
      title={labels.group}
      options={groups}
      selectedId={groupId}
      onSelect={selectGroup}
      onCreate={createGroup}
    />
  ) : (
    <OptionList
      title={labels.subgroup}
      options={group.subgroups}
      selectedId={subgroupId}
      onSelect={selectSubgroup}
      onCreate={createSubgroup}
    />
  );
}

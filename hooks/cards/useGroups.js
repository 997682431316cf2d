import { useRuntime } from '../../contexts/RuntimeContext';
import {
  findOrCreateGroup,
  findOrCreateSubgroup,
  listGroups,
  renameGroup,
  renameSubgroup,
} from '../../storage/groups';
import { useDataQuery } from '../ui/useDataQuery';

export function useGroupsQuery() {
  return useDataQuery(['groups'], ({ database }) => listGroups(database));
}

/** Returns all `groups`, and the `group` and `subgroup` that `groupId` and `subgroupId` identify. */
export function useGroups({ groupId, subgroupId } = {}) {
  const groups = useGroupsQuery().data ?? [];
  const group = groups.find(({ id }) => id === groupId);
  const subgroup = group?.subgroups.find(({ id }) => id === subgroupId);
  return { groups, group, subgroup };
}

/** Returns the functions that write groups and subgroups. `level` is 'group' or 'subgroup'. */
export function useGroupActions() {
  const { database } = useRuntime();
  return {
    createGroup: (name) => findOrCreateGroup(database, name),
    createSubgroup: (groupId, name) => findOrCreateSubgroup(database, groupId, name),
    changeName: ({ level, id }, name) =>
      level === 'group' ? renameGroup(database, id, name) : renameSubgroup(database, id, name),
  };
}

import { useRuntime } from '../../contexts/RuntimeContext';
import {
  findOrCreateGroup,
  findOrCreateSubgroup,
  listGroups,
  listUnusedGroupIds,
} from '../../storage/groups';
import { useDataQuery } from '../ui/useDataQuery';

function useGroupsQuery() {
  return useDataQuery(['groups'], ({ database }) => listGroups(database));
}

/** Returns all `groups`, and the `group` and `subgroup` that `groupId` and `subgroupId` identify. */
export function useGroups({ groupId, subgroupId } = {}) {
  const groups = useGroupsQuery().data ?? [];
  const group = groups.find(({ id }) => id === groupId);
  const subgroup = group?.subgroups.find(({ id }) => id === subgroupId);
  return { groups, group, subgroup };
}

/**
 * Returns the query for each group followed by its subgroups, as `{ id, name, level, isUnused }`.
 * `level` is 'group' or 'subgroup'.
 */
export function useGroupNamesQuery() {
  return useDataQuery(['groupNames'], async ({ database }) => {
    const groups = await listGroups(database);
    const unusedIds = new Set(await listUnusedGroupIds(database));
    const buildItem = ({ id, name }, level) => ({ id, name, level, isUnused: unusedIds.has(id) });
    return groups.flatMap((group) => [
      buildItem(group, 'group'),
      ...group.subgroups.map((subgroup) => buildItem(subgroup, 'subgroup')),
    ]);
  });
}

/** Returns the functions that create groups and subgroups. */
export function useGroupActions() {
  const { database } = useRuntime();
  return {
    createGroup: (name) => findOrCreateGroup(database, name),
    createSubgroup: (groupId, name) => findOrCreateSubgroup(database, groupId, name),
  };
}

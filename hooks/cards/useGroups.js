import { listGroups } from '../../storage/groups';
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

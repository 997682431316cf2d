import { findOrCreateGroup, findOrCreateSubgroup } from '../../storage/groups';

/** Returns `entity` with the ids of its `groupName` and `subgroupName`, creating them if needed. */
export async function resolveGroupIds(database, entity) {
  const { groupName, subgroupName } = entity;
  const group = groupName && (await findOrCreateGroup(database, groupName));
  const subgroup = subgroupName && (await findOrCreateSubgroup(database, group.id, subgroupName));
  return { ...entity, groupId: group?.id ?? null, subgroupId: subgroup?.id ?? null };
}

import { findOrCreateGroupIds } from '../../storage/groups';

/** Returns `entity` with the ids of its `groupName` and `subgroupName`, creating them if needed. */
export async function resolveGroupIds(database, entity) {
  return { ...entity, ...(await findOrCreateGroupIds(database, entity)) };
}

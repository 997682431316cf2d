import { v4 as createUuid } from 'uuid';
import { getNameKey, parseName } from '../models/names';
import { groupByKey } from '../utils/groupByKey';
import { UserError } from '../utils/UserError';

/** Returns every group as `{ id, name, subgroups: [{ id, groupId, name }] }`, sorted by name. */
export async function listGroups(database) {
  const groups = await database.getRows('SELECT id, name FROM groups ORDER BY nameKey');
  const subgroups = await database.getRows(
    'SELECT id, groupId, name FROM subgroups ORDER BY nameKey',
  );
  const subgroupsByGroupId = groupByKey(subgroups, (subgroup) => subgroup.groupId);
  return groups.map((group) => ({ ...group, subgroups: subgroupsByGroupId.get(group.id) ?? [] }));
}

/** Returns the `{ id, name }` of the group named `nameInput`, ignoring case, creating it if needed. */
export async function findOrCreateGroup(database, nameInput) {
  const name = parseName(nameInput);
  const nameKey = getNameKey(name);
  await database.runStatement(
    'INSERT INTO groups (id, name, nameKey, createdAt) VALUES (?, ?, ?, ?) ON CONFLICT DO NOTHING',
    [createUuid(), name, nameKey, new Date().toISOString()],
  );
  return database.getRow('SELECT id, name FROM groups WHERE nameKey = ?', [nameKey]);
}

/** Like findOrCreateGroup, among the subgroups of `groupId`. */
export async function findOrCreateSubgroup(database, groupId, nameInput) {
  const name = parseName(nameInput);
  const nameKey = getNameKey(name);
  await database.runStatement(
    'INSERT INTO subgroups (id, groupId, name, nameKey) VALUES (?, ?, ?, ?) ON CONFLICT DO NOTHING',
    [createUuid(), groupId, name, nameKey],
  );
  return database.getRow('SELECT id, name FROM subgroups WHERE groupId = ? AND nameKey = ?', [
    groupId,
    nameKey,
  ]);
}

/** Returns the `{ groupId, subgroupId }` of the two names, creating them if needed. Each may be null. */
export async function findOrCreateGroupIds(database, { groupName, subgroupName }) {
  const group = groupName && (await findOrCreateGroup(database, groupName));
  const subgroup = subgroupName && (await findOrCreateSubgroup(database, group.id, subgroupName));
  return { groupId: group?.id ?? null, subgroupId: subgroup?.id ?? null };
}

/** Renames the group `id`. Throws a UserError if another group has that name, ignoring case. */
export function renameGroup(database, id, nameInput) {
  return renameRow(database, 'groups', id, nameInput);
}

/** Like renameGroup, among the subgroups of one group. */
export function renameSubgroup(database, id, nameInput) {
  return renameRow(database, 'subgroups', id, nameInput);
}

async function renameRow(database, table, id, nameInput) {
  const name = parseName(nameInput);
  // OR IGNORE skips the row if its new nameKey violates the table's UNIQUE constraint.
  const renamedRow = await database.getRow(
    `UPDATE OR IGNORE ${table} SET name = ?, nameKey = ? WHERE id = ? RETURNING id`,
    [name, getNameKey(name), id],
  );
  if (!renamedRow) {
    throw new UserError(`“${name}” already exists. Choose another name.`);
  }
}

/** Returns the rows `ids` of `table`, in that order, each with `groupName` and `subgroupName`. */
export function getRowsWithGroupNames(database, table, ids) {
  return database.getRows(
    `SELECT item.*, groups.name AS groupName, subgroups.name AS subgroupName
     FROM json_each(?) AS ids
     CROSS JOIN ${table} AS item ON item.id = ids.value
     LEFT JOIN groups ON groups.id = item.groupId
     LEFT JOIN subgroups ON subgroups.id = item.subgroupId
     ORDER BY ids.key`,
    [ids],
  );
}

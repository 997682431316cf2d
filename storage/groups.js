import { v4 as createUuid } from 'uuid';
import { compareNames, getNameKey, parseName } from '../models/names';
import { groupByKey } from '../utils/groupByKey';
import { UserError } from '../utils/UserError';
import { selectIds, updateRows } from './rows';

const REFERENCING_TABLES = ['cards', 'activities', 'draft'];

/** The error of a rename to the name of `existingRow`, an `{ id, name }`. */
export class DuplicateNameError extends UserError {
  constructor(name, existingRow) {
    super(`“${name}” already exists. Choose another name.`);
    this.existingRow = existingRow;
  }
}

/** Returns every group as `{ id, name, subgroups: [{ id, groupId, name }] }`, sorted by name. */
export async function listGroups(database) {
  const groups = await database.getRows('SELECT id, name FROM groups');
  const subgroups = await database.getRows('SELECT id, groupId, name FROM subgroups');
  const subgroupsByGroupId = groupByKey(subgroups, (subgroup) => subgroup.groupId);
  return sortByName(groups).map((group) => ({
    ...group,
    subgroups: sortByName(subgroupsByGroupId.get(group.id) ?? []),
  }));
}

function sortByName(rows) {
  return [...rows].sort((first, second) => compareNames(first.name, second.name));
}

/** Returns the `{ id, name }` of the group with the key of `nameInput`, creating it if needed. */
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

/** Renames the group `id`. Throws a DuplicateNameError if another group's name has the same key. */
export function renameGroup(database, id, nameInput) {
  return renameRow(database, { table: 'groups', siblingSql: 'TRUE' }, id, nameInput);
}

/** Like renameGroup, among the subgroups of one group. */
export function renameSubgroup(database, id, nameInput) {
  const siblingSql = 'groupId = (SELECT groupId FROM subgroups WHERE id = ?1)';
  return renameRow(database, { table: 'subgroups', siblingSql }, id, nameInput);
}

async function renameRow(database, { table, siblingSql }, id, nameInput) {
  const name = parseName(nameInput);
  const nameKey = getNameKey(name);
  const existingRow = await database.getRow(
    `SELECT id, name FROM ${table} WHERE id <> ?1 AND nameKey = ?2 AND ${siblingSql}`,
    [id, nameKey],
  );
  if (existingRow) {
    throw new DuplicateNameError(name, existingRow);
  }
  await updateRows(database, table, { id }, { name, nameKey });
}

/**
 * Moves everything in the group `id` to the group `targetId`, and deletes it. Subgroups of the same
 * name are merged too.
 */
export function mergeGroup(database, id, targetId) {
  return database.runTransaction(async (transaction) => {
    const collidingSubgroups = await transaction.getRows(
      `SELECT source.id, target.id AS targetId
       FROM subgroups AS source JOIN subgroups AS target USING (nameKey)
       WHERE source.groupId = ? AND target.groupId = ?`,
      [id, targetId],
    );
    for (const subgroup of collidingSubgroups) {
      await mergeSubgroup(transaction, subgroup.id, subgroup.targetId);
    }
    for (const table of [...REFERENCING_TABLES, 'subgroups']) {
      await updateRows(transaction, table, { groupId: id }, { groupId: targetId });
    }
    await deleteGroup(transaction, id);
  });
}

/** Like mergeGroup, for two subgroups. It leaves each `groupId` as it is. */
export function mergeSubgroup(database, id, targetId) {
  return database.runTransaction(async (transaction) => {
    for (const table of REFERENCING_TABLES) {
      await updateRows(transaction, table, { subgroupId: id }, { subgroupId: targetId });
    }
    await deleteSubgroup(transaction, id);
  });
}

/** Deletes the group `id` with its subgroups. A foreign key rejects this if the group is in use. */
export function deleteGroup(database, id) {
  return database.runStatement('DELETE FROM groups WHERE id = ?', [id]);
}

/** Like deleteGroup, for a subgroup. */
export function deleteSubgroup(database, id) {
  return database.runStatement('DELETE FROM subgroups WHERE id = ?', [id]);
}

/** Returns the ids of the groups and subgroups that no card, activity or draft uses. */
export function listUnusedGroupIds(database) {
  function selectUnusedIds(table, column) {
    const conditions = REFERENCING_TABLES.map(
      (name) => `id NOT IN (SELECT ${column} FROM ${name} WHERE ${column} IS NOT NULL)`,
    );
    return `SELECT id FROM ${table} WHERE ${conditions.join(' AND ')}`;
  }
  return selectIds(
    database,
    `${selectUnusedIds('groups', 'groupId')} UNION ALL ${selectUnusedIds('subgroups', 'subgroupId')}`,
  );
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

// The queries that only a backup and a restore need.
import { getNameKey } from '../models/names';
import { groupByKey } from '../utils/groupByKey';
import { insertRow } from './rows';

/** Returns whether there is no card, no activity and no report that the user edited. */
export async function isAppEmpty(database) {
  const row = await database.getRow(
    `SELECT id FROM cards UNION ALL SELECT id FROM activities
     UNION ALL SELECT id FROM reports WHERE NOT isPristine LIMIT 1`,
  );
  return row === null;
}

/** Counts the stored cards that were last changed before the one of `cards` with the same id. */
export async function countOlderCards(database, cards) {
  const { cardCount } = await database.getRow(
    `SELECT count(*) AS cardCount FROM json_each(?) CROSS JOIN cards
     WHERE cards.id = value ->> 'id' AND updatedAt < value ->> 'updatedAt'`,
    [cards.map(({ id, updatedAt }) => ({ id, updatedAt }))],
  );
  return cardCount;
}

/** Returns the photos of all cards and events, with the columns that determine their files. */
export async function listSavedPhotos(database) {
  const rows = await database.getRows(
    `SELECT id, status, isCameraCapture, width, height, markup FROM photos
     WHERE draftCardId IS NULL ORDER BY rowid`,
  );
  return rows.map((row) => ({
    ...row,
    isCameraCapture: row.isCameraCapture === 1,
    markup: JSON.parse(row.markup),
  }));
}

/** Returns every group, used or not, as `{ id, name, createdAt, subgroups: [{ id, name }] }`. */
export async function listStoredGroups(database) {
  const groups = await database.getRows('SELECT id, name, createdAt FROM groups ORDER BY rowid');
  const subgroups = await database.getRows(
    'SELECT id, groupId, name FROM subgroups ORDER BY rowid',
  );
  const subgroupsByGroupId = groupByKey(subgroups, (subgroup) => subgroup.groupId);
  return groups.map((group) => ({
    ...group,
    subgroups: (subgroupsByGroupId.get(group.id) ?? []).map(({ id, name }) => ({ id, name })),
  }));
}

/**
 * Inserts those of `groups`, a result of listStoredGroups, whose id and name are unused. Returns a
 * function that maps a `{ groupName, subgroupName }` of `groups` to the current names, which differ
 * after a rename.
 */
export async function insertMissingGroups(database, groups) {
  const currentNamesByKey = new Map();
  const getKey = (...names) => JSON.stringify(names);
  await database.runTransaction(async (transaction) => {
    for (const { subgroups, ...group } of groups) {
      const { id: groupId, name: groupName } = await findOrInsertRow(transaction, 'groups', group);
      currentNamesByKey.set(getKey(group.name, null), { groupName, subgroupName: null });
      for (const subgroup of subgroups) {
        const { name } = await findOrInsertRow(transaction, 'subgroups', { ...subgroup, groupId });
        currentNamesByKey.set(getKey(group.name, subgroup.name), { groupName, subgroupName: name });
      }
    }
  });
  return ({ groupName, subgroupName }) =>
    currentNamesByKey.get(getKey(groupName, subgroupName)) ?? { groupName, subgroupName };
}

/** Returns the `{ id, name }` of the row of `table` with the id of `row`, or else with its name. */
async function findOrInsertRow(database, table, row) {
  const nameKey = getNameKey(row.name);
  const storedRow = await database.getRow(
    `SELECT id, name FROM ${table}
     WHERE id = ?1 OR (nameKey = ?2 ${row.groupId ? 'AND groupId = ?3' : ''})
     ORDER BY id = ?1 DESC`,
    [row.id, nameKey, row.groupId].filter(Boolean),
  );
  if (!storedRow) {
    await insertRow(database, table, { ...row, nameKey });
  }
  return storedRow ?? row;
}

// Names and tags become unique whatever the style of their quotes and dashes, and each tag gets one
// spelling. Of those that collide, the oldest is kept. No app code is imported, so that a later change
// to getNameKey cannot alter this migration.

function foldPunctuation(storedKey) {
  return storedKey
    .replace(/[‘’‚‛′ʼ´`‹›]/g, "'")
    .replace(/[“”„‟″«»]/g, '"')
    .replace(/[-‐‑‒–—―−]+/g, '-');
}

/** Returns a `[row, keptRow]` pair for each of `rows`, where `keptRow` is the first with its key. */
function pairWithKeptRows(rows, getKey) {
  const keptRowsByKey = new Map([...rows].reverse().map((row) => [getKey(row), row]));
  return rows.map((row) => [row, keptRowsByKey.get(getKey(row))]);
}

async function replaceReferences(transaction, column, id, keptId) {
  for (const table of ['cards', 'activities', 'draft']) {
    await transaction.runStatement(`UPDATE ${table} SET ${column} = ? WHERE ${column} = ?`, [
      keptId,
      id,
    ]);
  }
}

/** Merges the subgroups that collide under `keptGroupIds`, a Map from each group id to the kept one. */
async function mergeSubgroups(transaction, keptGroupIds) {
  const subgroups = await transaction.getRows('SELECT * FROM subgroups ORDER BY rowid');
  const getKey = ({ groupId, nameKey }) =>
    `${keptGroupIds.get(groupId)} ${foldPunctuation(nameKey)}`;
  for (const [subgroup, keptSubgroup] of pairWithKeptRows(subgroups, getKey)) {
    if (subgroup !== keptSubgroup) {
      await replaceReferences(transaction, 'subgroupId', subgroup.id, keptSubgroup.id);
      await transaction.runStatement('DELETE FROM subgroups WHERE id = ?', [subgroup.id]);
    }
  }
}

async function mergeGroups(transaction) {
  const groups = await transaction.getRows('SELECT * FROM groups ORDER BY createdAt, rowid');
  const pairs = pairWithKeptRows(groups, (group) => foldPunctuation(group.nameKey));
  const keptGroupIds = new Map(pairs.map(([group, keptGroup]) => [group.id, keptGroup.id]));
  await mergeSubgroups(transaction, keptGroupIds);
  for (const [id, keptId] of keptGroupIds) {
    if (id !== keptId) {
      await replaceReferences(transaction, 'groupId', id, keptId);
      await transaction.runStatement('UPDATE subgroups SET groupId = ? WHERE groupId = ?', [
        keptId,
        id,
      ]);
      await transaction.runStatement('DELETE FROM groups WHERE id = ?', [id]);
    }
  }
}

async function updateNameKeys(transaction, table) {
  for (const { id, nameKey } of await transaction.getRows(`SELECT id, nameKey FROM ${table}`)) {
    const foldedKey = foldPunctuation(nameKey);
    if (foldedKey !== nameKey) {
      await transaction.runStatement(`UPDATE ${table} SET nameKey = ? WHERE id = ?`, [
        foldedKey,
        id,
      ]);
    }
  }
}

async function mergeTags(transaction) {
  const spellings = await transaction.getRows(
    `SELECT tagKey, tag FROM card_tags JOIN cards ON cards.id = cardId
     GROUP BY tagKey, tag ORDER BY min(createdAt), min(tagIndex)`,
  );
  const getKey = (spelling) => foldPunctuation(spelling.tagKey);
  for (const [spelling, keptSpelling] of pairWithKeptRows(spellings, getKey)) {
    if (spelling !== keptSpelling || spelling.tagKey !== getKey(spelling)) {
      // OR REPLACE leaves one row on a card that has two spellings.
      await transaction.runStatement(
        'UPDATE OR REPLACE card_tags SET tagKey = ?, tag = ? WHERE tagKey = ? AND tag = ?',
        [getKey(spelling), keptSpelling.tag, spelling.tagKey, spelling.tag],
      );
    }
  }
}

export async function mergeEquivalentNames(transaction) {
  await mergeGroups(transaction);
  await updateNameKeys(transaction, 'groups');
  await updateNameKeys(transaction, 'subgroups');
  await mergeTags(transaction);
}

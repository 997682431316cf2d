import { getNameKey } from '../models/names';
import { groupByKey } from '../utils/groupByKey';

/** Returns every tag in use, most frequent first. */
export async function listTags(database) {
  const rows = await database.getRows(
    'SELECT max(tag) AS tag FROM card_tags GROUP BY tagKey ORDER BY count(*) DESC, tagKey',
  );
  return rows.map((row) => row.tag);
}

/** Returns a Map from each of `cardIds` to that card's tags. */
export async function getTagsByCardId(database, cardIds) {
  const rows = await database.getRows(
    `SELECT cardId, tag FROM card_tags
     WHERE cardId IN (SELECT value FROM json_each(?)) ORDER BY tagIndex`,
    [cardIds],
  );
  const rowsByCardId = groupByKey(rows, (row) => row.cardId);
  return new Map(cardIds.map((id) => [id, rowsByCardId.get(id)?.map((row) => row.tag) ?? []]));
}

/** Replaces the tags of each `{ id, tags }` in `cards`. */
export function replaceTags(database, cards) {
  const tagRows = cards.flatMap(({ id, tags }) =>
    tags.map((tag, tagIndex) => [id, getNameKey(tag), tag, tagIndex]),
  );
  return database.runTransaction(async (transaction) => {
    await transaction.runStatement(
      'DELETE FROM card_tags WHERE cardId IN (SELECT value FROM json_each(?))',
      [cards.map((card) => card.id)],
    );
    await transaction.runStatement(
      `INSERT INTO card_tags (cardId, tagKey, tag, tagIndex)
       SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3 FROM json_each(?)`,
      [tagRows],
    );
  });
}

/** Returns the distinct keys of the tags in use. It seeks the index once per key, and never scans it. */
export async function listTagKeys(database) {
  const rows = await database.getRows(
    `WITH RECURSIVE tag_keys (tagKey) AS (
       SELECT min(tagKey) FROM card_tags
       UNION ALL
       SELECT (SELECT min(tagKey) FROM card_tags WHERE tagKey > tag_keys.tagKey)
       FROM tag_keys WHERE tagKey IS NOT NULL
     )
     SELECT tagKey FROM tag_keys WHERE tagKey IS NOT NULL`,
  );
  return rows.map((row) => row.tagKey);
}

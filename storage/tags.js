import { MAX_TAG_COUNT } from '../models/cards/tags';
import { getNameKey } from '../models/names';
import { groupByKey } from '../utils/groupByKey';

/** Returns every tag in use: those of the optional `groupId` first, then by frequency. */
export async function listTags(database, groupId = null) {
  const rows = await database.getRows(
    `SELECT tag FROM (SELECT tagKey, max(tag) AS tag, count(*) AS useCount FROM card_tags GROUP BY tagKey)
     LEFT JOIN (
       SELECT tagKey, count(*) AS groupUseCount FROM cards JOIN card_tags ON cardId = cards.id
       WHERE groupId = ? GROUP BY tagKey
     ) USING (tagKey)
     ORDER BY groupUseCount DESC, useCount DESC, tagKey`,
    [groupId],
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

/**
 * Replaces the tags of each `{ id, tags }` in `cards`. A tag takes the spelling that it has on other
 * cards, and a card's tags with the same key become one.
 */
export function replaceTags(database, cards) {
  const tagRows = cards.flatMap(({ id, tags }) =>
    tags.map((tag, tagIndex) => [id, getNameKey(tag), tag, tagIndex]),
  );
  const firstSpellingSql = 'first_value(value ->> 2) OVER (PARTITION BY value ->> 1 ORDER BY key)';
  return database.runTransaction(async (transaction) => {
    await transaction.runStatement(
      'DELETE FROM card_tags WHERE cardId IN (SELECT value FROM json_each(?))',
      [cards.map((card) => card.id)],
    );
    await transaction.runStatement(
      `INSERT OR IGNORE INTO card_tags (cardId, tagKey, tag, tagIndex)
       SELECT value ->> 0, value ->> 1, ${selectSpelling('value ->> 1', firstSpellingSql)}, value ->> 3
       FROM json_each(?) ORDER BY key`,
      [tagRows],
    );
  });
}

/** Returns the SQL for the stored spelling of the tag `tagKeySql`, or `defaultSql` if it is new. */
function selectSpelling(tagKeySql, defaultSql) {
  return `coalesce((SELECT tag FROM card_tags WHERE tagKey = ${tagKeySql} LIMIT 1), ${defaultSql})`;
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

// Holds for a card whose id is in the array ?1 and that lacks a tag key of the array ?2.
const LACKS_TAG = `id IN (SELECT value FROM json_each(?1))
  AND json_array_length(?2) > (
    SELECT count(*) FROM card_tags
    WHERE cardId = cards.id AND tagKey IN (SELECT value FROM json_each(?2)))`;

const IS_UNDER_TAG_LIMIT = `(SELECT count(*) FROM card_tags WHERE cardId = cards.id) < ${MAX_TAG_COUNT}`;

/**
 * Appends `tags` to each of the cards `cardIds` while it is under the tag limit, as an edit by the
 * device `deviceId`. Returns `fullCardCount`, the number of cards on which the limit excluded a tag.
 */
export function addTagsToCards(database, cardIds, tags, deviceId) {
  return database.runTransaction(async (transaction) => {
    const params = [cardIds, tags.map(getNameKey)];
    await transaction.runStatement(
      `UPDATE cards SET updatedAt = ?3, deviceId = ?4 WHERE ${LACKS_TAG} AND ${IS_UNDER_TAG_LIMIT}`,
      [...params, new Date().toISOString(), deviceId],
    );
    for (const tag of tags) {
      await transaction.runStatement(
        `INSERT INTO card_tags (cardId, tagKey, tag, tagIndex)
         SELECT id, ?2 ->> 0, ${selectSpelling('?2 ->> 0', '?3')},
           (SELECT coalesce(max(tagIndex) + 1, 0) FROM card_tags WHERE cardId = cards.id)
         FROM cards WHERE ${LACKS_TAG} AND ${IS_UNDER_TAG_LIMIT}`,
        [cardIds, [getNameKey(tag)], tag],
      );
    }
    return transaction.getRow(
      `SELECT count(*) AS fullCardCount FROM cards WHERE ${LACKS_TAG}`,
      params,
    );
  });
}

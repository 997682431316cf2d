import { getNameKey } from '../models/names';
import { MAX_TAG_COUNT } from '../models/tags';
import { selectIds } from './rows';

// Holds for a card whose id is in the array ?1 and that lacks a tag key of the array ?2.
const LACKS_TAG = `id IN (SELECT value FROM json_each(?1))
  AND json_array_length(?2) > (
    SELECT count(*) FROM card_tags
    WHERE cardId = cards.id AND tagKey IN (SELECT value FROM json_each(?2)))`;

const IS_UNDER_TAG_LIMIT = `(SELECT count(*) FROM card_tags WHERE cardId = cards.id) < ${MAX_TAG_COUNT}`;

/** Returns the ids of the cards that exist among `cardIds`, oldest first. */
export function sortCardIds(database, cardIds) {
  return selectIds(
    database,
    'SELECT id FROM cards WHERE id IN (SELECT value FROM json_each(?)) ORDER BY createdAt, rowid',
    [cardIds],
  );
}

/** Sets the group and subgroup of the cards `cardIds`, as an edit by the device `deviceId`. */
export async function setGroupOfCards(database, cardIds, { groupId, subgroupId }, deviceId) {
  await database.runStatement(
    `UPDATE cards SET groupId = ?2, subgroupId = ?3, updatedAt = ?4, deviceId = ?5
     WHERE id IN (SELECT value FROM json_each(?1)) AND (groupId, subgroupId) IS NOT (?2, ?3)`,
    [cardIds, groupId, subgroupId, new Date().toISOString(), deviceId],
  );
}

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
         SELECT id, ?2 ->> 0, ?3,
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

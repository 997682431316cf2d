import { pickLocation } from '../models/location';
import { applyInheritedLocations } from './inheritedLocations';
import { getPhotosByOwnerId } from './photos';
import { insertRows, selectIds, updateRows } from './rows';
import { getRowsWithGroupNames } from './rowsWithGroupNames';
import { indexTexts } from './searchIndex';
import { getTagsByCardId, replaceTags } from './tags';

/** Returns the cards that exist among `ids`, in that order, with GPS inheritance applied. */
export async function getCards(database, ids) {
  return applyInheritedLocations(database, await getStoredCards(database, ids));
}

/** Like getCards, with each card's location as it is stored. */
export async function getStoredCards(database, ids) {
  const rows = await getRowsWithGroupNames(database, 'cards', ids);
  const tagsByCardId = await getTagsByCardId(database, ids);
  const photosByCardId = await getPhotosByOwnerId(database, 'cardId', ids);
  return rows.map((row) => ({
    ...row,
    isLocationOff: row.isLocationOff === 1,
    tags: tagsByCardId.get(row.id),
    photos: photosByCardId.get(row.id),
  }));
}

/** Returns the newest card that the device `originDeviceId` captured up to `now`, or null. */
export async function getLatestCard(database, originDeviceId, now) {
  const row = await database.getRow(
    'SELECT id FROM cards WHERE originDeviceId = ? AND createdAt <= ? ORDER BY createdAt DESC LIMIT 1',
    [originDeviceId, now.toISOString()],
  );
  return row && (await getCards(database, [row.id]))[0];
}

/** Inserts `card` with its tags. Its photos are inserted separately, with insertPhoto. */
export function insertCard(database, card) {
  return insertCards(database, [card]);
}

/** Like insertCard, with one statement for each table. */
export function insertCards(database, cards) {
  const rows = cards.map((card) => ({
    id: card.id,
    text: card.text,
    groupId: card.groupId,
    subgroupId: card.subgroupId,
    ...pickLocation(card),
    isLocationOff: card.isLocationOff ?? false,
    createdAt: card.createdAt,
    updatedAt: card.updatedAt,
    utcOffsetMinutes: card.utcOffsetMinutes,
    deviceId: card.deviceId,
    originDeviceId: card.originDeviceId,
    nextShortId: card.nextShortId,
  }));
  return database.runTransaction(async (transaction) => {
    await insertRows(transaction, 'cards', rows);
    await replaceTags(transaction, cards);
    await indexTexts(transaction, 'cardId', cards);
  });
}

/** Writes the editable content of `card`. It never writes the location columns. */
export function updateCardContent(database, card) {
  const { id, text, groupId, subgroupId, nextShortId, updatedAt, deviceId } = card;
  return database.runTransaction(async (transaction) => {
    const changes = { text, groupId, subgroupId, nextShortId, updatedAt, deviceId };
    await updateRows(transaction, 'cards', { id }, changes);
    await replaceTags(transaction, [card]);
    await indexTexts(transaction, 'cardId', [card]);
  });
}

/** Writes `changes` to the location columns of the card `id`, if it exists. */
export function updateCardLocation(database, id, changes) {
  return updateRows(database, 'cards', { id }, changes);
}

/** Deletes the cards `ids` and all rows that depend on them. Returns the ids of their photos. */
export function deleteCardRows(database, ids) {
  return database.runTransaction(async (transaction) => {
    const photoIds = await selectIds(
      transaction,
      'SELECT id FROM photos WHERE cardId IN (SELECT value FROM json_each(?))',
      [ids],
    );
    await transaction.runStatement(
      'DELETE FROM cards WHERE id IN (SELECT value FROM json_each(?))',
      [ids],
    );
    return photoIds;
  });
}

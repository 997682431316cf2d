import { NO_LOCATION } from '../models/location/location';
import { getNameKey } from '../models/names';
import { OPTIONAL_FIELD_DEFAULTS } from '../models/packets/dataFormat';
import { normalizeDateRange } from '../models/search/cardFilter';
import { pickFields } from '../utils/pickFields';
import { getRowsWithGroupNames } from './groups';
import {
  applyInheritedLocations,
  dropImportedPositions,
  HAS_PRECISE_FIX,
} from './inheritedLocations';
import { getPhotosByOwnerId, insertPhoto } from './photos';
import { insertRows, joinWithAnd, selectIds, updateRows } from './rows';
import { indexTexts } from './searchIndex';
import { getTagsByCardId, replaceTags } from './tags';

const EDITABLE_COLUMNS = [
  'text',
  'groupId',
  'subgroupId',
  'nextShortId',
  'createdAt',
  'utcOffsetMinutes',
  'enteredAt',
  'siteConfirmedAt',
  'updatedAt',
  'deviceId',
];
const COLUMN_DEFAULTS = {
  ...OPTIONAL_FIELD_DEFAULTS.card,
  isLocationOff: false,
  enteredAt: null,
  siteConfirmedAt: null,
};
const COLUMNS = [
  'id',
  'originDeviceId',
  ...EDITABLE_COLUMNS,
  ...Object.keys(NO_LOCATION),
  ...Object.keys(COLUMN_DEFAULTS),
];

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
    isInheritanceExcluded: row.isInheritanceExcluded === 1,
    tags: tagsByCardId.get(row.id),
    photos: photosByCardId.get(row.id),
  }));
}

/** Returns the newest card that the device `originDeviceId` captured up to `now`, or null. */
export async function getLatestCard(database, originDeviceId, now) {
  const row = await database.getRow(
    `SELECT id FROM cards WHERE originDeviceId = ? AND coalesce(enteredAt, createdAt) <= ?
     ORDER BY coalesce(enteredAt, createdAt) DESC LIMIT 1`,
    [originDeviceId, now.toISOString()],
  );
  return row && (await getCards(database, [row.id]))[0];
}

/** Returns the `{ lat, lon }` of the first precise fix of `originDeviceId` from `timestamp` on, or null. */
export function getFirstFixSince(database, originDeviceId, timestamp) {
  return database.getRow(
    `SELECT lat, lon FROM cards
     WHERE originDeviceId = ? AND coalesce(enteredAt, createdAt) >= ?
       AND enteredAt IS NULL AND ${HAS_PRECISE_FIX}
     ORDER BY coalesce(enteredAt, createdAt) LIMIT 1`,
    [originDeviceId, timestamp],
  );
}

/** Inserts `card` with its tags. Its photos are inserted separately, with insertPhoto. */
export function insertCard(database, card) {
  return insertCards(database, [card]);
}

/** Like insertCard, with one statement for each table. */
export function insertCards(database, cards) {
  const rows = cards.map((card) => pickFields({ ...COLUMN_DEFAULTS, ...card }, COLUMNS));
  return database.runTransaction(async (transaction) => {
    await insertRows(transaction, 'cards', rows);
    await replaceTags(transaction, cards);
    await indexTexts(transaction, 'cardId', cards);
  });
}

/** Writes the editable content of `card`. It never writes the location of `card`. */
export function updateCardContent(database, card) {
  return database.runTransaction(async (transaction) => {
    await dropImportedPositions(transaction, [card.id], card.subgroupId);
    await updateRows(transaction, 'cards', { id: card.id }, pickFields(card, EDITABLE_COLUMNS));
    await replaceTags(transaction, [card]);
    await indexTexts(transaction, 'cardId', [card]);
  });
}

/** Inserts `photo` into the saved `card` under its next photo number. */
export function insertCardPhoto(database, card, photo) {
  const { id, nextShortId } = card;
  return database.runTransaction(async (transaction) => {
    await insertPhoto(transaction, { ...photo, cardId: id, shortId: nextShortId });
    await updateRows(
      transaction,
      'cards',
      { id },
      { nextShortId: nextShortId + 1, updatedAt: new Date().toISOString() },
    );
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

export async function countCards(database) {
  const { cardCount } = await database.getRow('SELECT count(*) AS cardCount FROM cards');
  return cardCount;
}

/** Returns the ids of the cards that pass `filter`, oldest first. */
export function listCardIds(database, filter) {
  const { sql, params } = buildFilterCondition(filter);
  return selectIds(database, `SELECT id FROM cards WHERE ${sql} ORDER BY createdAt, rowid`, params);
}

/** Returns the condition for `filter` on a row with `id`, `groupId`, `subgroupId` and `localDate`. */
export function buildFilterCondition(filter) {
  const { groupId, subgroupId, tag, startDate, endDate } = normalizeDateRange(filter);
  return joinWithAnd([
    groupId !== null && { sql: 'groupId = ?', params: [groupId] },
    subgroupId !== null && { sql: 'subgroupId = ?', params: [subgroupId] },
    tag !== null && {
      sql: 'id IN (SELECT cardId FROM card_tags WHERE tagKey = ?)',
      params: [getNameKey(tag)],
    },
    startDate !== null && { sql: 'localDate >= ?', params: [startDate] },
    endDate !== null && { sql: 'localDate <= ?', params: [endDate] },
  ]);
}

/** Returns the ids of the cards that exist among `cardIds`, oldest first. */
export function sortCardIds(database, cardIds) {
  return selectIds(
    database,
    'SELECT id FROM cards WHERE id IN (SELECT value FROM json_each(?)) ORDER BY createdAt, rowid',
    [cardIds],
  );
}

/** Sets the group and subgroup of the cards `cardIds`, as an edit by the device `deviceId`. */
export function setGroupOfCards(database, cardIds, { groupId, subgroupId }, deviceId) {
  return database.runTransaction(async (transaction) => {
    await dropImportedPositions(transaction, cardIds, subgroupId);
    await transaction.runStatement(
      `UPDATE cards
       SET groupId = ?2, subgroupId = ?3, siteConfirmedAt = NULL, updatedAt = ?4, deviceId = ?5
       WHERE id IN (SELECT value FROM json_each(?1)) AND (groupId, subgroupId) IS NOT (?2, ?3)`,
      [cardIds, groupId, subgroupId, new Date().toISOString(), deviceId],
    );
  });
}

/** Like setGroupOfCards for the card `id`, and records the choice even if its site is unchanged. */
export function confirmCardSite(database, id, groupIds, deviceId) {
  return database.runTransaction(async (transaction) => {
    await setGroupOfCards(transaction, [id], groupIds, deviceId);
    await updateRows(transaction, 'cards', { id }, { siteConfirmedAt: null });
  });
}

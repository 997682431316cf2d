import { OPTIONAL_FIELD_DEFAULTS } from '../models/packets/dataFormat';
import { groupByKey } from '../utils/groupByKey';
import { pickFields } from '../utils/pickFields';
import { decodeBooleans, insertRows, selectIds, updateRows } from './rows';

const PHOTO_FIELDS = [
  'id',
  'shortId',
  'status',
  'width',
  'height',
  'takenAt',
  'lat',
  'lon',
  ...Object.keys(OPTIONAL_FIELD_DEFAULTS.photo),
];
const COLUMN_DEFAULTS = { cardId: null, eventId: null, draftCardId: null, isCameraCapture: false };
const INSERTED_COLUMNS = [...PHOTO_FIELDS, ...Object.keys(COLUMN_DEFAULTS)];

/** Inserts `photo`, which names its owner in exactly one of `cardId`, `eventId` and `draftCardId`. */
export function insertPhoto(database, photo) {
  return insertPhotos(database, [photo]);
}

export function insertPhotos(database, photos) {
  return insertRows(database, 'photos', photos.map(buildPhotoRow));
}

function buildPhotoRow(photo) {
  const row = { ...COLUMN_DEFAULTS, ...OPTIONAL_FIELD_DEFAULTS.photo, ...photo };
  return { ...pickFields(row, INSERTED_COLUMNS), hasSourceFile: photo.status === 'pending' };
}

/**
 * Returns a Map from each of `ownerIds` to its photos, ordered by shortId. `ownerColumn` is
 * 'cardId', 'eventId' or 'draftCardId'.
 */
export async function getPhotosByOwnerId(database, ownerColumn, ownerIds) {
  const rows = await database.getRows(
    `SELECT ${ownerColumn} AS ownerId, ${PHOTO_FIELDS.join(', ')}
     FROM photos WHERE ${ownerColumn} IN (SELECT value FROM json_each(?)) ORDER BY shortId`,
    [ownerIds],
  );
  const photos = rows.map((row) => ({ ...row, markup: JSON.parse(row.markup) }));
  const photosByOwnerId = groupByKey(photos, (photo) => photo.ownerId);
  return new Map(ownerIds.map((id) => [id, photosByOwnerId.get(id) ?? []]));
}

export function listPhotoIds(database) {
  return selectIds(database, 'SELECT id FROM photos');
}

/** Returns the oldest photo whose picked file is still on disk, other than `excludedIds`, or null. */
export async function getNextPhotoWithSourceFile(database, excludedIds) {
  const row = await database.getRow(
    `SELECT id, shortId, status, isCameraCapture FROM photos
     WHERE hasSourceFile = 1 AND id NOT IN (SELECT value FROM json_each(?))
     ORDER BY rowid LIMIT 1`,
    [excludedIds],
  );
  return row && decodeBooleans(row, ['isCameraCapture']);
}

export function updatePhoto(database, id, changes) {
  return updateRows(database, 'photos', { id }, changes);
}

/** `owner` is `{ cardId }` or `{ draftCardId }`. */
export function clearPhotoPositions(database, owner) {
  return updateRows(database, 'photos', owner, { lat: null, lon: null });
}

export async function deletePhotoRows(database, ids) {
  await database.runStatement('DELETE FROM photos WHERE id IN (SELECT value FROM json_each(?))', [
    ids,
  ]);
}

/** A SQL expression over `photos`. A subquery returns one column, so it packs the row as JSON. */
export const THUMBNAIL_PHOTOS_JSON = `json_array(
  json_object('id', photos.id, 'shortId', photos.shortId, 'status', photos.status)
)`;

/** Returns a copy of `row` whose `thumbnailPhotos`, that JSON or null, is an array. */
export function decodeThumbnailPhotos(row) {
  return { ...row, thumbnailPhotos: JSON.parse(row.thumbnailPhotos ?? '[]') };
}

import { normalizeSpaces } from '../models/names';
import { OPTIONAL_FIELD_DEFAULTS } from '../models/packets/dataFormat';
import { groupByKey } from '../utils/groupByKey';
import { pickFields } from '../utils/pickFields';
import { decodeBooleans, insertRows, selectIds, updateRows } from './rows';
import { indexTexts } from './searchIndex';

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
  const captions = photos.flatMap(({ id, caption }) => (caption ? { id, text: caption } : []));
  return database.runTransaction(async (transaction) => {
    await insertRows(transaction, 'photos', photos.map(buildPhotoRow));
    await indexTexts(transaction, 'photoId', captions);
  });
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
  const photosByOwnerId = groupByKey(rows.map(decodeMarkup), (photo) => photo.ownerId);
  return new Map(ownerIds.map((id) => [id, photosByOwnerId.get(id) ?? []]));
}

export function listPhotoIds(database) {
  return selectIds(database, 'SELECT id FROM photos');
}

/** Returns the ids of the converted photos whose derived renditions do not show their markup. */
export function listOutdatedPhotoIds(database) {
  return selectIds(
    database,
    "SELECT id FROM photos WHERE hasOutdatedRenditions = 1 AND status = 'ready'",
  );
}

/** Returns the ids of the photos of the cards and activities in the report `reportId`. */
export function listReportPhotoIds(database, reportId) {
  return selectIds(
    database,
    `SELECT photos.id FROM report_items JOIN photos USING (cardId) WHERE reportId = ?1
     UNION ALL
     SELECT photos.id FROM report_items JOIN activity_events USING (activityId)
     JOIN photos ON photos.eventId = activity_events.id WHERE reportId = ?1`,
    [reportId],
  );
}

/** Returns the photo `id`, or null. */
export function getPhoto(database, id) {
  return findPhoto(database, 'id = ?', [id]);
}

async function findPhoto(database, conditionSql, params) {
  const flagColumns = ['isCameraCapture', 'hasOutdatedRenditions'];
  const row = await database.getRow(
    `SELECT ${[...PHOTO_FIELDS, ...flagColumns].join(', ')} FROM photos
     WHERE ${conditionSql} ORDER BY rowid LIMIT 1`,
    params,
  );
  return row && decodeBooleans(decodeMarkup(row), flagColumns);
}

function decodeMarkup(row) {
  return { ...row, markup: JSON.parse(row.markup) };
}

/** Returns the oldest photo whose picked file is still on disk, other than `excludedIds`, or null. */
export function getNextPhotoWithSourceFile(database, excludedIds) {
  return findPhoto(database, 'hasSourceFile = 1 AND id NOT IN (SELECT value FROM json_each(?))', [
    excludedIds,
  ]);
}

export function updatePhoto(database, id, changes) {
  return updateRows(database, 'photos', { id }, changes);
}

/** `owner` is `{ cardId }` or `{ draftCardId }`. */
export function clearPhotoPositions(database, owner) {
  return updateRows(database, 'photos', owner, { lat: null, lon: null });
}

/** Stores `photoEdits`, which maps a photo id to its new `caption` or `markup`. It skips deleted photos. */
export function storePhotoEdits(database, photoEdits) {
  return database.runTransaction(async (transaction) => {
    for (const [id, { caption, markup }] of Object.entries(photoEdits)) {
      if (caption !== undefined && (await getPhoto(transaction, id))) {
        const text = normalizeSpaces(caption);
        await updatePhoto(transaction, id, { caption: text || null });
        await indexTexts(transaction, 'photoId', [{ id, text }]);
      }
      if (markup !== undefined) {
        await transaction.runStatement(
          'UPDATE photos SET markup = ?2, hasOutdatedRenditions = 1 WHERE id = ?1 AND markup <> ?2',
          [id, markup],
        );
      }
    }
  });
}

/** Records that the derived renditions show `markup`, unless the stored markup has changed since. */
export function markRenditionsCurrent(database, { id, markup }) {
  return updateRows(database, 'photos', { id, markup }, { hasOutdatedRenditions: false });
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

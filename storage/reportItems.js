import { endOfDay } from 'date-fns/endOfDay';
import { startOfDay } from 'date-fns/startOfDay';
import { getLocalDate } from '../models/captureTime';
import { getItemKey } from '../models/reports/reportItems';
import { decodeThumbnailPhotos, THUMBNAIL_PHOTOS_JSON } from './photos';
import { updateRows } from './rows';

/** Returns the `{ itemType, itemId, sortOrder }` items of `reportId`, numbered from 1. */
export function listReportItems(database, reportId) {
  return database.getRows(
    `SELECT iif(cardId IS NULL, 'activity', 'card') AS itemType,
       coalesce(cardId, activityId) AS itemId,
       row_number() OVER (ORDER BY sortKey) AS sortOrder
     FROM report_items WHERE reportId = ? ORDER BY sortKey`,
    [reportId],
  );
}

/** Returns those of `items` that `reportId` does not hold. */
export async function excludeReportItems(database, reportId, items) {
  const reportKeys = new Set((await listReportItems(database, reportId)).map(getItemKey));
  return items.filter((item) => !reportKeys.has(getItemKey(item)));
}

/** Appends each `{ itemType, itemId }` of `items` that `reportId` does not hold yet. */
export async function appendReportItems(database, reportId, items) {
  await database.runStatement(
    `INSERT OR IGNORE INTO report_items (reportId, cardId, activityId, sortKey)
     SELECT ?1, value ->> 'card', value ->> 'activity',
       key + (SELECT coalesce(max(sortKey) + 1, 0) FROM report_items WHERE reportId = ?1)
     FROM json_each(?2)`,
    [reportId, encodeItems(items)],
  );
}

/** Makes `items`, in that order, the only items of `reportId`. */
export function replaceReportItems(database, reportId, items) {
  return database.runTransaction(async (transaction) => {
    await transaction.runStatement('DELETE FROM report_items WHERE reportId = ?', [reportId]);
    await appendReportItems(transaction, reportId, items);
    await clearPristineFlag(transaction, reportId);
  });
}

/** Records that the user edited or exported `reportId`, so that New report does not reuse it. */
export function clearPristineFlag(database, reportId) {
  return updateRows(database, 'reports', { id: reportId, isPristine: true }, { isPristine: false });
}

/** Returns `items` as a `json_each` parameter, each as `{ card: id }` or `{ activity: id }`. */
function encodeItems(items) {
  return items.map(({ itemType, itemId }) => ({ [itemType]: itemId }));
}

// A row shows only the start of a card's text, which can have 50,000 characters.
const EXCERPT_LENGTH = 200;

/**
 * Returns an item row for each `{ itemType, itemId }` of `items` that exists, in that order. One flat
 * query reads what listing and sorting need, so a report of 1,000 items loads no whole card.
 *
 * An item row adds `excerpt`, `createdAt`, `utcOffsetMinutes`, `originDeviceId`, `groupName`,
 * `subgroupName`, `photoCount` and `thumbnailPhotos`, an array of at most one photo. An activity's
 * time is that of its first event; without one, its `utcOffsetMinutes` is null.
 */
export async function getItemRows(database, items) {
  const rows = await database.getRows(
    `SELECT iif(cards.id IS NULL, 'activity', 'card') AS itemType,
       coalesce(cards.id, activities.id) AS itemId,
       coalesce(substr(ltrim(cards.text, char(9, 10, 13, 32)), 1, ${EXCERPT_LENGTH}), activities.title)
         AS excerpt,
       coalesce(cards.createdAt, firstEvent.at, activities.createdAt) AS createdAt,
       coalesce(cards.utcOffsetMinutes, firstEvent.utcOffsetMinutes) AS utcOffsetMinutes,
       cards.originDeviceId, groups.name AS groupName, subgroups.name AS subgroupName,
       (SELECT count(*) FROM photos WHERE cardId = cards.id) + (
         SELECT count(*) FROM activity_events JOIN photos ON eventId = activity_events.id
         WHERE activityId = activities.id
       ) AS photoCount,
       (
         SELECT ${THUMBNAIL_PHOTOS_JSON} FROM photos WHERE cardId = cards.id
         ORDER BY shortId LIMIT 1
       ) AS thumbnailPhotos
     FROM json_each(?) AS items
     LEFT JOIN cards ON cards.id = items.value ->> 'card'
     LEFT JOIN activities ON activities.id = items.value ->> 'activity'
     LEFT JOIN activity_events AS firstEvent
       ON firstEvent.activityId = activities.id AND firstEvent.eventIndex = 0
     LEFT JOIN groups ON groups.id = coalesce(cards.groupId, activities.groupId)
     LEFT JOIN subgroups ON subgroups.id = coalesce(cards.subgroupId, activities.subgroupId)
     WHERE cards.id IS NOT NULL OR activities.id IS NOT NULL
     ORDER BY items.key`,
    [encodeItems(items)],
  );
  return rows.map(decodeThumbnailPhotos);
}

/** Returns the item rows of the items of `reportId`, in report order. */
export function listReportItemRows(database, reportId) {
  return database.runTransaction(async (transaction) =>
    getItemRows(transaction, await listReportItems(transaction, reportId)),
  );
}

/**
 * Returns the item rows of the cards made on the day of `date`, including those dated by an earlier
 * photo, and of the activities with an event on that day.
 */
export async function listDayItemRows(database, date) {
  const items = await database.getRows(
    `SELECT 'card' AS itemType, id AS itemId FROM cards
     WHERE localDate = ?1 OR enteredAt BETWEEN ?2 AND ?3
     UNION ALL
     SELECT DISTINCT 'activity', activityId FROM activity_events WHERE localDate = ?1`,
    [getLocalDate(date), startOfDay(date).toISOString(), endOfDay(date).toISOString()],
  );
  return getItemRows(database, items);
}

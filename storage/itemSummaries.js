import { encodeItems, listReportItems } from './reportItems';
import { decodeThumbnailPhotos, THUMBNAIL_PHOTOS_JSON } from './thumbnailPhotos';

// A row shows only the start of a card's text, which can have 50,000 characters.
const EXCERPT_LENGTH = 200;

/**
 * Returns a summary of each `{ itemType, itemId }` of `items` that exists, in that order. One flat
 * query reads what listing and sorting need, so a report of 1,000 items loads no whole card.
 *
 * A summary adds `excerpt`, `createdAt`, `utcOffsetMinutes`, `originDeviceId`, `groupName`,
 * `subgroupName`, `photoCount` and `thumbnailPhotos`, an array of at most one photo. An activity's
 * time is that of its first event; without one, its `utcOffsetMinutes` is null.
 */
export async function getItemSummaries(database, items) {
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

/** Returns the summaries of the items of `reportId`, in report order. */
export function listReportItemSummaries(database, reportId) {
  return database.runTransaction(async (transaction) =>
    getItemSummaries(transaction, await listReportItems(transaction, reportId)),
  );
}

/** Returns the summaries of the cards of `localDate`, and of the activities with an event on it. */
export async function listDayItemSummaries(database, localDate) {
  const items = await database.getRows(
    `SELECT 'card' AS itemType, id AS itemId FROM cards WHERE localDate = ?1
     UNION ALL
     SELECT DISTINCT 'activity', activityId FROM activity_events WHERE localDate = ?1`,
    [localDate],
  );
  return getItemSummaries(database, items);
}

import { groupByKey } from '../utils/groupByKey';
import { getPhotosByOwnerId } from './photos';
import { insertRow } from './rows';
import { indexText } from './searchIndex';

/** Returns a Map from activity id to its events with their photos, in the order they happened. */
export async function getEventsByActivityId(database, activityIds) {
  // eventIndex gives the order, because `at` decreases when the device clock is set back.
  const rows = await database.getRows(
    `SELECT * FROM activity_events
     WHERE activityId IN (SELECT value FROM json_each(?)) ORDER BY eventIndex`,
    [activityIds],
  );
  const eventIds = rows.map((row) => row.id);
  const photosByEventId = await getPhotosByOwnerId(database, 'eventId', eventIds);
  const events = rows.map((row) => ({ ...row, photos: photosByEventId.get(row.id) }));
  return groupByKey(events, (event) => event.activityId);
}

export function insertEvent(database, event) {
  const { id, activityId, eventIndex, type, at, utcOffsetMinutes, note, lat, lon } = event;
  return database.runTransaction(async (transaction) => {
    const row = { id, activityId, eventIndex, type, at, utcOffsetMinutes, note, lat, lon };
    await insertRow(transaction, 'activity_events', row);
    await indexText(transaction, 'eventId', id, note ?? '');
  });
}

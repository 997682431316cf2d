import { groupByKey } from '../utils/groupByKey';
import { pickFields } from '../utils/pickFields';
import { getPhotosByOwnerId, insertPhoto } from './photos';
import { insertRow, updateRows } from './rows';
import { indexTexts } from './searchIndex';

const COLUMNS = [
  'id',
  'activityId',
  'eventIndex',
  'type',
  'at',
  'utcOffsetMinutes',
  'note',
  'lat',
  'lon',
];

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

/** Returns the event `id` with its photos, or null. */
export async function getEvent(database, id) {
  const row = await database.getRow('SELECT * FROM activity_events WHERE id = ?', [id]);
  const photosByEventId = await getPhotosByOwnerId(database, 'eventId', [id]);
  return row && { ...row, photos: photosByEventId.get(id) };
}

/** Returns `{ id, cameraLaunchedAt }` for each event whose camera has not returned, latest first. */
export function listEventsWithOpenCamera(database) {
  return database.getRows(
    `SELECT id, cameraLaunchedAt FROM activity_events
     WHERE cameraLaunchedAt IS NOT NULL ORDER BY cameraLaunchedAt DESC`,
  );
}

export function insertEvent(database, event) {
  const { id, note } = event;
  return database.runTransaction(async (transaction) => {
    await insertRow(transaction, 'activity_events', pickFields(event, COLUMNS));
    await indexTexts(transaction, 'eventId', [{ id, text: note ?? '' }]);
  });
}

/** Applies `changes` to columns other than `note`, which updateEventNote also indexes. */
export function updateEvent(database, id, changes) {
  return updateRows(database, 'activity_events', { id }, changes);
}

export function updateEventNote(database, id, note) {
  return database.runTransaction(async (transaction) => {
    await updateRows(transaction, 'activity_events', { id }, { note });
    await indexTexts(transaction, 'eventId', [{ id, text: note ?? '' }]);
  });
}

/** Inserts `photo` into `event` under the next photo number of the event's activity. */
export function insertEventPhoto(database, event, photo) {
  const { id: eventId, activityId } = event;
  return database.runTransaction(async (transaction) => {
    const { nextShortId } = await transaction.getRow(
      'SELECT nextShortId FROM activities WHERE id = ?',
      [activityId],
    );
    await insertPhoto(transaction, { ...photo, eventId, shortId: nextShortId });
    await updateRows(
      transaction,
      'activities',
      { id: activityId },
      { nextShortId: nextShortId + 1 },
    );
  });
}

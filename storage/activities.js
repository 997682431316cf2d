import { INITIAL_TIMER } from '../models/activities/activity';
import { OPTIONAL_FIELD_DEFAULTS } from '../models/packets/dataFormat';
import { pickFields } from '../utils/pickFields';
import { getEventsByActivityId, insertEvent } from './activityEvents';
import { getRowsWithGroupNames } from './groups';
import { insertRow, selectIds, updateRows } from './rows';
import { indexTexts } from './searchIndex';

const TIMER_COLUMNS = Object.keys(INITIAL_TIMER);
const COLUMNS = [
  'id',
  'title',
  'kind',
  'durationSec',
  'groupId',
  'subgroupId',
  'createdAt',
  'nextShortId',
  ...TIMER_COLUMNS,
  ...Object.keys(OPTIONAL_FIELD_DEFAULTS.activity),
];

/** Returns the activities that exist among `ids`, in that order, each with its events. */
export async function getActivities(database, ids) {
  const rows = await getRowsWithGroupNames(database, 'activities', ids);
  const eventsByActivityId = await getEventsByActivityId(database, ids);
  return rows.map((row) => ({ ...row, events: eventsByActivityId.get(row.id) ?? [] }));
}

/** Returns the activity `id` with its events, or null. */
export async function getActivity(database, id) {
  const [activity] = await database.runTransaction((transaction) =>
    getActivities(transaction, [id]),
  );
  return activity ?? null;
}

/** Returns the ids of all activities, newest first. */
export function listActivityIds(database) {
  return selectIds(database, 'SELECT id FROM activities ORDER BY createdAt DESC, rowid DESC');
}

/** Returns all unfinished activities and the newest `finishedLimit` finished ones, newest first. */
export function listRecentActivities(database, finishedLimit) {
  return selectActivities(
    database,
    `SELECT id FROM activities
     WHERE state IN ('idle', 'running', 'paused') OR id IN (
       SELECT id FROM activities WHERE state IN ('stopped', 'expired')
       ORDER BY createdAt DESC, rowid DESC LIMIT ?
     )
     ORDER BY createdAt DESC, rowid DESC`,
    [finishedLimit],
  );
}

export function listRunningCountdowns(database) {
  return selectActivities(
    database,
    `SELECT id FROM activities WHERE state = 'running' AND kind = 'countdown'`,
  );
}

/** Returns the ids of the countdowns that have an event at most `durationSec` before `now`. */
export function listRecentCountdownIds(database, now) {
  return selectIds(
    database,
    `SELECT id FROM activities
     WHERE kind = 'countdown' AND EXISTS (
       SELECT 1 FROM activity_events
       WHERE activityId = activities.id AND unixepoch(at) + durationSec >= unixepoch(?)
     )`,
    [now.toISOString()],
  );
}

/** Inserts `activity` with its events. Their photos are inserted separately, with insertPhoto. */
export function insertActivity(database, activity) {
  return database.runTransaction(async (transaction) => {
    await insertRow(
      transaction,
      'activities',
      pickFields({ ...OPTIONAL_FIELD_DEFAULTS.activity, ...activity }, COLUMNS),
    );
    await indexTexts(transaction, 'activityId', [{ id: activity.id, text: activity.title }]);
    for (const [eventIndex, event] of activity.events.entries()) {
      await insertEvent(transaction, { ...event, activityId: activity.id, eventIndex });
    }
  });
}

export function updateActivityDetails(database, id, { title, groupId, subgroupId }) {
  return database.runTransaction(async (transaction) => {
    await updateRows(transaction, 'activities', { id }, { title, groupId, subgroupId });
    await indexTexts(transaction, 'activityId', [{ id, text: title }]);
  });
}

export function updateActivityTimer(database, id, timer) {
  return updateRows(database, 'activities', { id }, pickFields(timer, TIMER_COLUMNS));
}

/** Deletes the activities `ids` and all rows that depend on them. Returns the ids of their photos. */
export function deleteActivityRows(database, ids) {
  return database.runTransaction(async (transaction) => {
    const photoIds = await selectIds(
      transaction,
      `SELECT photos.id FROM activity_events JOIN photos ON photos.eventId = activity_events.id
       WHERE activityId IN (SELECT value FROM json_each(?))`,
      [ids],
    );
    await transaction.runStatement(
      'DELETE FROM activities WHERE id IN (SELECT value FROM json_each(?))',
      [ids],
    );
    return photoIds;
  });
}

/** Returns one consistent snapshot of the activities whose ids the query `idSql` selects. */
function selectActivities(database, idSql, params) {
  return database.runTransaction(async (transaction) => {
    const ids = await selectIds(transaction, idSql, params);
    return ids.length > 0 ? getActivities(transaction, ids) : [];
  });
}

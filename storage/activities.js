import { getEventsByActivityId, insertEvent } from './activityEvents';
import { insertRow } from './rows';
import { getRowsWithGroupNames } from './rowsWithGroupNames';
import { indexText } from './searchIndex';

/** Returns the activities that exist among `ids`, in that order, each with its events. */
export async function getActivities(database, ids) {
  const rows = await getRowsWithGroupNames(database, 'activities', ids);
  const eventsByActivityId = await getEventsByActivityId(database, ids);
  return rows.map((row) => ({ ...row, events: eventsByActivityId.get(row.id) ?? [] }));
}

/** Inserts `activity` with its events. Their photos are inserted separately, with insertPhoto. */
export function insertActivity(database, activity) {
  return database.runTransaction(async (transaction) => {
    await insertRow(transaction, 'activities', {
      id: activity.id,
      title: activity.title,
      kind: activity.kind,
      durationSec: activity.durationSec,
      state: activity.state,
      accumulatedSec: activity.accumulatedSec,
      lastStartedAt: activity.lastStartedAt,
      groupId: activity.groupId,
      subgroupId: activity.subgroupId,
      createdAt: activity.createdAt,
      nextShortId: activity.nextShortId,
    });
    await indexText(transaction, 'activityId', activity.id, activity.title);
    for (const [eventIndex, event] of activity.events.entries()) {
      await insertEvent(transaction, { ...event, activityId: activity.id, eventIndex });
    }
  });
}

import { v4 as createUuid } from 'uuid';
import {
  getExpiryTransition,
  getTransition,
  INITIAL_TIMER,
} from '../../models/activities/activity';
import { getUtcOffsetMinutes } from '../../models/captureTime';
import {
  getActivity,
  insertActivity,
  listRunningCountdowns,
  updateActivityTimer,
} from '../../storage/activities';
import { insertEvent } from '../../storage/activityEvents';
import { requestEventFix } from '../location/eventLocation';
import { syncCountdownNotification } from './countdownNotifications';

/** Stores and returns a new activity with the `fields` of parseActivityForm. */
export async function createActivity(runtime, fields, { shouldStart }) {
  const now = new Date();
  const idleActivity = {
    ...fields,
    ...INITIAL_TIMER,
    id: createUuid(),
    createdAt: now.toISOString(),
    nextShortId: 1,
    events: [],
  };
  if (!shouldStart) {
    await insertActivity(runtime.database, idleActivity);
    return idleActivity;
  }
  const activity = await runtime.database.runTransaction(async (transaction) => {
    await insertActivity(transaction, idleActivity);
    return storeTransition(transaction, idleActivity, getTransition(idleActivity, 'start', now));
  });
  startBackgroundTasks(runtime, activity);
  return activity;
}

/**
 * Applies the user's `eventType` to `activityId`, dated at the call, and returns the new event.
 * Returns null if the stored state does not allow `eventType`, as on a repeated tap.
 */
export async function recordEvent(runtime, activityId, eventType) {
  const now = new Date();
  const updatedActivity = await runtime.database.runTransaction(async (transaction) => {
    const activity = await getActivity(transaction, activityId);
    const transition = activity && getTransition(activity, eventType, now);
    return transition && storeTransition(transaction, activity, transition);
  });
  if (!updatedActivity) {
    return null;
  }
  startBackgroundTasks(runtime, updatedActivity);
  return updatedActivity.events.at(-1);
}

/** Gives each running countdown that has ended its one `expire` event, and returns them. */
export function expireCountdowns(runtime) {
  return runtime.database.runTransaction(async (transaction) => {
    const expiredCountdowns = [];
    for (const countdown of await listRunningCountdowns(transaction)) {
      const transition = getExpiryTransition(countdown, new Date());
      if (transition) {
        expiredCountdowns.push(await storeTransition(transaction, countdown, transition));
      }
    }
    return expiredCountdowns;
  });
}

/** Writes `transition` and its event, and returns the updated activity. */
async function storeTransition(transaction, activity, { eventType, at, timer }) {
  await updateActivityTimer(transaction, activity.id, timer);
  await insertEvent(transaction, {
    id: createUuid(),
    activityId: activity.id,
    eventIndex: activity.events.length,
    type: eventType,
    at: at.toISOString(),
    utcOffsetMinutes: getEventOffsetMinutes(activity, eventType, at),
    note: null,
    lat: null,
    lon: null,
  });
  return getActivity(transaction, activity.id);
}

/** An expiry can be stored days after it happened, when the phone is in another time zone. */
function getEventOffsetMinutes({ events }, eventType, at) {
  return eventType === 'expire' && events.length > 0
    ? events.at(-1).utcOffsetMinutes
    : getUtcOffsetMinutes(at);
}

/** Both tasks can open a permission prompt, so neither is awaited. */
function startBackgroundTasks(runtime, activity) {
  syncCountdownNotification(runtime, activity);
  requestEventFix(runtime, activity.events.at(-1).id).catch(runtime.backgroundErrors.emit);
}

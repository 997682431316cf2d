import { isCoarseFix, isFinalFix } from '../../models/location/location';
import { getEvent, updateEvent } from '../../storage/activityEvents';
import { getSettings } from '../../storage/settings';
import { startLocationRequest } from './locationRequests';

/** Starts, or restarts, the automatic GPS request of the event `eventId` if it has no fix yet. */
export async function requestEventFix(runtime, eventId) {
  const { database } = runtime;
  const { autoAttachGps } = await getSettings(database);
  const event = await getEvent(database, eventId);
  // The user can be anywhere when a countdown ends, so an `expire` event has no position.
  if (autoAttachGps && event?.lat === null && event.type !== 'expire') {
    startLocationRequest(runtime, eventId, {
      capturedAt: event.at,
      async storeFix(fix, previousFix) {
        // An event stores no accuracy, so a coarse fix would look exact.
        if (!isCoarseFix(fix) && !isFinalFix(previousFix)) {
          await updateEvent(database, eventId, { lat: fix.lat, lon: fix.lon });
        }
      },
    });
  }
}

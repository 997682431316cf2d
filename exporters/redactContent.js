import { getElapsedSeconds } from '../models/activities/activity';
import { mapItemPhotos } from '../models/item';
import { NO_LOCATION } from '../models/location/location';

// Each function returns a copy of `content`, a result of getReportContent, without some of its values.

/** Sets every date and clock time to null. A running activity gets its elapsed time at `now`. */
export function omitTimestamps({ report, summary, items }, now) {
  return {
    report: { ...report, createdAt: null },
    summary: summary && { ...summary, generatedAt: null },
    items: items.map((item) => omitItemTimestamps(item, now)),
  };
}

function omitItemTimestamps(item, now) {
  const { card, activity } = mapItemPhotos(item, (photos) =>
    photos.map((photo) => ({ ...photo, takenAt: null, utcOffsetMinutes: null })),
  );
  if (card) {
    return { ...item, card: { ...card, createdAt: null, updatedAt: null, utcOffsetMinutes: null } };
  }
  return {
    ...item,
    activity: {
      ...activity,
      // Without lastStartedAt, a reader could not add the running interval itself.
      accumulatedSec: getElapsedSeconds(activity, now),
      lastStartedAt: null,
      createdAt: null,
      events: activity.events.map((event) => ({ ...event, at: null, utcOffsetMinutes: null })),
    },
  };
}

/** Removes the position of every card, event and photo. */
export function omitCoordinates(content) {
  return { ...content, items: content.items.map(omitItemCoordinates) };
}

function omitItemCoordinates(item) {
  const omitPoint = (entity) => ({ ...entity, lat: null, lon: null });
  const { card, activity } = mapItemPhotos(item, (photos) => photos.map(omitPoint));
  return card
    ? { ...item, card: { ...card, ...NO_LOCATION } }
    : { ...item, activity: { ...activity, events: activity.events.map(omitPoint) } };
}

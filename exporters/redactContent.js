import { getElapsedSeconds } from '../models/activities/activity';
import { mapItemPhotos } from '../models/item';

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
    photos.map((photo) => ({ ...photo, takenAt: null })),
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

import { formatCaptureTime } from '../../models/captureTime';
import { formatCoordinates, formatLocationDetails } from '../../models/location/location';
import { formatCount } from '../../utils/formatCount';
import { listDocumentPhotos } from '../buildReportDocument';

export const DATE_PATTERN = 'd MMM yyyy';

/** Returns "Card 4" or "Activity 5". */
export function formatItemName(item) {
  return `${item.itemType === 'card' ? 'Card' : 'Activity'} ${item.sortOrder}`;
}

/** Returns "12 cards, 1 activity, 30 photos", without the activities if there are none. */
export function formatContentCounts(document) {
  const cardCount = document.items.filter((item) => item.itemType === 'card').length;
  const activityCount = document.items.length - cardCount;
  return [
    formatCount(cardCount, 'card'),
    ...(activityCount > 0 ? [formatCount(activityCount, 'activity', 'activities')] : []),
    formatCount(listDocumentPhotos(document).length, 'photo'),
  ].join(', ');
}

/** Returns "1 Mar 2027, 10:05". */
export function formatTime({ utc, utcOffsetMinutes }) {
  return formatCaptureTime(utc, utcOffsetMinutes, `${DATE_PATTERN}, HH:mm`);
}

/** Returns "1 Mar 2027, 10:05 · 43.073500, -89.383800 · ±5 m". Either argument may be null. */
export function formatTimeAndLocation(time, location) {
  return [
    time && formatTime(time),
    location && formatCoordinates(location),
    location && formatLocationDetails(location),
  ]
    .filter(Boolean)
    .join(' · ');
}

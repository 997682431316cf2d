import { formatCaptureTime } from '../../models/captureTime';
import { formatCoordinates, formatLocationDetails } from '../../models/location/location';
import { formatCount } from '../../utils/formatCount';
import { listDocumentPhotos } from '../buildReportDocument';
import { formatUtcOffset } from '../formatUtcOffset';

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

export function formatDate({ utc, utcOffsetMinutes }) {
  return formatCaptureTime(utc, utcOffsetMinutes, DATE_PATTERN);
}

/** Returns "1 Mar 2027, 10:05" or "1 Mar 2027, 10:05 UTC-06:00", or '' if `time` is null. */
export function formatTime(time, clockPattern = 'HH:mm') {
  if (!time) {
    return '';
  }
  const { utc, utcOffsetMinutes, includeOffset } = time;
  const text = formatCaptureTime(utc, utcOffsetMinutes, `${DATE_PATTERN}, ${clockPattern}`);
  return includeOffset ? `${text} UTC${formatUtcOffset(utcOffsetMinutes)}` : text;
}

/** Returns "43.073500, -89.383800 · ±5 m", or '' if `location` is null. */
export function formatLocation(location) {
  return location
    ? joinDetails([formatCoordinates(location), formatLocationDetails(location)])
    : '';
}

/** Joins the truthy values of `details`. */
export function joinDetails(details, separator = ' · ') {
  return details.filter(Boolean).join(separator);
}

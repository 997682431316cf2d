// Unlike the package's main entry, this one creates no Intl formatters at launch.
import { UTCDateMini } from '@date-fns/utc/date/mini';
import { format } from 'date-fns/format';

const MS_PER_MINUTE = 60_000;

/** Returns the phone's offset from UTC at `date`, positive east of Greenwich. */
export function getUtcOffsetMinutes(date) {
  // Subtraction, unlike negation, does not produce -0.
  return 0 - date.getTimezoneOffset();
}

/**
 * Formats the ISO `timestamp` as the clock read where it was captured, whatever the phone's time
 * zone is now. `pattern` is a date-fns format string.
 */
export function formatCaptureTime(timestamp, utcOffsetMinutes, pattern) {
  return format(new UTCDateMini(Date.parse(timestamp) + utcOffsetMinutes * MS_PER_MINUTE), pattern);
}

/** Returns the calendar date of `date` in the phone's time zone, as `YYYY-MM-DD`. */
export function getLocalDate(date) {
  return format(date, 'yyyy-MM-dd');
}

/** Formats the `YYYY-MM-DD` string `localDate` with the date-fns format string `pattern`. */
export function formatLocalDate(localDate, pattern) {
  return formatCaptureTime(`${localDate}T00:00:00Z`, 0, pattern);
}

/** Returns the time fields of a card that is captured at `date`. */
export function createCaptureTime(date) {
  return { createdAt: date.toISOString(), utcOffsetMinutes: getUtcOffsetMinutes(date) };
}

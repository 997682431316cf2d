import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { parseISO } from 'date-fns/parseISO';

const EXIF_DATE_PATTERN = /^(\d{4}):(\d{2}):(\d{2}) (\d{2}:\d{2}:\d{2})/;
const EXIF_OFFSET_PATTERN = /^[+-](0\d|1[0-4]):[0-5]\d/;
const NO_TIME = { takenAt: null, utcOffsetMinutes: null };

/** Returns `{ takenAt, utcOffsetMinutes, lat, lon }` from the flat EXIF tags, each null if unknown. */
export function parseExif(exif) {
  const lat = parseCoordinate(exif.GPSLatitude, exif.GPSLatitudeRef === 'S', 90);
  const lon = parseCoordinate(exif.GPSLongitude, exif.GPSLongitudeRef === 'W', 180);
  // Android's picker redacts coordinates to 0,0.
  const hasCoordinates = lat !== null && lon !== null && (lat !== 0 || lon !== 0);
  return {
    ...parseTime(exif),
    lat: hasCoordinates ? lat : null,
    lon: hasCoordinates ? lon : null,
  };
}

function parseTime({ DateTimeOriginal, OffsetTimeOriginal }) {
  const match = EXIF_DATE_PATTERN.exec(DateTimeOriginal);
  if (!match) {
    return NO_TIME;
  }
  const [, year, month, day, time] = match;
  // A time without an offset is in the phone's time zone.
  const offset = EXIF_OFFSET_PATTERN.exec(OffsetTimeOriginal)?.[0] ?? '';
  // On Hermes, the Date constructor accepts 0000-00-00, which an unset camera clock writes.
  const date = parseISO(`${year}-${month}-${day}T${time}${offset}`);
  if (Number.isNaN(date.getTime())) {
    return NO_TIME;
  }
  const clockReading = parseISO(`${year}-${month}-${day}T${time}Z`);
  return { takenAt: date.toISOString(), utcOffsetMinutes: differenceInMinutes(clockReading, date) };
}

function parseCoordinate(degrees, isNegative, maxDegrees) {
  if (!Number.isFinite(degrees) || Math.abs(degrees) > maxDegrees) {
    return null;
  }
  return isNegative ? -Math.abs(degrees) : degrees;
}

// The zod schemas of the values in the JSON format.
import { z } from 'zod';
import { sanitizeText } from '../utils/sanitizeText';
import { MAX_TEXT_LENGTH } from './cards/card';
import { MAX_NAME_LENGTH, normalizeSpaces } from './names';

const MAX_JPEG_EDGE_PX = 65_535;
const MAX_UNCHECKED_ARRAY_LENGTH = 20;

export const id = z.guid().toLowerCase().meta({ id: 'id' });
export const text = z.string().overwrite(sanitizeText).max(MAX_TEXT_LENGTH);
export const name = createLineSchema(MAX_NAME_LENGTH);
export const edgePx = z.int().min(1).max(MAX_JPEG_EDGE_PX);
export const gpsSource = z.enum(['device', 'inherited', 'none']);
export const layout = z.enum(['compact', 'detailed', 'photo-log']);

/** Accepts any ISO 8601 offset, and outputs UTC, which is what the database sorts by. */
export const timestamp = z
  .string()
  .overwrite(normalizeTimestamp)
  .check(z.iso.datetime({ offset: true, abort: true }))
  .overwrite((value) => new Date(value).toISOString())
  // SQLite derives the local date, and supports only four-digit years.
  .refine((value) => value >= '0001' && value < '9999', 'Must be in the years 1 to 9998')
  .meta({ id: 'timestamp' });

/** Rewrites a space before the time as `T`, and `+01` or `+0100` as `+01:00`, which zod requires. */
function normalizeTimestamp(value) {
  return value
    .replace(' ', 'T')
    .replace(
      /(T[\d:.]+[+-]\d{2})(\d{2})?$/,
      (match, prefix, minutes = '00') => `${prefix}:${minutes}`,
    );
}

export function createLineSchema(maxLength) {
  return z.string().overwrite(normalizeSpaces).min(1).max(maxLength);
}

/**
 * Like `z.array(element)` with an optional `maxLength`, but a long array is validated only up to its
 * first invalid element. zod would keep an issue for each, and run out of memory on millions.
 */
export function createArraySchema(element, maxLength) {
  function truncateAfterInvalidElement(value) {
    if (!Array.isArray(value) || value.length <= MAX_UNCHECKED_ARRAY_LENGTH) {
      return value;
    }
    const invalidIndex = value.findIndex((input) => !element.safeParse(input).success);
    return invalidIndex === -1 ? value : value.slice(0, invalidIndex + 1);
  }

  const array = z.array(element);
  return z.preprocess(truncateAfterInvalidElement, maxLength ? array.max(maxLength) : array);
}

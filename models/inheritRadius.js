import { formatCount } from '../utils/formatCount';
import { UserError } from '../utils/UserError';

const MIN_RADIUS_M = 10;
const MAX_RADIUS_M = 10_000;

// An integer with optional thousands separators and unit: "500", "1,000", "1 000 m".
const RADIUS_PATTERN = /^(\d+|\d{1,3}([, ]\d{3})+) ?m?$/i;

/** Returns `input` as the inherit radius in meters, or throws a UserError with the allowed range. */
export function parseInheritRadius(input) {
  const text = input.normalize('NFKC').trim();
  const radiusM = Number(text.replace(/\D/g, ''));
  if (!RADIUS_PATTERN.test(text) || radiusM < MIN_RADIUS_M || radiusM > MAX_RADIUS_M) {
    throw new UserError(
      `Enter a whole number from ${MIN_RADIUS_M} to ${formatCount(MAX_RADIUS_M, 'meter')}`,
    );
  }
  return radiusM;
}

import { formatCount } from '../../utils/formatCount';
import { UserError } from '../../utils/UserError';
import { getDistanceMeters, NO_LOCATION, pickLocation } from './location';

export const DEFAULT_INHERIT_RADIUS_M = 500;

const MAX_SOURCE_INTERVAL_MS = 2 * 60 * 60_000;
const UNCONDITIONAL_SOURCE_INTERVAL_MS = 10 * 60_000;

/**
 * Returns the location fields of `card`, inherited if it has none of its own.
 *
 * `sources` holds the `{ lat, lon, createdAt }` of at most two cards, oldest first: the nearest
 * `device` fix of the card's subgroup before it, and the nearest after it.
 */
export function resolveCardLocation(card, sources, inheritRadiusM) {
  if (card.gpsSource !== 'none') {
    return pickLocation(card);
  }
  // The sort is stable, so a tie goes to the earlier card.
  const [nearest, opposite] = sources
    .map((source) => ({
      ...source,
      intervalMs: Math.abs(Date.parse(source.createdAt) - Date.parse(card.createdAt)),
    }))
    .filter((source) => source.intervalMs <= MAX_SOURCE_INTERVAL_MS)
    .sort((first, second) => first.intervalMs - second.intervalMs);
  if (!nearest) {
    return NO_LOCATION;
  }
  const wasMoving = opposite && getDistanceMeters(nearest, opposite) > inheritRadiusM;
  if (wasMoving && nearest.intervalMs > UNCONDITIONAL_SOURCE_INTERVAL_MS) {
    return NO_LOCATION;
  }
  return { ...NO_LOCATION, lat: nearest.lat, lon: nearest.lon, gpsSource: 'inherited' };
}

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

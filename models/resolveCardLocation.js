import { getDistanceMeters, NO_LOCATION, pickLocation } from './location';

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

const EARTH_RADIUS_M = 6_371_009;

/** A fix with a larger `accuracyM` is coarse. */
export const MAX_PRECISE_ACCURACY_M = 100;

const MAX_FINAL_ACCURACY_M = 20;

export const NO_LOCATION = {
  lat: null,
  lon: null,
  accuracyM: null,
  altitudeM: null,
  altitudeDatum: null,
  gpsSource: 'none',
};

/** Returns only the location fields of a card or draft. */
export function pickLocation({ lat, lon, accuracyM, altitudeM, altitudeDatum, gpsSource }) {
  return { lat, lon, accuracyM, altitudeM, altitudeDatum, gpsSource };
}

export function isCoarseFix({ accuracyM }) {
  return accuracyM > MAX_PRECISE_ACCURACY_M;
}

/** Returns whether a saved card or event that has `fix`, which may be null, takes no later one. */
export function isFinalFix(fix) {
  return (fix?.accuracyM ?? Infinity) <= MAX_FINAL_ACCURACY_M;
}

/** Returns the location fields for a measured `fix`, which needs only `lat` and `lon`. */
export function createDeviceLocation(fix) {
  return pickLocation({ ...NO_LOCATION, ...fix, gpsSource: 'device' });
}

/** Returns the great-circle distance between two `{ lat, lon }` points, by the haversine formula. */
export function getDistanceMeters(origin, destination) {
  const [originLat, destinationLat, lonDelta] = [
    origin.lat,
    destination.lat,
    destination.lon - origin.lon,
  ].map((degrees) => (degrees * Math.PI) / 180);
  const haversine =
    Math.sin((destinationLat - originLat) / 2) ** 2 +
    Math.cos(originLat) * Math.cos(destinationLat) * Math.sin(lonDelta / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Returns whether `fix` is over `radiusM` from `point`. A coarse fix must be so despite its error. */
export function isFixOutsideRadius(fix, point, radiusM) {
  return getDistanceMeters(point, fix) > radiusM + (isCoarseFix(fix) ? fix.accuracyM : 0);
}

export function formatCoordinates({ lat, lon }) {
  return `${lat.toFixed(6)}, ${lon.toFixed(6)}`;
}

export function formatAccuracy({ accuracyM }) {
  return `±${Math.ceil(accuracyM)} m`;
}

/** Returns "±5 m · altitude 271 m" without the unknown parts, "Approximate · ±900 m" or "inherited". */
export function formatLocationDetails({ accuracyM, altitudeM, gpsSource }) {
  if (gpsSource === 'inherited') {
    return 'inherited';
  }
  return [
    isCoarseFix({ accuracyM }) && 'Approximate',
    accuracyM !== null && formatAccuracy({ accuracyM }),
    altitudeM !== null && `altitude ${Math.round(altitudeM)} m`,
  ]
    .filter(Boolean)
    .join(' · ');
}

/** Returns 'device', 'approximate', 'inherited', 'off', 'locating' or 'none' for a card or draft. */
export function getLocationStatus({ gpsSource, accuracyM, isLocationOff }, isRequestPending) {
  if (isCoarseFix({ accuracyM })) {
    return 'approximate';
  }
  if (gpsSource !== 'none') {
    return gpsSource;
  }
  if (isLocationOff) {
    return 'off';
  }
  return isRequestPending ? 'locating' : 'none';
}

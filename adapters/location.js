import {
  Location,
  LocationAccuracy,
  LocationProfile,
  RequestPermissionsAccuracyOption,
} from 'expo-location/next';
import { Platform } from 'react-native';

async function getAccess() {
  const permission = await Location.getForegroundPermissions();
  if (!permission.granted || !Location.hasLocationServicesEnabled()) {
    return 'none';
  }
  return permission.accuracy === LocationAccuracy.FULL ? 'precise' : 'approximate';
}

// With approximate permission, iOS asks for temporary full accuracy and Android for the upgrade.
async function requestAccess() {
  // Android would pause the activity even for a permission that it no longer asks for.
  const { granted, canAskAgain } = await Location.getForegroundPermissions();
  if ((granted || canAskAgain) && Location.hasLocationServicesEnabled()) {
    await Location.requestForegroundPermissions({
      accuracy: RequestPermissionsAccuracyOption.FULL,
    });
  }
  return getAccess();
}

function getAltitude({ mslAltitude, altitude, verticalAccuracy }) {
  // A network provider reports an altitude of 0 without an accuracy.
  if (!verticalAccuracy) {
    return { altitudeM: null, altitudeDatum: null };
  }
  // Android knows the altitude above mean sea level only from version 14.
  return mslAltitude === null
    ? { altitudeM: altitude, altitudeDatum: 'wgs84' }
    : { altitudeM: mslAltitude, altitudeDatum: 'msl' };
}

function watchPosition(onFix, onError) {
  function handlePosition(position) {
    const { coordinates, horizontalAccuracy, timestamp } = position;
    // On iOS, a position without an accuracy has invalid coordinates.
    if (Platform.OS === 'ios' && horizontalAccuracy === null) {
      return;
    }
    onFix({
      lat: coordinates.latitude,
      lon: coordinates.longitude,
      accuracyM: horizontalAccuracy || null,
      ...getAltitude(position),
      timestampMs: timestamp,
    });
  }

  const handle = Location.watchPosition({
    // The default profile has only balanced accuracy on Android.
    profile: LocationProfile.OTHER_NAVIGATION,
    onPosition: handlePosition,
    onError: ({ code, message }) => onError(new Error(`${message}: code=${code}`)),
  });
  return () => handle.dispose();
}

export const location = { getAccess, requestAccess, watchPosition };

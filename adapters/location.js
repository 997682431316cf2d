import * as Location from 'expo-location';
import { Platform } from 'react-native';
import { logError } from '../utils/logError';

const WATCH_OPTIONS = {
  accuracy: Location.Accuracy.Highest,
  distanceInterval: 0,
  mayShowUserSettingsDialog: false,
};

const ALTITUDE_DATUM = Platform.OS === 'ios' ? 'msl' : 'wgs84';

async function requestAccess() {
  if (!(await Location.hasServicesEnabledAsync())) {
    return false;
  }
  // On Android a request pauses the activity even when the permission is already granted.
  const currentPermission = await Location.getForegroundPermissionsAsync();
  if (currentPermission.granted) {
    return true;
  }
  const requestedPermission = await Location.requestForegroundPermissionsAsync();
  return requestedPermission.granted;
}

function createFix({ coords, timestamp }) {
  // An unknown accuracy is negative on iOS, and 0 or null on Android.
  const hasAltitude = coords.altitudeAccuracy > 0;
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    accuracyM: coords.accuracy > 0 ? coords.accuracy : null,
    altitudeM: hasAltitude ? coords.altitude : null,
    altitudeDatum: hasAltitude ? ALTITUDE_DATUM : null,
    timestampMs: timestamp,
  };
}

function watchPosition(onFix) {
  let isStopped = false;

  function handlePosition(position) {
    // iOS marks invalid coordinates with a negative accuracy.
    const isInvalid = position.coords.accuracy < 0;
    if (!isStopped && !isInvalid) {
      onFix(createFix(position));
    }
  }

  // A watch that fails to start delivers no fix, which the caller's timeout already handles.
  const subscriptionPromise = Location.watchPositionAsync(WATCH_OPTIONS, handlePosition).catch(
    logError,
  );

  return function stopWatch() {
    isStopped = true;
    subscriptionPromise.then((subscription) => subscription?.remove());
  };
}

export const location = { requestAccess, watchPosition };

import { Location } from 'expo-location/next';
import { Platform } from 'react-native';
import { location } from '../location';

jest.mock('expo-location/next', () => ({
  LocationAccuracy: { FULL: 'full' },
  LocationProfile: { OTHER_NAVIGATION: 'otherNavigation' },
  RequestPermissionsAccuracyOption: { FULL: 'full' },
  Location: {
    hasLocationServicesEnabled: jest.fn(),
    getForegroundPermissions: jest.fn(),
    requestForegroundPermissions: jest.fn(),
    watchPosition: jest.fn(),
  },
}));

const POSITION = {
  coordinates: { latitude: 43, longitude: -89 },
  horizontalAccuracy: 5,
  timestamp: 1000,
  altitude: 237,
  mslAltitude: 271,
  verticalAccuracy: 3,
};

function getDeliveredFixes(overrides) {
  const fixes = [];
  location.watchPosition((fix) => fixes.push(fix));
  Location.watchPosition.mock.lastCall[0].onPosition({ ...POSITION, ...overrides });
  return fixes;
}

beforeEach(() => {
  jest.resetAllMocks();
  Location.hasLocationServicesEnabled.mockReturnValue(true);
  Location.getForegroundPermissions.mockResolvedValue({ granted: true, accuracy: 'full' });
});

it.each([
  [{ granted: true, accuracy: 'full' }, 'precise'],
  [{ granted: true, accuracy: 'reduced' }, 'approximate'],
  [{ granted: false, accuracy: 'notGranted' }, 'none'],
])('maps the permission %j to access=%s', async (permission, expectedAccess) => {
  Location.getForegroundPermissions.mockResolvedValue(permission);

  expect(await location.getAccess()).toBe(expectedAccess);
});

it('has no access when location services are off', async () => {
  Location.hasLocationServicesEnabled.mockReturnValue(false);

  expect(await location.requestAccess()).toBe('none');
});

it('does not request a permission that is blocked', async () => {
  Location.getForegroundPermissions.mockResolvedValue({ granted: false, canAskAgain: false });

  await location.requestAccess();

  expect(Location.requestForegroundPermissions).not.toHaveBeenCalled();
});

it('requests full accuracy', async () => {
  await location.requestAccess();

  expect(Location.requestForegroundPermissions).toHaveBeenCalledWith({ accuracy: 'full' });
});

it('delivers a fix with the altitude above mean sea level', () => {
  expect(getDeliveredFixes({})).toEqual([
    { lat: 43, lon: -89, accuracyM: 5, altitudeM: 271, altitudeDatum: 'msl', timestampMs: 1000 },
  ]);
});

it('delivers the ellipsoidal altitude when mslAltitude is null', () => {
  expect(getDeliveredFixes({ mslAltitude: null })).toMatchObject([
    { altitudeM: 237, altitudeDatum: 'wgs84' },
  ]);
});

it.each([0, null])('has no altitude when verticalAccuracy=%s', (verticalAccuracy) => {
  expect(getDeliveredFixes({ verticalAccuracy })).toMatchObject([
    { altitudeM: null, altitudeDatum: null },
  ]);
});

it('drops a position without an accuracy on iOS only', () => {
  const expectedFixCount = Platform.select({ ios: 0, android: 1 });

  expect(getDeliveredFixes({ horizontalAccuracy: null })).toHaveLength(expectedFixCount);
});

it('passes a watch error on as an Error', () => {
  const onError = jest.fn();
  location.watchPosition(jest.fn(), onError);

  Location.watchPosition.mock.lastCall[0].onError({ code: 'ERR_DENIED', message: 'Denied' });

  expect(onError).toHaveBeenCalledWith(new Error('Denied: code=ERR_DENIED'));
});

it('disposes of the handle when the watch is stopped', () => {
  const dispose = jest.fn();
  Location.watchPosition.mockReturnValue({ dispose });
  const stopWatch = location.watchPosition(jest.fn());

  stopWatch();

  expect(dispose).toHaveBeenCalled();
});

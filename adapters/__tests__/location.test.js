import { waitFor } from '@testing-library/react-native';
import * as Location from 'expo-location';
import { Platform } from 'react-native';
import { location } from '../location';

jest.mock('expo-location', () => ({
  Accuracy: { Highest: 5 },
  hasServicesEnabledAsync: jest.fn(async () => true),
  getForegroundPermissionsAsync: jest.fn(async () => ({ granted: true })),
  requestForegroundPermissionsAsync: jest.fn(async () => ({ granted: false })),
  watchPositionAsync: jest.fn(async () => ({ remove: () => {} })),
}));

function getDeliveredFixes(coords) {
  const fixes = [];
  location.watchPosition((fix) => fixes.push(fix));
  const [, onPosition] = Location.watchPositionAsync.mock.lastCall;
  onPosition({
    coords: {
      latitude: 43,
      longitude: -89,
      accuracy: 5,
      altitude: 271,
      altitudeAccuracy: 3,
      ...coords,
    },
    timestamp: 1000,
  });
  return fixes;
}

beforeEach(() => jest.clearAllMocks());

it('has no access when location services are off', async () => {
  Location.hasServicesEnabledAsync.mockResolvedValueOnce(false);

  expect(await location.requestAccess()).toBe(false);
});

it('has no access when the permission request is denied', async () => {
  Location.getForegroundPermissionsAsync.mockResolvedValueOnce({ granted: false });

  expect(await location.requestAccess()).toBe(false);
});

it('does not request a permission that is already granted', async () => {
  expect(await location.requestAccess()).toBe(true);
  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

it("delivers a fix with the platform's altitude datum", () => {
  const altitudeDatum = Platform.select({ ios: 'msl', android: 'wgs84' });

  expect(getDeliveredFixes({})).toEqual([
    { lat: 43, lon: -89, accuracyM: 5, altitudeM: 271, altitudeDatum, timestampMs: 1000 },
  ]);
});

it.each([-1, 0, null])('has no altitude when altitudeAccuracy=%s', (altitudeAccuracy) => {
  expect(getDeliveredFixes({ altitudeAccuracy })).toMatchObject([
    { altitudeM: null, altitudeDatum: null },
  ]);
});

it('drops a position with a negative accuracy', () => {
  expect(getDeliveredFixes({ accuracy: -1 })).toEqual([]);
});

it('removes a subscription that starts after the watch was stopped', async () => {
  const remove = jest.fn();
  Location.watchPositionAsync.mockResolvedValueOnce({ remove });

  const stopWatch = location.watchPosition(jest.fn());
  stopWatch();

  await waitFor(() => expect(remove).toHaveBeenCalled());
});

import { deviceAdapters } from '..';
import { COMPONENT_NAMES, listMemberPaths, MEMBER_PATHS } from '../../dev/fakes/adapterContract';
import { createTestRuntime } from '../../dev/testing/createTestRuntime';

// These libraries look up their native module on import.
jest.mock('@react-native-async-storage/async-storage', () => ({}));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('expo-camera', () => ({}));
jest.mock('expo-file-system', () => require('./expoFileSystemMock'));
jest.mock('expo-image-manipulator', () => ({}));
jest.mock('expo-location/next', () => ({}));
jest.mock('expo-notifications', () => ({}));
jest.mock('expo-sqlite', () => ({}));

it('gives the phone exactly the members of the contract', () => {
  expect(listMemberPaths(deviceAdapters).sort()).toEqual(
    [...MEMBER_PATHS, ...COMPONENT_NAMES].sort(),
  );
});

it('gives the Node fakes every member of the contract', async () => {
  const { adapters } = await createTestRuntime();

  expect(listMemberPaths(adapters)).toEqual(expect.arrayContaining(MEMBER_PATHS));
});

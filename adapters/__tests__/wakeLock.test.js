import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { wakeLock } from '../wakeLock';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

it('acquires and releases the same default tag', async () => {
  await wakeLock.acquireWakeLock();
  await wakeLock.releaseWakeLock();

  expect(activateKeepAwakeAsync).toHaveBeenCalledWith();
  expect(deactivateKeepAwake).toHaveBeenCalledWith();
});

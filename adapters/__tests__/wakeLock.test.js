import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { wakeLock } from '../wakeLock';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

it('acquires and releases the lock of a tag', async () => {
  await wakeLock.acquireWakeLock('export');
  await wakeLock.releaseWakeLock('export');

  expect(activateKeepAwakeAsync).toHaveBeenCalledWith('export');
  expect(deactivateKeepAwake).toHaveBeenCalledWith('export');
});

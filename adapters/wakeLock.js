import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

export const wakeLock = {
  acquireWakeLock: (tag) => activateKeepAwakeAsync(tag),
  releaseWakeLock: (tag) => deactivateKeepAwake(tag),
};

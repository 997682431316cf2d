import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

export const wakeLock = {
  acquireWakeLock: () => activateKeepAwakeAsync(),
  releaseWakeLock: () => deactivateKeepAwake(),
};

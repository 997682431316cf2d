import { writeCacheFile } from './writeCacheFile';

/** `createPhotoBytes({ seed })` draws a photo when none is queued. */
export function createFakeCamera(fileSystem, createPhotoBytes) {
  const queuedPhotos = [];
  let isGranted = false;
  let promptResult = true;
  let startBehavior = 'ready';
  let nextSeed = 0;

  return {
    hasPermission: async () => isGranted,
    async requestPermission() {
      isGranted = promptResult;
      return isGranted;
    },
    async takePhoto(viewfinder) {
      // As on Android, a capture before the camera is ready never settles.
      if (!viewfinder.isReady) {
        return new Promise(() => {});
      }
      const bytes = queuedPhotos.shift() ?? (await createPhotoBytes({ seed: nextSeed++ }));
      return writeCacheFile(fileSystem, { directoryName: 'Camera', extension: '.jpg', bytes });
    },

    // Test controls
    setPermission(isPermissionGranted) {
      isGranted = isPermissionGranted;
      promptResult = isPermissionGranted;
    },
    queuePhoto(bytes) {
      queuedPhotos.push(bytes);
    },
    /** A FakeViewfinder then calls `onReady` ('ready'), `onError` ('error') or neither ('pending'). */
    setStartBehavior(behavior) {
      startBehavior = behavior;
    },
    getStartBehavior: () => (isGranted ? startBehavior : 'error'),
  };
}

import fs from 'node:fs';
import { createSamplePhoto } from '../../sampleData/createSamplePhoto';
import { writeCacheFile } from '../shared/writeCacheFile';

const DEFAULT_SELECTION_COUNT = 2;

/** Without a queued result, takePhoto returns one sample photo and pickPhotos returns two. */
export function createNodeImagePicker(fileSystem) {
  const queuedResults = [];
  let hasCameraPermission = true;
  let shouldKeepCameraOpen = false;
  let lastCameraResult = null;
  let launchCount = 0;
  let nextSeed = 0;

  async function readPhotoBytes({ path, bytes }) {
    if (path) {
      return fs.readFileSync(path);
    }
    return bytes ?? createSamplePhoto({ seed: nextSeed++ });
  }

  async function launchPicker(selectionLimit) {
    launchCount += 1;
    const sources = queuedResults.shift() ?? Array(DEFAULT_SELECTION_COUNT).fill({});
    // In expo-image-picker, selectionLimit=0 means unlimited.
    const selectedSources = selectionLimit === 0 ? sources : sources.slice(0, selectionLimit);
    const photos = [];
    for (const source of selectedSources) {
      const uri = await writeCacheFile(fileSystem, {
        directoryName: 'ImagePicker',
        extension: '.jpeg',
        bytes: await readPhotoBytes(source),
      });
      photos.push({ uri, exif: source.exif ?? null });
    }
    return photos;
  }

  return {
    requestCameraPermission: async () => hasCameraPermission,
    async takePhoto() {
      if (!hasCameraPermission) {
        throw new Error('takePhoto requires the camera permission: hasCameraPermission=false');
      }
      const photosPromise = launchPicker(1);
      lastCameraResult = { photosPromise, takenAt: new Date() };
      if (!shouldKeepCameraOpen) {
        return photosPromise;
      }
      shouldKeepCameraOpen = false;
      return new Promise(() => {});
    },
    pickPhotos: launchPicker,
    /** As on the phone, a photo is recoverable for as long as its file is in the cache directory. */
    async recoverCameraPhoto(cameraLaunchedAt) {
      const isRecent = lastCameraResult?.takenAt >= new Date(cameraLaunchedAt);
      const photos = isRecent ? await lastCameraResult.photosPromise : [];
      return photos.filter((photo) => fileSystem.getFileSize(photo.uri) !== null);
    },

    // Test controls
    /**
     * Queues the result of one takePhoto or pickPhotos call. Each source is `{ path }`, `{ bytes }`
     * or `{}` for a sample photo, with an optional `exif`. An empty array cancels the picker.
     */
    queuePhotos(sources) {
      queuedResults.push(sources);
    },
    setCameraPermission(isGranted) {
      hasCameraPermission = isGranted;
    },
    /** The next takePhoto call never settles, and leaves its photo for recoverCameraPhoto. */
    keepCameraOpen() {
      shouldKeepCameraOpen = true;
    },
    getLaunchCount: () => launchCount,
  };
}

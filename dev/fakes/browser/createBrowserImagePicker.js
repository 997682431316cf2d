import { createBrowserSamplePhoto } from '../../sampleData/createBrowserSamplePhoto';
import { readExif } from '../shared/readExif';
import { writeCacheFile } from '../shared/writeCacheFile';
import { selectFiles } from './selectFiles';

/** The camera returns a sample photo at once, and the library is the browser's file chooser. */
export function createBrowserImagePicker(fileSystem) {
  let nextSeed = 0;

  async function cachePhoto(bytes) {
    const uri = await writeCacheFile(fileSystem, {
      directoryName: 'ImagePicker',
      extension: '.jpeg',
      bytes,
    });
    return { uri, exif: await readExif(bytes) };
  }

  return {
    requestCameraPermission: async () => true,
    async takePhoto() {
      const bytes = await createBrowserSamplePhoto({ seed: nextSeed++ });
      return [await cachePhoto(bytes)];
    },
    async pickPhotos(selectionLimit) {
      // Like Android's fallback picker, a file input cannot enforce a selectionLimit above 1.
      const files = await selectFiles({ accept: 'image/*', multiple: selectionLimit !== 1 });
      return Promise.all(
        files.map(async (file) => cachePhoto(new Uint8Array(await file.arrayBuffer()))),
      );
    },
    recoverCameraPhoto: async () => [],
  };
}

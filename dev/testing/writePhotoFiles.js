import { getPhotoDirectoryUri, getPhotoUri, RENDITIONS } from '../../models/photos/photo';
import { createSamplePhoto } from '../sampleData/createSamplePhoto';

let nextSeed = 0;

/**
 * Writes the three rendition files of `photo`. Each file holds `bytes` if given. Otherwise they are
 * renditions of a sample photo of the photo's size, different for every call.
 */
export async function writePhotoFiles(fileSystem, photo, bytes) {
  const seed = nextSeed++;
  await fileSystem.createDirectory(getPhotoDirectoryUri(fileSystem, photo.id));
  for (const [rendition, { maxEdgePx }] of Object.entries(RENDITIONS)) {
    const scale = Math.min(1, maxEdgePx / Math.max(photo.width, photo.height));
    const [width, height] = [photo.width, photo.height].map((edge) => Math.ceil(edge * scale));
    await fileSystem.writeBytes(
      getPhotoUri(fileSystem, photo.id, rendition),
      bytes ?? (await createSamplePhoto({ seed, width, height })),
    );
  }
}

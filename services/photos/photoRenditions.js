import { getPhotoUri, RENDITIONS } from '../../models/photos/photo';
import { runWithSpaceCheck } from '../../utils/diskSpace';

// An upper estimate for the three renditions of one photo.
const RENDITIONS_BYTE_COUNT = 8_000_000;

/** Writes every rendition of a pending photo, or none. Returns the `{ width, height }` of `full`. */
export async function writeRenditions(runtime, photoId) {
  await deleteRenditions(runtime.fileSystem, photoId);
  try {
    return await runWithSpaceCheck(runtime.fileSystem, RENDITIONS_BYTE_COUNT, async () => {
      const size = await writeRendition(runtime, photoId, 'source', 'full');
      await writeReducedRenditions(runtime, photoId);
      return size;
    });
  } catch (error) {
    // The next attempt deletes what a failed deletion leaves.
    await deleteRenditions(runtime.fileSystem, photoId).catch(() => {});
    throw error;
  }
}

/**
 * Writes the `report` and `thumbnail` renditions of a photo whose `full` rendition exists. Returns
 * the `{ width, height }` of the `report` rendition.
 */
export async function writeReducedRenditions(runtime, photoId) {
  const reportSize = await writeRendition(runtime, photoId, 'full', 'report');
  await writeRendition(runtime, photoId, 'report', 'thumbnail');
  return reportSize;
}

function writeRendition({ fileSystem, imageProcessor }, photoId, sourceRendition, rendition) {
  return imageProcessor.writeJpeg({
    sourceUri: getPhotoUri(fileSystem, photoId, sourceRendition),
    outputUri: getPhotoUri(fileSystem, photoId, rendition),
    ...RENDITIONS[rendition],
  });
}

async function deleteRenditions(fileSystem, photoId) {
  for (const rendition of Object.keys(RENDITIONS)) {
    await fileSystem.deleteEntry(getPhotoUri(fileSystem, photoId, rendition));
  }
}

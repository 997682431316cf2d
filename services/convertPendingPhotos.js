import { getPhotoDirectoryUri, getPhotoUri, RENDITIONS } from '../models/photo';
import { deletePhotoRows, getNextPhotoWithSourceFile, updatePhoto } from '../storage/photos';
import { runWithSpaceCheck } from '../utils/runWithSpaceCheck';
import { tryDeleteEntry } from '../utils/tryDeleteEntry';
import { UserError } from '../utils/UserError';

// An upper estimate for the three renditions of one photo.
const RENDITIONS_BYTE_COUNT = 8_000_000;

/**
 * Converts every pending photo into its renditions, one photo at a time. It never rejects: a failure
 * goes to `onError`, and that photo stays pending for the next call.
 */
export function convertPendingPhotos(runtime, onError = runtime.backgroundErrors.emit) {
  return runtime.enqueuePhotoTask(() => convertAll(runtime, onError)).catch(onError);
}

async function convertAll(runtime, onError) {
  const attemptedIds = [...runtime.undecodablePhotoIds];
  let photo;
  while ((photo = await getNextPhotoWithSourceFile(runtime.database, attemptedIds))) {
    attemptedIds.push(photo.id);
    await convertOrExcludePhoto(runtime, photo).catch(onError);
    runtime.dataChanges.emit();
  }
}

async function convertOrExcludePhoto(runtime, photo) {
  try {
    await convertPhoto(runtime, photo);
  } catch (error) {
    if (error.name !== 'ImageDecodeError') {
      throw error;
    }
    await excludeUndecodablePhoto(runtime, photo);
  }
}

/** Each step can be repeated, so a conversion that the process did not survive resumes safely. */
async function convertPhoto(runtime, photo) {
  const { database, fileSystem } = runtime;
  if (photo.status === 'pending') {
    const { width, height } = await writeRenditions(runtime, photo);
    await updatePhoto(database, photo.id, { status: 'ready', width, height });
  }
  await fileSystem.deleteEntry(getPhotoUri(fileSystem, photo.id, 'source'));
  await updatePhoto(database, photo.id, { hasSourceFile: false });
}

async function writeRenditions(runtime, photo) {
  await deleteRenditions(runtime.fileSystem, photo.id);
  try {
    return await runWithSpaceCheck(runtime.fileSystem, RENDITIONS_BYTE_COUNT, async () => {
      const size = await writeRendition(runtime, photo.id, 'source', 'full');
      await writeReducedRenditions(runtime, photo.id);
      return size;
    });
  } catch (error) {
    // The next attempt deletes what a failed deletion leaves.
    await deleteRenditions(runtime.fileSystem, photo.id).catch(() => {});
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

/** Stops further attempts to convert `photo`, and reports why. */
async function excludeUndecodablePhoto(runtime, photo) {
  // A camera photo has no other copy, and decoding also fails when memory is low, so it is kept.
  if (photo.isCameraCapture) {
    runtime.undecodablePhotoIds.add(photo.id);
    throw new UserError(`Photo P${photo.shortId} could not be read. Take it again if you can.`);
  }
  await deletePhotoRows(runtime.database, [photo.id]);
  await tryDeleteEntry(runtime.fileSystem, getPhotoDirectoryUri(runtime.fileSystem, photo.id));
  runtime.backgroundErrors.emit(new UserError('One file is not a photo, so it was left out'));
}

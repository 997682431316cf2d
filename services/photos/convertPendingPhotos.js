import { getPhotoUri } from '../../models/photos/photo';
import { getNextPhotoWithSourceFile, updatePhoto } from '../../storage/photos';
import { UserError } from '../../utils/UserError';
import { writeRenditions } from './photoRenditions';

/**
 * Converts every pending photo into its renditions, one photo at a time. It never rejects: a failure
 * goes to `onError`, and that photo stays pending for the next call.
 */
export function convertPendingPhotos(runtime, onError = runtime.backgroundErrors.emit) {
  return enqueueConversion(runtime, [], onError);
}

/** Like convertPendingPhotos, for use during capture: it skips the photos that failed to decode. */
export function convertNewPhotos(runtime) {
  return enqueueConversion(runtime, runtime.undecodablePhotoIds, runtime.backgroundErrors.emit);
}

function enqueueConversion(runtime, skippedIds, onError) {
  return runtime
    .enqueuePhotoTask(() => convertEachPhoto(runtime, skippedIds, onError))
    .catch(onError);
}

async function convertEachPhoto(runtime, skippedIds, onError) {
  const excludedIds = [...skippedIds];
  let photo = await getNextPhotoWithSourceFile(runtime.database, excludedIds);
  while (photo) {
    excludedIds.push(photo.id);
    await convertWithRetry(runtime, photo, 1).catch(onError);
    runtime.dataChanges.emit();
    photo = await getNextPhotoWithSourceFile(runtime.database, excludedIds);
  }
}

/** Decoding also fails when memory is low, so an undecodable photo is kept. It is reported once. */
async function convertWithRetry(runtime, photo, retryCount) {
  try {
    await convertPhoto(runtime, photo);
    runtime.undecodablePhotoIds.delete(photo.id);
  } catch (error) {
    if (error.name !== 'ImageDecodeError') {
      throw error;
    }
    if (retryCount > 0) {
      await convertWithRetry(runtime, photo, retryCount - 1);
    } else if (!runtime.undecodablePhotoIds.has(photo.id)) {
      runtime.undecodablePhotoIds.add(photo.id);
      const advice = photo.isCameraCapture
        ? 'Take it again if you can.'
        : 'It is tried again when you export.';
      throw new UserError(`Photo P${photo.shortId} could not be read. ${advice}`);
    }
  }
}

/** Each step is idempotent, so a conversion resumes safely after a process kill. */
async function convertPhoto(runtime, photo) {
  const { database, fileSystem } = runtime;
  if (photo.status === 'pending') {
    const { width, height } = await writeRenditions(runtime, photo);
    await updatePhoto(database, photo.id, { status: 'ready', width, height });
  }
  await fileSystem.deleteEntry(getPhotoUri(fileSystem, photo.id, 'source'));
  await updatePhoto(database, photo.id, { hasSourceFile: false });
}

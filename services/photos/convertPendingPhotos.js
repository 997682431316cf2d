import { getPhotoDirectoryUri, getPhotoUri } from '../../models/photos/photo';
import { deletePhotoRows, getNextPhotoWithSourceFile, updatePhoto } from '../../storage/photos';
import { tryDeleteEntry } from '../../utils/tryDeleteEntry';
import { UserError } from '../../utils/UserError';
import { writeRenditions } from './photoRenditions';

/**
 * Converts every pending photo into its renditions, one photo at a time. It never rejects: a failure
 * goes to `onError`, and that photo stays pending for the next call.
 */
export function convertPendingPhotos(runtime, onError = runtime.backgroundErrors.emit) {
  return runtime.enqueuePhotoTask(() => convertEachPhoto(runtime, onError)).catch(onError);
}

async function convertEachPhoto(runtime, onError) {
  const attemptedIds = [...runtime.undecodablePhotoIds];
  let photo = await getNextPhotoWithSourceFile(runtime.database, attemptedIds);
  while (photo) {
    attemptedIds.push(photo.id);
    await convertOrExcludePhoto(runtime, photo).catch(onError);
    runtime.dataChanges.emit();
    photo = await getNextPhotoWithSourceFile(runtime.database, attemptedIds);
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

/** Each step is idempotent, so a conversion resumes safely after a process kill. */
async function convertPhoto(runtime, photo) {
  const { database, fileSystem } = runtime;
  if (photo.status === 'pending') {
    const { width, height } = await writeRenditions(runtime, photo.id);
    await updatePhoto(database, photo.id, { status: 'ready', width, height });
  }
  await fileSystem.deleteEntry(getPhotoUri(fileSystem, photo.id, 'source'));
  await updatePhoto(database, photo.id, { hasSourceFile: false });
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

// An `owner` is the draft or event that receives photos. It has three functions:
// `getEntity(database)`, which throws a UserError if the draft or event no longer exists,
// `insertPhoto(database, entity, photo)` and `setCameraLaunchTime(database, cameraLaunchedAt)`.
import { assertPhotoCount, MAX_PHOTO_COUNT } from '../../models/photos/photo';
import { DiskFullError } from '../../utils/diskSpace';
import { readImageFormat } from '../../utils/imageFiles';
import { tryDeleteEntry } from '../../utils/tryDeleteEntry';
import { UserError } from '../../utils/UserError';
import { trackPrompt } from '../dialogs';
import { confirmRetry, explainCameraDenial } from './cameraDialogs';
import { convertNewPhotos } from './convertPendingPhotos';
import { buildCameraPhoto, buildLibraryPhoto, writePendingPhoto } from './pendingPhotos';

/**
 * Adds photos from `source`, 'camera' or 'library', to `owner`, and starts their conversion. Throws
 * a UserError before the picker opens if `owner` has MAX_PHOTO_COUNT photos.
 */
export async function addPickedPhotos(runtime, owner, source) {
  try {
    await retryCameraRecovery(runtime, owner);
    const { photos } = await owner.getEntity(runtime.database);
    assertPhotoCount(photos.length + 1);
    if (source === 'library') {
      await trackPrompt(runtime, addLibraryPhotos(runtime, owner, MAX_PHOTO_COUNT - photos.length));
    } else if (await runtime.imagePicker.requestCameraPermission()) {
      await trackPrompt(runtime, addCameraPhoto(runtime, owner));
    } else {
      await explainCameraDenial(runtime);
    }
  } finally {
    convertNewPhotos(runtime);
  }
}

/** Adds the photo, if any, that the camera took for `owner` and a killed process did not store. */
export async function recoverCameraPhoto(runtime, owner, cameraLaunchedAt) {
  const [image] = await runtime.imagePicker.recoverCameraPhoto(cameraLaunchedAt);
  if (image) {
    await storeCameraImage(runtime, owner, image, cameraLaunchedAt);
  } else {
    await owner.setCameraLaunchTime(runtime.database, null);
  }
}

/** Repeats a recovery that failed at launch. Call it before `cameraLaunchedAt` is replaced or deleted. */
export async function retryCameraRecovery(runtime, owner) {
  const { cameraLaunchedAt } = await owner.getEntity(runtime.database);
  if (cameraLaunchedAt === null) {
    return;
  }
  const [image] = await runtime.imagePicker.recoverCameraPhoto(cameraLaunchedAt);
  if (image) {
    await storeCameraImageWithRetry(runtime, owner, image, cameraLaunchedAt);
  }
  await owner.setCameraLaunchTime(runtime.database, null);
}

/** Opens the library, and returns the picked files that are images. It reports how many were not. */
export async function pickLibraryImages(runtime, selectionLimit) {
  const { backgroundErrors, fileSystem, imagePicker } = runtime;
  const files = await imagePicker.pickPhotos(selectionLimit);
  const images = [];
  for (const file of files) {
    if (await readImageFormat(fileSystem, file.uri)) {
      images.push(file);
    } else {
      await tryDeleteEntry(fileSystem, file.uri);
    }
  }
  if (images.length < files.length) {
    backgroundErrors.emit(new UserError(describeRejectedFiles(files.length - images.length)));
  }
  return images;
}

function describeRejectedFiles(fileCount) {
  return fileCount === 1
    ? 'One file is not a photo, so it was left out'
    : `${fileCount} files are not photos, so they were left out`;
}

async function addLibraryPhotos(runtime, owner, selectionLimit) {
  const { database, fileSystem } = runtime;
  for (const image of await pickLibraryImages(runtime, selectionLimit)) {
    const photo = await buildLibraryPhoto(runtime, image);
    await writePendingPhoto(fileSystem, photo.id, async (sourceUri) => {
      await fileSystem.moveFile(image.uri, sourceUri);
      await database.runTransaction((transaction) => insertOwnerPhoto(transaction, owner, photo));
    });
  }
}

async function addCameraPhoto(runtime, owner) {
  // Android can kill the process while the camera is open; see recoverCameraPhoto.
  await owner.setCameraLaunchTime(runtime.database, new Date().toISOString());
  try {
    const [image] = await runtime.imagePicker.takePhoto();
    if (image) {
      await storeCameraImageWithRetry(runtime, owner, image, new Date().toISOString());
    }
  } finally {
    // If this write fails, the next launch repeats it.
    await owner.setCameraLaunchTime(runtime.database, null).catch(() => {});
  }
}

/** A camera photo has no other copy, so after a failed write only the user can discard it. */
async function storeCameraImageWithRetry(runtime, owner, image, takenAt) {
  try {
    await storeCameraImage(runtime, owner, image, takenAt);
  } catch (error) {
    // A retry would repeat a validation error.
    if (error instanceof UserError && !(error instanceof DiskFullError)) {
      throw error;
    }
    if (await confirmRetry(runtime, error)) {
      await storeCameraImageWithRetry(runtime, owner, image, takenAt);
    }
  }
}

/** The file is copied, not moved: until the row is committed, recovery needs the picker's file. */
async function storeCameraImage(runtime, owner, image, takenAt) {
  const { database, fileSystem } = runtime;
  const photo = await buildCameraPhoto(runtime, new Date(takenAt));
  await writePendingPhoto(fileSystem, photo.id, async (sourceUri) => {
    await fileSystem.copyFile(image.uri, sourceUri);
    await database.runTransaction(async (transaction) => {
      await insertOwnerPhoto(transaction, owner, photo);
      await owner.setCameraLaunchTime(transaction, null);
    });
  });
  await tryDeleteEntry(fileSystem, image.uri);
}

async function insertOwnerPhoto(transaction, owner, photo) {
  const entity = await owner.getEntity(transaction);
  // Some Android pickers ignore the selection limit.
  assertPhotoCount(entity.photos.length + 1);
  await owner.insertPhoto(transaction, entity, photo);
}

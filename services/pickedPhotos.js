// An `owner` is the draft or event that receives photos. It has two functions:
// `insertPhoto(transaction, photo)` and `setCameraLaunchTime(database, cameraLaunchedAt)`.
import { v4 as createUuid } from 'uuid';
import { parseExif } from '../models/parseExif';
import {
  assertPhotoCount,
  getPhotoDirectoryUri,
  getPhotoUri,
  MAX_PHOTO_COUNT,
} from '../models/photo';
import { classifyWriteError } from '../utils/runWithSpaceCheck';
import { tryDeleteEntry } from '../utils/tryDeleteEntry';
import { UserError } from '../utils/UserError';
import { convertPendingPhotos } from './convertPendingPhotos';

/**
 * Adds photos from `source`, 'camera' or 'library', to an `owner` that holds `photoCount` photos, and
 * starts their conversion. Throws a UserError before the picker opens if no further photo fits.
 */
export async function addPickedPhotos(runtime, owner, { source, photoCount }) {
  assertPhotoCount(photoCount + 1);
  try {
    if (source === 'library') {
      await addLibraryPhotos(runtime, owner, MAX_PHOTO_COUNT - photoCount);
    } else if (await runtime.imagePicker.requestCameraPermission()) {
      await addCameraPhoto(runtime, owner);
    } else {
      await explainCameraDenial(runtime);
    }
  } finally {
    convertPendingPhotos(runtime);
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

async function addLibraryPhotos({ database, fileSystem, imagePicker }, owner, selectionLimit) {
  for (const image of await imagePicker.pickPhotos(selectionLimit)) {
    const photo = buildPendingPhoto(image, new Date().toISOString());
    await writePhoto(fileSystem, photo.id, async (sourceUri) => {
      await fileSystem.moveFile(image.uri, sourceUri);
      await database.runTransaction((transaction) => owner.insertPhoto(transaction, photo));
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
    // The UserError for a full disk has a cause. A refusal has none, and would be repeated.
    if (error instanceof UserError && !error.cause) {
      throw error;
    }
    if (await confirmRetry(runtime, error)) {
      await storeCameraImageWithRetry(runtime, owner, image, takenAt);
    }
  }
}

/** The file is copied, not moved: until the row is committed, recovery needs the picker's file. */
async function storeCameraImage({ database, fileSystem }, owner, image, takenAt) {
  const photo = { ...buildPendingPhoto(image, takenAt), isCameraCapture: true };
  await writePhoto(fileSystem, photo.id, async (sourceUri) => {
    await fileSystem.copyFile(image.uri, sourceUri);
    await database.runTransaction(async (transaction) => {
      await owner.insertPhoto(transaction, photo);
      await owner.setCameraLaunchTime(transaction, null);
    });
  });
  await tryDeleteEntry(fileSystem, image.uri);
}

function buildPendingPhoto(image, defaultTakenAt) {
  const { takenAt, lat, lon } = parseExif(image.exif ?? {});
  return {
    id: createUuid(),
    status: 'pending',
    width: null,
    height: null,
    takenAt: takenAt ?? defaultTakenAt,
    lat,
    lon,
  };
}

/** Creates the directory of `photoId` and runs `write(sourceUri)`. A failure deletes the directory. */
async function writePhoto(fileSystem, photoId, write) {
  const directoryUri = getPhotoDirectoryUri(fileSystem, photoId);
  try {
    await fileSystem.createDirectory(directoryUri);
    await write(getPhotoUri(fileSystem, photoId, 'source'));
  } catch (error) {
    const classifiedError = classifyWriteError(fileSystem, error);
    await tryDeleteEntry(fileSystem, directoryUri);
    throw classifiedError;
  }
}

async function confirmRetry({ dialogs }, error) {
  const choice = await dialogs.showDialog({
    title: 'The photo is not saved yet',
    message:
      error instanceof UserError
        ? `${error.message}. Free some space on this phone, then try again.`
        : 'Try again to keep it.',
    buttons: [
      { label: 'Discard photo', value: 'discard', style: 'destructive' },
      { label: 'Try again', value: 'retry' },
    ],
  });
  return choice !== 'discard';
}

async function explainCameraDenial({ dialogs, linking }) {
  const shouldOpenSettings = await dialogs.showDialog({
    title: 'Camera access is off',
    message:
      'To take photos, allow the camera in your phone’s settings. You can still add photos from your library.',
    buttons: [
      { label: 'Not now', value: false, style: 'cancel' },
      { label: 'Open settings', value: true },
    ],
  });
  if (shouldOpenSettings) {
    await linking.openSystemSettings();
  }
}

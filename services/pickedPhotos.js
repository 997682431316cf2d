import { v4 as createUuid } from 'uuid';
import { parseExif } from '../models/parseExif';
import {
  assertPhotoCount,
  getPhotoDirectoryUri,
  getPhotoUri,
  MAX_PHOTO_COUNT,
} from '../models/photo';
import { classifyWriteError } from '../utils/runWithSpaceCheck';
import { convertPendingPhotos } from './convertPendingPhotos';

/**
 * Opens `source`, 'camera' or 'library', for a card or event that holds `photoCount` photos, and
 * returns the picked images. Throws a UserError before the picker opens if no further photo fits.
 */
export async function pickImages(runtime, source, photoCount) {
  assertPhotoCount(photoCount + 1);
  if (source === 'library') {
    return runtime.imagePicker.pickPhotos(MAX_PHOTO_COUNT - photoCount);
  }
  if (await runtime.imagePicker.requestCameraPermission()) {
    return runtime.imagePicker.takePhoto();
  }
  await explainCameraDenial(runtime);
  return [];
}

/**
 * Moves each of `images` into the photo directory, stores its pending row through
 * `insertPendingPhoto(photo)`, and starts the conversion without awaiting it.
 */
export async function storePickedImages(runtime, source, images, insertPendingPhoto) {
  try {
    for (const image of images) {
      await storePickedImage(runtime.fileSystem, source, image, insertPendingPhoto);
    }
  } finally {
    convertPendingPhotos(runtime);
  }
}

async function storePickedImage(fileSystem, source, image, insertPendingPhoto) {
  const id = createUuid();
  const { takenAt, lat, lon } = parseExif(image.exif ?? {});
  try {
    await fileSystem.createDirectory(getPhotoDirectoryUri(fileSystem, id));
    await fileSystem.moveFile(image.uri, getPhotoUri(fileSystem, id, 'source'));
    await insertPendingPhoto({
      id,
      status: 'pending',
      isCameraCapture: source === 'camera',
      width: null,
      height: null,
      takenAt: takenAt ?? new Date().toISOString(),
      lat,
      lon,
    });
  } catch (error) {
    const classifiedError = classifyWriteError(fileSystem, error);
    await fileSystem.deleteEntry(getPhotoDirectoryUri(fileSystem, id));
    throw classifiedError;
  }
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

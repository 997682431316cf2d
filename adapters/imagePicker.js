import { Directory, Paths } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import { logError } from '../utils/logError';
import { UserError } from '../utils/UserError';

// With quality=1 the picker copies the file without re-encoding it.
const PICKER_OPTIONS = { mediaTypes: ['images'], quality: 1, exif: true };

const ICLOUD_PHOTO_MESSAGE =
  'A photo could not be loaded, probably because it is only in iCloud. Download it in Photos, or choose the others.';

/** `result.assets` is null after a cancellation, and absent from an error result. */
function getPickedPhotos(result) {
  return (result.assets ?? []).map(({ uri, exif }) => ({ uri, exif: exif ?? null }));
}

async function requestCameraPermission() {
  const permission = await ImagePicker.requestCameraPermissionsAsync();
  return permission.granted;
}

async function takePhoto() {
  // Android keeps the library selection of a destroyed activity until it is read, and
  // recoverCameraPhoto would take it for the camera's photo.
  await ImagePicker.getPendingResultAsync().catch(logError);
  return getPickedPhotos(await ImagePicker.launchCameraAsync(PICKER_OPTIONS));
}

async function pickPhotos(selectionLimit) {
  try {
    const result = await ImagePicker.launchImageLibraryAsync({
      ...PICKER_OPTIONS,
      allowsMultipleSelection: true,
      orderedSelection: true,
      selectionLimit,
    });
    return getPickedPhotos(result);
  } catch (error) {
    // On iOS, one photo that cannot be loaded rejects the whole selection.
    throw error.code === 'ERR_FAILED_TO_READ_IMAGE'
      ? new UserError(ICLOUD_PHOTO_MESSAGE, { cause: error })
      : error;
  }
}

/** Returns the photo that the camera saved after Android destroyed the activity or the process. */
async function recoverCameraPhoto(cameraLaunchedAt) {
  const pendingResult = await ImagePicker.getPendingResultAsync();
  if (pendingResult) {
    return getPickedPhotos(pendingResult);
  }
  const outputFile = findCameraOutputFile(new Date(cameraLaunchedAt).getTime());
  return outputFile ? [{ uri: outputFile.uri, exif: null }] : [];
}

// The picker creates an empty file for the camera to fill, and deletes it once it has the result.
function findCameraOutputFile(launchedAtMs) {
  const directory = new Directory(Paths.cache, 'ImagePicker');
  const files = directory.exists ? directory.list() : [];
  return files.find((file) => file.size > 0 && file.lastModified >= launchedAtMs);
}

export const imagePicker = { requestCameraPermission, takePhoto, pickPhotos, recoverCameraPhoto };

import { v4 as createUuid } from 'uuid';
import { getUtcOffsetMinutes } from '../../models/captureTime';
import { isCoarseFix, NO_LOCATION } from '../../models/location/location';
import { parseExif } from '../../models/photos/parseExif';
import { getPhotoDirectoryUri, getPhotoUri } from '../../models/photos/photo';
import { getSettings } from '../../storage/settings';
import { classifyWriteError } from '../../utils/diskSpace';
import { tryDeleteEntry } from '../../utils/tryDeleteEntry';
import { MAX_FIX_DELAY_MS } from '../location/locationRequests';

/** Returns the row of a library `image`, with the time and position of its EXIF tags. */
export function buildLibraryPhoto(runtime, image) {
  const { takenAt, utcOffsetMinutes, lat, lon } = parseExif(image.exif ?? {});
  const time = takenAt ? { takenAt, utcOffsetMinutes } : getClockTime(new Date());
  return buildPendingPhoto(runtime, time, { lat, lon });
}

/** Returns the row of a photo that the camera took at the Date `takenAt`, with the current fix. */
export function buildCameraPhoto(runtime, takenAt) {
  const fix = runtime.locationWatch.getCurrentFix();
  // A photo stores no accuracy, and a recovered one can be from another position.
  const isUsable =
    fix !== null && !isCoarseFix(fix) && Date.now() - takenAt.getTime() <= MAX_FIX_DELAY_MS;
  const fields = { ...getClockTime(takenAt), isCameraCapture: true };
  return buildPendingPhoto(runtime, fields, isUsable ? fix : NO_LOCATION);
}

/** Creates the directory of `photoId` and runs `write(sourceUri)`. A failure deletes the directory. */
export async function writePendingPhoto(fileSystem, photoId, write) {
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

async function buildPendingPhoto({ database }, fields, point) {
  const { autoAttachGps } = await getSettings(database);
  const { lat, lon } = autoAttachGps ? point : NO_LOCATION;
  return { id: createUuid(), status: 'pending', width: null, height: null, lat, lon, ...fields };
}

function getClockTime(date) {
  return { takenAt: date.toISOString(), utcOffsetMinutes: getUtcOffsetMinutes(date) };
}

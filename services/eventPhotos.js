import { assertPhotoCount } from '../models/photo';
import {
  getEvent,
  insertEventPhoto,
  listEventsWithOpenCamera,
  updateEvent,
} from '../storage/activityEvents';
import { deletePhotoRows } from '../storage/photos';
import { UserError } from '../utils/UserError';
import { requestEventFix } from './eventLocation';
import { deletePhotoFiles } from './photoCleanup';
import { pickImages, storePickedImages } from './pickedPhotos';

/** Adds photos from `source`, 'camera' or 'library', to the event `eventId`. */
export async function addEventPhotos(runtime, eventId, source) {
  const { database } = runtime;
  const { photos } = await getEvent(database, eventId);
  if (source === 'camera') {
    // Android can kill the process while the camera is open; see recoverEventPhotos.
    await updateEvent(database, eventId, { cameraLaunchedAt: new Date().toISOString() });
  }
  try {
    const images = await pickImages(runtime, source, photos.length);
    await storeEventImages(runtime, eventId, source, images);
  } finally {
    await updateEvent(database, eventId, { cameraLaunchedAt: null });
  }
  // Android suspends the GPS watch while a picker is open.
  await requestEventFix(runtime, eventId);
}

/** Adds the photo that the camera took for an event after the process was killed, if there is one. */
export async function recoverEventPhotos(runtime) {
  for (const { id, cameraLaunchedAt } of await listEventsWithOpenCamera(runtime.database)) {
    const images = await runtime.imagePicker.recoverCameraPhoto(cameraLaunchedAt);
    await storeEventImages(runtime, id, 'camera', images);
    await updateEvent(runtime.database, id, { cameraLaunchedAt: null });
  }
}

export async function deleteEventPhoto(runtime, photoId) {
  await deletePhotoRows(runtime.database, [photoId]);
  deletePhotoFiles(runtime, [photoId]);
}

function storeEventImages(runtime, eventId, source, images) {
  return storePickedImages(runtime, source, images, (photo) =>
    runtime.database.runTransaction(async (transaction) => {
      const event = await getEvent(transaction, eventId);
      if (!event) {
        throw new UserError('This activity was deleted');
      }
      // Some Android pickers ignore the selection limit.
      assertPhotoCount(event.photos.length + 1);
      await insertEventPhoto(transaction, event, photo);
    }),
  );
}

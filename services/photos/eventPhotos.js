import {
  getEvent,
  insertEventPhoto,
  listEventsWithOpenCamera,
  updateEvent,
} from '../../storage/activityEvents';
import { deletePhotoRows } from '../../storage/photos';
import { UserError } from '../../utils/UserError';
import { requestEventFix } from '../location/eventLocation';
import { deletePhotoFiles } from './photoCleanup';
import { addPickedPhotos, recoverCameraPhoto } from './pickedPhotos';

/** Adds photos from `source`, 'camera' or 'library', to the event `eventId`. */
export async function addEventPhotos(runtime, eventId, source) {
  await addPickedPhotos(runtime, createPhotoOwner(eventId), source);
  // Android suspends the GPS watch while a picker is open.
  await requestEventFix(runtime, eventId);
}

/** Adds the photo that the camera took for an event after the process was killed, if there is one. */
export async function recoverEventPhotos(runtime) {
  for (const { id, cameraLaunchedAt } of await listEventsWithOpenCamera(runtime.database)) {
    await recoverCameraPhoto(runtime, createPhotoOwner(id), cameraLaunchedAt);
  }
}

export async function deleteEventPhoto(runtime, eventId, photoId) {
  const event = await getEvent(runtime.database, eventId);
  if (!event?.photos.some((photo) => photo.id === photoId)) {
    throw new UserError('This photo is not on the open event, so it was not removed');
  }
  await deletePhotoRows(runtime.database, [photoId]);
  deletePhotoFiles(runtime, [photoId]);
}

function createPhotoOwner(eventId) {
  return {
    setCameraLaunchTime: (database, cameraLaunchedAt) =>
      updateEvent(database, eventId, { cameraLaunchedAt }),
    insertPhoto: insertEventPhoto,
    async getEntity(database) {
      const event = await getEvent(database, eventId);
      if (!event) {
        throw new UserError('This activity was deleted');
      }
      return event;
    },
  };
}

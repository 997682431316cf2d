import { assertPhotoCount } from '../models/photo';
import { getDraft, insertDraftPhoto, updateDraft } from '../storage/draft';
import { requestAutomaticFix } from './draftLocation';
import { pickImages, storePickedImages } from './pickedPhotos';

/** Adds photos from `source`, 'camera' or 'library', to the draft. */
export async function addDraftPhotos(runtime, source) {
  const { database } = runtime;
  const { cardId, photos } = await getDraft(database);
  if (source === 'camera') {
    // Android can kill the process while the camera is open; see recoverDraftPhoto.
    await updateDraft(database, cardId, { cameraLaunchedAt: new Date().toISOString() });
  }
  try {
    await storeDraftImages(runtime, source, await pickImages(runtime, source, photos.length));
  } finally {
    await updateDraft(database, cardId, { cameraLaunchedAt: null });
  }
  // Android suspends the GPS watch while a picker is open.
  await requestAutomaticFix(runtime);
}

/** Adds the photo that the camera took for `draft` after the process was killed, if there is one. */
export async function recoverDraftPhoto(runtime, draft) {
  if (draft.cameraLaunchedAt !== null) {
    const images = await runtime.imagePicker.recoverCameraPhoto(draft.cameraLaunchedAt);
    await storeDraftImages(runtime, 'camera', images);
    await updateDraft(runtime.database, draft.cardId, { cameraLaunchedAt: null });
  }
}

/** Hides the photo in the draft. Its row and files are deleted when the draft is saved. */
export function removeDraftPhoto(runtime, photoId) {
  return runtime.database.runTransaction(async (transaction) => {
    const draft = await getDraft(transaction);
    const removedPhotoIds = [...draft.removedPhotoIds, photoId];
    await updateDraft(transaction, draft.cardId, { removedPhotoIds, isEdited: true });
  });
}

function storeDraftImages(runtime, source, images) {
  return storePickedImages(runtime, source, images, (photo) =>
    runtime.database.runTransaction(async (transaction) => {
      const draft = await getDraft(transaction);
      // Some Android pickers ignore the selection limit.
      assertPhotoCount(draft.photos.length + 1);
      await insertDraftPhoto(transaction, draft, photo);
    }),
  );
}

import { getOriginRemovalFields } from '../../models/cards/photoOrigin';
import { getDraft, insertDraftPhoto, updateDraft } from '../../storage/draft';
import { UserError } from '../../utils/UserError';
import { requestAutomaticFix } from '../location/draftLocation';
import { convertNewPhotos } from './convertPendingPhotos';
import { addPickedPhotos, recoverCameraPhoto, retryCameraRecovery } from './pickedPhotos';

/** Adds photos from `source`, 'camera' or 'library', to the draft of `cardId`. */
export async function addDraftPhotos(runtime, cardId, source) {
  await addPickedPhotos(runtime, createPhotoOwner(cardId), source);
  // Android suspends the GPS watch while a picker is open.
  await requestAutomaticFix(runtime);
}

/** Adds the photo that the camera took for the draft after the process was killed, if there is one. */
export async function recoverDraftPhoto(runtime) {
  const draft = await getDraft(runtime.database);
  if (draft?.cameraLaunchedAt) {
    await recoverCameraPhoto(runtime, createPhotoOwner(draft.cardId), draft.cameraLaunchedAt);
  }
}

/** Like recoverDraftPhoto, after it failed. On another failure the user chooses what happens. */
export async function retryDraftPhotoRecovery(runtime) {
  const draft = await getDraft(runtime.database);
  if (draft?.cameraLaunchedAt) {
    await retryCameraRecovery(runtime, createPhotoOwner(draft.cardId));
    convertNewPhotos(runtime);
  }
}

/** Hides the photo in the draft of `cardId`. Saving the draft deletes its row and files. */
export function removeDraftPhoto(runtime, cardId, photoId) {
  return runtime.database.runTransaction(async (transaction) => {
    const draft = await getDraft(transaction);
    const photo = draft?.photos.find(({ id }) => id === photoId);
    if (draft?.cardId !== cardId || !photo) {
      throw new UserError('This photo is not on the open card, so it was not removed');
    }
    const removedPhotoIds = [...draft.removedPhotoIds, photoId];
    await updateDraft(transaction, draft.cardId, {
      ...getOriginRemovalFields(draft, photo),
      removedPhotoIds,
      isEdited: true,
    });
  });
}

function createPhotoOwner(cardId) {
  return {
    setCameraLaunchTime: (database, cameraLaunchedAt) =>
      updateDraft(database, cardId, { cameraLaunchedAt }),
    insertPhoto: insertDraftPhoto,
    async getEntity(database) {
      const draft = await getDraft(database);
      if (draft?.cardId !== cardId) {
        throw new UserError('The card was closed before the photo was added');
      }
      return draft;
    },
  };
}

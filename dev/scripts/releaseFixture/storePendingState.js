import { openDraft } from '../../../services/cards/drafts';
import {
  applyPhotoOrigin,
  clearDraftLocation,
  refreshDraftLocation,
} from '../../../services/location/draftLocation';
import { addDraftPhotos, removeDraftPhoto } from '../../../services/photos/draftPhotos';
import { addEventPhotos } from '../../../services/photos/eventPhotos';
import { getActivities, listActivityIds } from '../../../storage/activities';
import { getStoredCards } from '../../../storage/cards';
import { getDraft, updateDraft } from '../../../storage/draft';
import { waitForPendingCalls } from '../../testing/trackPendingCalls';
import { ARROW, PREVIOUS_DAY_EXIF, queuePhoto, saveCardEdit } from './fixtureRuntime';

/**
 * Leaves what a process kill can: markup on the card `cardId` that is not drawn yet, a draft with
 * pending photos, and the camera open for the draft and for an event.
 */
export async function storePendingState(runtime, cardId) {
  // This task never settles, so no later conversion or redraw starts.
  runtime.enqueuePhotoTask(() => new Promise(() => {}));
  await outdateRenditions(runtime, cardId);
  const draftCardId = await writeDraft(runtime);

  const [activity] = await getActivities(runtime.database, await listActivityIds(runtime.database));
  runtime.imagePicker.keepCameraOpen();
  addDraftPhotos(runtime, draftCardId, 'camera');
  await waitForPendingCalls();
  runtime.imagePicker.keepCameraOpen();
  addEventPhotos(runtime, activity.events.at(-1).id, 'camera');
  await waitForPendingCalls();
}

/** Removes the card's markup and adds it again, so that the card still equals its backup. */
async function outdateRenditions(runtime, cardId) {
  const [card] = await getStoredCards(runtime.database, [cardId]);
  const [photo] = card.photos;
  for (const markup of [[], photo.markup]) {
    await saveCardEdit(runtime, cardId, { photoEdits: { [photo.id]: { markup } } });
  }
}

async function writeDraft(runtime) {
  const { database } = runtime;
  const cardId = await openDraft(runtime, null);
  for (const source of ['library', 'camera']) {
    await queuePhoto(runtime, PREVIOUS_DAY_EXIF);
    await addDraftPhotos(runtime, cardId, source);
  }
  const draft = await getDraft(database);
  const [libraryPhoto, cameraPhoto] = draft.photos;
  await applyPhotoOrigin(runtime, draft);
  await removeDraftPhoto(runtime, cardId, libraryPhoto.id);
  await clearDraftLocation(runtime, cardId);
  await refreshDraftLocation(runtime, cardId);
  await waitForPendingCalls();
  runtime.location.emitFix();
  await updateDraft(database, cardId, {
    text: 'Unsaved',
    tags: ['roof'],
    tagInput: 'gut',
    photoEdits: { [cameraPhoto.id]: { caption: 'Gutter outlet', markup: [ARROW] } },
  });
  return cardId;
}

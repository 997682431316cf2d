import { assertCardContent } from '../../models/cards/card';
import { appendTags } from '../../models/cards/tags';
import { insertCard, updateCardContent } from '../../storage/cards';
import { attachDraftPhotos, deleteDraftRows, getDraft } from '../../storage/draft';
import { deletePhotoRows, storePhotoEdits } from '../../storage/photos';
import { saveDraftLocation } from '../location/draftLocation';
import { retryDraftPhotoRecovery } from '../photos/draftPhotos';
import { deletePhotoFiles } from '../photos/photoCleanup';
import { redrawOutdatedPhotos } from '../photos/repairPhotos';

/**
 * Saves the draft as its card and deletes the draft, in one transaction. Without a draft, as on a
 * repeated call, it does nothing.
 *
 * `fields` are the editor's current values. They override the stored draft, which is outdated if
 * persisting it failed. If they name another `cardId`, their draft was deleted, and nothing is saved.
 */
export async function saveCard(runtime, fields = {}) {
  await retryDraftPhotoRecovery(runtime);
  const removedPhotoIds = await runtime.database.runTransaction(async (transaction) => {
    const storedDraft = await getDraft(transaction);
    if (!storedDraft || (fields.cardId ?? storedDraft.cardId) !== storedDraft.cardId) {
      return [];
    }
    const draft = { ...storedDraft, ...fields };
    if (draft.isNew || draft.isEdited) {
      await writeCard(transaction, draft, runtime.deviceId);
    }
    await attachDraftPhotos(transaction, draft.cardId);
    await deletePhotoRows(transaction, draft.removedPhotoIds);
    await storePhotoEdits(transaction, draft.photoEdits);
    await deleteDraftRows(transaction, draft.cardId);
    return draft.removedPhotoIds;
  });
  deletePhotoFiles(runtime, removedPhotoIds);
  redrawOutdatedPhotos(runtime);
}

async function writeCard(database, draft, deviceId) {
  assertCardContent(draft);
  const card = {
    ...draft,
    id: draft.cardId,
    tags: appendTags(draft.tags, draft.tagInput),
    updatedAt: new Date().toISOString(),
    deviceId,
  };
  if (draft.isNew) {
    await insertCard(database, { ...card, originDeviceId: deviceId });
  } else {
    await updateCardContent(database, card);
  }
  await saveDraftLocation(database, draft);
}

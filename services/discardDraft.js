import { deleteDraftRows, getDraft } from '../storage/draft';
import { cancelLocationRequest } from './locationRequests';
import { deletePhotoFiles } from './photoCleanup';
import { runTransactionWithReserve } from './spaceReserve';

/** Deletes the draft of `cardId`, if there is one, with the photos that were added to it. */
export async function discardDraft(runtime, cardId) {
  const addedPhotoIds = await runTransactionWithReserve(runtime, async (transaction) => {
    const draft = await getDraft(transaction);
    // The automatic request of a saved card continues.
    if (draft?.cardId === cardId && (draft.isNew || draft.isLocationEdited)) {
      cancelLocationRequest(runtime, cardId);
    }
    return deleteDraftRows(transaction, cardId);
  });
  deletePhotoFiles(runtime, addedPhotoIds);
}

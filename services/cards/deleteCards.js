import { deleteCardRows } from '../../storage/cards';
import { deleteDraftRows, getDraft } from '../../storage/draft';
import { cancelLocationRequest } from '../location/locationRequests';
import { deletePhotoFiles } from '../photos/photoCleanup';
import { runTransactionWithReserve } from '../spaceReserve';

/** Deletes the cards `cardIds` in one transaction, with their draft, GPS requests and photos. */
export async function deleteCards(runtime, cardIds) {
  const photoIds = await runTransactionWithReserve(runtime, async (transaction) => {
    const draft = await getDraft(transaction);
    const draftPhotoIds = cardIds.includes(draft?.cardId)
      ? await deleteDraftRows(transaction, draft.cardId)
      : [];
    return draftPhotoIds.concat(await deleteCardRows(transaction, cardIds));
  });
  cardIds.forEach((cardId) => cancelLocationRequest(runtime, cardId));
  deletePhotoFiles(runtime, photoIds);
}

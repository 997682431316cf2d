import { getPhotosByOwnerId, insertPhoto } from './photos';
import { decodeBooleans, insertRow, updateRows } from './rows';

const BOOLEAN_COLUMNS = [
  'isNew',
  'isEdited',
  'isLocationEdited',
  'isLocationCleared',
  'isLocationOff',
  'isInheritanceExcluded',
];

/** Returns the one draft, or null. Its `photos` are the card's remaining photos plus added ones. */
export function getDraft(database) {
  return database.runTransaction(async (transaction) => {
    const row = await transaction.getRow('SELECT * FROM draft');
    if (!row) {
      return null;
    }
    const removedPhotoIds = JSON.parse(row.removedPhotoIds);
    const savedPhotos = await getPhotosByOwnerId(transaction, 'cardId', [row.cardId]);
    const addedPhotos = await getPhotosByOwnerId(transaction, 'draftCardId', [row.cardId]);
    const photos = [...savedPhotos.get(row.cardId), ...addedPhotos.get(row.cardId)];
    return {
      ...decodeBooleans(row, BOOLEAN_COLUMNS),
      tags: JSON.parse(row.tags),
      photoEdits: JSON.parse(row.photoEdits),
      removedPhotoIds,
      photos: photos.filter((photo) => !removedPhotoIds.includes(photo.id)),
    };
  });
}

export function insertDraft(database, draft) {
  return insertRow(database, 'draft', { id: 1, ...draft });
}

/** Applies `changes` if the draft belongs to `cardId`. */
export function updateDraft(database, cardId, changes) {
  const { photoEdits } = changes;
  const columns = photoEdits ? { ...changes, photoEdits: JSON.stringify(photoEdits) } : changes;
  return updateRows(database, 'draft', { cardId }, columns);
}

/** Inserts `photo` into `draft` under the draft's next photo number. */
export function insertDraftPhoto(database, draft, photo) {
  const { cardId, nextShortId } = draft;
  return database.runTransaction(async (transaction) => {
    await insertPhoto(transaction, { ...photo, draftCardId: cardId, shortId: nextShortId });
    await updateDraft(transaction, cardId, { nextShortId: nextShortId + 1, isEdited: true });
  });
}

/** Moves the photos that were added in the draft to the saved card `cardId`. */
export function attachDraftPhotos(database, cardId) {
  return updateRows(database, 'photos', { draftCardId: cardId }, { cardId, draftCardId: null });
}

/** Deletes the draft of `cardId` with the photo rows that only it holds, and returns their ids. */
export function deleteDraftRows(database, cardId) {
  return database.runTransaction(async (transaction) => {
    const addedPhotos = await getPhotosByOwnerId(transaction, 'draftCardId', [cardId]);
    await transaction.runStatement('DELETE FROM draft WHERE cardId = ?', [cardId]);
    return addedPhotos.get(cardId).map((photo) => photo.id);
  });
}

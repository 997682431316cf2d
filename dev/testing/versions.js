import { keepVersions } from '../../services/packets/keepVersions';
import { loadVersionSets } from '../../services/packets/loadVersionSets';
import { getCards, updateCardContent } from '../../storage/cards';
import { insertPhoto } from '../../storage/photos';
import { buildPhoto } from './builders';
import { listStoredCards } from './captureCard';
import { transferEntities } from './packets';
import { writePhotoFiles } from './writePhotoFiles';

/** Applies `changes` to the editable content of the stored card `cardId`. */
export async function editCard({ database }, cardId, changes) {
  const [card] = await getCards(database, [cardId]);
  await updateCardContent(database, { ...card, ...changes });
}

/** Adds and returns `buildPhoto(overrides)`, under the next photo number of the card `cardId`. */
export async function addCardPhoto(runtime, cardId, overrides) {
  const [{ nextShortId }] = await getCards(runtime.database, [cardId]);
  const photo = buildPhoto({ shortId: nextShortId, ...overrides });
  await writePhotoFiles(runtime.fileSystem, photo);
  await insertPhoto(runtime.database, { ...photo, cardId });
  await editCard(runtime, cardId, { nextShortId: nextShortId + 1 });
  return photo;
}

/** Sends `card` to `colleague`, who applies `changes` and sends it back. Returns the copy's id. */
export async function returnEditedCard(author, colleague, card, changes) {
  await transferEntities(author, colleague, [card]);
  await editCard(colleague, card.id, changes);
  const { cardIds } = await transferEntities(colleague, author, [card]);
  return cardIds[0];
}

/** Keeps the card or activity `itemId`, and removes its other versions. */
export async function keepOnlyVersion(runtime, itemId) {
  const [{ versions }] = await loadVersionSets(runtime, [itemId]);
  const keptVersion = versions.find((version) => version.itemId === itemId);
  await keepVersions(runtime, [{ versions, keptVersion }]);
}

export async function listCardTexts(runtime) {
  return (await listStoredCards(runtime)).map((card) => card.text).sort();
}

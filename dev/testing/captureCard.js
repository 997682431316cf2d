import { openDraft } from '../../services/cards/drafts';
import { saveCard } from '../../services/cards/saveCard';
import { addDraftPhotos } from '../../services/photos/draftPhotos';
import { getCards } from '../../storage/cards';
import { listEntityIds } from '../../storage/database';
import { waitForPendingCalls } from './trackPendingCalls';

/** Captures a card through the editor's services, with `photoCount` camera photos. Returns its id. */
export async function captureCard(runtime, { photoCount = 0, ...fields } = {}) {
  const cardId = await openDraft(runtime, null);
  for (let index = 0; index < photoCount; index += 1) {
    await addDraftPhotos(runtime, cardId, 'camera');
  }
  await saveCard(runtime, { text: 'Seal leaks', ...fields });
  return cardId;
}

/** Returns the card `cardId` once the background work that is in progress has been stored. */
export async function readCard(runtime, cardId) {
  await waitForPendingCalls();
  const [card] = await getCards(runtime.database, [cardId]);
  return card;
}

/** Returns every card, oldest first. */
export async function listStoredCards({ database }) {
  return getCards(database, (await listEntityIds(database)).cardIds);
}

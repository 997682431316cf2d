import { isDisposable } from '../models/draft';
import { getDraft } from '../storage/draft';
import { createExistingCardDraft, createNewCardDraft } from './createDraft';
import { discardDraft } from './discardDraft';
import { saveCard } from './saveCard';

/**
 * Makes the one draft that of the saved card `cardId`, or of a new card if `cardId` is null.
 * Returns the card id of the resulting draft, which is the open one if the user chose to keep it.
 */
export async function openDraft(runtime, cardId) {
  const draft = await getDraft(runtime.database);
  if (draft) {
    const resolution = await chooseResolution(runtime.dialogs, draft, cardId);
    if (resolution === 'keep') {
      return draft.cardId;
    }
    await (resolution === 'save' ? saveCard(runtime) : discardDraft(runtime, draft.cardId));
  }
  return cardId === null ? createNewCardDraft(runtime) : createExistingCardDraft(runtime, cardId);
}

/** Returns what to do with the open `draft`: 'keep', 'save' or 'discard'. */
async function chooseResolution(dialogs, draft, requestedCardId) {
  if (draft.cardId === requestedCardId) {
    return 'keep';
  }
  // An empty draft is replaced, so that the new card gets the current time and position.
  if (isDisposable(draft)) {
    return 'discard';
  }
  if (draft.isNew && requestedCardId === null) {
    return 'keep';
  }
  const choice = await dialogs.showDialog({
    title: 'Save your changes?',
    message: 'The card you have open has unsaved changes.',
    buttons: [
      { label: 'Keep editing', value: 'keep', style: 'cancel' },
      { label: 'Discard', value: 'discard', style: 'destructive' },
      { label: 'Save', value: 'save' },
    ],
  });
  return choice ?? 'keep';
}

import { v4 as createUuid } from 'uuid';
import { getUtcOffsetMinutes } from '../../models/captureTime';
import { isDisposable } from '../../models/cards/draft';
import { NO_LOCATION, pickLocation } from '../../models/location/location';
import { getLatestCard, getStoredCards } from '../../storage/cards';
import { deleteDraftRows, getDraft, insertDraft } from '../../storage/draft';
import { UserError } from '../../utils/UserError';
import { showDialog } from '../dialogs';
import { requestAutomaticFix } from '../location/draftLocation';
import { cancelLocationRequest } from '../location/locationRequests';
import { deletePhotoFiles } from '../photos/photoCleanup';
import { runTransactionWithReserve } from '../spaceReserve';
import { saveCard } from './saveCard';

/**
 * Makes the one draft that of the saved card `cardId`, or of a new card if `cardId` is null.
 * Returns the card id of the resulting draft, which is the open one if the user chose to keep it.
 */
export async function openDraft(runtime, cardId) {
  const draft = await getDraft(runtime.database);
  if (draft) {
    const resolution = await chooseResolution(runtime, draft, cardId);
    if (resolution === 'keep') {
      return draft.cardId;
    }
    await (resolution === 'save' ? saveCard(runtime) : discardDraft(runtime, draft.cardId));
  }
  return cardId === null ? createNewCardDraft(runtime) : createExistingCardDraft(runtime, cardId);
}

/** Returns what to do with the open `draft`: 'keep', 'save' or 'discard'. */
async function chooseResolution(runtime, draft, requestedCardId) {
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
  const choice = await showDialog(runtime, {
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

const MAX_DEFAULTS_AGE_MS = 2 * 60 * 60_000;

/** Creates the draft of a new card, starts its GPS request, and returns the card's id. */
export async function createNewCardDraft(runtime) {
  const now = new Date();
  const previousCard = await getRecentCard(runtime, now);
  const cardId = createUuid();
  await insertDraft(runtime.database, {
    cardId,
    isNew: true,
    text: '',
    tags: [],
    groupId: previousCard?.groupId ?? null,
    subgroupId: previousCard?.subgroupId ?? null,
    previousLat: previousCard?.lat ?? null,
    previousLon: previousCard?.lon ?? null,
    ...NO_LOCATION,
    createdAt: now.toISOString(),
    utcOffsetMinutes: getUtcOffsetMinutes(now),
    nextShortId: 1,
  });
  requestAutomaticFix(runtime).then(runtime.dataChanges.emit, runtime.backgroundErrors.emit);
  return cardId;
}

/** Creates a draft that holds a copy of the saved card `cardId`, and returns `cardId`. */
export function createExistingCardDraft(runtime, cardId) {
  return runTransactionWithReserve(runtime, async (transaction) => {
    const [card] = await getStoredCards(transaction, [cardId]);
    if (!card) {
      throw new UserError('This card was deleted');
    }
    await insertDraft(transaction, {
      cardId,
      isNew: false,
      text: card.text,
      tags: card.tags,
      groupId: card.groupId,
      subgroupId: card.subgroupId,
      ...pickLocation(card),
      isLocationOff: card.isLocationOff,
      createdAt: card.createdAt,
      utcOffsetMinutes: card.utcOffsetMinutes,
      nextShortId: card.nextShortId,
    });
    return cardId;
  });
}

/** Returns the previous card made on this phone if it is under 2 h old at `now`, otherwise null. */
async function getRecentCard(runtime, now) {
  const card = await getLatestCard(runtime.database, runtime.deviceId, now);
  return card && now.getTime() - Date.parse(card.createdAt) < MAX_DEFAULTS_AGE_MS ? card : null;
}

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

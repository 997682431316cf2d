import { v4 as createUuid } from 'uuid';
import { createCaptureTime } from '../../models/captureTime';
import { hasCardContent, isRecentlyEntered } from '../../models/cards/card';
import { isDisposable } from '../../models/cards/draft';
import { NO_LOCATION, pickLocation } from '../../models/location/location';
import { getStoredCards } from '../../storage/cards';
import { deleteDraftRows, getDraft, insertDraft, updateDraft } from '../../storage/draft';
import { pickFields } from '../../utils/pickFields';
import { UserError } from '../../utils/UserError';
import { showDialog } from '../dialogs';
import { refreshDraftLocation, requestAutomaticFix } from '../location/draftLocation';
import { cancelLocationRequest } from '../location/locationRequests';
import { deletePhotoFiles } from '../photos/photoCleanup';
import { runTransactionWithReserve } from '../spaceReserve';
import { saveCard } from './saveCard';
import { getSiteDefaults } from './siteDefaults';

const MAX_EMPTY_DRAFT_AGE_MS = 2 * 60_000;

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
  return cardId === null
    ? createNewCardDraft(runtime, getChosenSite(draft))
    : createExistingCardDraft(runtime, cardId);
}

/** Returns the site that the user chose on an empty new card, which its replacement keeps, or null. */
function getChosenSite(draft) {
  const isChosen =
    draft?.isNew && isDisposable(draft) && draft.isEdited && draft.siteConfirmedAt === null;
  return isChosen ? { groupId: draft.groupId, subgroupId: draft.subgroupId } : null;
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
    return hasCardContent(draft) && !isRecentlyEntered(draft, new Date()) ? 'save' : 'keep';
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

/** Creates the draft of a new card, starts its GPS request, and returns the card's id. */
export async function createNewCardDraft(runtime, site = null) {
  const now = new Date();

  const cardId = createUuid();
  await insertDraft(runtime.database, {
    cardId,
    isNew: true,
    text: '',
    tags: [],
    ...(site ?? (await getSiteDefaults(runtime, now))),
    ...NO_LOCATION,
    ...createCaptureTime(now),
    nextShortId: 1,
  });
  requestAutomaticFix(runtime).then(runtime.dataChanges.emit, runtime.backgroundErrors.emit);
  return cardId;
}

/** Restarts the time and GPS request of the new card `cardId`, if it was left empty for 2 min. */
export async function restartIdleDraft(runtime, cardId) {
  const now = new Date();
  const idleDraft = await runtime.database.runTransaction(async (transaction) => {
    const draft = await getDraft(transaction);
    const isIdle =
      draft?.cardId === cardId &&
      now.getTime() - Date.parse(draft.createdAt) > MAX_EMPTY_DRAFT_AGE_MS;
    if (isIdle) {
      const changes = { ...createCaptureTime(now), ...NO_LOCATION };
      // After Clear, the card still gets no automatic position.
      await updateDraft(transaction, cardId, {
        ...changes,
        isLocationEdited: draft.isLocationCleared,
      });
    }
    return isIdle ? draft : null;
  });
  if (idleDraft) {
    // A position from Refresh is requested again, even with Auto-Attach GPS off.
    const wasRefreshed = idleDraft.isLocationEdited && idleDraft.gpsSource === 'device';
    await (wasRefreshed ? refreshDraftLocation(runtime, cardId) : requestAutomaticFix(runtime));
    runtime.dataChanges.emit();
  }
}

/** Creates a draft that holds a copy of the saved card `cardId`, and returns `cardId`. */
function createExistingCardDraft(runtime, cardId) {
  return runTransactionWithReserve(runtime, async (transaction) => {
    const [card] = await getStoredCards(transaction, [cardId]);
    if (!card) {
      throw new UserError('This card was deleted');
    }
    await insertDraft(transaction, {
      cardId,
      isNew: false,
      ...pickFields(card, ['text', 'tags', 'groupId', 'subgroupId', 'nextShortId']),
      ...pickFields(card, ['createdAt', 'utcOffsetMinutes', 'enteredAt', 'siteConfirmedAt']),
      ...pickFields(card, ['isLocationOff', 'isInheritanceExcluded']),
      ...pickLocation(card),
    });
    return cardId;
  });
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

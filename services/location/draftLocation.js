import { getPhotoOriginFields } from '../../models/cards/photoOrigin';
import {
  createDeviceLocation,
  isFinalFix,
  NO_LOCATION,
  pickLocation,
} from '../../models/location/location';
import { getStoredCards, updateCardLocation } from '../../storage/cards';
import { getDraft, updateDraft } from '../../storage/draft';
import { applyInheritedLocations } from '../../storage/inheritedLocations';
import { clearPhotoPositions } from '../../storage/photos';
import { getSettings } from '../../storage/settings';
import { cancelLocationRequest, startLocationRequest } from './locationRequests';

const LOCATION_EDIT = { isEdited: true, isLocationEdited: true, isLocationOff: false };

/** Starts, or restarts, the automatic GPS request of a new card's draft that has no fix yet. */
export async function requestAutomaticFix(runtime) {
  const draft = await getDraft(runtime.database);
  if (draft?.isNew && !draft.isLocationEdited && draft.gpsSource === 'none') {
    await requestNewCardFix(runtime, draft.cardId, { capturedAt: draft.createdAt });
  }
}

/** Starts the GPS request of the new card or draft `cardId`, if Auto-Attach GPS is on. */
export async function requestNewCardFix(runtime, cardId, options) {
  const { autoAttachGps } = await getSettings(runtime.database);
  if (autoAttachGps) {
    requestCardFix(runtime, cardId, options);
  }
}

/**
 * Requests a new fix for the draft. Its current position stays until one arrives. The optional
 * `onNoFix` is called if none does.
 */
export async function refreshDraftLocation(runtime, cardId, onNoFix) {
  cancelLocationRequest(runtime, cardId);
  await updateDraft(runtime.database, cardId, { ...LOCATION_EDIT, isInheritanceExcluded: false });
  requestCardFix(runtime, cardId, { capturedAt: new Date().toISOString(), onNoFix });
}

/** Gives the draft `fix`, which arrived after its request had ended. */
export function applyDraftFix({ database }, cardId, fix) {
  return updateDraft(database, cardId, { ...LOCATION_EDIT, ...createDeviceLocation(fix) });
}

/** Removes the draft's position. If `isInherited`, the card inherits none until a Refresh. */
export function clearDraftLocation(runtime, cardId, { isInherited = false } = {}) {
  cancelLocationRequest(runtime, cardId);
  return runtime.database.runTransaction(async (transaction) => {
    await clearPhotoPositions(transaction, { draftCardId: cardId });
    await updateDraft(transaction, cardId, {
      ...LOCATION_EDIT,
      ...NO_LOCATION,
      isLocationCleared: true,
      isInheritanceExcluded: isInherited,
    });
  });
}

/** Ends the GPS request of `draft`, and gives it the time and position of its first photo. */
export function applyPhotoOrigin(runtime, draft) {
  const [photo] = draft.photos;
  cancelLocationRequest(runtime, draft.cardId);
  return updateDraft(runtime.database, draft.cardId, {
    ...LOCATION_EDIT,
    ...getPhotoOriginFields(draft, photo),
    ...(draft.isLocationCleared && NO_LOCATION),
  });
}

/** Returns the location fields that the card of `draft` will have once it is saved. */
export async function resolveDraftLocation(database, draft) {
  const [card] = await getStoredCards(database, [draft.cardId]);
  // A position that was inherited on the sender's phone holds only for the imported subgroup.
  const isOutdated = draft.gpsSource === 'inherited' && draft.subgroupId !== card?.subgroupId;
  const target = { ...draft, id: draft.cardId, ...(isOutdated && NO_LOCATION) };
  const [resolvedCard] = await applyInheritedLocations(database, [target]);
  return pickLocation(resolvedCard);
}

/** Writes the location edits of `draft` to its card and photos, before the added photos are attached. */
export async function saveDraftLocation(transaction, draft) {
  const { cardId, isLocationOff, isInheritanceExcluded } = draft;
  if (draft.isLocationEdited) {
    await updateCardLocation(transaction, cardId, {
      ...pickLocation(draft),
      isLocationOff,
      isInheritanceExcluded,
    });
  }
  if (draft.isLocationCleared) {
    await clearPhotoPositions(transaction, { cardId });
  }
  // A photo that was added after Clear keeps its position only if the card got a new one.
  if (draft.isLocationCleared && draft.gpsSource === 'none') {
    await clearPhotoPositions(transaction, { draftCardId: cardId });
  }
}

function requestCardFix(runtime, cardId, options) {
  const { database } = runtime;
  startLocationRequest(runtime, cardId, {
    ...options,
    storeAccess: (hasAccess) =>
      storeLocationChanges(database, cardId, { isLocationOff: !hasAccess }),
    storeFix: (fix, previousFix) =>
      storeLocationChanges(database, cardId, createDeviceLocation(fix), isFinalFix(previousFix)),
  });
}

/** A request outlives the editor, so its result goes to the draft, to the saved card, or to both. */
function storeLocationChanges(database, cardId, changes, hasFinalFix = false) {
  return database.runTransaction(async (transaction) => {
    const draft = await getDraft(transaction);
    const isUnsaved = draft?.cardId === cardId && (draft.isNew || draft.isLocationEdited);
    if (isUnsaved) {
      await updateDraft(transaction, cardId, changes);
    } else if (!hasFinalFix) {
      await updateDraft(transaction, cardId, changes);
      await updateCardLocation(transaction, cardId, changes);
    }
  });
}

import { NO_LOCATION, pickLocation } from '../../models/location/location';
import { updateCardLocation } from '../../storage/cards';
import { getDraft, updateDraft } from '../../storage/draft';
import { getSettings } from '../../storage/settings';
import { cancelLocationRequest, startLocationRequest } from './locationRequests';

/** Starts, or restarts, the automatic GPS request of a new card's draft that has no fix yet. */
export async function requestAutomaticFix(runtime) {
  const draft = await getDraft(runtime.database);
  const { autoAttachGps } = await getSettings(runtime.database);
  if (autoAttachGps && draft?.isNew && !draft.isLocationEdited && draft.gpsSource === 'none') {
    requestCardFix(runtime, draft.cardId, draft.createdAt);
  }
}

/** Requests a new fix for the draft. Its current position stays until one arrives. */
export async function refreshDraftLocation(runtime, cardId) {
  cancelLocationRequest(runtime, cardId);
  await markLocationEdited(runtime.database, cardId, {});
  requestCardFix(runtime, cardId, new Date().toISOString());
}

export async function clearDraftLocation(runtime, cardId) {
  cancelLocationRequest(runtime, cardId);
  await markLocationEdited(runtime.database, cardId, NO_LOCATION);
}

function markLocationEdited(database, cardId, changes) {
  const flags = { isEdited: true, isLocationEdited: true, isLocationOff: false };
  return updateDraft(database, cardId, { ...changes, ...flags });
}

function requestCardFix(runtime, cardId, capturedAt) {
  const storeChanges = (changes) => storeLocationChanges(runtime.database, cardId, changes);
  startLocationRequest(runtime, cardId, {
    capturedAt,
    storeAccess: (hasAccess) => storeChanges({ isLocationOff: !hasAccess }),
    storeFix: (fix) => storeChanges(pickLocation({ ...fix, gpsSource: 'device' })),
  });
}

/** A request outlives the editor, so its result goes to the draft, to the saved card, or to both. */
function storeLocationChanges(database, cardId, changes) {
  return database.runTransaction(async (transaction) => {
    await updateDraft(transaction, cardId, changes);
    const draft = await getDraft(transaction);
    const isUnsavedRefresh = draft?.cardId === cardId && draft.isLocationEdited;
    if (!isUnsavedRefresh) {
      await updateCardLocation(transaction, cardId, changes);
    }
  });
}

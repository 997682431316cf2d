import { getDistanceMeters } from '../location/location';

/** The changes that record that the user chose or confirmed the group and subgroup on this card. */
export const SITE_CONFIRMED = { siteConfirmedAt: null, previousLat: null, previousLon: null };

/** Returns whether discarding `draft` would lose user input. */
function hasUnsavedChanges(draft) {
  if (!draft.isNew) {
    return draft.isEdited;
  }
  const hasText = `${draft.text}${draft.tagInput}`.trim() !== '';
  return hasText || draft.photos.length > 0 || draft.tags.length > 0;
}

/** Returns whether `draft` has no user input and awaits no camera photo. */
export function isDisposable(draft) {
  return !hasUnsavedChanges(draft) && draft.cameraLaunchedAt === null;
}

/** Returns whether the draft's fix is far from the card that supplied its default group. */
export function hasLeftPreviousSite(draft, inheritRadiusM) {
  if (draft.gpsSource !== 'device' || draft.previousLat === null || draft.groupId === null) {
    return false;
  }
  const previousPoint = { lat: draft.previousLat, lon: draft.previousLon };
  return getDistanceMeters(previousPoint, draft) > inheritRadiusM;
}

import { isFixOutsideRadius } from '../location/location';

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

/** Returns whether `fix`, which may be null, is far from where the user last confirmed `site`. */
export function hasLeftSite({ groupId, previousLat, previousLon }, fix, inheritRadiusM) {
  if (fix === null || previousLat === null || groupId === null) {
    return false;
  }
  return isFixOutsideRadius(fix, { lat: previousLat, lon: previousLon }, inheritRadiusM);
}

/**
 * Returns whether choosing `nextSite` after `site` corrects the quick camera's open `card`. Otherwise
 * the user has moved on, and the choice is for the next card.
 */
export function isSiteCorrection(card, { site, nextSite }, inheritRadiusM) {
  const replacesName = ['groupId', 'subgroupId'].some(
    (key) => card[key] !== null && card[key] !== nextSite[key],
  );
  return !replacesName || (card.lat !== null && hasLeftSite(site, card, inheritRadiusM));
}

import { formatCount } from '../../utils/formatCount';

const MAX_LISTED_PHOTO_COUNT = 20;

/** Returns the message that names the missing photos, given their IDs such as "C3-P1". */
export function describeMissingPhotos(references) {
  const subject = formatCount(references.length, 'photo is', 'photos are');
  const listedReferences = references.slice(0, MAX_LISTED_PHOTO_COUNT).join(', ');
  const unlistedCount = references.length - MAX_LISTED_PHOTO_COUNT;
  const suffix = unlistedCount > 0 ? ` and ${unlistedCount} more` : '';
  return `${subject} missing from this phone and can’t be exported: ${listedReferences}${suffix}.`;
}

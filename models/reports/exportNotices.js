import { formatCount } from '../../utils/formatCount';
import { formatList } from '../../utils/formatList';
import { groupByKey } from '../../utils/groupByKey';

/** Base64 encoding brings an attachment of this size close to the common limit of 25 MB. */
export const MAX_EMAIL_BYTE_COUNT = 18_000_000;

const MAX_LISTED_COUNT = 20;
const MAX_LISTED_PAIR_COUNT = 3;

/** Returns the message that names the missing photos, given their IDs such as "C3-P1". */
export function describeMissingPhotos(references) {
  const subject = formatCount(references.length, 'photo is', 'photos are');
  const list = formatList(references, MAX_LISTED_COUNT);
  return `${subject} missing or not ready, and can’t be exported: ${list}.`;
}

export function describeTruncatedOriginals(references) {
  const subject = formatCount(references.length, 'full-size photo is', 'full-size photos are');
  return `${subject} damaged and may not open: ${formatList(references, MAX_LISTED_COUNT)}.`;
}

/**
 * Returns one message for each kind of content that an export of the document items `items` lacks.
 * `getOmissionReason(item)` states why the format omits a whole item, or returns null.
 */
export function describeExportOmissions(items, getOmissionReason = () => null) {
  const itemsByReason = groupByKey(items, getOmissionReason);
  const exportedItems = itemsByReason.get(null) ?? [];
  itemsByReason.delete(null);
  const itemMessages = Array.from(
    itemsByReason,
    ([reason, omittedItems]) =>
      `Left out (${reason}): ${formatList(omittedItems.map(formatItem), MAX_LISTED_COUNT)}.`,
  );
  return [...itemMessages, ...describePhotoOmissions(exportedItems)];
}

/** Returns the message for `olderVersions`, the result of listOlderVersions for the report's `items`. */
export function describeVersionPairs(olderVersions, items) {
  const itemsById = new Map(items.map((item) => [item.itemId, item]));
  const pairs = olderVersions.map(
    (item) =>
      `${formatItem(item)} is an older version of ${formatItem(itemsById.get(item.newerItemId))}`,
  );
  return `This report holds two versions: ${formatList(pairs, MAX_LISTED_PAIR_COUNT)}.`;
}

export function describeSupersededItems(items) {
  return `This report holds the older version of ${formatList(items.map(formatItem), MAX_LISTED_COUNT)}.`;
}

function describePhotoOmissions(items) {
  const missingReferences = items
    .flatMap((item) => item.photos)
    .flatMap((photo) => (photo.files ? [] : photo.reference));
  const brokenReferences = items.flatMap((item) =>
    (item.events ?? [item])
      .flatMap(({ missingShortIds }) => missingShortIds)
      .map((shortId) => `[P${shortId}] in ${formatItem(item)}`),
  );
  return [
    missingReferences.length > 0 && describeMissingPhotos(missingReferences),
    brokenReferences.length > 0 &&
      `Printed as typed (no such photo): ${formatList(brokenReferences, MAX_LISTED_COUNT)}.`,
  ].filter(Boolean);
}

function formatItem({ itemType, sortOrder }) {
  return `${itemType} ${sortOrder}`;
}

import { formatList } from '../../utils/formatList';
import { getCardTitle } from '../cards/card';
import { normalizeSpaces } from '../names';

const MAX_LINE_LENGTH = 70;
export const MAX_LISTED_ITEM_COUNT = 10;

/** Returns `text` as one line, which ends in an ellipsis if it is truncated. */
export function truncateLine(text) {
  const characters = Array.from(normalizeSpaces(text));
  const ellipsis = characters.length > MAX_LINE_LENGTH ? '…' : '';
  return characters.slice(0, MAX_LINE_LENGTH).join('') + ellipsis;
}

export function getEntityTitle({ card, activity }) {
  return card ? getCardTitle(card) : activity.title;
}

export function quoteItemTitle(item) {
  return `“${truncateLine(getEntityTitle(item))}”`;
}

export function formatShortIds(photos) {
  return photos.map((photo) => `P${photo.shortId}`).join(', ');
}

/** Names the photos of each `{ item, photos }` of `itemPhotos`: "P1, P3 of “Seal leaks”". */
export function formatItemPhotos(itemPhotos) {
  const names = itemPhotos.map(
    ({ item, photos }) => `${formatShortIds(photos)} of ${quoteItemTitle(item)}`,
  );
  return formatList(names, MAX_LISTED_ITEM_COUNT);
}

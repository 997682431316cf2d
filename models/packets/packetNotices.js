import { formatCount } from '../../utils/formatCount';
import { formatList } from '../../utils/formatList';
import { formatItemCounts } from '../reports/reportItems';
import { formatItemPhotos, MAX_LISTED_ITEM_COUNT } from './itemNames';

/** Returns the message for `omissions`, the `{ item, photos }` that a packet cannot carry. */
export function describeOmittedPhotos(omissions) {
  const photoCount = formatCount(omissions.flatMap(({ photos }) => photos).length, 'photo');
  return `${photoCount} could not be read, so the packet lacks ${formatItemPhotos(omissions)}.`;
}

/** Returns the message for a packet's `part`, or null if the packet is not one of several. */
export function describePart(part) {
  if (part === null || part.count === 1) {
    return null;
  }
  const otherFiles = part.count === 2 ? 'file' : `${part.count - 1} files`;
  return `This is part ${part.number} of ${part.count}. The rest is in the other ${otherFiles}.`;
}

/** Returns the headline for a result of importPacket: "Imported 2 cards and 1 activity". */
export function describeImport({ cardIds, activityIds }) {
  const counts = { cardCount: cardIds.length, activityCount: activityIds.length };
  return cardIds.length + activityIds.length === 0
    ? 'Nothing new to import'
    : `Imported ${formatItemCounts(counts, ' and ')}`;
}

/** Returns the message for the `corruptTitles` of a result of importPacket. */
export function describeCorruptItems(corruptTitles) {
  const titles = formatList(corruptTitles, MAX_LISTED_ITEM_COUNT);
  return `Not imported, because a photo is damaged: ${titles}.`;
}

import { formatItemCounts } from '../reports/reportItems';

/** Returns the headline for a result of importPacket: "Imported 2 cards and 1 activity". */
export function describeImport({ cardIds, activityIds }) {
  const counts = { cardCount: cardIds.length, activityCount: activityIds.length };
  return cardIds.length + activityIds.length === 0
    ? 'Nothing new to import'
    : `Imported ${formatItemCounts(counts, ' and ')}`;
}

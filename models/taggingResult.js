import { formatCount } from '../utils/formatCount';
import { MAX_TAG_COUNT } from './tags';

/** Describes adding `tagCount` tags to `cardCount` cards, `fullCardCount` of which are at the tag limit. */
export function describeTaggingResult({ cardCount, fullCardCount, tagCount }) {
  const summary = `Tagged ${formatCount(cardCount - fullCardCount, 'card')}`;
  if (fullCardCount === 0) {
    return summary;
  }
  const fullCards = formatCount(fullCardCount, 'card');
  return tagCount === 1
    ? `${summary}. ${fullCards} already had ${MAX_TAG_COUNT} tags.`
    : `${summary}. ${fullCards} reached ${MAX_TAG_COUNT} tags before all were added.`;
}

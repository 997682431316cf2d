import { getCardTitle } from '../../models/cards/card';
import { splitSentences } from '../../models/photos/splitSentences';

const MAX_TITLE_LENGTH = 90;
const LIST_ITEM_PATTERN = /^(?:[-*•]|\d{1,2}[.)]) /;

/**
 * Splits the `lines` of a card into `{ title, bodyLines }`, so that no text is in both. The
 * title is the first line if that is short, or else its first sentence if that is short, or null.
 */
export function splitTitle(lines) {
  const firstIndex = lines.findIndex((line) => line !== '');
  const firstLine = getCardTitle({ text: lines[firstIndex] ?? '' });
  const otherLines = lines.slice(firstIndex + 1);
  if (LIST_ITEM_PATTERN.test(firstLine) && LIST_ITEM_PATTERN.test(otherLines[0] ?? '')) {
    return { title: null, bodyLines: lines };
  }
  if (firstLine.length <= MAX_TITLE_LENGTH) {
    return { title: firstLine, bodyLines: otherLines };
  }
  const [sentence] = splitSentences(firstLine);
  return sentence.length <= MAX_TITLE_LENGTH
    ? { title: sentence.trim(), bodyLines: [firstLine.slice(sentence.length), ...otherLines] }
    : { title: null, bodyLines: lines };
}

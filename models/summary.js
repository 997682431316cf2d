import { getTextLengthError } from './card';
import { indexByReference, listCitedReferences } from './summaryCitations';

const BULLET_PATTERN = /^\s*[-*•] +/;

const MAX_NAMED_REFERENCE_COUNT = 5;

/** Returns `line` as `{ text, isBullet }`, without its bullet marker. */
export function parseSummaryLine(line) {
  return { text: line.replace(BULLET_PATTERN, ''), isBullet: BULLET_PATTERN.test(line) };
}

/** Returns the result of parseSummaryLine for each line of `text` that is not blank. */
export function splitIntoParagraphs(text) {
  return text
    .split('\n')
    .filter((line) => line.trim() !== '')
    .map(parseSummaryLine);
}

/** Returns 'bullets' if a line of `text` is a bullet, otherwise 'narrative'. */
export function detectSummaryStyle(text) {
  return splitIntoParagraphs(text).some(({ isBullet }) => isBullet) ? 'bullets' : 'narrative';
}

/** Returns the message for a summary `text` that a report with `photos` cannot save, otherwise null. */
export function getSummaryError(text, photos) {
  const photosByReference = indexByReference(photos);
  const unknownReferences = listCitedReferences(text).filter(
    (reference) => !photosByReference.has(reference),
  );
  if (unknownReferences.length === 0) {
    return getTextLengthError(text);
  }
  // Stored as plain text, such an ID would cite an unrelated photo after a reorder.
  const names = unknownReferences.slice(0, MAX_NAMED_REFERENCE_COUNT).join(', ');
  const pronoun = unknownReferences.length === 1 ? 'it' : 'them';
  return `This report has no photo ${names}. Correct or remove ${pronoun}, then save.`;
}

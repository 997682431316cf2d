import { getTextLengthError } from '../cards/card';
import { indexByReference, listCitedReferences, retainCitations } from './summaryCitations';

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

const MARKDOWN_PREFIX_PATTERN = /^(?:[-*+•–]|\d{1,2}[.)]|#{1,6})(?:\s+|$)/;
const MARKDOWN_EMPHASIS_PATTERN = /\*\*|`/g;

/**
 * Converts the model's `output` to plain text in `style`, which cites only the Set `references`.
 * The model writes Markdown even when instructed not to.
 */
export function normalizeModelOutput(output, style, references) {
  const plainText = output
    .replace(MARKDOWN_EMPHASIS_PATTERN, '')
    .split('\n')
    .map((line) => line.trim().replace(MARKDOWN_PREFIX_PATTERN, ''))
    .join('\n');
  const lines = retainCitations(plainText, references).split('\n').filter(Boolean);
  return style === 'bullets'
    ? lines.map((line) => (line.endsWith(':') ? line : `- ${line}`)).join('\n')
    : lines.join('\n\n');
}

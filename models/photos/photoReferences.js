import { insertWord } from '../../utils/insertWord';

const REFERENCE_PATTERN = /\[ ?p ?(\d{1,6}) ?\]/gi;

// A sentence ends at terminal punctuation, and keeps the references that directly follow it unless
// they begin the next sentence. Latin punctuation ends one only before a space that no lowercase
// letter or digit follows, so "3.5 bar" and "approx. 3 m" stay whole.
const SENTENCE_END_PATTERN =
  /[.!?؟]["')”’]*(?: *\[ ?[pP] ?\d{1,6} ?\])* +(?=[^\sa-z\d[]|\[[^\]]*\] +[a-z])|[。！？](?!\s*\[)/g;

/**
 * Splits `text` into `{ text, shortId }` segments that concatenate to `text`. `shortId` is the photo
 * number for a reference such as `[P3]`, and null for other text.
 */
export function splitByPhotoReferences(text) {
  const segments = [];
  let offset = 0;
  for (const match of text.matchAll(REFERENCE_PATTERN)) {
    segments.push({ text: text.slice(offset, match.index), shortId: null });
    segments.push({ text: match[0], shortId: Number(match[1]) });
    offset = match.index + match[0].length;
  }
  segments.push({ text: text.slice(offset), shortId: null });
  return segments.filter((segment) => segment.text !== '');
}

/** Returns the distinct photo numbers that `text` references, in order of first appearance. */
export function getReferencedShortIds(text) {
  return [...new Set(Array.from(text.matchAll(REFERENCE_PATTERN), (match) => Number(match[1])))];
}

/** Returns the sentences or lines of `text` that reference the photo numbered `shortId`. */
export function getReferencingSpans(text, shortId) {
  return text
    .replace(SENTENCE_END_PATTERN, '$&\n')
    .split(/[\n\r]/)
    .filter((span) => getReferencedShortIds(span).includes(shortId))
    .map((span) => span.trim());
}

/** Returns `text` with `[P<shortId>]` inserted at `offset`, separated from adjacent words. */
export function insertPhotoReference(text, offset, shortId) {
  return insertWord(text, offset, `[P${shortId}]`);
}

/** Returns a photo's ID in a report, such as `C4-P3`. */
export function formatReportPhotoId(sortOrder, shortId) {
  return `C${sortOrder}-P${shortId}`;
}

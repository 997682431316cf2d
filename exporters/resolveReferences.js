import { splitByPhotoReferences } from '../models/photos/photoReferences';

// Text pasted from a word processor or a PDF uses U+000B, U+000C and U+2028 as line breaks.
const LINE_BREAK_PATTERN = /\r\n?|[\v\f\u0085\u2028\u2029]/g;

export function normalizeLineBreaks(text) {
  return text.replace(LINE_BREAK_PATTERN, '\n');
}

/**
 * Splits typed `text` into `{ text, reference }` segments, with each reference to one of `photos`
 * replaced by that photo's ID: `[P3]` becomes `C4-P3`. `reference` is null for other text.
 */
export function resolveReferences(text, photos) {
  const segments = splitByPhotoReferences(normalizeLineBreaks(text)).map((segment) => {
    const reference = photos.find((photo) => photo.shortId === segment.shortId)?.reference ?? null;
    return { text: reference ?? segment.text, reference };
  });
  return segments.flatMap((segment, index) =>
    index > 0 && needsSpace(segments[index - 1], segment)
      ? [{ text: ' ', reference: null }, segment]
      : [segment],
  );
}

export function joinSegments(segments) {
  return segments.map((segment) => segment.text).join('');
}

// Without its brackets an ID would merge with an adjacent word: "[P1][P2]" as "C4-P1C4-P2".
function needsSpace(previous, next) {
  return /[\p{L}\p{N}]{2}/u.test(previous.text.slice(-1) + next.text[0]);
}

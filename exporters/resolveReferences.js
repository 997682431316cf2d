import { findPhotoReferences } from '../models/photos/photoReferences';

// Text pasted from a word processor or a PDF uses U+000B, U+000C and U+2028 as line breaks.
const LINE_BREAK_PATTERN = /\r\n?|[\v\f\u0085\u2028\u2029]/g;

export function normalizeLineBreaks(text) {
  return text.replace(LINE_BREAK_PATTERN, '\n');
}

/**
 * Splits `typedText` into `{ text, reference }` segments, with each reference to `photos` replaced by
 * their IDs: `[P3]` becomes `C4-P3`, and `[P1-P3]` a list of three IDs. `reference` is null for other
 * text.
 */
export function resolveReferences(typedText, photos) {
  const text = normalizeLineBreaks(typedText);
  const segments = [];
  let offset = 0;
  for (const reference of findPhotoReferences(text)) {
    const listSegments = buildListSegments(reference, photos);
    // A reference to missing photos only stays as typed.
    if (listSegments.some((segment) => segment.reference !== null)) {
      segments.push(buildTextSegment(text.slice(offset, reference.start)), ...listSegments);
      offset = reference.end;
    }
  }
  segments.push(buildTextSegment(text.slice(offset)));
  return separateWords(segments.filter((segment) => segment.text !== ''));
}

export function joinSegments(segments) {
  return segments.map((segment) => segment.text).join('');
}

function buildTextSegment(text) {
  return { text, reference: null };
}

/** A missing photo keeps its brackets if its number was typed, and is skipped inside a range. */
function buildListSegments({ shortIds, typedShortIds }, photos) {
  return shortIds
    .flatMap((shortId) => {
      const reference = photos.find((photo) => photo.shortId === shortId)?.reference;
      if (reference) {
        return { text: reference, reference };
      }
      return typedShortIds.includes(shortId) ? buildTextSegment(`[P${shortId}]`) : [];
    })
    .flatMap((segment, index) => (index > 0 ? [buildTextSegment(', '), segment] : segment));
}

// Without its brackets an ID would merge with an adjacent word: "[P1][P2]" as "C4-P1C4-P2".
function separateWords(segments) {
  return segments.flatMap((segment, index) =>
    index > 0 && /[\p{L}\p{N}]{2}/u.test(segments[index - 1].text.slice(-1) + segment.text[0])
      ? [buildTextSegment(' '), segment]
      : segment,
  );
}

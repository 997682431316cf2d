import { insertWord } from '../../utils/insertWord';

// `[P3]`, a list such as `[P1, P3]`, or a range such as `[P1-P3]`.
const REFERENCE_PATTERN =
  /\[ ?p ?\d{1,6}(?:(?: ?[,;&+/\-–—] ?(?:p ?)?|(?:,? and)? ?p ?)\d{1,6}){0,23} ?\]/gi;
const PHOTO_NUMBER_PATTERN = /(?:\[ ?)?(?:p ?)?(\d+)(?: ?\])?/gi;
const RANGE_SEPARATOR_PATTERN = /[-–—]/;

// A longer range references its two ends only, so that `[P1-P999999]` stays cheap.
const MAX_RANGE_LENGTH = 100;

/**
 * Returns each reference in `text` as `{ start, end, typedShortIds, shortIds }`. `shortIds` also has
 * the photo numbers inside a range.
 */
export function findPhotoReferences(text) {
  return Array.from(text.matchAll(REFERENCE_PATTERN), (match) => {
    const segments = splitReference(match[0]);
    return {
      start: match.index,
      end: match.index + match[0].length,
      typedShortIds: segments.flatMap((segment) => segment.shortId ?? []),
      shortIds: [...new Set(expandRanges(segments))],
    };
  });
}

/**
 * Splits `text` into `{ text, shortId }` segments that concatenate to `text`. `shortId` is a photo
 * number typed in a reference, and null for other text.
 */
export function splitByPhotoReferences(text) {
  return splitByPattern(text, REFERENCE_PATTERN, (match) => splitReference(match[0]));
}

/** Returns the distinct photo numbers that `text` references, in order of first appearance. */
export function getReferencedShortIds(text) {
  return [...new Set(findPhotoReferences(text).flatMap((reference) => reference.shortIds))];
}

/** Returns the distinct photo numbers that are typed in `text` and belong to none of `photos`. */
export function getMissingShortIds(text, photos) {
  const shortIds = new Set(findPhotoReferences(text).flatMap(({ typedShortIds }) => typedShortIds));
  photos.forEach((photo) => shortIds.delete(photo.shortId));
  return [...shortIds];
}

/**
 * Returns `text` with `[P<shortId>]` inserted at `offset`, separated from adjacent words. If `offset`
 * is inside a reference, the new one follows it.
 */
export function insertPhotoReference(text, offset, shortId) {
  const reference = findPhotoReferences(text).find(
    ({ start, end }) => start < offset && offset < end,
  );
  return insertWord(text, reference?.end ?? offset, `[P${shortId}]`);
}

/** Returns a photo's ID in a report, such as `C4-P3`. */
export function formatReportPhotoId(sortOrder, shortId) {
  return `C${sortOrder}-P${shortId}`;
}

function splitReference(referenceText) {
  return splitByPattern(referenceText, PHOTO_NUMBER_PATTERN, (match) => [
    { text: match[0], shortId: Number(match[1]) },
  ]);
}

function splitByPattern(text, pattern, buildSegments) {
  const segments = [];
  let offset = 0;
  for (const match of text.matchAll(pattern)) {
    segments.push(
      { text: text.slice(offset, match.index), shortId: null },
      ...buildSegments(match),
    );
    offset = match.index + match[0].length;
  }
  segments.push({ text: text.slice(offset), shortId: null });
  return segments.filter((segment) => segment.text !== '');
}

function expandRanges(segments) {
  return segments.flatMap(({ text, shortId }, index) =>
    RANGE_SEPARATOR_PATTERN.test(text)
      ? listNumbersBetween(segments[index - 1].shortId, segments[index + 1].shortId)
      : (shortId ?? []),
  );
}

function listNumbersBetween(first, last) {
  const distance = Math.abs(last - first);
  const length = distance < MAX_RANGE_LENGTH ? Math.max(0, distance - 1) : 0;
  const step = Math.sign(last - first);
  return Array.from({ length }, (_, index) => first + (index + 1) * step);
}

import { listItemPhotos } from '../item';
import { formatReportPhotoId } from '../photos/photoReferences';

/** Matches a photo ID such as `C3-P1`, with any dash. Use it with the `i` flag. */
export const CITATION_SOURCE = String.raw`(?<![a-z\d])C\d{1,6} ?[-\u2010-\u2015\u2212\uff0d] ?P\d{1,6}(?![a-z\d])`;

// Marks the position of a removed citation. U+FFFF is a Unicode noncharacter.
const MARKER = '\uffff';

const SPACE = String.raw`[^\S\r\n]`;
// The bound keeps matching linear in a long run of spaces.
const SPACES = `${SPACE}{0,3}`;
const OPENING_BRACKET = '[(\\[（【]';
const CLOSING_BRACKET = '[)\\]）】]';
const COMMA = '[,;，；、]';
const TERMINATOR = '[.!?。！？]';
const CLAUSE_END = `(?:${COMMA}|${TERMINATOR}|${CLOSING_BRACKET}|:|$)`;
const LIST_SEPARATOR = `${SPACES}(?:${COMMA}|[/&+–-])?${SPACES}(?:(?:and|or|to) )?`;
const LIST_ITEM = `(?:${CITATION_SOURCE}|${MARKER})`;
const INTRODUCTION = '(?:see )?(?:also )?(?:(?:photo|image)s?:? )?';
const LINE_START = '^(?:[-*•] )?';

function wrapInBrackets(source) {
  return `${OPENING_BRACKET}${SPACES}${source}${SPACES}${CLOSING_BRACKET}`;
}

function createRule(source, replacement = '') {
  return { pattern: new RegExp(source, 'gim'), replacement };
}

// The rules apply in order. In their examples, X is a removed citation and A is a retained one.
const CLEANUP_RULES = [
  // "X, A" and "A and X" become "A".
  createRule(`${MARKER}${LIST_SEPARATOR}(?=${LIST_ITEM})`),
  createRule(`(${CITATION_SOURCE})${LIST_SEPARATOR}${MARKER}`, '$1'),
  // "[X], [A]" and "[A], [X]" become "[A]".
  createRule(`${wrapInBrackets(MARKER)}${LIST_SEPARATOR}(?=${wrapInBrackets(LIST_ITEM)})`),
  createRule(
    `(${wrapInBrackets(CITATION_SOURCE)})${LIST_SEPARATOR}${wrapInBrackets(MARKER)}`,
    '$1',
  ),
  // "(X)", "(see photo X)" and "([X])" become "X", for the rules below.
  createRule(wrapInBrackets(`${INTRODUCTION}(?:${MARKER}|${wrapInBrackets(MARKER)})`), MARKER),
  createRule(`${MARKER}${LIST_SEPARATOR}(?=${MARKER})`),
  // A line that holds nothing else is deleted.
  createRule(`${LINE_START}${MARKER}\\.?(?:\\n|$)`),
  // "X: Seal leaks" and "(X, north side)" lose the punctuation after X.
  createRule(`(${LINE_START}|${OPENING_BRACKET})${MARKER}(?:${COMMA}|[.:])?${SPACES}`, '$1'),
  // "Seal leaks. X." loses its second period.
  createRule(`(${TERMINATOR})(?:${SPACES}${MARKER}${TERMINATOR})+`, '$1'),
  // "the seal, X, leaks" and "(north side, X)" lose the comma before X.
  createRule(`${COMMA}${SPACES}${MARKER}${SPACES}(?=${CLAUSE_END})`),
  // Any other X takes the space before it, unless that would join two words.
  createRule(`${SPACE}${MARKER}(?=${SPACE}|${CLAUSE_END})`),
  createRule(`(\\w)${MARKER}(?=\\w)`, '$1 '),
  createRule(MARKER),
];

/**
 * Replaces each match of `pattern` in `text` with `getReplacement(...match)`. A match without a
 * replacement is removed, with the brackets, separators and space that only it needed.
 */
export function replaceOrRemoveCitations(text, pattern, getReplacement) {
  const markedText = text.replace(pattern, (...match) => getReplacement(...match) ?? MARKER);
  if (!markedText.includes(MARKER)) {
    return markedText;
  }
  return CLEANUP_RULES.reduce(
    (result, rule) => result.replace(rule.pattern, rule.replacement),
    markedText,
  );
}

const CITATION_PATTERN = new RegExp(`(${CITATION_SOURCE})`, 'gi');
const STORED_CITATION_PATTERN = /\{photo:([\da-f-]{36})\}/gi;

/** Returns the photo ID that `citation` denotes: "c3–p01" gives "C3-P1". */
function parseCitation(citation) {
  const [sortOrder, shortId] = citation.match(/\d+/g).map(Number);
  return formatReportPhotoId(sortOrder, shortId);
}

/**
 * Splits `text` into `{ text, reference }` segments. `reference` is the canonical photo ID of a
 * citation, such as `C3-P1`, and null for other text.
 */
export function splitByCitations(text) {
  // split() puts the captured citations at the odd indexes.
  return text
    .split(CITATION_PATTERN)
    .map((part, index) => ({ text: part, reference: index % 2 === 1 ? parseCitation(part) : null }))
    .filter((segment) => segment.text !== '');
}

/** Returns the distinct photo IDs that `text` cites, in order of first appearance. */
export function listCitedReferences(text) {
  return [...new Set(text.match(CITATION_PATTERN)?.map(parseCitation))];
}

/** Returns the photos of the report items `items`, each with its current `reference`. */
export function listReportPhotos(items) {
  return items.flatMap((item) =>
    listItemPhotos(item).map((photo) => ({
      ...photo,
      reference: formatReportPhotoId(item.sortOrder, photo.shortId),
    })),
  );
}

/** Returns a Map from photo ID to photo, for a result of listReportPhotos. */
export function indexByReference(photos) {
  return new Map(photos.map((photo) => [photo.reference, photo]));
}

/** Writes each citation of the Set `references` in its canonical form, and removes all others. */
export function retainCitations(text, references) {
  return replaceOrRemoveCitations(text, CITATION_PATTERN, (citation) => {
    const reference = parseCitation(citation);
    return references.has(reference) ? reference : null;
  });
}

/** Replaces each citation of one of `photos` with the photo's UUID, which survives a reorder. */
export function encodeCitations(text, photos) {
  const photosByReference = indexByReference(photos);
  return text.replace(CITATION_PATTERN, (citation) => {
    const photo = photosByReference.get(parseCitation(citation));
    return photo ? `{photo:${photo.id}}` : citation;
  });
}

/** Reverses encodeCitations with the current numbering, and drops photos not among `photos`. */
export function decodeCitations(storedText, photos) {
  const referencesById = new Map(photos.map((photo) => [photo.id, photo.reference]));
  return replaceOrRemoveCitations(storedText, STORED_CITATION_PATTERN, (citation, photoId) =>
    referencesById.get(photoId),
  ).trim();
}

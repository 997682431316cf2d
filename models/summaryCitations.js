import { CITATION_SOURCE, replaceOrRemoveCitations } from './citationRemoval';
import { listItemPhotos } from './item';
import { formatReportPhotoId } from './photoReferences';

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

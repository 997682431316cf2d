// A summary is shown with photo IDs, and stored with `{photo:<uuid> C3-P1}` for each citation. The
// UUID survives a reorder. The ID, which release 1.0.0 did not store, names a photo that was removed.
import { listItemPhotos } from '../item';
import { formatReportPhotoId } from '../photos/photoReferences';
import { LOOSE_ID_SOURCE, replaceOrRemoveCitations } from './citationRemoval';

// An exact ID that is no part of a longer name such as "MCC-C3-P1" or "C3-P1.2". A hyphen may join
// it to another ID.
const ID_PATTERN =
  /(?<![A-Za-z\d]|[A-Za-z]-)(C[1-9]\d{0,5}-P[1-9]\d{0,5})(?![A-Za-z\d]|\.\d|-(?!C\d)[A-Za-z\d])/g;
const LOOSE_ID_PATTERN = new RegExp(LOOSE_ID_SOURCE, 'gi');
const STORED_CITATION_PATTERN = /\{photo:([\da-f-]{36})(?: (C\d+-P\d+))?\}/gi;
const SENTENCE_BOUNDARY_PATTERN = /\n|(?<=[.!?]) (?![{([])/;

/**
 * Splits `text` into `{ text, reference }` segments. `reference` is set for an exact photo ID, such
 * as `C3-P1`, and null for other text.
 */
export function splitByCitations(text) {
  // split() puts the captured IDs at the odd indexes.
  return text
    .split(ID_PATTERN)
    .map((part, index) => ({ text: part, reference: index % 2 === 1 ? part : null }))
    .filter((segment) => segment.text !== '');
}

/** Returns the distinct exact photo IDs in `text`, in order of first appearance. */
export function listCitedReferences(text) {
  return [...new Set(text.match(ID_PATTERN))];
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

/**
 * Removes each ID from the model's `output` that `prompt` lacks, and corrects one that the model
 * misspelled: "c3–p01" becomes "C3-P1". A name copied from a card, such as "C2 - P1", is unchanged.
 */
export function retainCitations(output, prompt) {
  const promptIds = new Set(prompt.match(LOOSE_ID_PATTERN));
  return replaceOrRemoveCitations(output, LOOSE_ID_PATTERN, (looseId) => {
    const [sortOrder, shortId] = looseId.match(/\d+/g).map(Number);
    return [looseId, formatReportPhotoId(sortOrder, shortId)].find((id) => promptIds.has(id));
  });
}

/** Returns the stored form of `text`, in which each exact ID of one of `photos` is a citation. */
export function encodeCitations(text, photos) {
  const photosByReference = indexByReference(photos);
  return text.replace(ID_PATTERN, (reference) => {
    const photo = photosByReference.get(reference);
    return photo ? `{photo:${photo.id} ${reference}}` : reference;
  });
}

/** Reverses encodeCitations with the current numbering, and drops photos not among `photos`. */
export function decodeCitations(storedText, photos) {
  const referencesById = new Map(photos.map((photo) => [photo.id, photo.reference]));
  return replaceOrRemoveCitations(storedText, STORED_CITATION_PATTERN, (citation, photoId) =>
    referencesById.get(photoId),
  ).trim();
}

/**
 * Returns `photos` without those whose ID `storedText` holds only as text. "Breaker C7-P4", saved
 * when no photo had that ID, must not become a citation when a reorder gives it to one.
 */
export function listCitablePhotos(storedText, photos) {
  const citedIds = new Set(listStoredCitations(storedText).map(({ photoId }) => photoId));
  const literalIds = new Set(listCitedReferences(storedText.replace(STORED_CITATION_PATTERN, ' ')));
  return photos.filter((photo) => citedIds.has(photo.id) || !literalIds.has(photo.reference));
}

/**
 * Returns `{ reference, sentence }` for each citation in `storedText` of a photo not among `photos`.
 * `reference` is the photo's ID when it was cited, or null. `sentence` has no citations.
 */
export function listRemovedCitations(storedText, photos) {
  const photoIds = new Set(photos.map((photo) => photo.id));
  return storedText.split(SENTENCE_BOUNDARY_PATTERN).flatMap((storedSentence) => {
    const sentence = decodeCitations(storedSentence, []);
    return listStoredCitations(storedSentence)
      .filter(({ photoId }) => !photoIds.has(photoId))
      .map(({ reference }) => ({ reference, sentence }));
  });
}

function listStoredCitations(storedText) {
  return Array.from(storedText.matchAll(STORED_CITATION_PATTERN), ([, photoId, reference]) => ({
    photoId,
    reference: reference ?? null,
  }));
}

/** Makes `storedText` cite the photo `newIdsById.get(id)` instead of the photo `id`. */
export function replaceCitedIds(storedText, newIdsById) {
  return storedText.replace(/(?<=\{photo:)[\da-f-]{36}/g, (id) => newIdsById.get(id) ?? id);
}

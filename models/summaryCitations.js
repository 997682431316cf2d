import { formatReportPhotoId } from './photoReferences';

const CITATION_PATTERN = /\b(C\d+-P\d+)\b/gi;
const STORED_CITATION_PATTERN = /\{photo:([\w-]+)\}/g;

/**
 * Splits `text` into `{ text, reference }` segments. `reference` is the uppercase photo ID of a
 * citation such as `C3-P1`, and null for other text.
 */
export function splitByCitations(text) {
  // split() puts the captured citations at the odd indexes.
  return text
    .split(CITATION_PATTERN)
    .map((part, index) => ({ text: part, reference: index % 2 === 1 ? part.toUpperCase() : null }))
    .filter((segment) => segment.text !== '');
}

/** Returns the photos of the report items `items`, each with its current `reference`. */
export function listReportPhotos(items) {
  return items.flatMap(({ sortOrder, card, activity }) =>
    (card?.photos ?? activity.events.flatMap((event) => event.photos)).map((photo) => ({
      ...photo,
      reference: formatReportPhotoId(sortOrder, photo.shortId),
    })),
  );
}

/** Replaces each citation of one of `photos` with the photo's UUID, which survives a reorder. */
export function encodeCitations(text, photos) {
  const idsByReference = new Map(photos.map((photo) => [photo.reference, photo.id]));
  return text.replace(CITATION_PATTERN, (citation) => {
    const photoId = idsByReference.get(citation.toUpperCase());
    return photoId ? `{photo:${photoId}}` : citation;
  });
}

/** Reverses encodeCitations with the current numbering, and drops photos not among `photos`. */
export function decodeCitations(storedText, photos) {
  const referencesById = new Map(photos.map((photo) => [photo.id, photo.reference]));
  return storedText.replace(
    STORED_CITATION_PATTERN,
    (citation, photoId) => referencesById.get(photoId) ?? '',
  );
}

// Sizes and arranges photos. A `photo` is one of buildItemEntries.
import { sumBy } from '../../utils/sumBy';
import { createFrame, createParagraph, createPhoto, getPhotoAnchor } from './blocks';
import { buildDistinctDetails } from './photoCaptions';

// A cell is sized as if its photo were in this range, so that a panorama or a narrow screenshot
// leaves room for every caption in the row.
const MIN_CELL_ASPECT_RATIO = 0.7;
const MAX_CELL_ASPECT_RATIO = 1.8;
// A longer caption needs the width of a landscape photo.
const MAX_NARROW_CAPTION_LENGTH = 70;

const LANDSCAPE_ASPECT_RATIO = 4 / 3;

export function getCellAspectRatio(photo) {
  const aspectRatio = photo.files ? photo.width / photo.height : LANDSCAPE_ASPECT_RATIO;
  const minAspectRatio =
    photo.caption?.length > MAX_NARROW_CAPTION_LENGTH
      ? LANDSCAPE_ASPECT_RATIO
      : MIN_CELL_ASPECT_RATIO;
  return Math.min(MAX_CELL_ASPECT_RATIO, Math.max(minAspectRatio, aspectRatio));
}

/** Returns the common height at which `photos`, `gapPt` apart, fill `widthPt`. */
export function getFillingHeightPt(photos, widthPt, gapPt) {
  return (widthPt - gapPt * (photos.length - 1)) / sumBy(photos, getCellAspectRatio);
}

/** Returns a cell as wide as `bounds`, with `photo` above the paragraph `caption`. */
export function buildPhotoCell(photo, bounds, caption) {
  return {
    widthPt: bounds.widthPt,
    blocks: [buildPicture(photo, bounds), caption, ...buildDistinctDetails(photo)],
  };
}

/** Returns `photo` uncropped inside `bounds`, or a frame of that size if its file is missing. */
export function buildPicture(photo, bounds) {
  const { reference, files, width, height } = photo;
  const anchor = getPhotoAnchor(reference);
  if (!files) {
    const label = createParagraph('FieldLabel', 'Photo file missing', {
      anchor,
      alignment: 'center',
    });
    return createFrame(label, bounds);
  }
  const description = photo.caption || photo.spanText;
  const altText = description ? `Photo ${reference}: ${description}` : `Photo ${reference}`;
  return createPhoto({ name: reference, file: files.report, width, height }, bounds, {
    anchor,
    altText,
  });
}

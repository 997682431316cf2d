import { splitByCitations } from '../../models/reports/summaryCitations';
import { splitIntoChunks } from '../../utils/splitIntoChunks';
import { sumBy } from '../../utils/sumBy';
import { createParagraph, createRow, getMentionAnchor, getPhotoAnchor } from './blocks';
import { getCaptionText } from './getCaptionText';
import { CELL_GAP_PT } from './styles';

// The tallest photo as a fraction of the content height, by photos per row. A page then holds two
// large photos, or two short cards with one row each.
const MAX_HEIGHT_FRACTIONS = { 1: 0.35, 2: 0.29, 3: 0.29 };
// A row may be this much taller if it then spans the full width.
const FULL_WIDTH_HEIGHT_FACTOR = 1.2;

// A cell is sized as if its photo were in this range, so that a panorama or a narrow screenshot
// leaves room for every caption in the row.
const MIN_CELL_ASPECT_RATIO = 0.7;
const MAX_CELL_ASPECT_RATIO = 1.8;

const MISSING_PHOTO_ASPECT_RATIO = 4 / 3;

/** Lays out `photos` of the card or activity `item` in rows, each photo above its caption. */
export function buildPhotoRows(photos, item, { page, photosPerRow }) {
  return splitIntoChunks(photos, photosPerRow).map((rowPhotos) => {
    const sizes = getRowSizes(rowPhotos.map(getAspectRatio), page, photosPerRow);
    const cells = rowPhotos.map((photo, index) => buildCell(photo, item, sizes[index]));
    return createRow('PhotoRows', cells);
  });
}

function getAspectRatio(photo) {
  return photo.files ? photo.width / photo.height : MISSING_PHOTO_ASPECT_RATIO;
}

/** Divides a row in proportion to `aspectRatios`, so that its photos have the same height. */
function getRowSizes(aspectRatios, page, photosPerRow) {
  const columnWidthPt = (page.contentWidthPt - CELL_GAP_PT * (photosPerRow - 1)) / photosPerRow;
  const weights = aspectRatios.map((aspectRatio) =>
    Math.min(MAX_CELL_ASPECT_RATIO, Math.max(MIN_CELL_ASPECT_RATIO, aspectRatio)),
  );
  const fullHeightPt = (columnWidthPt * weights.length) / sumBy(weights, (weight) => weight);
  const maxHeightPt = page.contentHeightPt * MAX_HEIGHT_FRACTIONS[photosPerRow];
  const rowHeightPt =
    fullHeightPt <= maxHeightPt * FULL_WIDTH_HEIGHT_FACTOR ? fullHeightPt : maxHeightPt;
  return aspectRatios.map((aspectRatio, index) => {
    const cellWidthPt = weights.length === 1 ? columnWidthPt : weights[index] * rowHeightPt;
    const heightPt = Math.min(rowHeightPt, cellWidthPt / aspectRatio);
    return { cellWidthPt, widthPt: heightPt * aspectRatio, heightPt };
  });
}

function buildCell(photo, item, { cellWidthPt, widthPt, heightPt }) {
  const { reference } = photo;
  const captionText = getCaptionText(photo, item);
  const frame = { anchor: getPhotoAnchor(reference), widthPt, heightPt };
  const picture = photo.files
    ? {
        type: 'photo',
        ...frame,
        reference,
        file: photo.files.report,
        altText: captionText ? `Photo ${reference}: ${captionText}` : `Photo ${reference}`,
      }
    : { type: 'missingPhoto', ...frame, label: 'Photo file missing' };
  return { widthPt: cellWidthPt, blocks: [picture, buildCaption(reference, captionText)] };
}

function buildCaption(reference, captionText) {
  const idRun = { text: reference, reference, style: 'PhotoId' };
  if (!captionText) {
    return createParagraph('Caption', [idRun]);
  }
  return createParagraph('Caption', [
    { ...idRun, target: getMentionAnchor(reference) },
    ...splitByCitations(`\n${captionText}`),
  ]);
}

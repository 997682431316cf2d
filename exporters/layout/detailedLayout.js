import { splitIntoChunks } from '../../utils/splitIntoChunks';
import { createRow, stackTextAndRows } from './blocks';
import { getColumnWidthPt } from './getPageGeometry';
import { buildGroupedBlocks } from './groupHeadings';
import { buildItemEntries } from './itemEntries';
import { buildCaption, isSpanWholeText } from './photoCaptions';
import { buildPhotoCell, getCellAspectRatio, getFillingHeightPt } from './photoRows';

// The tallest photo as a fraction of the content height, by photos per row. A page then holds two
// large photos, or two short cards with one row each.
const MAX_HEIGHT_FRACTIONS = { 1: 0.35, 2: 0.29, 3: 0.29 };
// A row may be this much taller if it then spans the full width.
const FULL_WIDTH_HEIGHT_FACTOR = 1.2;

export const detailedLayout = {
  key: 'detailed',
  label: 'Detailed',
  description: 'Large photos under the text',
  usesPhotosPerRow: true,
  buildBlocks,
};

function buildBlocks(document, page, signal) {
  const { photosPerRow } = document;

  function buildEntryBlocks({ heading, paragraphs, photos }) {
    const rows = splitIntoChunks(photos, photosPerRow).map((rowPhotos) =>
      buildPhotoRow(rowPhotos, page, photosPerRow),
    );
    return [heading, ...stackTextAndRows(paragraphs, rows)];
  }

  return buildGroupedBlocks(
    document,
    (item) => buildItemEntries(item).flatMap(buildEntryBlocks),
    signal,
  );
}

/** Divides the columns of `photos` in proportion to their aspect ratios, for a common height. */
function buildPhotoRow(photos, page, photosPerRow) {
  const columnWidthPt = getColumnWidthPt(page, photosPerRow);
  const fullHeightPt = getFillingHeightPt(photos, columnWidthPt * photos.length, 0);
  const maxHeightPt = page.contentHeightPt * MAX_HEIGHT_FRACTIONS[photosPerRow];
  const heightPt =
    fullHeightPt <= maxHeightPt * FULL_WIDTH_HEIGHT_FACTOR ? fullHeightPt : maxHeightPt;
  const cells = photos.map((photo) => {
    const widthPt = photos.length === 1 ? columnWidthPt : getCellAspectRatio(photo) * heightPt;
    return buildPhotoCell(photo, { widthPt, heightPt }, buildCaptionOrSpans(photo));
  });
  return createRow('PhotoRows', cells);
}

function buildCaptionOrSpans(photo) {
  return photo.caption || isSpanWholeText(photo)
    ? buildCaption(photo, photo.caption)
    : buildCaption(photo, photo.spanText, 'QuotedText');
}

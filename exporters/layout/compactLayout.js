import { splitIntoChunks } from '../../utils/splitIntoChunks';
import {
  createRow,
  estimateLineCount,
  getRowWidthPt,
  setSpaceBefore,
  stackTextAndRows,
} from './blocks';
import { buildGroupedBlocks } from './groupHeadings';
import { buildItemEntries } from './itemEntries';
import { buildCaption } from './photoCaptions';
import { buildPhotoCell, getCellAspectRatio, getFillingHeightPt } from './photoRows';
import { CELL_GAP_PT } from './styles';

const CARDS_PER_PAGE = 4;
// A card's heading and photo ID, and its share of the group headings of a page.
const CARD_OVERHEAD_PT = 64;

// The widest that the photos beside the text can be, as a fraction of the content width.
const PHOTO_AREA_FRACTION = 0.63;
const PHOTO_GAP_PT = 8;
// Photos that would be lower than this in one row take two rows, each lower than a single one.
const MIN_PHOTO_HEIGHT_PT = 72;
const STACKED_HEIGHT_FACTOR = 0.8;

const MAX_ADJACENT_PHOTO_COUNT = 4;
// A card with more photos has this many beside its text, and the others below.
const LEADING_PHOTO_COUNT = 2;

// Longer text would be a narrow column far below its photos, in a row that no page break can split.
const MAX_ADJACENT_LINE_COUNT = 20;
const CHARACTERS_PER_NARROW_LINE = 36;

export const compactLayout = {
  key: 'compact',
  label: 'Compact',
  description: 'Text beside its photos, on few pages',
  usesPhotosPerRow: false,
  buildBlocks,
};

function buildBlocks(document, page, signal) {
  const buildItemBlocks = (item) =>
    buildItemEntries(item, item.photos.length > 0 ? { detailSeparator: '\n' } : {}).flatMap(
      (entry) => [entry.heading, ...buildEntryContent(entry, page)],
    );
  return buildGroupedBlocks(document, buildItemBlocks, signal);
}

function buildEntryContent({ paragraphs, photos }, page) {
  const bounds = {
    widthPt: page.contentWidthPt,
    heightPt: page.contentHeightPt / CARDS_PER_PAGE - CARD_OVERHEAD_PT,
  };
  const lineCount = estimateLineCount(paragraphs, CHARACTERS_PER_NARROW_LINE);
  if (photos.length === 0 || lineCount === 0 || lineCount > MAX_ADJACENT_LINE_COUNT) {
    return stackTextAndRows(paragraphs, buildFullWidthRows(photos, bounds));
  }
  const adjacentCount =
    photos.length > MAX_ADJACENT_PHOTO_COUNT ? LEADING_PHOTO_COUNT : photos.length;
  return [
    buildTextAndPhotoRow(paragraphs, photos.slice(0, adjacentCount), bounds),
    ...buildFullWidthRows(photos.slice(adjacentCount), bounds),
  ];
}

/** The photos end at the right margin, and the text takes the width that they leave. */
function buildTextAndPhotoRow(paragraphs, photos, bounds) {
  const widthPt = bounds.widthPt * PHOTO_AREA_FRACTION;
  const isStacked = getFillingHeightPt(photos, widthPt, PHOTO_GAP_PT) < MIN_PHOTO_HEIGHT_PT;
  const heightPt = bounds.heightPt * (isStacked ? STACKED_HEIGHT_FACTOR : 1);
  const rows = splitIntoChunks(photos, Math.ceil(photos.length / (isStacked ? 2 : 1))).map(
    (rowPhotos) => buildPhotoRow(rowPhotos, { widthPt, heightPt }),
  );
  const photosWidthPt = Math.max(...rows.map(getRowWidthPt));
  return createRow('CompactRows', [
    {
      widthPt: bounds.widthPt - photosWidthPt - CELL_GAP_PT,
      blocks: setSpaceBefore(paragraphs, 0),
    },
    ...(isStacked ? [{ widthPt: photosWidthPt, blocks: rows }] : rows[0].cells),
  ]);
}

/** Each row takes photos until they fill its width. */
function buildFullWidthRows(photos, bounds) {
  const hasSpace = (row) => getFillingHeightPt(row, bounds.widthPt, PHOTO_GAP_PT) > bounds.heightPt;
  const rows = [];
  for (const photo of photos) {
    if (rows.length > 0 && hasSpace(rows.at(-1))) {
      rows.at(-1).push(photo);
    } else {
      rows.push([photo]);
    }
  }
  return rows.map((rowPhotos) => buildPhotoRow(rowPhotos, bounds));
}

/** Gives `photos` the largest common height that fits in `bounds`. */
function buildPhotoRow(photos, bounds) {
  const heightPt = Math.min(
    bounds.heightPt,
    getFillingHeightPt(photos, bounds.widthPt, PHOTO_GAP_PT),
  );
  const cells = photos.map((photo) => {
    const widthPt = getCellAspectRatio(photo) * heightPt;
    return {
      ...buildPhotoCell(photo, { widthPt, heightPt }, buildCaption(photo, photo.caption)),
      gapPt: PHOTO_GAP_PT,
    };
  });
  return createRow('CompactRows', cells);
}

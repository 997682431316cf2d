import { CELL_GAP_PT } from './styles';

const PAPER_SIZES = {
  a4: { widthPt: 595.3, heightPt: 841.9 },
  letter: { widthPt: 612, heightPt: 792 },
};

const MARGINS_PT = { top: 58, right: 54, bottom: 54, left: 54 };

/** Returns the page dimensions for `paperSize`, 'a4' or 'letter'. */
export function getPageGeometry(paperSize) {
  const { widthPt, heightPt } = PAPER_SIZES[paperSize];
  return {
    widthPt,
    heightPt,
    marginsPt: MARGINS_PT,
    // From the edge of the paper to the header or the footer.
    headerOffsetPt: 28,
    contentWidthPt: Math.floor(widthPt - MARGINS_PT.left - MARGINS_PT.right),
    contentHeightPt: Math.floor(heightPt - MARGINS_PT.top - MARGINS_PT.bottom),
  };
}

/** Returns the width of each of `columnCount` equal columns across `page`. */
export function getColumnWidthPt(page, columnCount, gapPt = CELL_GAP_PT) {
  return (page.contentWidthPt - gapPt * (columnCount - 1)) / columnCount;
}

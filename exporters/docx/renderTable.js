import { CELL_GAP_PT, ROW_STYLES } from '../layout/styles';
import { renderParagraph } from './renderParagraph';
import { renderMissingPhoto, renderPhoto } from './renderPicture';
import { convertToTwips, joinXml, renderBorder } from './xml';

const CELL_BLOCK_RENDERERS = {
  paragraph: renderParagraph,
  photo: renderPhoto,
  missingPhoto: renderMissingPhoto,
};

/** Renders consecutive `rows` of one style as a table whose grid has a line at every cell edge. */
export function renderTable(rows, createId) {
  const { paddingTopPt, paddingBottomPt, rule } = ROW_STYLES[rows[0].style];
  const gridEdges = [...new Set(rows.flatMap(getCellEdges))].sort((left, right) => left - right);
  const columnWidths = gridEdges.slice(1).map((edge, index) => edge - gridEdges[index]);
  return joinXml([
    `<w:tbl><w:tblPr><w:tblW w:w="${gridEdges.at(-1)}" w:type="dxa"/>`,
    rule &&
      `<w:tblBorders>${renderBorder(rule)}${renderBorder({ ...rule, side: 'insideH' })}</w:tblBorders>`,
    '<w:tblLayout w:type="fixed"/><w:tblCellMar>',
    renderMargin('top', paddingTopPt),
    renderMargin('left', 0),
    renderMargin('bottom', paddingBottomPt),
    renderMargin('right', CELL_GAP_PT),
    '</w:tblCellMar></w:tblPr><w:tblGrid>',
    ...columnWidths.map((width) => `<w:gridCol w:w="${width}"/>`),
    '</w:tblGrid>',
    ...rows.map((row) => renderRow(row, gridEdges, createId)),
    '</w:tbl>',
  ]);
}

/** Returns the positions of the cell edges of `row` in twips. A cell includes the gap after it. */
function getCellEdges({ cells }) {
  const edgesPt = [0];
  for (const cell of cells) {
    edgesPt.push(edgesPt.at(-1) + cell.widthPt + (cell === cells.at(-1) ? 0 : CELL_GAP_PT));
  }
  return edgesPt.map(convertToTwips);
}

function renderRow(row, gridEdges, createId) {
  const { cells, isHeader, keepWithNext } = row;
  const edges = getCellEdges(row);
  const renderedCells = cells.map((cell, index) => {
    const columnCount = gridEdges.indexOf(edges[index + 1]) - gridEdges.indexOf(edges[index]);
    return joinXml([
      `<w:tc><w:tcPr><w:tcW w:w="${edges[index + 1] - edges[index]}" w:type="dxa"/>`,
      columnCount > 1 && `<w:gridSpan w:val="${columnCount}"/>`,
      cell === cells.at(-1) && `<w:tcMar>${renderMargin('right', 0)}</w:tcMar>`,
      '</w:tcPr>',
      // Word keeps a row with the next one if the row's paragraphs have keepWithNext.
      ...cell.blocks.map((block) =>
        CELL_BLOCK_RENDERERS[block.type]({ ...block, keepWithNext }, createId),
      ),
      '</w:tc>',
    ]);
  });
  const unusedColumnCount = gridEdges.length - 1 - gridEdges.indexOf(edges.at(-1));
  return joinXml([
    '<w:tr><w:trPr>',
    unusedColumnCount > 0 && `<w:gridAfter w:val="${unusedColumnCount}"/>`,
    '<w:cantSplit/>',
    isHeader && '<w:tblHeader/>',
    '</w:trPr>',
    ...renderedCells,
    '</w:tr>',
  ]);
}

function renderMargin(side, lengthPt) {
  return `<w:${side} w:w="${convertToTwips(lengthPt)}" w:type="dxa"/>`;
}

import { renderParagraph } from './renderParagraph';
import { renderFrame, renderPhoto } from './renderPicture';
import { convertToTwips, joinXml, renderLength } from './xml';

// Word joins adjacent tables, and requires a paragraph at the end of a cell and of the document.
const SEPARATOR_PARAGRAPH = '<w:p><w:pPr><w:spacing w:line="20" w:lineRule="exact"/></w:pPr></w:p>';

const BLOCK_RENDERERS = { paragraph: renderParagraph, photo: renderPhoto, frame: renderFrame };

/**
 * Yields the XML of `blocks` in fragments of at most one row. Consecutive rows of one style form a
 * table. `context` is that of renderDocument.
 */
export function* renderBlocks(blocks, context) {
  let tableRows = [];
  for (const [index, block] of blocks.entries()) {
    const nextBlock = blocks[index + 1];
    if (block.type !== 'row') {
      yield BLOCK_RENDERERS[block.type](block, context);
    } else if (nextBlock?.style === block.style) {
      tableRows.push(block);
    } else {
      yield* renderTable([...tableRows, block], context);
      yield nextBlock?.type === 'paragraph' ? '' : SEPARATOR_PARAGRAPH;
      tableRows = [];
    }
  }
}

/** The table's grid has a line at every cell edge of `rows`. */
function* renderTable(rows, context) {
  const gridEdges = [...new Set(rows.flatMap(getCellEdges))].sort((left, right) => left - right);
  const columnWidths = gridEdges.slice(1).map((edge, index) => edge - gridEdges[index]);
  yield joinXml([
    `<w:tbl><w:tblPr><w:tblStyle w:val="${rows[0].style}"/>`,
    `<w:tblW w:w="${gridEdges.at(-1)}" w:type="dxa"/><w:tblLayout w:type="fixed"/>`,
    '</w:tblPr><w:tblGrid>',
    ...columnWidths.map((width) => `<w:gridCol w:w="${width}"/>`),
    '</w:tblGrid>',
  ]);
  for (const row of rows) {
    yield renderRow(row, gridEdges, context);
  }
  yield '</w:tbl>';
}

/** Returns the positions of the cell edges of `row` in twips. A cell includes the gap after it. */
function getCellEdges({ cells }) {
  const edgesPt = [0];
  for (const cell of cells) {
    edgesPt.push(edgesPt.at(-1) + cell.widthPt + cell.gapPt);
  }
  return edgesPt.map(convertToTwips);
}

function renderRow(row, gridEdges, context) {
  const { cells, isHeader, keepWithNext } = row;
  const edges = getCellEdges(row);
  const renderedCells = cells.map(({ gapPt, blocks }, index) => {
    const columnCount = gridEdges.indexOf(edges[index + 1]) - gridEdges.indexOf(edges[index]);
    // Word keeps a row with the next one if the row's paragraphs have keepWithNext.
    const cellBlocks = keepWithNext ? blocks.map((block) => ({ ...block, keepWithNext })) : blocks;
    return joinXml([
      `<w:tc><w:tcPr><w:tcW w:w="${edges[index + 1] - edges[index]}" w:type="dxa"/>`,
      columnCount > 1 && `<w:gridSpan w:val="${columnCount}"/>`,
      gapPt > 0 && `<w:tcMar>${renderLength('right', gapPt)}</w:tcMar>`,
      '</w:tcPr>',
      joinXml([...renderBlocks(cellBlocks, context)]) || '<w:p/>',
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

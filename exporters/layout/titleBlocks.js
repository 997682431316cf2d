import { splitIntoChunks } from '../../utils/splitIntoChunks';
import { createParagraph, createPhoto, createRow } from './blocks';
import { formatContentCounts, formatDate } from './formatFields';
import { getColumnWidthPt } from './getPageGeometry';
import { CELL_GAP_PT } from './styles';

const LOGO_BOUNDS = { widthPt: 170, heightPt: 54 };
const MAX_FIELDS_IN_ONE_ROW = 4;
const FIELD_COLUMN_COUNT = 3;

/** Returns the top of page 1: the letterhead, the title and the report's fields. */
export function buildTitleBlocks(document, page) {
  return [
    ...buildLetterhead(document.letterhead, page),
    createParagraph('Title', document.title),
    ...buildFieldRows(document, page),
  ];
}

/** The logo is at the left. The company's lines are at the right, or at the left without a logo. */
function buildLetterhead({ companyName, detailLines, logo }, page) {
  const properties = logo ? { alignment: 'right' } : {};
  const paragraphs = [
    ...(companyName ? [createParagraph('CompanyName', companyName, properties)] : []),
    ...detailLines.map((line) => createParagraph('CompanyDetails', line, properties)),
  ];
  const cells = [];
  if (logo) {
    const { width, height, ...file } = logo;
    const altText = companyName ? `Logo of ${companyName}` : 'Logo';
    const photo = createPhoto({ name: 'Logo', file, width, height }, LOGO_BOUNDS, { altText });
    cells.push({ widthPt: LOGO_BOUNDS.widthPt, blocks: [photo] });
  }
  if (paragraphs.length > 0) {
    const widthPt = page.contentWidthPt - (logo ? LOGO_BOUNDS.widthPt + CELL_GAP_PT : 0);
    cells.push({ widthPt, blocks: paragraphs });
  }
  return cells.length > 0 ? [createRow('Letterhead', cells)] : [];
}

function buildFieldRows(document, page) {
  const { exportedAt } = document;
  const fields = [
    { label: 'Prepared for', value: document.preparedFor },
    { label: 'Prepared by', value: document.preparedBy },
    { label: 'Job reference', value: document.jobReference },
    { label: 'Report date', value: exportedAt ? formatDate(exportedAt) : 'Timestamps omitted' },
    { label: 'Contents', value: document.includeOverview ? '' : formatContentCounts(document) },
  ].filter((field) => field.value);
  const columnCount =
    fields.length === MAX_FIELDS_IN_ONE_ROW ? MAX_FIELDS_IN_ONE_ROW : FIELD_COLUMN_COUNT;
  const cells = fields.map(({ label, value }) => ({
    widthPt: getColumnWidthPt(page, columnCount),
    blocks: [createParagraph('FieldLabel', label), createParagraph('FieldValue', value)],
  }));
  return splitIntoChunks(cells, columnCount).map((rowCells) => createRow('ReportFields', rowCells));
}

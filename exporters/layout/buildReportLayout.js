import { formatCaptureTime } from '../../models/captureTime';
import { parseSummaryLine } from '../../models/reports/summary';
import { splitByCitations } from '../../models/reports/summaryCitations';
import { createYielder } from '../../utils/createYielder';
import { listDocumentPhotos } from '../buildReportDocument';
import { createHeading, createParagraph, createPhotoLink } from './blocks';
import { buildFieldRow } from './buildFieldRow';
import { buildItemSections } from './buildItemSections';
import { buildOverviewSections } from './buildOverviewSections';
import { buildTextParagraphs } from './buildTextParagraphs';
import { excerptText } from './excerptText';
import { DATE_PATTERN, formatContentCounts } from './formatFields';
import { getPageGeometry } from './getPageGeometry';

const UNASSIGNED_NAME = 'Not assigned';
const STACKED_HEADING_SPACE_PT = 7;
// The top margin holds two lines, also of full-width characters.
const MAX_HEADER_LENGTH = 110;

/**
 * Returns everything that PDF and DOCX print for `document`, as `{ page, header, sections }`.
 * A section is an array of blocks (see blocks.js) with at most 12 photos. A PDF batch may end after
 * any section.
 */
export async function buildReportLayout(document, signal) {
  const page = getPageGeometry(document.paperSize);
  const photoLayout = { page, photosPerRow: document.photosPerRow };
  const sections = [
    buildTitleBlocks(document, page),
    ...(document.includeOverview ? buildOverviewSections(document, page) : []),
    ...(document.summaryText ? [buildSummaryBlocks(document)] : []),
  ];
  const yieldIfDue = createYielder(signal);
  for (const [index, item] of document.items.entries()) {
    const [firstSection, ...otherSections] = buildItemSections(item, photoLayout);
    sections.push(
      prependHeadings(buildGroupHeadings(document, index), firstSection),
      ...otherSections,
    );
    await yieldIfDue();
  }
  const header = createParagraph('Header', excerptText(document.title, MAX_HEADER_LENGTH));
  return { page, header, sections };
}

function buildTitleBlocks(document, page) {
  const { exportedAt } = document;
  const date = exportedAt
    ? formatCaptureTime(exportedAt.utc, exportedAt.utcOffsetMinutes, DATE_PATTERN)
    : 'Timestamps omitted';
  const fields = [
    { label: 'Prepared for', value: document.preparedFor },
    { label: 'Prepared by', value: document.preparedBy },
    { label: 'Report date', value: date },
    { label: 'Contents', value: document.includeOverview ? '' : formatContentCounts(document) },
  ].filter((field) => field.value);
  const rows = fields.map((field) => buildFieldRow(field, 'FieldValue', page));
  return [createParagraph('Title', document.title), ...rows];
}

function buildSummaryBlocks(document) {
  const references = new Set(listDocumentPhotos(document).map((photo) => photo.reference));
  const paragraphs = buildTextParagraphs(document.summaryText, (line) => {
    const paragraph = parseSummaryLine(line);
    const runs = splitByCitations(paragraph.text).map(({ text, reference }) =>
      references.has(reference) ? createPhotoLink(reference) : { text },
    );
    return createParagraph(paragraph.isBullet ? 'ListBullet' : 'BodyText', runs);
  });
  return [createHeading('Heading1', 'Summary'), ...paragraphs];
}

/** Returns a heading for each of the group and subgroup that change at the item `index`. */
function buildGroupHeadings(document, index) {
  const { items, labels } = document;
  const { groupName, subgroupName } = items[index];
  const previousItem = items[index - 1];
  const isNewGroup = groupName !== previousItem?.groupName;
  const previousSubgroupName = isNewGroup ? null : previousItem.subgroupName;
  const headings = [];
  if (isNewGroup) {
    const hasGroups = groupName !== null || items.some((item) => item.groupName);
    const text = hasGroups ? `${labels.group}: ${groupName ?? UNASSIGNED_NAME}` : 'Field notes';
    headings.push(createHeading('Heading1', text));
  }
  if (subgroupName !== previousSubgroupName) {
    headings.push(
      createHeading('Heading2', `${labels.subgroup}: ${subgroupName ?? UNASSIGNED_NAME}`),
    );
  }
  return headings;
}

/** Joins `headings` and `blocks`, with less space above each block that directly follows one. */
function prependHeadings(headings, blocks) {
  return [...headings, ...blocks].map((block, index) =>
    headings[index - 1] ? { ...block, spaceBeforePt: STACKED_HEADING_SPACE_PT } : block,
  );
}

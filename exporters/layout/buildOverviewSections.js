import { formatCaptureTime, formatLocalDate } from '../../models/captureTime';
import { normalizeSpaces } from '../../models/names';
import { listDocumentPhotos } from '../buildReportDocument';
import {
  createHeading,
  createParagraph,
  createPhotoLink,
  createRow,
  getItemAnchor,
} from './blocks';
import { buildFieldRow, LABEL_WIDTH_PT } from './buildFieldRow';
import { excerptText } from './excerptText';
import { DATE_PATTERN, formatContentCounts, formatItemName } from './formatFields';
import { CELL_GAP_PT } from './styles';

// Keeps the overview on page 1. The headings of the report name every group.
const MAX_LISTED_NAME_COUNT = 15;
const MAX_INDEX_TEXT_LENGTH = 56;

const PHOTO_IDS_WIDTH_PT = 132;

/** Returns the sections of the AI-ready overview: its facts, then one index row for each item. */
export function buildOverviewSections(document, page) {
  const [firstRow, ...otherRows] = document.items.map((item) => buildIndexRow(item, page));
  const headerCells = ['Card', 'Text', 'Photo IDs'].map((label) =>
    createParagraph('FieldLabel', label),
  );
  return [
    [
      createHeading('Heading1', 'Overview'),
      ...listFacts(document).map((fact) => buildFieldRow(fact, 'TableText', page)),
    ],
    [
      createHeading('Heading1', 'Index'),
      createIndexRow(headerCells, page, { isHeader: true, keepWithNext: true }),
      firstRow,
    ],
    ...otherRows.map((row) => [row]),
  ];
}

function listFacts(document) {
  const { items, labels } = document;
  return [
    { label: 'Contents', value: formatContentCounts(document) },
    { label: labels.group, value: formatNames(items.map((item) => item.groupName)) },
    { label: labels.subgroup, value: formatNames(items.map((item) => item.subgroupName)) },
    { label: 'Date span', value: formatDateSpan(items) },
    { label: 'Photo IDs', value: describePhotoIdScheme(document) },
  ].filter((fact) => fact.value);
}

function formatNames(names) {
  const distinctNames = [...new Set(names.filter(Boolean))];
  const list = distinctNames.slice(0, MAX_LISTED_NAME_COUNT).join('; ') || 'None';
  const omittedCount = distinctNames.length - MAX_LISTED_NAME_COUNT;
  return omittedCount > 0 ? `${list}; and ${omittedCount} more` : list;
}

/** Returns the first and last local date of capture, or '' with timestamps off. */
function formatDateSpan(items) {
  const localDates = items
    .flatMap((item) => item.events?.map((event) => event.at) ?? item.createdAt)
    .filter(Boolean)
    .map((time) => formatCaptureTime(time.utc, time.utcOffsetMinutes, 'yyyy-MM-dd'))
    .sort();
  const endpoints = new Set([...localDates.slice(0, 1), ...localDates.slice(-1)]);
  return [...endpoints].map((localDate) => formatLocalDate(localDate, DATE_PATTERN)).join(' to ');
}

function describePhotoIdScheme(document) {
  const scheme = 'C{card number}-P{photo number}.';
  const [photo] = listDocumentPhotos(document);
  if (!photo) {
    return `${scheme} This report has no photos.`;
  }
  const item = document.items.find(({ photos }) => photos.includes(photo));
  return (
    `${scheme} For example, ${photo.reference} is photo ${photo.shortId} of ` +
    `${formatItemName(item)}. Each ID is printed under its photo, followed by the sentences ` +
    'that reference it. The same ID in the text refers to that photo.'
  );
}

function buildIndexRow(item, page) {
  const itemLink = { text: formatItemName(item), style: 'Hyperlink', target: getItemAnchor(item) };
  const text = excerptText(normalizeSpaces(item.description ?? item.text), MAX_INDEX_TEXT_LENGTH);
  const photoLinks = item.photos
    .flatMap((photo) => [{ text: ', ' }, createPhotoLink(photo.reference)])
    .slice(1);
  const paragraphs = [[itemLink], text, photoLinks].map((content) =>
    createParagraph('TableText', content),
  );
  return createIndexRow(paragraphs, page);
}

function createIndexRow(paragraphs, page, properties) {
  const textWidthPt = page.contentWidthPt - LABEL_WIDTH_PT - PHOTO_IDS_WIDTH_PT - 2 * CELL_GAP_PT;
  const widthsPt = [LABEL_WIDTH_PT, textWidthPt, PHOTO_IDS_WIDTH_PT];
  const cells = paragraphs.map((paragraph, index) => ({
    widthPt: widthsPt[index],
    blocks: [paragraph],
  }));
  return createRow('RuledRows', cells, properties);
}

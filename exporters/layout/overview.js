import { formatCaptureTime, formatLocalDate } from '../../models/captureTime';
import { listDocumentPhotos } from '../buildReportDocument';
import { createHeading, createParagraph, createRow } from './blocks';
import { DATE_PATTERN, formatContentCounts, formatItemName } from './formatFields';
import { CELL_GAP_PT } from './styles';

// Keeps the overview on page 1. The headings of the report name every group.
const MAX_LISTED_NAME_COUNT = 15;

const LABEL_WIDTH_PT = 64;

/** Returns the facts of the AI-ready overview. */
export function buildOverview(document, page) {
  const valueWidthPt = page.contentWidthPt - LABEL_WIDTH_PT - CELL_GAP_PT;
  const rows = listFacts(document).map(({ label, value }) =>
    createRow('RuledRows', [
      { widthPt: LABEL_WIDTH_PT, blocks: [createParagraph('FieldLabel', label)] },
      { widthPt: valueWidthPt, blocks: [createParagraph('TableText', value)] },
    ]),
  );
  return [createHeading('Heading1', 'Overview'), ...rows];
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
    `${formatItemName(item)}. Each ID is printed under its photo. ` +
    'The same ID in the text refers to that photo.'
  );
}

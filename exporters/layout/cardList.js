import { getCardTitle } from '../../models/cards/card';
import { getNameKey, normalizeSpaces } from '../../models/names';
import { groupByKey } from '../../utils/groupByKey';
import { mapWithYields } from '../../utils/mapWithYields';
import { sumBy } from '../../utils/sumBy';
import {
  createHeading,
  createParagraph,
  createPhotoLink,
  createRow,
  getItemAnchor,
} from './blocks';
import { splitIntoLines } from './buildTextParagraphs';
import { excerptText } from './excerptText';
import { buildTagLabels } from './itemEntries';
import { splitTitle } from './splitTitle';

/** A shorter report prints no card list. */
export const MIN_CARD_LIST_COUNT = 6;

const MAX_CELL_TEXT_LENGTH = 90;
// A row must fit on a page, and an activity can have any number of photos.
const MAX_PHOTO_ID_COUNT = 24;
const COLUMN_GAP_PT = 10;
const HEADER_SPACE_PT = 5;

const NUMBER_WIDTH_PT = 22;
const PHOTO_IDS_WIDTH_PT = 88;
// A column of names is as wide as its longest name, within these limits.
const MIN_NAME_WIDTH_PT = 48;
const MAX_NAME_WIDTH_PT = 100;
const CHARACTER_WIDTH_PT = 4.6;

/** Returns a table with a linked row for each item, then the count of each tag; or no blocks. */
export async function buildCardList(document, page, signal) {
  const cards = document.items.filter((item) => item.itemType === 'card');
  const isRequested = document.includeCardList && cards.length >= MIN_CARD_LIST_COUNT;
  if (!isRequested && !document.includeOverview) {
    return [];
  }
  const columns = listColumns(document);
  const remainingWidthPt =
    page.contentWidthPt - sumBy(columns, ({ widthPt }) => (widthPt ? widthPt + COLUMN_GAP_PT : 0));

  function buildRow(buildParagraph, properties) {
    const cells = columns.map((column) => ({
      widthPt: column.widthPt ?? remainingWidthPt,
      gapPt: COLUMN_GAP_PT,
      blocks: [buildParagraph(column)],
    }));
    return createRow('RuledRows', cells, properties);
  }

  const buildLabel = (column) =>
    createParagraph('TableHeading', column.label, { spaceBeforePt: HEADER_SPACE_PT });
  const buildItemRow = (item) => buildRow((column) => column.buildParagraph(item));
  return [
    createHeading('Heading1', 'Index'),
    buildRow(buildLabel, { isHeader: true, keepWithNext: true }),
    ...(await mapWithYields(document.items, buildItemRow, signal)),
    ...buildTagCounts(cards),
  ];
}

/** A column is `{ label, widthPt, buildParagraph(item) }`. The one without a width takes the rest. */
function listColumns({ items, labels, includeOverview }) {
  const buildNumber = (item) =>
    createItemLink(item, [{ text: `${item.sortOrder}`, style: 'PhotoId' }]);
  return [
    { label: 'No.', widthPt: NUMBER_WIDTH_PT, buildParagraph: buildNumber },
    defineNameColumn(labels.subgroup, items, (item) => item.subgroupName ?? ''),
    { label: 'Description', buildParagraph: (item) => createItemLink(item, getDescription(item)) },
    defineNameColumn('Tags', items, (item) => excerptCell(item.tags?.join(', ') ?? '')),
    includeOverview && {
      label: 'Photo IDs',
      widthPt: PHOTO_IDS_WIDTH_PT,
      buildParagraph: buildPhotoIds,
    },
  ].filter(Boolean);
}

/** Returns null if `getText(item)` is empty for all `items`. */
function defineNameColumn(label, items, getText) {
  const maxLength = items.reduce((length, item) => Math.max(length, getText(item).length), 0);
  if (maxLength === 0) {
    return null;
  }
  return {
    label,
    widthPt: Math.min(
      MAX_NAME_WIDTH_PT,
      Math.max(MIN_NAME_WIDTH_PT, maxLength * CHARACTER_WIDTH_PT),
    ),
    buildParagraph: (item) => createParagraph('TableNote', getText(item)),
  };
}

function getDescription(item) {
  return excerptCell(
    item.title ?? splitTitle(splitIntoLines(item.text)).title ?? getCardTitle(item),
  );
}

function buildPhotoIds({ photos }) {
  const links = photos
    .slice(0, MAX_PHOTO_ID_COUNT)
    .map((photo) => createPhotoLink(photo.reference));
  const omittedCount = photos.length - links.length;
  const runs = omittedCount > 0 ? [...links, { text: `and ${omittedCount} more` }] : links;
  // Word would break a line inside an ID, so each line ends after two.
  const getSeparator = (index) => ({ text: index % 2 === 0 ? ',\n' : ', ' });
  return createParagraph(
    'TableText',
    runs.flatMap((run, index) => [getSeparator(index), run]).slice(1),
  );
}

function createItemLink(item, content) {
  return createParagraph('TableText', content, { target: getItemAnchor(item) });
}

function excerptCell(text) {
  return excerptText(normalizeSpaces(text), MAX_CELL_TEXT_LENGTH);
}

/** The most used tag is first. Spellings that differ only in case count as one tag. */
function buildTagCounts(cards) {
  const usesByKey = groupByKey(
    cards.flatMap((card) => card.tags),
    getNameKey,
  );
  if (usesByKey.size === 0) {
    return [];
  }
  const labels = [...usesByKey.values()]
    .sort((left, right) => right.length - left.length)
    .map((uses) => `${uses[0]} (${uses.length})`);
  return [
    createHeading('TableHeading', 'Totals by tag', { spaceBeforePt: 2 * HEADER_SPACE_PT }),
    ...buildTagLabels(labels),
  ];
}

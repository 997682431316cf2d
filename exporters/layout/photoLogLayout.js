// The photos of consecutive cards share one grid. The text that the grid does not show follows it,
// under "Notes".
import { getCardTitle } from '../../models/cards/card';
import { formatCoordinates } from '../../models/location/location';
import { normalizeSpaces } from '../../models/names';
import { mapWithYields } from '../../utils/mapWithYields';
import { splitIntoChunks } from '../../utils/splitIntoChunks';
import { joinSegments } from '../resolveReferences';
import {
  createFrame,
  createParagraph,
  createPhotoLink,
  createRow,
  getItemAnchor,
  stackTextAndRows,
} from './blocks';
import { formatLocation, formatTime, joinDetails } from './formatFields';
import { getColumnWidthPt } from './getPageGeometry';
import { addGroupHeadings, buildAppendix, splitIntoSections } from './groupHeadings';
import { buildItemEntries, buildTagLabels } from './itemEntries';
import { buildCaption, excerptAroundReference, isWholeText } from './photoCaptions';
import { buildPicture } from './photoRows';

const COLUMN_COUNT = 2;
const ROWS_PER_PAGE = 3;
const COLUMN_GAP_PT = 24;
const MIN_FRAME_ASPECT_RATIO = 4 / 3;
// The text under a frame, and its share of the group headings of a page.
const ROW_OVERHEAD_PT = 69;

const MAX_DESCRIPTION_LENGTH = 150;
const MAX_TAGS_LENGTH = 45;

export const photoLogLayout = {
  key: 'photo-log',
  label: 'Photo log',
  description: 'Six photos to a page, each with its details',
  usesPhotosPerRow: false,
  buildBlocks,
};

async function buildBlocks(document, page, signal) {
  const { items } = document;
  const frameSize = getFrameSize(page);
  const contents = await mapWithYields(items, (item) => buildItemContent(item, frameSize), signal);
  const cellsByItem = contents.map((content) => content.cells);
  const noteBlocksByItem = contents.map((content) => content.noteBlocks);
  const gridSections = splitIntoSections(items, cellsByItem).map((section) => ({
    ...section,
    content: buildGridRows(section.content),
  }));
  const noteSections = splitIntoSections(items, noteBlocksByItem);
  return [
    ...addGroupHeadings(document, gridSections, 'Photos'),
    ...buildAppendix(document, noteSections, 'Notes'),
  ];
}

function getFrameSize(page) {
  const widthPt = getColumnWidthPt(page, COLUMN_COUNT, COLUMN_GAP_PT);
  const maxHeightPt = page.contentHeightPt / ROWS_PER_PAGE - ROW_OVERHEAD_PT;
  return { widthPt, heightPt: Math.min(maxHeightPt, widthPt / MIN_FRAME_ASPECT_RATIO) };
}

function buildGridRows(cells) {
  return splitIntoChunks(cells, COLUMN_COUNT).map((rowCells) => createRow('PhotoRows', rowCells));
}

/** Returns the grid `cells` of `item`, and its `noteBlocks` unless one cell holds the whole card. */
function buildItemContent(item, frameSize) {
  const entries = buildItemEntries(item);
  const photos = entries.flatMap((entry) => entry.photos);
  const cardPhoto = findWholeCardPhoto(item, photos);
  const anchor = getItemAnchor(item);

  function buildDescription(photo) {
    const textAnchor = cardPhoto ? anchor : photo.textAnchor;
    const caption = buildCaption({ ...photo, textAnchor }, getDescription(item, photo));
    return photo === cardPhoto ? { ...linkReferences(caption, photos), anchor } : caption;
  }

  const cells = photos.map((photo, index) => {
    const picture = buildPicture(photo, frameSize);
    const frame = photo.files ? createFrame(picture, frameSize) : picture;
    const bookmarkTitle = index === 0 ? joinSegments(entries[0].heading.runs) : undefined;
    return {
      widthPt: frameSize.widthPt,
      gapPt: COLUMN_GAP_PT,
      blocks: [
        { ...frame, bookmarkTitle },
        buildDescription(photo),
        ...buildTimeAndPosition(photo),
        ...(photo === cardPhoto ? buildTagLabels(item.tags) : []),
      ],
    };
  });
  const noteBlocks = entries.flatMap(({ heading, paragraphs }) => [
    heading,
    ...stackTextAndRows(paragraphs, []),
  ]);
  return { cells, noteBlocks: cardPhoto ? [] : noteBlocks };
}

/** Returns the first photo under which all text and tags of the card `item` fit, if there is one. */
function findWholeCardPhoto(item, photos) {
  if (item.itemType !== 'card' || item.tags.join('   ').length > MAX_TAGS_LENGTH) {
    return undefined;
  }
  const hasText = item.text.trim() !== '';
  return photos.find((photo) => !hasText || isWholeText(photo, getDescription(item, photo)));
}

/** Returns the caption of `photo`, or else its spans, or else the first line of its card or event. */
function getDescription(item, { caption, spanText, owner, reference }) {
  const firstLine = owner.text.trim() ? normalizeSpaces(getCardTitle(owner)) : (item.title ?? '');
  return (
    caption || excerptAroundReference(spanText || firstLine, reference, MAX_DESCRIPTION_LENGTH)
  );
}

function linkReferences(caption, photos) {
  const isUnlinkedId = (run) =>
    !run.target && photos.some((photo) => photo.reference === run.reference);
  const runs = caption.runs.map((run) =>
    isUnlinkedId(run) ? createPhotoLink(run.reference) : run,
  );
  return { ...caption, runs };
}

function buildTimeAndPosition(photo) {
  const location = getLocation(photo);
  const text = joinDetails([
    formatTime(photo.takenAt ?? photo.owner.time),
    formatLocation(location && { ...location, altitudeM: null }),
  ]);
  return text ? [createParagraph('PhotoDetails', text)] : [];
}

function getLocation({ location, hasDistinctTime, owner }) {
  if (!location) {
    // The card's position implies nothing about a photo from another time.
    return hasDistinctTime ? null : owner.location;
  }
  // Only the card stores the accuracy of a fix that both share.
  const isShared =
    owner.location && formatCoordinates(owner.location) === formatCoordinates(location);
  return isShared ? owner.location : location;
}

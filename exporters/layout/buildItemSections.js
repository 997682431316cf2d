import { resolveReferences } from '../resolveReferences';
import {
  createHeading,
  createParagraph,
  createPhotoLink,
  getItemAnchor,
  getMentionAnchor,
  isShortText,
} from './blocks';
import { buildPhotoRows } from './buildPhotoRows';
import { buildTextParagraphs } from './buildTextParagraphs';
import { formatItemName, formatTimeAndLocation } from './formatFields';

/** Returns the sections, each an array of blocks, of a card (one) or an activity (one per event). */
export function buildItemSections(item, photoLayout) {
  const context = { item, photoLayout, mentionedReferences: new Set() };
  return item.itemType === 'card' ? [buildCardBlocks(context)] : buildActivitySections(context);
}

function buildCardBlocks(context) {
  const { item: card } = context;
  const detailLines = [
    formatTimeAndLocation(card.createdAt, card.location),
    card.tags.length > 0 && `Tags: ${card.tags.join(', ')}`,
  ].filter(Boolean);
  return [
    createHeading('Heading3', formatItemName(card), { anchor: getItemAnchor(card) }),
    ...detailLines.map((line) => createParagraph('Details', line, { keepWithNext: true })),
    ...buildContentBlocks(context, card.typedText, card.photos),
  ];
}

function buildActivitySections(context) {
  const { item: activity } = context;
  const [firstEventBlocks = [], ...otherSections] = activity.events.map((event) =>
    buildEventBlocks(context, event),
  );
  const heading = `${formatItemName(activity)}: ${activity.title}`;
  return [
    [
      createHeading('Heading3', heading, { anchor: getItemAnchor(activity) }),
      createParagraph('BodyText', activity.description, {
        keepWithNext: activity.events.length > 0,
      }),
      ...firstEventBlocks,
    ],
    ...otherSections,
  ];
}

function buildEventBlocks(context, event) {
  const photos = context.item.photos.filter((photo) => photo.eventId === event.id);
  const contentBlocks = buildContentBlocks(context, event.typedText, photos);
  const details = formatTimeAndLocation(event.at, event.location);
  const runs = [
    { text: event.label, style: 'EventLabel' },
    ...(details ? [{ text: ` · ${details}` }] : []),
  ];
  if (contentBlocks[0]?.type === 'paragraph') {
    contentBlocks[0].spaceBeforePt = 0;
  }
  return [
    createParagraph('Event', runs, { keepWithNext: contentBlocks.length > 0 }),
    ...contentBlocks,
  ];
}

/** Returns the paragraphs of `typedText`, then the rows of `photos`. */
function buildContentBlocks(context, typedText, photos) {
  const paragraphs = buildTextParagraphs(typedText, (line) =>
    createParagraph('BodyText', buildLinkedRuns(context, line)),
  );
  // Short text stays on the same page as the first row of photos that it describes.
  const keepWithNext = photos.length > 0 && isShortText(paragraphs);
  return [
    ...paragraphs.map((paragraph) => ({ ...paragraph, keepWithNext })),
    ...buildPhotoRows(photos, context.item, context.photoLayout),
  ];
}

function buildLinkedRuns({ item, mentionedReferences }, line) {
  return resolveReferences(line, item.photos).map(({ text, reference }) => {
    if (!reference) {
      return { text };
    }
    if (mentionedReferences.has(reference)) {
      return createPhotoLink(reference);
    }
    mentionedReferences.add(reference);
    return { ...createPhotoLink(reference), anchor: getMentionAnchor(reference) };
  });
}

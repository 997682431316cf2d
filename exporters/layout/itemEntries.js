import { getReferencedShortIds } from '../../models/photos/photoReferences';
import { groupByKey } from '../../utils/groupByKey';
import { resolveReferences } from '../resolveReferences';
import {
  createParagraph,
  createPhotoLink,
  getItemAnchor,
  getMentionAnchor,
  setSpaceBefore,
} from './blocks';
import { buildTextParagraphs, splitIntoLines } from './buildTextParagraphs';
import { formatItemName, formatLocation, formatTime, joinDetails } from './formatFields';
import { getSpanTexts } from './photoCaptions';
import { splitTitle } from './splitTitle';

/**
 * Returns what every layout prints for a card (one entry) or an activity (one, then one for each
 * event). An entry is `{ heading, paragraphs, photos }`. `detailSeparator` stands between a card's
 * time and its position.
 *
 * Each photo also has `spanText`, the text that references it; `textAnchor`, where its ID links to;
 * and `owner`, the `{ text, time, location }` of its card or event.
 */
export function buildItemEntries(item, { detailSeparator } = {}) {
  const { resolveText, buildLinkedRuns, getTextAnchor } = createReferenceLinker(item);
  const entries =
    item.itemType === 'card'
      ? [buildCardEntry(item, buildLinkedRuns, detailSeparator)]
      : buildActivityEntries(item, buildLinkedRuns);
  const spanTexts = getSpanTexts(item, resolveText);
  return entries.map(({ heading, paragraphs, photos, owner }) => ({
    // A chain of headings with nothing under them could not be broken across pages.
    heading: { ...heading, keepWithNext: paragraphs.length + photos.length > 0 },
    paragraphs,
    photos: photos.map((photo) => ({
      ...photo,
      owner,
      spanText: spanTexts.get(photo.shortId),
      textAnchor: getTextAnchor(photo),
    })),
  }));
}

/** Returns one paragraph that shows each of `tags` as a label, or no paragraph. */
export function buildTagLabels(tags) {
  const runs = tags.flatMap((tag) => [{ text: '  ' }, { text: tag, style: 'Tag' }]).slice(1);
  return tags.length > 0 ? [createParagraph('Tags', runs)] : [];
}

/** Links the references in the texts of `item`. Only a photo's first reference gets an anchor. */
function createReferenceLinker(item) {
  const photosByShortId = new Map(item.photos.map((photo) => [photo.shortId, photo]));
  const mentionedReferences = new Set();

  // An activity can have thousands of photos, so each text is resolved against its own only.
  function resolveText(typedText) {
    const photos = getReferencedShortIds(typedText).flatMap((id) => photosByShortId.get(id) ?? []);
    return resolveReferences(typedText, photos);
  }

  function linkSegment({ text, reference }) {
    if (!reference) {
      return { text };
    }
    if (mentionedReferences.has(reference)) {
      return createPhotoLink(reference);
    }
    mentionedReferences.add(reference);
    return { ...createPhotoLink(reference), anchor: getMentionAnchor(reference) };
  }

  return {
    resolveText,
    buildLinkedRuns: (typedText) => resolveText(typedText).map(linkSegment),
    getTextAnchor: ({ reference }) =>
      mentionedReferences.has(reference) ? getMentionAnchor(reference) : getItemAnchor(item),
  };
}

function buildCardEntry(card, buildLinkedRuns, detailSeparator) {
  const { text, createdAt: time, location } = card;
  const { title, bodyLines } = splitTitle(splitIntoLines(card.typedText));
  const details = joinDetails([formatTime(time), formatLocation(location)], detailSeparator);
  return {
    heading: buildItemHeading(card, title && buildLinkedRuns(title)),
    paragraphs: [
      ...buildBodyParagraphs(bodyLines, buildLinkedRuns),
      ...buildTagLabels(card.tags),
      ...(details ? [createParagraph('Details', details)] : []),
    ],
    photos: card.photos,
    owner: { text, time, location },
  };
}

function buildActivityEntries(activity, buildLinkedRuns) {
  const { title, description, events } = activity;
  const photosByEventId = groupByKey(activity.photos, (photo) => photo.eventId);
  return [
    {
      heading: buildItemHeading(activity, [{ text: title }]),
      paragraphs: [createParagraph('BodyText', description, { keepWithNext: events.length > 0 })],
      photos: [],
    },
    ...events.map((event) =>
      buildEventEntry(event, photosByEventId.get(event.id) ?? [], buildLinkedRuns),
    ),
  ];
}

function buildEventEntry(event, photos, buildLinkedRuns) {
  const { text, at: time, location } = event;
  const paragraphs = buildBodyParagraphs(splitIntoLines(event.typedText), buildLinkedRuns);
  const details = joinDetails([formatTime(time, 'HH:mm:ss'), formatLocation(location)]);
  const runs = [
    { text: event.label, style: 'EventLabel' },
    ...(details ? [{ text: ` · ${details}` }] : []),
  ];
  return {
    heading: createParagraph('Event', runs),
    paragraphs: setSpaceBefore(paragraphs, 0),
    photos,
    owner: { text, time, location },
  };
}

/** Returns "5. Leak at sink trap", or "Card 5" if `titleRuns` is null. */
function buildItemHeading(item, titleRuns) {
  const content = titleRuns
    ? [{ text: `${item.sortOrder}. ` }, ...titleRuns]
    : formatItemName(item);
  return createParagraph('Heading3', content, { anchor: getItemAnchor(item) });
}

function buildBodyParagraphs(lines, buildLinkedRuns) {
  return buildTextParagraphs(lines, (line) => createParagraph('BodyText', buildLinkedRuns(line)));
}

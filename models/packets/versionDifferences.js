import { formatCount } from '../../utils/formatCount';
import { EVENT_LABELS, formatDuration, STATE_LABELS } from '../activities/activity';
import { formatCaptureTime } from '../captureTime';
import { listItemPhotos } from '../item';
import { formatCoordinates, formatLocationDetails } from '../location/location';
import { getNameKey } from '../names';
import { formatShortIds } from './itemNames';

const EMPTY_VALUE = 'None';
const CONTEXT_LENGTH = 15;

/**
 * Returns `{ label, values }` for each field in which `versions` differ, with one value for the user
 * for each version. `labels` are the user's words for group and subgroup.
 */
export function listDifferences(versions, labels) {
  const fieldMaps = versions.map(
    (version) => new Map(listFields(version, labels).map((field) => [field.name, field])),
  );
  const allFields = new Map(fieldMaps.flatMap((fieldsByName) => [...fieldsByName]));
  return [...allFields.values()].flatMap(({ name, label, isFreeText }) => {
    const fields = fieldMaps.map((fieldsByName) => fieldsByName.get(name));
    if (new Set(fields.map((field) => field?.comparisonKey ?? '')).size === 1) {
      return [];
    }
    const values = fields.map((field) => field?.value ?? '');
    const excerpts = isFreeText ? excerptDifference(values) : values;
    return [{ label, values: excerpts.map((value) => value || EMPTY_VALUE) }];
  });
}

/** `name` matches a field across versions, which differ in it if their `comparisonKey` does. */
function createField(label, value, overrides) {
  return { name: label, label, value, comparisonKey: value, isFreeText: false, ...overrides };
}

function createNameField(name, label, value) {
  return createField(label, value, { name, comparisonKey: getNameKey(value ?? '') });
}

function listFields(item, labels) {
  const { groupName, subgroupName } = item.card ?? item.activity;
  return [
    ...(item.card ? listCardFields(item.card) : listActivityFields(item.activity)),
    createNameField('group', labels.group, groupName),
    createNameField('subgroup', labels.subgroup, subgroupName),
    ...listPhotoFields(listItemPhotos(item)),
  ];
}

function listCardFields(card) {
  const { text, tags, createdAt, utcOffsetMinutes } = card;
  return [
    createField('Text', text, { isFreeText: true }),
    createNameField('tags', 'Tags', tags.join(', ')),
    createField('Position', describePosition(card)),
    createField('Time', formatCaptureTime(createdAt, utcOffsetMinutes, 'd MMM yyyy, HH:mm')),
  ];
}

function describePosition(card) {
  if (card.gpsSource !== 'device') {
    return card.isInheritanceExcluded ? 'Cleared' : null;
  }
  return [formatCoordinates(card), formatLocationDetails(card)].filter(Boolean).join(' · ');
}

function listActivityFields({ title, state, accumulatedSec, events }) {
  const duration = state === 'running' || state === 'idle' ? null : formatDuration(accumulatedSec);
  return [
    createField('Title', title),
    createField('Timer', [STATE_LABELS[state], duration].filter(Boolean).join(' after ')),
    createField('Events', events.map(describeEvent).join(', ')),
    ...events.map(createNoteField),
  ];
}

function describeEvent({ type, at, utcOffsetMinutes }) {
  return `${EVENT_LABELS[type]} ${formatCaptureTime(at, utcOffsetMinutes, 'HH:mm')}`;
}

function createNoteField(event) {
  const label = `Note (${describeEvent(event)})`;
  return createField(label, event.note, { name: `${event.type} ${event.at}`, isFreeText: true });
}

function listPhotoFields(photos) {
  const comparisonKey = photos
    .map(({ shortId, takenAt, entry }) => [shortId, takenAt, entry?.byteCount])
    .join();
  return [
    createField('Photos', formatShortIds(photos), { comparisonKey }),
    ...photos.flatMap(({ shortId, caption, markup }) => [
      createField(`Caption of P${shortId}`, caption),
      createField(
        `Markup of P${shortId}`,
        markup.length > 0 ? formatCount(markup.length, 'shape') : null,
        {
          comparisonKey: markup.map(({ type, x1, y1, x2, y2 }) => [type, x1, y1, x2, y2]).join(),
        },
      ),
    ]),
  ];
}

/** Removes the start and the end that all `texts` share, except for some context. */
function excerptDifference(texts) {
  // Slicing by code point cannot split a surrogate pair.
  const sequences = texts.map((text) => Array.from(text));
  const prefix = getCommonPrefix(sequences);
  const reversedSuffix = getCommonPrefix(
    sequences.map((characters) => characters.slice(prefix.length).reverse()),
  );
  const startCount = getOmittedCount(prefix);
  const endCount = getOmittedCount(reversedSuffix);
  return sequences.map((characters) => {
    const excerpt = characters.slice(startCount, characters.length - endCount).join('');
    return `${startCount > 0 ? '…' : ''}${excerpt}${endCount > 0 ? '…' : ''}`;
  });
}

/** Returns how many of `commonCharacters` to omit: none of a few, and if possible whole words. */
function getOmittedCount(commonCharacters) {
  const maxCount = commonCharacters.length - CONTEXT_LENGTH;
  if (maxCount <= CONTEXT_LENGTH) {
    return 0;
  }
  const wordStartIndex = commonCharacters.lastIndexOf(' ', maxCount) + 1;
  return maxCount - wordStartIndex < CONTEXT_LENGTH ? wordStartIndex : maxCount;
}

function getCommonPrefix([first, ...others]) {
  const mismatchIndex = first.findIndex((value, index) =>
    others.some((other) => other[index] !== value),
  );
  return mismatchIndex === -1 ? first : first.slice(0, mismatchIndex);
}

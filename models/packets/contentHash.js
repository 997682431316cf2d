import { v5 as createNameBasedUuid } from 'uuid';
import { getNameKey } from '../names';
import { OPTIONAL_FIELD_DEFAULTS } from './dataFormat';

// version_records stores content hashes, so neither this value nor the hashed fields may change.
const HASH_NAMESPACE = '3f6c1d0e-7a52-4b89-9c34-e1b8a5d27f60';

// Neither is an edit by the user, and a phone with release 1.0.0 drops both from what it sends back.
const UNHASHED_OPTIONAL_FIELDS = ['originId', 'utcOffsetMinutes'];

/**
 * Returns a hash that is equal for two items with the same content. Content excludes ids,
 * `deviceId`, `updatedAt`, file paths, inherited coordinates and the letter case of group names.
 * A photo's `entry.byteCount` represents its bytes, because hashing those is too slow on a phone.
 */
export function getContentHash({ card, activity }) {
  const content = card ? getCardContent(card) : getActivityContent(activity);
  // Given a string, uuid encodes it in a JavaScript loop.
  const bytes = new TextEncoder().encode(JSON.stringify(content));
  // A version 5 UUID is a SHA-1 digest, and Hermes has no crypto API.
  return createNameBasedUuid(bytes, HASH_NAMESPACE);
}

/** Like getContentHash, but it also ignores what an import changes without an edit by the user. */
export function getVersionHash({ card, activity }) {
  return getContentHash(
    card
      ? { card: { ...foldGroupNames(card), tags: [...new Set(card.tags.map(getNameKey))] } }
      : { activity: { ...foldGroupNames(activity), lastStartedAt: getRecordedStart(activity) } },
  );
}

/** A phone stores imported names and tags in the spelling that it already has. */
function foldGroupNames(entity) {
  const foldName = (name) => name && getNameKey(name);
  return {
    ...entity,
    groupName: foldName(entity.groupName),
    subgroupName: foldName(entity.subgroupName),
  };
}

/** An import converts `lastStartedAt` to the local clock, but not the time of its event. */
function getRecordedStart({ lastStartedAt, events }) {
  return lastStartedAt && (events.at(-1)?.at ?? lastStartedAt);
}

function getCardContent(card) {
  const { lat, lon, accuracyM, altitudeM, altitudeDatum } = card;
  return [
    card.text,
    getGroupKeys(card),
    card.tags,
    card.gpsSource === 'device' ? [lat, lon, accuracyM, altitudeM, altitudeDatum] : null,
    card.createdAt,
    card.utcOffsetMinutes,
    card.photos.map(getPhotoContent),
    ...getOptionalContent('card', card),
  ];
}

function getActivityContent(activity) {
  return [
    activity.title,
    getGroupKeys(activity),
    activity.kind,
    activity.durationSec,
    activity.state,
    activity.accumulatedSec,
    activity.lastStartedAt,
    activity.createdAt,
    activity.events.map(getEventContent),
    ...getOptionalContent('activity', activity),
  ];
}

function getEventContent(event) {
  const { type, at, utcOffsetMinutes, note, lat, lon } = event;
  const photos = event.photos.map(getPhotoContent);
  return [
    type,
    at,
    utcOffsetMinutes,
    note,
    lat,
    lon,
    photos,
    ...getOptionalContent('event', event),
  ];
}

function getPhotoContent(photo) {
  const { shortId, entry, width, height, takenAt, lat, lon } = photo;
  const optionalContent = getOptionalContent('photo', photo);
  return [shortId, entry?.byteCount, width, height, takenAt, lat, lon, ...optionalContent];
}

/** An optional field counts only if it differs from its default, so stored hashes stay valid. */
function getOptionalContent(entityType, entity) {
  const defaults = OPTIONAL_FIELD_DEFAULTS[entityType];
  return Object.keys(defaults)
    .filter((field) => !UNHASHED_OPTIONAL_FIELDS.includes(field))
    .filter((field) => JSON.stringify(entity[field]) !== JSON.stringify(defaults[field]))
    .map((field) => [field, entity[field]]);
}

/** The name keys of release 1.0.0. It does not call getNameKey, whose result can change. */
function getGroupKeys({ groupName, subgroupName }) {
  return [groupName, subgroupName].map(
    (name) => name && name.toUpperCase().toLowerCase().normalize('NFC'),
  );
}

import { formatCaptureTime } from '../models/captureTime';
import { formatUtcOffset } from './formatUtcOffset';

export const CARDS_ONLY_NOTICE = 'Geo-exports hold cards only.';

// The card attributes of the KMZ and the GIS bundle. A field's `name` has at most 10 characters,
// the limit of a shapefile. `getValue` takes a card item, and returns null for an unknown value.

export function defineTextField(name, heading, description, getValue) {
  return { name, type: 'text', heading, description, getValue };
}

export function defineNumberField(name, heading, description, getValue) {
  return { name, type: 'number', heading, description, getValue };
}

/** Geo-exports hold cards only. */
export function listCardItems(document) {
  return document.items.filter((item) => item.itemType === 'card');
}

export function listLocatedCards(document) {
  return listCardItems(document).filter((card) => card.location);
}

/** Returns why a geo-export omits the document item `item`, or null. */
export function getGeoOmissionReason(item) {
  return item.itemType === 'card' ? null : 'cards only';
}

export function getSiteFields({ group, subgroup }) {
  return [
    defineTextField('group', group, `${group} name`, (card) => card.groupName),
    defineTextField('subgroup', subgroup, `${subgroup} name`, (card) => card.subgroupName),
    defineTextField('siteId', `${subgroup} ID`, `${subgroup} UUID`, (card) => card.subgroupId),
  ];
}

export function getCardFields(labels) {
  return [...CONTENT_FIELDS, ...getSiteFields(labels), ...TIME_FIELDS];
}

/** Returns the fields of a card that has a location. */
export function getObservationFields(labels) {
  return [...getCardFields(labels), ...LOCATION_FIELDS];
}

const CONTENT_FIELDS = [
  defineTextField('cardId', 'Card ID', 'Card UUID', (card) => card.id),
  defineNumberField('card_no', 'Card number', 'Position in the report', (card) => card.sortOrder),
  defineTextField('text', 'Text', 'Card text, with photo IDs such as C4-P3', (card) => card.text),
  defineTextField('tags', 'Tags', 'Tags, separated by |', (card) => card.tags.join('|')),
  defineTextField('photos', 'Photos', 'Photo IDs, separated by |', (card) =>
    card.photos.map((photo) => photo.reference).join('|'),
  ),
];

const TIME_FIELDS = [
  defineTextField(
    'create_utc',
    'Created (UTC)',
    'Capture time in UTC, ISO 8601; empty if timestamps are omitted',
    (card) => card.createdAt?.utc ?? null,
  ),
  defineTextField(
    'create_loc',
    'Created (local)',
    'Local capture time with its UTC offset, ISO 8601; empty if timestamps are omitted',
    (card) => card.createdAt && formatWithOffset(card.createdAt),
  ),
  defineTextField(
    'update_utc',
    'Updated (UTC)',
    'Time of the last edit in UTC, ISO 8601; empty if timestamps are omitted',
    (card) => card.updatedAt?.utc ?? null,
  ),
];

const LOCATION_FIELDS = [
  defineNumberField('lat', 'Latitude', 'WGS 84 decimal degrees', (card) => card.location.lat),
  defineNumberField('lon', 'Longitude', 'WGS 84 decimal degrees', (card) => card.location.lon),
  defineNumberField(
    'accuracy_m',
    'Accuracy (m)',
    'Horizontal accuracy in meters; empty if unknown',
    (card) => card.location.accuracyM,
  ),
  defineNumberField(
    'altitude_m',
    'Altitude (m)',
    'Meters above alt_datum; empty if unknown',
    (card) => card.location.altitudeM,
  ),
  defineTextField(
    'alt_datum',
    'Altitude datum',
    'msl (mean sea level) or wgs84 (ellipsoid); empty if unknown',
    (card) => card.location.altitudeDatum,
  ),
  defineTextField(
    'gps_source',
    'GPS source',
    'device (measured) or inherited (copied from the card nearest in time)',
    (card) => card.location.gpsSource,
  ),
];

function formatWithOffset({ utc, utcOffsetMinutes }) {
  const localTime = formatCaptureTime(utc, utcOffsetMinutes, "yyyy-MM-dd'T'HH:mm:ss.SSS");
  return `${localTime}${formatUtcOffset(utcOffsetMinutes)}`;
}

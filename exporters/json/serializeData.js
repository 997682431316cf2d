import { pickLocation } from '../../models/location/location';
import {
  FORMAT_NAME,
  OPTIONAL_FIELD_DEFAULTS,
  SCHEMA_VERSION,
} from '../../models/packets/dataFormat';
import { pickFields } from '../../utils/pickFields';

// Writes the format that models/packets/dataSchema.js defines. Every function takes the same
// `context`: `{ exportedAt, labels, getPhotoFields }`. `getPhotoFields(photo)` returns the fields that
// depend on the kind of export: `file`, and in a report also `reference`.

export function serializeData({ cards, activities, reportContents }, context) {
  return {
    ...serializeHeader(context),
    cards: cards.map((card) => serializeCard(card, context)),
    activities: activities.map((activity) => serializeActivity(activity, context)),
    reports: reportContents.map(serializeReport),
  };
}

export function serializeHeader({ exportedAt, labels }) {
  return {
    format: FORMAT_NAME,
    schemaVersion: SCHEMA_VERSION,
    exportedAt,
    labels: pickFields(labels, ['group', 'subgroup']),
  };
}

export function serializeCard(card, context) {
  return {
    ...pickFields(card, ['id', 'text']),
    ...serializeGroupNames(card),
    tags: card.tags,
    ...pickLocation(card),
    ...pickFields(card, ['createdAt', 'updatedAt', 'utcOffsetMinutes']),
    ...pickFields(card, ['deviceId', 'originDeviceId', 'nextShortId']),
    ...pickOptionalFields('card', card),
    photos: card.photos.map((photo) => serializePhoto(photo, context)),
  };
}

export function serializeActivity(activity, context) {
  return {
    ...pickFields(activity, ['id', 'title', 'kind', 'durationSec']),
    ...pickFields(activity, ['state', 'accumulatedSec', 'lastStartedAt']),
    ...serializeGroupNames(activity),
    ...pickFields(activity, ['createdAt', 'nextShortId']),
    ...pickOptionalFields('activity', activity),
    events: activity.events.map((event) => serializeEvent(event, context)),
  };
}

export function serializeReport({ report, summary, items }) {
  return {
    ...pickFields(report, ['id', 'title', 'createdAt']),
    ...pickFields(report, [
      'includeTimestamps',
      'includeSummary',
      'aiOverview',
      'kmz',
      'gisBundle',
      'includeCardList',
      'includeCoordinates',
    ]),
    ...pickFields(report, ['layout', 'paperSize', 'photosPerRow', 'photoSize']),
    preparedBy: report.preparedBy || null,
    preparedFor: report.preparedFor || null,
    jobReference: report.jobReference || null,
    summary: summary && pickFields(summary, ['style', 'text', 'generatedAt']),
    items: items.map((item) => pickFields(item, ['itemType', 'itemId', 'sortOrder'])),
  };
}

function serializeEvent(event, context) {
  return {
    ...pickFields(event, ['id', 'type', 'at', 'utcOffsetMinutes', 'note', 'lat', 'lon']),
    ...pickOptionalFields('event', event),
    photos: event.photos.map((photo) => serializePhoto(photo, context)),
  };
}

function serializePhoto(photo, context) {
  return {
    ...pickFields(photo, ['id', 'shortId']),
    ...context.getPhotoFields(photo),
    ...pickFields(photo, ['width', 'height', 'takenAt', 'lat', 'lon']),
    ...pickOptionalFields('photo', photo),
  };
}

function serializeGroupNames({ groupName, subgroupName }) {
  return { group: groupName, subgroup: subgroupName };
}

function pickOptionalFields(entityType, entity) {
  return pickFields(entity, Object.keys(OPTIONAL_FIELD_DEFAULTS[entityType]));
}

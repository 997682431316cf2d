import { getElapsedSeconds } from '../../models/activities/activity';
import { pickLocation } from '../../models/location/location';
import { FORMAT_NAME, SCHEMA_VERSION } from '../../models/packets/dataFormat';

// Writes the format that models/packets/dataSchema.js defines. Every function takes the same `context`:
// `{ now, labels, includeTimestamps, getPhotoFields }`. `getPhotoFields(photo)` returns the fields
// that depend on the kind of export: `file`, and in a report also `reference`.

export function serializeData({ cards, activities, reportContents }, context) {
  return {
    ...serializeHeader(context),
    cards: cards.map((card) => serializeCard(card, context)),
    activities: activities.map((activity) => serializeActivity(activity, context)),
    reports: reportContents.map((content) => serializeReport(content, context)),
  };
}

export function serializeHeader(context) {
  return {
    format: FORMAT_NAME,
    schemaVersion: SCHEMA_VERSION,
    exportedAt: serializeTime(context.now.toISOString(), context),
    labels: { group: context.labels.group, subgroup: context.labels.subgroup },
  };
}

export function serializeCard(card, context) {
  return {
    id: card.id,
    text: card.text,
    group: card.groupName,
    subgroup: card.subgroupName,
    tags: card.tags,
    ...pickLocation(card),
    createdAt: serializeTime(card.createdAt, context),
    updatedAt: serializeTime(card.updatedAt, context),
    utcOffsetMinutes: serializeTime(card.utcOffsetMinutes, context),
    deviceId: card.deviceId,
    originDeviceId: card.originDeviceId,
    nextShortId: card.nextShortId,
    photos: card.photos.map((photo) => serializePhoto(photo, context)),
  };
}

export function serializeActivity(activity, context) {
  return {
    id: activity.id,
    title: activity.title,
    kind: activity.kind,
    durationSec: activity.durationSec,
    state: activity.state,
    // Without lastStartedAt, a reader could not add the running interval itself.
    accumulatedSec: context.includeTimestamps
      ? activity.accumulatedSec
      : getElapsedSeconds(activity, context.now),
    lastStartedAt: serializeTime(activity.lastStartedAt, context),
    group: activity.groupName,
    subgroup: activity.subgroupName,
    createdAt: serializeTime(activity.createdAt, context),
    nextShortId: activity.nextShortId,
    events: activity.events.map((event) => serializeEvent(event, context)),
  };
}

export function serializeReport({ report, summary, items }, context) {
  return {
    id: report.id,
    title: report.title,
    createdAt: serializeTime(report.createdAt, context),
    includeTimestamps: report.includeTimestamps,
    includeSummary: report.includeSummary,
    aiOverview: report.aiOverview,
    kmz: report.kmz,
    gisBundle: report.gisBundle,
    preparedBy: report.preparedBy || null,
    preparedFor: report.preparedFor || null,
    summary: summary && {
      style: summary.style,
      text: summary.text,
      generatedAt: serializeTime(summary.generatedAt, context),
    },
    items: items.map(({ itemType, itemId, sortOrder }) => ({ itemType, itemId, sortOrder })),
  };
}

function serializeEvent(event, context) {
  return {
    id: event.id,
    type: event.type,
    at: serializeTime(event.at, context),
    utcOffsetMinutes: serializeTime(event.utcOffsetMinutes, context),
    note: event.note,
    lat: event.lat,
    lon: event.lon,
    photos: event.photos.map((photo) => serializePhoto(photo, context)),
  };
}

function serializePhoto(photo, context) {
  return {
    id: photo.id,
    shortId: photo.shortId,
    ...context.getPhotoFields(photo),
    width: photo.width,
    height: photo.height,
    takenAt: serializeTime(photo.takenAt, context),
    lat: photo.lat,
    lon: photo.lon,
  };
}

function serializeTime(value, { includeTimestamps }) {
  return includeTimestamps ? value : null;
}

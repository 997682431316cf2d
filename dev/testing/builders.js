// Each builder returns a valid entity, as the repositories read it, with `overrides` applied.
import { randomUUID } from 'node:crypto';
import { formatCaptureTime } from '../../models/captureTime';
import { NO_LOCATION } from '../../models/location/location';
import { OPTIONAL_FIELD_DEFAULTS } from '../../models/packets/dataFormat';

const DEVICE_ID = '0e9c1a34-58d2-4b6f-8c11-7a2e5d9f4b03';
const CREATED_AT = '2027-03-01T16:05:00.000Z';
const UTC_OFFSET_MINUTES = -360;

/** The location fields of a card with its own GPS fix. */
export const DEVICE_LOCATION = {
  lat: 43.0735,
  lon: -89.3838,
  accuracyM: 4.5,
  altitudeM: 271.2,
  altitudeDatum: 'msl',
  gpsSource: 'device',
};

const NO_GROUP = { groupId: null, groupName: null, subgroupId: null, subgroupName: null };

export function buildPhoto(overrides = {}) {
  return {
    id: randomUUID(),
    shortId: 1,
    status: 'ready',
    width: 320,
    height: 240,
    takenAt: CREATED_AT,
    lat: null,
    lon: null,
    ...OPTIONAL_FIELD_DEFAULTS.photo,
    ...overrides,
  };
}

/** Returns `photoCount` photos with shortIds from 1. */
export function buildPhotos(photoCount, overrides = {}) {
  return Array.from({ length: photoCount }, (_, index) =>
    buildPhoto({ shortId: index + 1, ...overrides }),
  );
}

export function buildCard(overrides = {}) {
  const { createdAt = CREATED_AT, utcOffsetMinutes = UTC_OFFSET_MINUTES, photos = [] } = overrides;
  return {
    id: randomUUID(),
    text: 'Seal leaks at the flange.',
    ...NO_GROUP,
    tags: [],
    ...NO_LOCATION,
    isLocationOff: false,
    ...OPTIONAL_FIELD_DEFAULTS.card,
    enteredAt: null,
    siteConfirmedAt: null,
    createdAt,
    updatedAt: createdAt,
    utcOffsetMinutes,
    localDate: formatCaptureTime(createdAt, utcOffsetMinutes, 'yyyy-MM-dd'),
    deviceId: DEVICE_ID,
    originDeviceId: DEVICE_ID,
    nextShortId: getNextShortId(photos),
    photos,
    ...overrides,
  };
}

export function buildEvent(overrides = {}) {
  const { at = CREATED_AT, utcOffsetMinutes = UTC_OFFSET_MINUTES } = overrides;
  return {
    id: randomUUID(),
    activityId: null,
    type: 'start',
    at,
    utcOffsetMinutes,
    localDate: formatCaptureTime(at, utcOffsetMinutes, 'yyyy-MM-dd'),
    note: null,
    lat: null,
    lon: null,
    photos: [],
    ...overrides,
  };
}

/** The default is a stopwatch that ran for 42 minutes and was stopped. */
export function buildActivity(overrides = {}) {
  const {
    id = randomUUID(),
    events = [buildEvent(), buildEvent({ type: 'stop', at: '2027-03-01T16:47:00.000Z' })],
  } = overrides;
  return {
    id,
    title: 'Pump test',
    kind: 'stopwatch',
    durationSec: null,
    state: 'stopped',
    accumulatedSec: 42 * 60,
    lastStartedAt: null,
    ...OPTIONAL_FIELD_DEFAULTS.activity,
    ...NO_GROUP,
    createdAt: CREATED_AT,
    nextShortId: getNextShortId(events.flatMap((event) => event.photos)),
    ...overrides,
    events: events.map((event) => ({ ...event, activityId: id })),
  };
}

function buildReport(overrides = {}) {
  return {
    id: randomUUID(),
    title: 'Pump house inspection',
    createdAt: CREATED_AT,
    includeTimestamps: true,
    includeSummary: true,
    aiOverview: false,
    kmz: false,
    gisBundle: false,
    preparedBy: '',
    preparedFor: '',
    paperSize: 'a4',
    photosPerRow: 2,
    photoSize: 'standard',
    layout: 'detailed',
    jobReference: '',
    includeCardList: false,
    includeCoordinates: true,
    isTitleProposed: false,
    isPristine: false,
    ...overrides,
  };
}

/**
 * Returns the shape of getReportContent. `entities` are cards and activities in report order, and
 * `report` and `summary` are overrides.
 */
export function buildReportContent({ entities = [buildCard()], report, summary = null } = {}) {
  return {
    report: buildReport(report),
    summary: summary && { style: 'narrative', generatedAt: CREATED_AT, ...summary },
    items: entities.map((entity, index) => {
      const itemType = entity.events ? 'activity' : 'card';
      return { itemType, itemId: entity.id, sortOrder: index + 1, [itemType]: entity };
    }),
  };
}

function getNextShortId(photos) {
  return Math.max(0, ...photos.map((photo) => photo.shortId)) + 1;
}

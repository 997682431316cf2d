import { z } from 'zod';
import { sanitizeText } from '../../utils/sanitizeText';
import { MAX_TEXT_LENGTH } from '../cards/card';
import { MAX_TAG_COUNT, MAX_TAG_LENGTH } from '../cards/tags';
import { MAX_NAME_LENGTH, MAX_TITLE_LENGTH, normalizeSpaces } from '../names';
import { MAX_CAPTION_LENGTH, MAX_PHOTO_COUNT, MAX_SHAPE_COUNT } from '../photos/photo';
import { FORMAT_NAME, OPTIONAL_FIELD_DEFAULTS, SCHEMA_VERSION } from './dataFormat';

const MAX_UTC_OFFSET_MINUTES = 18 * 60;
const MAX_SHORT_ID = 999_999;
const MAX_DEVICE_ID_LENGTH = 100;
const MAX_JPEG_EDGE_PX = 65_535;

const id = z.guid().toLowerCase().meta({ id: 'id' });
const text = z.string().overwrite(sanitizeText).max(MAX_TEXT_LENGTH);
const deviceId = createLineSchema(MAX_DEVICE_ID_LENGTH);
const title = createLineSchema(MAX_TITLE_LENGTH);
const tag = createLineSchema(MAX_TAG_LENGTH).regex(/^[^|]*$/, 'Must not contain "|"');
const shortId = z.int().min(1).max(MAX_SHORT_ID);
const nextShortId = z
  .int()
  .min(1)
  .max(MAX_SHORT_ID + 1);
const edgePx = z.int().min(1).max(MAX_JPEG_EDGE_PX);
const utcOffsetMinutes = z.int().min(-MAX_UTC_OFFSET_MINUTES).max(MAX_UTC_OFFSET_MINUTES);

const coordinateFields = {
  lat: z.number().min(-90).max(90).nullable(),
  lon: z.number().min(-180).max(180).nullable(),
};

const fraction = z.number().min(0).max(1);
const shape = z.object({
  type: z.enum(['arrow', 'ellipse']),
  x1: fraction,
  y1: fraction,
  x2: fraction,
  y2: fraction,
});
const caption = z
  .string()
  .overwrite(normalizeSpaces)
  .max(MAX_CAPTION_LENGTH)
  .nullable()
  .overwrite((value) => value || null);

const groupFields = {
  group: createLineSchema(MAX_NAME_LENGTH).nullable(),
  subgroup: createLineSchema(MAX_NAME_LENGTH).nullable(),
};

/** Accepts any ISO 8601 offset, and outputs UTC, which is what the database sorts by. */
const timestamp = z
  .string()
  .overwrite(normalizeTimestamp)
  .check(z.iso.datetime({ offset: true, abort: true }))
  .overwrite((value) => new Date(value).toISOString())
  // SQLite derives the local date, and supports only four-digit years.
  .refine((value) => value >= '0001' && value < '9999', 'Must be in the years 1 to 9998')
  .meta({ id: 'timestamp' });

/** Rewrites a space before the time as `T`, and `+01` or `+0100` as `+01:00`, which zod requires. */
function normalizeTimestamp(value) {
  return value
    .replace(' ', 'T')
    .replace(
      /(T[\d:.]+[+-]\d{2})(\d{2})?$/,
      (match, prefix, minutes = '00') => `${prefix}:${minutes}`,
    );
}

function createLineSchema(maxLength) {
  return z.string().overwrite(normalizeSpaces).min(1).max(maxLength);
}

/** Gives each of the `schemas` of the optional fields of `entityType` its default. */
function applyDefaults(entityType, schemas) {
  const defaults = Object.entries(OPTIONAL_FIELD_DEFAULTS[entityType]);
  return Object.fromEntries(
    defaults.map(([field, value]) => [field, schemas[field].default(value)]),
  );
}

function createDataSchema({ isPacket }) {
  const requireInPacket = (schema) => (isPacket ? schema : schema.nullable());

  const photo = z.object({
    id,
    shortId,
    reference: z.string().optional(),
    file: requireInPacket(z.string().min(1)),
    width: requireInPacket(edgePx),
    height: requireInPacket(edgePx),
    takenAt: requireInPacket(timestamp),
    ...coordinateFields,
    ...applyDefaults('photo', {
      utcOffsetMinutes: utcOffsetMinutes.nullable(),
      caption,
      markup: z.array(shape).max(MAX_SHAPE_COUNT),
    }),
  });
  const photos = z.array(photo).max(MAX_PHOTO_COUNT);

  const card = z.object({
    id,
    text,
    ...groupFields,
    tags: z.array(tag).max(MAX_TAG_COUNT),
    ...coordinateFields,
    accuracyM: z.number().min(0).nullable(),
    altitudeM: z.number().nullable(),
    altitudeDatum: z.enum(['msl', 'wgs84']).nullable(),
    gpsSource: z.enum(['device', 'inherited', 'none']),
    createdAt: requireInPacket(timestamp),
    updatedAt: requireInPacket(timestamp),
    utcOffsetMinutes: requireInPacket(utcOffsetMinutes),
    deviceId,
    originDeviceId: deviceId,
    nextShortId,
    ...applyDefaults('card', { isInheritanceExcluded: z.boolean(), originId: id.nullable() }),
    photos,
  });

  const event = z.object({
    id,
    type: z.enum(['start', 'pause', 'resume', 'stop', 'expire']),
    at: requireInPacket(timestamp),
    utcOffsetMinutes: requireInPacket(utcOffsetMinutes),
    note: text.nullable(),
    ...coordinateFields,
    photos,
  });

  const activity = z.object({
    id,
    title,
    kind: z.enum(['stopwatch', 'countdown']),
    durationSec: z.int32().min(1).nullable(),
    state: z.enum(['idle', 'running', 'paused', 'stopped', 'expired']),
    accumulatedSec: z.int32().min(0),
    lastStartedAt: timestamp.nullable(),
    ...groupFields,
    createdAt: requireInPacket(timestamp),
    nextShortId,
    ...applyDefaults('activity', { originId: id.nullable() }),
    events: z.array(event),
  });

  const summary = z.object({
    style: z.enum(['narrative', 'bullets']),
    text: z.string(),
    generatedAt: timestamp.nullable(),
  });

  const report = z.object({
    id,
    title,
    createdAt: timestamp.nullable(),
    includeTimestamps: z.boolean(),
    includeSummary: z.boolean(),
    aiOverview: z.boolean(),
    kmz: z.boolean(),
    gisBundle: z.boolean(),
    preparedBy: z.string().nullable(),
    preparedFor: z.string().nullable(),
    summary: summary.nullable(),
    items: z.array(
      z.object({ itemType: z.enum(['card', 'activity']), itemId: id, sortOrder: z.int().min(1) }),
    ),
  });

  return z.object({
    format: z.literal(FORMAT_NAME),
    schemaVersion: z.literal(SCHEMA_VERSION),
    exportedAt: requireInPacket(timestamp),
    labels: z.object({ group: z.string(), subgroup: z.string() }),
    cards: z.array(card),
    activities: z.array(activity),
    reports: z.array(report),
  });
}

/** The JSON of a report export and of Export all data. */
export const exportSchema = createDataSchema({ isPacket: false });

/** `packet.json`, which also requires its timestamps and photo files. */
export const packetSchema = createDataSchema({ isPacket: true });

import { z } from 'zod';
import { BACKUP_FIELDS } from '../backups/backupFields';
import { MAX_TAG_COUNT, MAX_TAG_LENGTH } from '../cards/tags';
import {
  createArraySchema,
  createLineSchema,
  edgePx,
  gpsSource,
  id,
  layout,
  name,
  text,
  timestamp,
} from '../fieldSchemas';
import { MAX_TITLE_LENGTH, normalizeSpaces } from '../names';
import { MAX_CAPTION_LENGTH, MAX_PHOTO_COUNT, MAX_SHAPE_COUNT } from '../photos/photo';
import { FORMAT_NAME, OPTIONAL_FIELD_DEFAULTS, SCHEMA_VERSION } from './dataFormat';

const MAX_UTC_OFFSET_MINUTES = 18 * 60;
const MAX_SHORT_ID = 999_999;
const MAX_DEVICE_ID_LENGTH = 100;

const deviceId = createLineSchema(MAX_DEVICE_ID_LENGTH);
const title = createLineSchema(MAX_TITLE_LENGTH);
const tag = createLineSchema(MAX_TAG_LENGTH).regex(/^[^|]*$/, 'Must not contain "|"');
const shortId = z.int().min(1).max(MAX_SHORT_ID);
const nextShortId = z
  .int()
  .min(1)
  .max(MAX_SHORT_ID + 1);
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
  group: name.nullable(),
  subgroup: name.nullable(),
};

/** Gives each of the `schemas` of the optional fields of `entityType` its default. */
function applyDefaults(entityType, schemas) {
  const defaults = Object.entries(OPTIONAL_FIELD_DEFAULTS[entityType]);
  return Object.fromEntries(
    defaults.map(([field, value]) => [field, schemas[field].default(value)]),
  );
}

const ancestorHashes = createArraySchema(id).default([]);
const PACKET_FIELDS = {
  root: {
    part: z
      .object({ number: z.int().min(1), count: z.int().min(1) })
      .nullable()
      .default(null),
  },
  card: { ancestorHashes },
  activity: { ancestorHashes },
};

/** `extraFields` maps an entity type to the fields that only this kind of file has. */
function createDataSchema({ requiresTimes, requiresFiles, extraFields }) {
  const buildTimeField = (schema) => (requiresTimes ? schema : schema.nullable());
  const buildFileField = (schema) => (requiresFiles ? schema : schema.nullable());

  const photo = z.object({
    id,
    shortId,
    reference: z.string().optional(),
    file: buildFileField(z.string().min(1)),
    width: buildFileField(edgePx),
    height: buildFileField(edgePx),
    takenAt: buildTimeField(timestamp),
    ...coordinateFields,
    ...applyDefaults('photo', {
      utcOffsetMinutes: utcOffsetMinutes.nullable(),
      caption,
      markup: createArraySchema(shape, MAX_SHAPE_COUNT),
    }),
    ...extraFields.photo,
  });
  const photos = createArraySchema(photo, MAX_PHOTO_COUNT);

  const card = z.object({
    id,
    text,
    ...groupFields,
    tags: createArraySchema(tag, MAX_TAG_COUNT),
    ...coordinateFields,
    accuracyM: z.number().min(0).nullable(),
    altitudeM: z.number().nullable(),
    altitudeDatum: z.enum(['msl', 'wgs84']).nullable(),
    gpsSource,
    createdAt: buildTimeField(timestamp),
    updatedAt: buildTimeField(timestamp),
    utcOffsetMinutes: buildTimeField(utcOffsetMinutes),
    deviceId,
    originDeviceId: deviceId,
    nextShortId,
    ...applyDefaults('card', { isInheritanceExcluded: z.boolean(), originId: id.nullable() }),
    ...extraFields.card,
    photos,
  });

  const event = z.object({
    id,
    type: z.enum(['start', 'pause', 'resume', 'stop', 'expire']),
    at: buildTimeField(timestamp),
    utcOffsetMinutes: buildTimeField(utcOffsetMinutes),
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
    createdAt: buildTimeField(timestamp),
    nextShortId,
    ...applyDefaults('activity', { originId: id.nullable() }),
    ...extraFields.activity,
    events: createArraySchema(event),
  });

  const summary = z.object({
    style: z.enum(['narrative', 'bullets']),
    text: z.string(),
    generatedAt: buildTimeField(timestamp),
    ...extraFields.summary,
  });

  const report = z.object({
    id,
    title,
    createdAt: buildTimeField(timestamp),
    includeTimestamps: z.boolean(),
    includeSummary: z.boolean(),
    aiOverview: z.boolean(),
    kmz: z.boolean(),
    gisBundle: z.boolean(),
    preparedBy: z.string().nullable(),
    preparedFor: z.string().nullable(),
    jobReference: z.string().nullable().default(null),
    layout: layout.default('detailed'),
    includeCardList: z.boolean().default(false),
    includeCoordinates: z.boolean().default(true),
    paperSize: z.enum(['a4', 'letter']).default('a4'),
    photosPerRow: z.int().min(1).max(3).default(2),
    photoSize: z.enum(['standard', 'small']).default('standard'),
    ...extraFields.report,
    summary: summary.nullable(),
    items: createArraySchema(
      z.object({ itemType: z.enum(['card', 'activity']), itemId: id, sortOrder: z.int().min(1) }),
    ),
  });

  return z.object({
    format: z.literal(FORMAT_NAME),
    schemaVersion: z.literal(SCHEMA_VERSION),
    exportedAt: buildTimeField(timestamp),
    labels: z.object({ group: z.string(), subgroup: z.string() }),
    cards: z.array(card),
    activities: z.array(activity),
    reports: z.array(report),
    ...extraFields.root,
  });
}

/** The JSON of a report export, of Export all data and of a backup. */
export const exportSchema = createDataSchema({ extraFields: BACKUP_FIELDS });

/** The JSON that Restore accepts, which also requires its timestamps. */
export const backupSchema = createDataSchema({ requiresTimes: true, extraFields: BACKUP_FIELDS });

/** `packet.json`, which also requires its timestamps and photo files. */
export const packetSchema = createDataSchema({
  requiresTimes: true,
  requiresFiles: true,
  extraFields: PACKET_FIELDS,
});

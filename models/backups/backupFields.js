import { z } from 'zod';
import { createArraySchema, edgePx, gpsSource, id, layout, name, timestamp } from '../fieldSchemas';

const byteCount = z.int().min(1).nullable();

const settings = z
  .object({
    autoAttachGps: z.boolean(),
    inheritRadiusM: z.int32().min(1),
    isOneCardPerPhoto: z.boolean(),
    defaultLayout: layout,
    geoExportCount: z.int32().min(0),
  })
  .partial();

const letterhead = z.object({
  companyName: z.string(),
  companyDetails: z.string(),
  logo: z
    .object({ id, file: z.string().min(1).nullable(), byteCount, width: edgePx, height: edgePx })
    .nullable(),
});

const group = z.object({
  id,
  name,
  createdAt: timestamp,
  subgroups: createArraySchema(z.object({ id, name })),
});

const versionRecord = z.object({
  itemId: id,
  contentHash: id,
  originId: id,
  source: z.enum(['sent', 'imported', 'ancestor']),
});

function makeOptional(fields) {
  return z.object(fields).partial().shape;
}

/**
 * By entity type, the keys that only Export all data and a backup have. A report export and the files
 * of release 1.0.0 lack them.
 */
export const BACKUP_FIELDS = {
  root: makeOptional({
    settings,
    letterhead,
    groups: createArraySchema(group),
    versionRecords: createArraySchema(versionRecord),
    keptVersionIds: createArraySchema(id),
  }),
  card: makeOptional({
    storedGpsSource: gpsSource,
    isLocationOff: z.boolean(),
    enteredAt: timestamp.nullable(),
    siteConfirmedAt: timestamp.nullable(),
  }),
  photo: makeOptional({ byteCount, isCameraCapture: z.boolean() }),
  report: makeOptional({
    isTitleProposed: z.boolean(),
    isPristine: z.boolean(),
    summaryDraft: z.string().nullable(),
  }),
  summary: makeOptional({ storedText: z.string(), contentHash: z.string().nullable() }),
};

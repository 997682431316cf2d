// Separate from dataSchema.js, so that code that only writes the format does not load zod.

export const FORMAT_NAME = 'field-notes-capture';
export const SCHEMA_VERSION = 1;

/**
 * The keys that release 1.0.0 did not write, each with the value that a reader gives it when it is
 * missing. The repositories, the serializer, the schema and the content hash take them from here.
 */
export const OPTIONAL_FIELD_DEFAULTS = {
  photo: { utcOffsetMinutes: null, caption: null, markup: [] },
  card: { isInheritanceExcluded: false, originId: null },
  event: {},
  activity: { originId: null },
};

// Separate from dataSchema.js, so that code that only writes the format does not load zod.

export const FORMAT_NAME = 'field-notes-capture';
export const SCHEMA_VERSION = 1;

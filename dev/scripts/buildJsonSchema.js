import { z } from 'zod';
import { SCHEMA_VERSION } from '../../models/packets/dataFormat';
import { exportSchema } from '../../models/packets/dataSchema';

/** Returns the JSON Schema that docs/export.schema.json publishes. */
export function buildJsonSchema() {
  const title = `Field Notes Capture export, version ${SCHEMA_VERSION}`;
  // The input side of the schema allows unknown keys, which readers must ignore.
  return z.toJSONSchema(exportSchema.meta({ title }), { io: 'input' });
}

import fs from 'node:fs';
import path from 'node:path';
import { buildJsonSchema } from './buildJsonSchema';

fs.writeFileSync(
  path.join(__dirname, '../../docs/export.schema.json'),
  JSON.stringify(buildJsonSchema()),
);

import publishedSchema from '../../../docs/export.schema.json';
import { buildJsonSchema } from '../buildJsonSchema';

describe('buildJsonSchema', () => {
  it('equals docs/export.schema.json, which `npm run generate:schema` updates', () => {
    expect(publishedSchema).toEqual(buildJsonSchema());
  });
});

import { z } from 'zod';
import { mapWithYields } from '../../utils/mapWithYields';
import { UserError } from '../../utils/UserError';
import { FORMAT_NAME, SCHEMA_VERSION } from './dataFormat';
import { packetSchema } from './dataSchema';
import { findActivityIssues, findCardIssues } from './packetRules';

// Cards and activities are validated one at a time, so that a large packet does not block the screen.
const envelopeSchema = packetSchema.extend({
  cards: z.array(z.unknown()),
  activities: z.array(z.unknown()),
});

/** Resolves to the validated content of packet.json, or rejects with a UserError that names the field. */
export async function parsePacketJson(bytes, signal) {
  const json = decodeJson(bytes);
  if (json?.format === FORMAT_NAME && isNewerVersion(json.schemaVersion)) {
    throw new UserError('This packet is from a newer version. Update the app to import it.');
  }
  const envelope = parseValue(envelopeSchema, json, []);
  const usedIds = new Set();

  function parseItems(field, findIssues) {
    const parseItem = (input, index) => {
      const path = [field, index];
      const value = parseValue(packetSchema.shape[field].element, input, path);
      const [issue] = findIssues({ value, path }, usedIds);
      if (issue) {
        throw createFieldError(issue.path, issue.message);
      }
      return value;
    };
    return mapWithYields(envelope[field], parseItem, signal);
  }

  return {
    ...envelope,
    cards: await parseItems('cards', findCardIssues),
    activities: await parseItems('activities', findActivityIssues),
  };
}

function parseValue(schema, input, path) {
  const result = schema.safeParse(input);
  if (!result.success) {
    const [issue] = result.error.issues;
    throw createFieldError([...path, ...issue.path], issue.message);
  }
  return result.data;
}

function createFieldError(path, message) {
  const fieldPath = z.core.toDotPath(path) || 'the start of packet.json';
  return new UserError(`This packet has an error at ${fieldPath}. ${message}.`);
}

function decodeJson(bytes) {
  try {
    // TextDecoder also removes a byte order mark.
    return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes));
  } catch (error) {
    throw new UserError('This packet is damaged: packet.json is not valid JSON in UTF-8.', {
      cause: error,
    });
  }
}

function isNewerVersion(schemaVersion) {
  return Number.isInteger(schemaVersion) && schemaVersion > SCHEMA_VERSION;
}

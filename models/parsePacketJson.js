import { z } from 'zod';
import { UserError } from '../utils/UserError';
import { FORMAT_NAME, SCHEMA_VERSION } from './dataFormat';
import { packetSchema } from './dataSchema';
import { findPacketIssues } from './packetRules';

/** Returns the validated content of packet.json, or throws a UserError that names the field. */
export function parsePacketJson(bytes) {
  const json = decodeJson(bytes);
  if (json?.format === FORMAT_NAME && isNewerVersion(json.schemaVersion)) {
    throw new UserError('This packet is from a newer version. Update the app to import it.');
  }
  const result = packetSchema.safeParse(json);
  const [issue] = result.success ? findPacketIssues(result.data) : result.error.issues;
  if (issue) {
    const fieldPath = z.core.toDotPath(issue.path) || 'the start of packet.json';
    throw new UserError(`This packet has an error at ${fieldPath}. ${issue.message}.`);
  }
  return result.data;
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

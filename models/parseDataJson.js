// Packets and backups share this parser. A `fileKind` is `{ noun, verb, fileName, limits, schema }`:
// the words for error messages, the limits of exceedsJsonLimits, and a schema of dataSchema.js.
import { z } from 'zod';
import { exceedsJsonLimits } from '../utils/exceedsJsonLimits';
import { formatCount } from '../utils/formatCount';
import { mapWithYields } from '../utils/mapWithYields';
import { UserError } from '../utils/UserError';
import { FORMAT_NAME, SCHEMA_VERSION } from './packets/dataFormat';
import { findActivityIssues, findCardIssues, findReportIssues } from './packets/packetRules';

class NewerVersionError extends UserError {
  name = 'NewerVersionError';
}

/** Resolves to the value of the JSON in `bytes`, or rejects with a UserError. */
export async function decodeJson(bytes, fileKind, signal) {
  const { noun, verb, fileName, limits } = fileKind;

  function runDecoder(decode) {
    try {
      return decode();
    } catch (error) {
      throw new UserError(`This ${noun} is damaged: ${fileName} is not valid JSON in UTF-8.`, {
        cause: error,
      });
    }
  }

  // TextDecoder also removes a byte order mark.
  const text = runDecoder(() => new TextDecoder('utf-8', { fatal: true }).decode(bytes));
  if (await exceedsJsonLimits(text, limits, signal)) {
    const values = formatCount(limits.maxValueCount, 'value');
    const lists = formatCount(limits.maxContainerCount, 'list');
    throw new UserError(
      `This ${noun} holds too much data to ${verb}. The limit is ${values} in ${lists} and records.`,
    );
  }
  return runDecoder(() => JSON.parse(text));
}

/** Resolves to the validated content of `json`, or rejects with a UserError that names the field. */
export async function validateData(json, fileKind, signal) {
  const { noun, verb, fileName, schema } = fileKind;
  if (json?.format === FORMAT_NAME && isNewerVersion(json.schemaVersion)) {
    throw new NewerVersionError(
      `This ${noun} is from a newer version. Update the app to ${verb} it.`,
    );
  }
  const usedIds = new Set();

  function createFieldError(path, message) {
    const fieldPath = z.core.toDotPath(path) || `the start of ${fileName}`;
    return new UserError(`This ${noun} has an error at ${fieldPath}. ${message}.`);
  }

  function parseValue(valueSchema, input, path) {
    const result = valueSchema.safeParse(input);
    if (!result.success) {
      const [issue] = result.error.issues;
      throw createFieldError([...path, ...issue.path], issue.message);
    }
    return result.data;
  }

  function parseElements(field, findIssues) {
    const parseElement = (input, index) => {
      const path = [field, index];
      const value = parseValue(schema.shape[field].element, input, path);
      const [issue] = findIssues({ value, path }, usedIds);
      if (issue) {
        throw createFieldError(issue.path, issue.message);
      }
      return value;
    };
    return mapWithYields(json[field], parseElement, signal);
  }

  // These arrays are validated one element at a time, so that a large file does not block the screen.
  const anyArray = z.array(z.unknown());
  const envelopeSchema = schema.extend({
    cards: anyArray,
    activities: anyArray,
    reports: anyArray,
  });
  return {
    ...parseValue(envelopeSchema, json, []),
    cards: await parseElements('cards', findCardIssues),
    activities: await parseElements('activities', findActivityIssues),
    reports: await parseElements('reports', findReportIssues),
  };
}

function isNewerVersion(schemaVersion) {
  return Number.isInteger(schemaVersion) && schemaVersion > SCHEMA_VERSION;
}

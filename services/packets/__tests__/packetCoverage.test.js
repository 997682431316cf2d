// These tests fail for a new column or schema key until it is carried and hashed, or listed here.
import { isDeepStrictEqual } from 'node:util';
import { createTestRuntime } from '../../../dev/testing/createTestRuntime';
import {
  buildCompleteEntities,
  ENTITY_TYPES,
  getFirstEntity,
  getSchemaProperties,
} from '../../../dev/testing/packetFields';
import {
  buildPacketJson,
  exportEntityPacket,
  transferEntities,
} from '../../../dev/testing/packets';
import { readZipEntries } from '../../../dev/testing/readZipEntries';
import { storeActivity, storeCard } from '../../../dev/testing/storeEntities';
import { deserializeActivity, deserializeCard } from '../../../exporters/json/deserializeData';
import { getVersionHash } from '../../../models/packets/contentHash';

const TABLES = { card: 'cards', photo: 'photos', activity: 'activities', event: 'activity_events' };

// The nesting and order of the JSON carry these columns.
const STRUCTURAL_COLUMNS = ['cardId', 'eventId', 'activityId', 'eventIndex'];

// Each phone has its own ids for groups. A packet carries their names.
const GROUP_COLUMNS = ['groupId', 'subgroupId'];

const EXCLUDED_COLUMNS = {
  card: [...GROUP_COLUMNS, 'deviceId', 'isLocationOff', 'enteredAt', 'siteConfirmedAt'],
  photo: ['draftCardId', 'status', 'hasSourceFile', 'isCameraCapture', 'hasOutdatedRenditions'],
  activity: GROUP_COLUMNS,
  event: ['cameraLaunchedAt'],
};

// Only a report export numbers its photos.
const UNSERIALIZED_KEYS = { card: [], photo: ['reference'], activity: [], event: [] };

const UNHASHED_KEYS = {
  card: [
    'id',
    'originId',
    'ancestorHashes',
    'nextShortId',
    'updatedAt',
    'deviceId',
    'originDeviceId',
  ],
  photo: ['id', 'reference', 'file', 'utcOffsetMinutes'],
  activity: ['id', 'originId', 'ancestorHashes', 'nextShortId', 'lastStartedAt'],
  event: ['id'],
};

async function storeCompleteEntities(runtime) {
  const { card, activity } = buildCompleteEntities();
  return [await storeCard(runtime, card), await storeActivity(runtime, activity)];
}

/** Returns the `{ id, value }` of each row of `table` in which `column` has no default value. */
function listNonDefaultValues({ database }, table, { name, defaultSql }) {
  return database.getRows(
    `SELECT id, ${name} AS value FROM ${table} WHERE ${name} IS NOT ${defaultSql} ORDER BY id`,
  );
}

async function listUncarriedColumns(sender, receiver, entityType) {
  const table = TABLES[entityType];
  const serializedNames = [...Object.keys(getSchemaProperties(entityType)), ...STRUCTURAL_COLUMNS];
  const columns = await sender.database.getRows(
    "SELECT name, coalesce(dflt_value, 'NULL') AS defaultSql FROM pragma_table_info(?)",
    [table],
  );
  const names = [];
  for (const column of columns) {
    const sentValues = await listNonDefaultValues(sender, table, column);
    const receivedValues = await listNonDefaultValues(receiver, table, column);
    const isCarried =
      serializedNames.includes(column.name) &&
      sentValues.length > 0 &&
      isDeepStrictEqual(receivedValues, sentValues);
    if (!isCarried) {
      names.push(column.name);
    }
  }
  return names;
}

function isDefaultValue(value, schema) {
  const defaults = [undefined, null, schema.default].map((entry) => JSON.stringify(entry));
  return defaults.includes(JSON.stringify(value));
}

function hashPacketJson({ cards: [card], activities: [activity] }) {
  const mapPhotos = (photos) => photos.map((photo) => ({ ...photo, entry: { byteCount: 1 } }));
  return [
    getVersionHash({ card: deserializeCard(card, mapPhotos) }),
    getVersionHash({ activity: deserializeActivity(activity, mapPhotos) }),
  ].join();
}

function isKeyHashed(entityType, key) {
  const json = buildPacketJson(Object.values(buildCompleteEntities()));
  const originalHashes = hashPacketJson(json);
  const entity = getFirstEntity(json, entityType);
  entity[key] = Array.isArray(entity[key]) ? [] : 'another value';
  return hashPacketJson(json) !== originalHashes;
}

describe('a packet', () => {
  it.each(ENTITY_TYPES)(
    'carries a non-default value of every column of the %s that is not excluded',
    async (entityType) => {
      const [sender, receiver] = [await createTestRuntime(), await createTestRuntime()];

      await transferEntities(sender, receiver, await storeCompleteEntities(sender));

      const columns = await listUncarriedColumns(sender, receiver, entityType);
      expect(new Set(columns)).toEqual(new Set(EXCLUDED_COLUMNS[entityType]));
    },
  );

  it.each(ENTITY_TYPES)(
    'holds a non-default value of every schema key of the %s that is not excluded',
    async (entityType) => {
      const runtime = await createTestRuntime();
      const entities = await storeCompleteEntities(runtime);
      // Only an item that was sent before has ancestorHashes.
      await exportEntityPacket(runtime, entities);

      const uri = await exportEntityPacket(runtime, entities);

      const entries = await readZipEntries(runtime.fileSystem, uri);
      const entity = getFirstEntity(JSON.parse(entries['packet.json']), entityType);
      const schemas = getSchemaProperties(entityType);
      const keys = Object.keys(schemas).filter((key) => isDefaultValue(entity[key], schemas[key]));
      expect(keys).toEqual(UNSERIALIZED_KEYS[entityType]);
    },
  );
});

describe('getVersionHash', () => {
  it.each(ENTITY_TYPES)('hashes every schema key of the %s that is not excluded', (entityType) => {
    const keys = Object.keys(getSchemaProperties(entityType));

    const unhashedKeys = keys.filter((key) => !isKeyHashed(entityType, key));

    expect(new Set(unhashedKeys)).toEqual(new Set(UNHASHED_KEYS[entityType]));
  });
});

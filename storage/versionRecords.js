import { groupByKey } from '../utils/groupByKey';
import { selectIds } from './rows';

// A record `{ itemId, originId, contentHash, source }` states that the local card or activity `itemId`
// had that content when it was 'sent' or 'imported', or derives from that content ('ancestor').
// Records outlive `itemId`: a trigger deletes them with the last version of `originId`.

const RECORD_COLUMNS = 'itemId, originId, contentHash, source';

/** Returns every record, oldest first. */
export function listVersionRecords(database) {
  return database.getRows(`SELECT ${RECORD_COLUMNS} FROM version_records ORDER BY id`);
}

/** Returns the records of all versions of the items `originIds`. */
export function listRecordsOfOrigins(database, originIds) {
  return database.getRows(
    `SELECT ${RECORD_COLUMNS} FROM version_records
     WHERE originId IN (SELECT value FROM json_each(?))`,
    [originIds],
  );
}

/** Returns a Map from each of `itemIds` to its records, oldest first. */
export async function getRecordsByItemId(database, itemIds) {
  const records = await database.getRows(
    `SELECT ${RECORD_COLUMNS} FROM version_records
     WHERE itemId IN (SELECT value FROM json_each(?)) ORDER BY id`,
    [itemIds],
  );
  const recordsByItemId = groupByKey(records, (record) => record.itemId);
  return new Map(itemIds.map((itemId) => [itemId, recordsByItemId.get(itemId) ?? []]));
}

/** Inserts those of `records` that do not exist. */
export function insertVersionRecords(database, records) {
  return writeRecords(database, 'IGNORE', records);
}

/** Like insertVersionRecords, but a record that exists becomes the newest. */
export function upsertVersionRecords(database, records) {
  return writeRecords(database, 'REPLACE', records);
}

async function writeRecords(database, conflictResolution, records) {
  await database.runStatement(
    `INSERT OR ${conflictResolution} INTO version_records (${RECORD_COLUMNS})
     SELECT value ->> 'itemId', value ->> 'originId', value ->> 'contentHash', value ->> 'source'
     FROM json_each(?)`,
    [records],
  );
}

/** Returns the ids of the versions that the user chose to keep beside each other. */
export function listKeptVersionIds(database) {
  return selectIds(database, 'SELECT itemId AS id FROM kept_versions');
}

export async function insertKeptVersionIds(database, itemIds) {
  await database.runStatement(
    'INSERT OR IGNORE INTO kept_versions (itemId) SELECT value FROM json_each(?)',
    [itemIds],
  );
}

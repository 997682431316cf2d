import { UserError } from '../utils/UserError';
import { MIGRATIONS } from './migrations';
import { insertRow, selectIds } from './rows';
import { serializeConnection } from './serializeConnection';
import { getSettings } from './settings';

// The smallest page size of SQLite.
const MIN_DATABASE_BYTE_COUNT = 512;

/**
 * Opens the app's one connection through `databaseAdapter`, and applies pending migrations. If the
 * database is missing, empty or without a schema, it first awaits the optional `beforeCreation()`.
 */
export async function openDatabase(databaseAdapter, { beforeCreation } = {}) {
  const { database, storedVersion } = await connectOrCreate(databaseAdapter, beforeCreation);
  if (storedVersion > MIGRATIONS.length) {
    throw new UserError(
      'Your cards were saved by a newer version of Field Notes Capture. Update the app to open them. Nothing was changed.',
    );
  }

  await database.executeScript('PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON;');
  for (let version = storedVersion; version < MIGRATIONS.length; version += 1) {
    await database.runTransaction(async (transaction) => {
      await runMigration(transaction, MIGRATIONS[version]);
      await transaction.executeScript(`PRAGMA user_version = ${version + 1}`);
    });
  }
  return database;
}

function runMigration(transaction, migration) {
  return typeof migration === 'string'
    ? transaction.executeScript(migration)
    : migration(transaction);
}

async function connectOrCreate(databaseAdapter, beforeCreation) {
  // The size comes first, because opening an empty file makes SQLite delete its write-ahead log.
  if ((await databaseAdapter.getDatabaseSize()) >= MIN_DATABASE_BYTE_COUNT) {
    const connection = await connectToDatabase(databaseAdapter);
    if (connection.storedVersion > 0) {
      return connection;
    }
  }
  await beforeCreation?.();
  return connectToDatabase(databaseAdapter);
}

async function connectToDatabase(databaseAdapter) {
  const database = serializeConnection(await databaseAdapter.openConnection());
  // With an exclusive lock, WAL needs no shared-memory file, which a full disk could not create.
  await database.executeScript('PRAGMA locking_mode = EXCLUSIVE');
  const { user_version: storedVersion } = await database.getRow('PRAGMA user_version');
  return { database, storedVersion };
}

/**
 * Deletes every row, restores the default settings, and removes deleted content from the database
 * file and its write-ahead log. Only the device id remains.
 */
export async function eraseDatabase(database) {
  await database.runTransaction(async (transaction) => {
    const { deviceId } = await getSettings(transaction);
    const tableNames = await listTableNames(transaction);
    // FTS5 keeps the tokens of deleted rows in its segments until 'delete-all'.
    await transaction.executeScript(`
      PRAGMA defer_foreign_keys = ON;
      DELETE FROM search_documents;
      INSERT INTO search_index (search_index) VALUES ('delete-all');
      ${tableNames.map((name) => `DELETE FROM ${name};`).join('\n')}`);
    await insertRow(transaction, 'settings', { id: 1, deviceId });
  });
  await database.executeScript('VACUUM; PRAGMA wal_checkpoint(TRUNCATE);');
}

/** Returns the names of the app's tables, without those of SQLite and FTS5. */
export async function listTableNames(database) {
  const rows = await database.getRows(
    "SELECT name FROM pragma_table_list WHERE type = 'table' AND name NOT LIKE 'sqlite%'",
  );
  return rows.map((row) => row.name);
}

/** Returns `{ cardIds, activityIds, reportIds }` of everything stored, each oldest first. */
export function listEntityIds(database) {
  return database.runTransaction(async (transaction) => ({
    cardIds: await listIds(transaction, 'cards'),
    activityIds: await listIds(transaction, 'activities'),
    reportIds: await listIds(transaction, 'reports'),
  }));
}

function listIds(database, table) {
  return selectIds(database, `SELECT id FROM ${table} ORDER BY createdAt, rowid`);
}

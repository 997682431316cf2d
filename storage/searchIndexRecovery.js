// The search tables hold only derived data, so a corrupted one is rebuilt from the other tables.
import { logError } from '../utils/logError';
import { indexTexts } from './searchIndex';

// expo-sqlite reports SQLite's result only in the message. FTS5 has messages of its own.
const CORRUPTION_MESSAGE_PATTERN = /disk image is malformed|fts5|vtable constructor failed/;

const BATCH_SIZE = 200;

const TEXT_SOURCES = [
  { ownerColumn: 'cardId', table: 'cards', textColumn: 'text' },
  { ownerColumn: 'activityId', table: 'activities', textColumn: 'title' },
  { ownerColumn: 'eventId', table: 'activity_events', textColumn: 'note' },
  { ownerColumn: 'photoId', table: 'photos', textColumn: 'caption' },
];

/**
 * Returns the result of `runCall()`. If it fails because the search index is corrupted, the index is
 * rebuilt and it runs once more. The caller holds `database` exclusively, outside a transaction.
 */
export async function retryAfterIndexRebuild(database, runCall) {
  try {
    return await runCall();
  } catch (error) {
    if (!isCorruptionError(error) || !(await isIndexCorrupted(database))) {
      throw error;
    }
    await rebuildIndex(database);
    return runCall();
  }
}

function isCorruptionError(error) {
  return CORRUPTION_MESSAGE_PATTERN.test(error.message);
}

async function isIndexCorrupted(database) {
  try {
    await database.executeScript(
      "INSERT INTO search_index (search_index, rank) VALUES ('integrity-check', 1)",
    );
    const row = await database.getRow('PRAGMA integrity_check(search_documents)');
    return row.integrity_check !== 'ok';
  } catch (error) {
    return isCorruptionError(error);
  }
}

async function rebuildIndex(database) {
  try {
    await database.runTransaction(async (transaction) => {
      await recreateSearchTables(transaction);
      await indexAllSources(transaction);
    });
  } finally {
    // After a rollback, SQLite's cached schema could still lack the search tables.
    await database.executeScript('PRAGMA writable_schema = RESET');
  }
  // VACUUM frees the pages of the old tables. If it fails, as on a full disk, they only take space.
  await database.executeScript('VACUUM').catch(logError);
}

/** DROP TABLE and DELETE read the corrupted pages and fail, so the schema rows are deleted instead. */
async function recreateSearchTables(transaction) {
  const definitions = await transaction.getRows(
    `SELECT sql FROM sqlite_schema
     WHERE tbl_name IN ('search_documents', 'search_index') AND sql IS NOT NULL
     ORDER BY type <> 'table'`,
  );
  await transaction.executeScript(`
    PRAGMA writable_schema = ON;
    DELETE FROM sqlite_schema WHERE tbl_name = 'search_documents' OR tbl_name GLOB 'search_index*';
    PRAGMA writable_schema = RESET;
    ${definitions.map(({ sql }) => `${sql};`).join('\n')}`);
}

async function indexAllSources(transaction) {
  // During a migration, search_documents lacks the columns that later migrations add.
  const columns = await transaction.getRows('PRAGMA table_info(search_documents)');
  for (const source of TEXT_SOURCES) {
    if (columns.some((column) => column.name === source.ownerColumn)) {
      await indexSource(transaction, source);
    }
  }
}

async function indexSource(transaction, { ownerColumn, table, textColumn }) {
  let owners = [];
  do {
    owners = await transaction.getRows(
      `SELECT id, ${textColumn} AS text FROM ${table}
       WHERE id > ? AND ${textColumn} IS NOT NULL ORDER BY id LIMIT ${BATCH_SIZE}`,
      [owners.at(-1)?.id ?? ''],
    );
    await indexTexts(transaction, ownerColumn, owners);
  } while (owners.length === BATCH_SIZE);
}

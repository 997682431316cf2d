import { File, Paths } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';

const DATABASE_NAME = 'field-notes.db';
const FILE_NAMES = ['', '-wal', '-shm', '-journal'].map((suffix) => DATABASE_NAME + suffix);

// A launch that is tried again reuses the connection of the failed one.
let connection;

async function openConnection() {
  connection ??= await openDatabaseAsync(DATABASE_NAME);
  return {
    executeScript: (sql) => connection.execAsync(sql),
    async runStatement(sql, params = []) {
      await connection.runAsync(sql, params);
    },
    getRows: (sql, params = []) => connection.getAllAsync(sql, params),
  };
}

// This is the default directory of expo-sqlite on both platforms.
function getFile(name) {
  return new File(`${Paths.document.uri}SQLite/${name}`);
}

async function getDatabaseSize() {
  const file = getFile(DATABASE_NAME);
  return file.exists ? file.size : 0;
}

async function moveDatabase(directoryUri) {
  await connection?.closeAsync();
  connection = undefined;
  for (const file of FILE_NAMES.map(getFile).filter(({ exists }) => exists)) {
    await file.move(new File(directoryUri + file.name));
  }
}

export const database = { openConnection, getDatabaseSize, moveDatabase };

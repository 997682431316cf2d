import { openDatabaseAsync } from 'expo-sqlite';

const DATABASE_NAME = 'field-notes.db';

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

export const database = { openConnection };

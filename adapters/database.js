import { openDatabaseAsync } from 'expo-sqlite';

const DATABASE_NAME = 'field-notes.db';

async function openConnection() {
  const connection = await openDatabaseAsync(DATABASE_NAME);
  return {
    executeScript: (sql) => connection.execAsync(sql),
    async runStatement(sql, params = []) {
      await connection.runAsync(sql, params);
    },
    getRows: (sql, params = []) => connection.getAllAsync(sql, params),
  };
}

export const database = { openConnection };

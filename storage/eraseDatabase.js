import { insertRow } from './rows';
import { getSettings } from './settings';
import { listTableNames } from './tableNames';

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

import { insertRow } from './rows';
import { getSettings } from './settings';

/**
 * Deletes every row, restores the default settings, and removes deleted content from the database
 * file and its write-ahead log. Only the device id remains.
 */
export async function eraseDatabase(database) {
  await database.runTransaction(async (transaction) => {
    const { deviceId } = await getSettings(transaction);
    const tables = await transaction.getRows(
      "SELECT name FROM pragma_table_list WHERE type = 'table' AND name NOT LIKE 'sqlite%'",
    );
    // FTS5 keeps the tokens of deleted rows in its segments until 'delete-all'.
    await transaction.executeScript(`
      PRAGMA defer_foreign_keys = ON;
      DELETE FROM search_documents;
      INSERT INTO search_index (search_index) VALUES ('delete-all');
      ${tables.map(({ name }) => `DELETE FROM ${name};`).join('\n')}`);
    await insertRow(transaction, 'settings', { id: 1, deviceId });
  });
  await database.executeScript('VACUUM; PRAGMA wal_checkpoint(TRUNCATE);');
}

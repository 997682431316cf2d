import { UserError } from '../utils/UserError';
import { MIGRATIONS } from './migrations';
import { serializeConnection } from './serializeConnection';

/** Opens the app's one connection through `databaseAdapter`, and applies pending migrations. */
export async function openDatabase(databaseAdapter) {
  const database = serializeConnection(await databaseAdapter.openConnection());
  // With an exclusive lock, WAL needs no shared-memory file, which a full disk could not create.
  await database.executeScript('PRAGMA locking_mode = EXCLUSIVE');

  const { user_version: storedVersion } = await database.getRow('PRAGMA user_version');
  if (storedVersion > MIGRATIONS.length) {
    throw new UserError(
      'Your cards were saved by a newer version of Field Notes Capture. Update the app to open them. Nothing was changed.',
    );
  }

  await database.executeScript('PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON;');
  for (let version = storedVersion; version < MIGRATIONS.length; version += 1) {
    await database.runTransaction((transaction) =>
      transaction.executeScript(`${MIGRATIONS[version]} PRAGMA user_version = ${version + 1};`),
    );
  }
  return database;
}

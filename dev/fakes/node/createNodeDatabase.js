import fs from 'node:fs';
import { createFakeDatabase } from '../shared/createFakeDatabase';

/** Returns an empty database adapter, or one that holds the database file `databaseBytes`. */
export function createNodeDatabase({ databaseBytes, fileSystem } = {}) {
  const wasmBinary = fs.readFileSync(require.resolve('@sqlite.org/sqlite-wasm/sqlite3.wasm'));
  return createFakeDatabase({ wasmBinary, databaseBytes, fileSystem });
}

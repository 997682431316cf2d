// Metro and Jest cannot load the package's entry point. This build defines sqlite3InitModule.
import '../../../node_modules/@sqlite.org/sqlite-wasm/sqlite-wasm/jswasm/sqlite3.js';

// Suppresses the start-up warning that OPFS storage, which is unused here, is unavailable.
globalThis.sqlite3ApiConfig = { warn: () => {} };

let sqlitePromise;

/**
 * Returns a database adapter over in-memory SQLite. `wasmBinary` is the content of sqlite3.wasm, and
 * the optional `databaseBytes` is the content of a database file. A statement that commits a write
 * awaits the optional `onCommit(databaseBytes)`. `moveDatabase` writes its file to `fileSystem`.
 */
export async function createFakeDatabase({ wasmBinary, databaseBytes, fileSystem, onCommit }) {
  sqlitePromise ??= globalThis.sqlite3InitModule({ wasmBinary });
  const sqlite = await sqlitePromise;
  let transactionOwner = null;
  let commitCount = 0;
  // SQLite cannot export a corrupt database, so its bytes are kept until the first commit.
  let unchangedBytes = new Uint8Array(databaseBytes ?? 0);
  let handle = openHandle();

  function openHandle() {
    const newHandle = new sqlite.oo1.DB(':memory:');
    if (unchangedBytes.length > 0) {
      loadDatabaseBytes(sqlite, newHandle, unchangedBytes);
    }
    sqlite.capi.sqlite3_commit_hook(newHandle, countCommit, 0);
    return newHandle;
  }

  function countCommit() {
    commitCount += 1;
    unchangedBytes = null;
    return sqlite.capi.SQLITE_OK;
  }

  function exportBytes() {
    return unchangedBytes?.slice() ?? sqlite.capi.sqlite3_js_db_export(handle);
  }

  async function runOnConnection(connectionState, sql, operation) {
    if (connectionState.isTerminated) {
      throw new Error(`openConnection() terminated this connection's transaction: sql=${sql}`);
    }
    const previousCommitCount = commitCount;
    try {
      return operation();
    } finally {
      const isInTransaction = sqlite.capi.sqlite3_get_autocommit(handle) === 0;
      transactionOwner = isInTransaction ? (transactionOwner ?? connectionState) : null;
      if (onCommit && commitCount > previousCommitCount) {
        await onCommit(exportBytes());
      }
    }
  }

  return {
    /** As after a process kill, an open transaction is rolled back and foreign keys are off. */
    async openConnection() {
      if (transactionOwner) {
        handle.exec('ROLLBACK');
        transactionOwner.isTerminated = true;
        transactionOwner = null;
      }
      handle.exec('PRAGMA foreign_keys = OFF');

      const connectionState = { isTerminated: false };
      return {
        async executeScript(sql) {
          await runOnConnection(connectionState, sql, () => handle.exec(sql));
        },
        async runStatement(sql, params = []) {
          await runOnConnection(connectionState, sql, () =>
            executeStatement(sqlite, handle, sql, params),
          );
        },
        async getRows(sql, params = []) {
          return runOnConnection(connectionState, sql, () =>
            executeStatement(sqlite, handle, sql, params),
          );
        },
      };
    },
    getDatabaseSize: async () => exportBytes().length,
    async moveDatabase(directoryUri) {
      await fileSystem.writeBytes(`${directoryUri}field-notes.db`, exportBytes());
      handle.close();
      transactionOwner = null;
      unchangedBytes = new Uint8Array(0);
      handle = openHandle();
      await onCommit?.(exportBytes());
    },

    // Test controls
    exportBytes,
  };
}

function executeStatement(sqlite, handle, sql, params) {
  if (!Array.isArray(params) || params.includes(undefined)) {
    throw new Error(
      `params must be an array without undefined: params=${JSON.stringify(params)}, sql=${sql}`,
    );
  }
  // Like expo-sqlite, prepare() compiles only the first statement of `sql`.
  const statement = handle.prepare(sql);
  try {
    params.forEach((value, index) => bindParameter(sqlite, statement, index + 1, value));
    return readRows(statement);
  } finally {
    statement.finalize();
  }
}

// statement.get({}) would decode the column names again for every row.
function readRows(statement) {
  const columnNames = statement.columnCount > 0 ? statement.getColumnNames() : [];
  const rows = [];
  while (statement.step()) {
    rows.push(Object.fromEntries(columnNames.map((name, index) => [name, statement.get(index)])));
  }
  return rows;
}

/** Binds as expo-sqlite does on iOS: every number is a REAL, and text ends at its first NUL. */
function bindParameter({ capi }, statement, position, value) {
  if (typeof value === 'number') {
    statement.db.checkRc(capi.sqlite3_bind_double(statement, position, value));
  } else {
    statement.bind(position, typeof value === 'string' ? value.split('\0', 1)[0] : value);
  }
}

function loadDatabaseBytes({ capi, wasm }, handle, databaseBytes) {
  const bytes = new Uint8Array(databaseBytes);
  // Header bytes 18 and 19 select the journal mode. An in-memory database cannot use WAL (2).
  bytes.fill(1, 18, 20);
  const pointer = wasm.allocFromTypedArray(bytes);
  const flags = capi.SQLITE_DESERIALIZE_FREEONCLOSE | capi.SQLITE_DESERIALIZE_RESIZEABLE;
  handle.checkRc(
    capi.sqlite3_deserialize(handle, 'main', pointer, bytes.length, bytes.length, flags),
  );
}

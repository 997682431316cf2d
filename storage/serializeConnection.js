import { createSerialQueue } from '../utils/createSerialQueue';
import { trackPriorityCall } from '../utils/createYielder';
import { sanitizeText } from '../utils/sanitizeText';
import { retryAfterIndexRebuild } from './searchIndexRecovery';

/**
 * Returns the `database` that repositories use. Its calls run one at a time, so no statement joins
 * another caller's transaction.
 *
 * `runTransaction(callback)` passes `callback` an object with the same functions. Use only that
 * object inside `callback`: a call on the outer `database` waits for the commit, and so deadlocks.
 * If `callback` fails on a corrupted search index, it runs again after a rollback and a rebuild.
 */
export function serializeConnection(connection) {
  const enqueue = createSerialQueue();

  const transaction = {
    executeScript: (sql) => trackPriorityCall(connection.executeScript(sql)),
    runStatement: (sql, params = []) =>
      trackPriorityCall(connection.runStatement(sql, params.map(encodeParam))),
    getRows: (sql, params = []) =>
      trackPriorityCall(connection.getRows(sql, params.map(encodeParam))),
    getRow: async (sql, params) => (await transaction.getRows(sql, params))[0] ?? null,
    // A nested transaction joins the outer one.
    runTransaction: (callback) => callback(transaction),
  };

  async function runTransaction(callback) {
    try {
      await transaction.executeScript('BEGIN');
      const result = await callback(transaction);
      await transaction.executeScript('COMMIT');
      return result;
    } catch (error) {
      // After SQLITE_FULL or SQLITE_IOERR, SQLite may have rolled back already, and ROLLBACK fails.
      await transaction.executeScript('ROLLBACK').catch(() => {});
      throw error;
    }
  }

  function enqueueCall(runCall) {
    return enqueue(() => retryAfterIndexRebuild({ ...transaction, runTransaction }, runCall));
  }

  return {
    executeScript: (sql) => enqueueCall(() => transaction.executeScript(sql)),
    runStatement: (sql, params) => enqueueCall(() => transaction.runStatement(sql, params)),
    getRows: (sql, params) => enqueueCall(() => transaction.getRows(sql, params)),
    getRow: (sql, params) => enqueueCall(() => transaction.getRow(sql, params)),
    runTransaction: (callback) => enqueueCall(() => runTransaction(callback)),
  };
}

/** Binds a boolean as 0 or 1, an array as JSON text for `json_each(?)`, and all text sanitized. */
function encodeParam(value) {
  if (Array.isArray(value)) {
    return encodeArray(value);
  }
  return typeof value === 'boolean' ? Number(value) : sanitizeValue(value);
}

function encodeArray(values) {
  const json = JSON.stringify(values);
  // JSON escapes each character that sanitizeText replaces, so a list of ids skips the replacer.
  return json.includes('\\u') ? JSON.stringify(values, (key, value) => sanitizeValue(value)) : json;
}

function sanitizeValue(value) {
  return typeof value === 'string' ? sanitizeText(value) : value;
}

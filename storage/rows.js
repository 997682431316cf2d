import { splitIntoChunks } from '../utils/splitIntoChunks';

// Table and column names are interpolated into SQL, so they must be literals of the app's code.

// SQLite's limit for one statement.
const MAX_PARAMETER_COUNT = 32_766;

/** Returns the `id` column of the rows that `sql` selects. */
export async function selectIds(database, sql, params) {
  const rows = await database.getRows(sql, params);
  return rows.map((row) => row.id);
}

export function insertRow(database, table, row) {
  return insertRows(database, table, [row]);
}

/** Inserts `rows`, which all have the same keys, with as few statements as possible. */
export async function insertRows(database, table, rows) {
  if (rows.length === 0) {
    return;
  }
  const columns = Object.keys(rows[0]);
  const placeholders = `(${columns.map(() => '?').join(', ')})`;
  for (const chunk of splitIntoChunks(rows, Math.floor(MAX_PARAMETER_COUNT / columns.length))) {
    await database.runStatement(
      `INSERT INTO ${table} (${columns.join(', ')}) VALUES ${chunk.map(() => placeholders).join(', ')}`,
      chunk.flatMap((row) => columns.map((column) => row[column])),
    );
  }
}

/** Applies `changes` to the rows of `table` whose columns equal all values of `condition`. */
export async function updateRows(database, table, condition, changes) {
  await database.runStatement(
    `UPDATE ${table} SET ${listEqualities(changes).join(', ')}
     WHERE ${listEqualities(condition).join(' AND ')}`,
    [...Object.values(changes), ...Object.values(condition)],
  );
}

/** Returns a copy of `row` in which each of `columns` is a boolean instead of 0 or 1. */
export function decodeBooleans(row, columns) {
  return { ...row, ...Object.fromEntries(columns.map((column) => [column, row[column] === 1])) };
}

function listEqualities(values) {
  return Object.keys(values).map((column) => `${column} = ?`);
}

// A condition is `{ sql, params }`: a boolean SQL expression and the values of its `?` placeholders.

/** Returns the condition that holds if all `conditions` do. It skips falsy entries. */
export function joinWithAnd(conditions) {
  return joinConditions(conditions, ' AND ', 'TRUE');
}

/** Returns the condition that holds if any of `conditions` does. It skips falsy entries. */
export function joinWithOr(conditions) {
  return joinConditions(conditions, ' OR ', 'FALSE');
}

function joinConditions(entries, operator, emptySql) {
  const conditions = entries.filter(Boolean);
  return {
    sql: conditions.map(({ sql }) => `(${sql})`).join(operator) || emptySql,
    params: conditions.flatMap(({ params }) => params),
  };
}

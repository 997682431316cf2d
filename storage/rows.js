// Table and column names are interpolated into SQL, so they must be literals of the app's code.

export async function insertRow(database, table, row) {
  const columns = Object.keys(row);
  await database.runStatement(
    `INSERT INTO ${table} (${columns.join(', ')}) VALUES (${columns.map(() => '?').join(', ')})`,
    Object.values(row),
  );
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

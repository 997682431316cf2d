/** Returns the names of the app's tables, without those of SQLite and FTS5. */
export async function listTableNames(database) {
  const rows = await database.getRows(
    "SELECT name FROM pragma_table_list WHERE type = 'table' AND name NOT LIKE 'sqlite%'",
  );
  return rows.map((row) => row.name);
}

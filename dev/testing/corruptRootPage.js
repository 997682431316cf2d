/**
 * Returns a copy of the file of `databaseAdapter`, a fake, in which the first page of the table or
 * index `name` is overwritten.
 */
export async function corruptRootPage(databaseAdapter, name) {
  const connection = await databaseAdapter.openConnection();
  const [{ pageNumber, pageSize }] = await connection.getRows(
    `SELECT rootpage AS pageNumber, page_size AS pageSize
     FROM sqlite_schema, pragma_page_size WHERE name = ?`,
    [name],
  );
  return databaseAdapter
    .exportBytes()
    .fill(0xa5, (pageNumber - 1) * pageSize, pageNumber * pageSize);
}

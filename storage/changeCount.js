/** Returns the number of rows inserted, updated or deleted since the database was opened. */
export async function getChangeCount(database) {
  const { changeCount } = await database.getRow('SELECT total_changes() AS changeCount');
  return changeCount;
}

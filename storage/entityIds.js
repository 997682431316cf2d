/** Returns `{ cardIds, activityIds, reportIds }` of everything stored, each oldest first. */
export function listEntityIds(database) {
  return database.runTransaction(async (transaction) => ({
    cardIds: await listIds(transaction, 'cards'),
    activityIds: await listIds(transaction, 'activities'),
    reportIds: await listIds(transaction, 'reports'),
  }));
}

async function listIds(database, table) {
  const rows = await database.getRows(`SELECT id FROM ${table} ORDER BY createdAt, id`);
  return rows.map((row) => row.id);
}

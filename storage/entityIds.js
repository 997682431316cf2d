import { selectIds } from './rows';

/** Returns `{ cardIds, activityIds, reportIds }` of everything stored, each oldest first. */
export function listEntityIds(database) {
  return database.runTransaction(async (transaction) => ({
    cardIds: await listIds(transaction, 'cards'),
    activityIds: await listIds(transaction, 'activities'),
    reportIds: await listIds(transaction, 'reports'),
  }));
}

function listIds(database, table) {
  return selectIds(database, `SELECT id FROM ${table} ORDER BY createdAt, id`);
}

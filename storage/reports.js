import { decodeBooleans, insertRow, updateRows } from './rows';

const BOOLEAN_COLUMNS = ['includeTimestamps', 'includeSummary', 'aiOverview', 'kmz', 'gisBundle'];

/** Returns every report, newest first. */
export async function listReports(database) {
  const rows = await database.getRows('SELECT * FROM reports ORDER BY createdAt DESC, rowid DESC');
  return rows.map((row) => decodeBooleans(row, BOOLEAN_COLUMNS));
}

/** Returns the report `id`, or null. */
export async function getReport(database, id) {
  const row = await database.getRow('SELECT * FROM reports WHERE id = ?', [id]);
  return row && decodeBooleans(row, BOOLEAN_COLUMNS);
}

/** Inserts `report`. Only `id`, `title` and `createdAt` are required. */
export function insertReport(database, report) {
  return insertRow(database, 'reports', report);
}

export function updateReport(database, id, changes) {
  return updateRows(database, 'reports', { id }, changes);
}

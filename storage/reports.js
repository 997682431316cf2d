import { decodeBooleans, insertRow, updateRows } from './rows';
import { decodeThumbnailPhotos, THUMBNAIL_PHOTOS_JSON } from './thumbnailPhotos';

const BOOLEAN_COLUMNS = ['includeTimestamps', 'includeSummary', 'aiOverview', 'kmz', 'gisBundle'];

/**
 * Returns `{ id, title, createdAt, cardCount, activityCount, thumbnailPhotos }` for every report,
 * newest first. It reads no card.
 */
export async function listReportRows(database) {
  const rows = await database.getRows(
    `SELECT id, title, createdAt, count(cardId) AS cardCount, count(activityId) AS activityCount,
       (
         SELECT ${THUMBNAIL_PHOTOS_JSON} FROM report_items AS item JOIN photos USING (cardId)
         WHERE item.reportId = reports.id ORDER BY item.sortKey, shortId LIMIT 1
       ) AS thumbnailPhotos
     FROM reports LEFT JOIN report_items ON reportId = reports.id
     GROUP BY reports.id ORDER BY createdAt DESC, reports.rowid DESC`,
  );
  return rows.map(decodeThumbnailPhotos);
}

/** Returns the author, paper size and layout of the newest report, or null if there is none. */
export function getReportDefaults(database) {
  return database.getRow(
    `SELECT preparedBy, paperSize, photosPerRow FROM reports
     ORDER BY createdAt DESC, rowid DESC LIMIT 1`,
  );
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

/** Deletes the report `id` with its order and summary. Its cards and activities remain. */
export async function deleteReport(database, id) {
  await database.runStatement('DELETE FROM reports WHERE id = ?', [id]);
}

import { decodeCitations, listReportPhotos } from '../models/reports/summaryCitations';
import { indexById } from '../utils/indexById';
import { getActivities } from './activities';
import { getCards } from './cards';
import { decodeThumbnailPhotos, THUMBNAIL_PHOTOS_JSON } from './photos';
import { listReportItems } from './reportItems';
import { decodeBooleans, insertRow, updateRows } from './rows';

const BOOLEAN_COLUMNS = [
  'includeTimestamps',
  'includeSummary',
  'aiOverview',
  'kmz',
  'gisBundle',
  'includeCardList',
  'includeCoordinates',
];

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

// `text` is stored with its citations encoded; see models/reports/summaryCitations.js.

/** Returns the stored `{ style, text, generatedAt }` of `reportId`, or null. */
export function getStoredSummary(database, reportId) {
  return database.getRow('SELECT style, text, generatedAt FROM summaries WHERE reportId = ?', [
    reportId,
  ]);
}

export async function upsertSummary(database, reportId, { style, text, generatedAt }) {
  await database.runStatement(
    'INSERT OR REPLACE INTO summaries (reportId, style, text, generatedAt) VALUES (?, ?, ?, ?)',
    [reportId, style, text, generatedAt],
  );
}

export async function deleteSummary(database, reportId) {
  await database.runStatement('DELETE FROM summaries WHERE reportId = ?', [reportId]);
}

/**
 * Returns one consistent snapshot `{ report, summary, items }` of `reportId`, or null if it does not
 * exist. Each item has its `card` or `activity`, and the summary's `text` cites photos by their
 * current ID.
 */
export function getReportContent(database, reportId) {
  return database.runTransaction(async (transaction) => {
    const report = await getReport(transaction, reportId);
    if (!report) {
      return null;
    }
    const items = await loadItems(transaction, await listReportItems(transaction, reportId));
    const storedSummary = await getStoredSummary(transaction, reportId);
    const summary = storedSummary && {
      ...storedSummary,
      storedText: storedSummary.text,
      text: decodeCitations(storedSummary.text, listReportPhotos(items)),
    };
    return { report, summary, items };
  });
}

async function loadItems(database, items) {
  const listIds = (itemType) =>
    items.filter((item) => item.itemType === itemType).map((item) => item.itemId);
  const cardsById = indexById(await getCards(database, listIds('card')));
  const activitiesById = indexById(await getActivities(database, listIds('activity')));
  return items.map((item) =>
    item.itemType === 'card'
      ? { ...item, card: cardsById.get(item.itemId) }
      : { ...item, activity: activitiesById.get(item.itemId) },
  );
}

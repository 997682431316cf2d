import { proposeTitle } from '../models/reports/reportItems';
import { decodeCitations, listReportPhotos } from '../models/reports/summaryCitations';
import { indexById } from '../utils/indexById';
import { getActivities } from './activities';
import { getCards } from './cards';
import { decodeThumbnailPhotos, THUMBNAIL_PHOTOS_JSON } from './photos';
import { listReportItems } from './reportItems';
import { decodeBooleans, insertRow, selectIds, updateRows } from './rows';

const BOOLEAN_COLUMNS = [
  'includeTimestamps',
  'includeSummary',
  'aiOverview',
  'kmz',
  'gisBundle',
  'includeCardList',
  'includeCoordinates',
  'isTitleProposed',
  'isPristine',
];

// The argument of proposeTitle, or NULL for a title that the user wrote. Two names decide it.
const TITLE_GROUP_NAMES_JSON = `
  iif(isTitleProposed, (
    SELECT json_group_array(name) FROM (
      SELECT DISTINCT groups.name FROM report_items AS item
      LEFT JOIN cards ON cards.id = item.cardId
      LEFT JOIN activities ON activities.id = item.activityId
      JOIN groups ON groups.id = coalesce(cards.groupId, activities.groupId)
      WHERE item.reportId = reports.id LIMIT 2
    )
  ), NULL)`;

/** A proposed title is computed on read, so it follows every change to the items and their groups. */
function resolveTitle({ titleGroupNames, ...row }) {
  return titleGroupNames ? { ...row, title: proposeTitle(JSON.parse(titleGroupNames)) } : row;
}

/**
 * Returns `{ id, title, createdAt, cardCount, activityCount, thumbnailPhotos }` for every report,
 * newest first.
 */
export async function listReportRows(database) {
  const rows = await database.getRows(
    `SELECT id, title, createdAt, count(cardId) AS cardCount, count(activityId) AS activityCount,
       ${TITLE_GROUP_NAMES_JSON} AS titleGroupNames,
       (
         SELECT ${THUMBNAIL_PHOTOS_JSON} FROM report_items AS item JOIN photos USING (cardId)
         WHERE item.reportId = reports.id ORDER BY item.sortKey, shortId LIMIT 1
       ) AS thumbnailPhotos
     FROM reports LEFT JOIN report_items ON reportId = reports.id
     GROUP BY reports.id ORDER BY createdAt DESC, reports.rowid DESC`,
  );
  return rows.map(resolveTitle).map(decodeThumbnailPhotos);
}

/** Returns the layout that the user chose last, and the author and paper of the newest report. */
export async function getReportDefaults(database) {
  const layoutFields = await database.getRow('SELECT defaultLayout AS layout FROM settings');
  const newestReportFields = await database.getRow(
    `SELECT preparedBy, paperSize, photosPerRow FROM reports
     ORDER BY isPristine, createdAt DESC, rowid DESC LIMIT 1`,
  );
  return { ...layoutFields, ...newestReportFields };
}

/** Returns the ids of the reports from New report that were neither edited nor exported. */
export function listPristineReportIds(database) {
  return selectIds(
    database,
    `SELECT id FROM reports WHERE isPristine
       AND id NOT IN (SELECT reportId FROM summaries UNION SELECT reportId FROM summary_drafts)
     ORDER BY createdAt DESC`,
  );
}

/** Returns the report `id`, or null. */
export async function getReport(database, id) {
  const row = await database.getRow(
    `SELECT *, ${TITLE_GROUP_NAMES_JSON} AS titleGroupNames FROM reports WHERE id = ?`,
    [id],
  );
  return row && decodeBooleans(resolveTitle(row), BOOLEAN_COLUMNS);
}

/** Inserts `report`. Only `id`, `title` and `createdAt` are required. */
export function insertReport(database, report) {
  return insertRow(database, 'reports', report);
}

/** Applies the user's `changes`. A changed `title` defaults to `isTitleProposed: false`. */
export function updateReport(database, id, changes) {
  const titleFields = 'title' in changes && { isTitleProposed: false };
  return updateRows(database, 'reports', { id }, { isPristine: false, ...titleFields, ...changes });
}

/** Deletes the report `id` with its order and summary. Its cards and activities remain. */
export async function deleteReport(database, id) {
  await database.runStatement('DELETE FROM reports WHERE id = ?', [id]);
}

// `text` is stored with its citations encoded; see models/reports/summaryCitations.js.

/** Returns the stored `{ style, text, generatedAt, contentHash }` of `reportId`, or null. */
export function getStoredSummary(database, reportId) {
  return database.getRow(
    'SELECT style, text, generatedAt, contentHash FROM summaries WHERE reportId = ?',
    [reportId],
  );
}

export async function upsertSummary(database, reportId, summary) {
  const { style, text, generatedAt, contentHash = null } = summary;
  await database.runStatement(
    `INSERT OR REPLACE INTO summaries (reportId, style, text, generatedAt, contentHash)
     VALUES (?, ?, ?, ?, ?)`,
    [reportId, style, text, generatedAt, contentHash],
  );
}

export async function deleteSummary(database, reportId) {
  await database.runStatement('DELETE FROM summaries WHERE reportId = ?', [reportId]);
}

/** Returns the unsaved text of the summary editor of `reportId`, or null. */
export async function getSummaryDraft(database, reportId) {
  const row = await database.getRow('SELECT text FROM summary_drafts WHERE reportId = ?', [
    reportId,
  ]);
  return row && row.text;
}

/** Stores the unsaved `text` of the summary editor of `reportId`. A null `text` deletes it. */
export async function setSummaryDraft(database, reportId, text) {
  if (text === null) {
    await database.runStatement('DELETE FROM summary_drafts WHERE reportId = ?', [reportId]);
  } else {
    await database.runStatement(
      'INSERT OR REPLACE INTO summary_drafts (reportId, text) VALUES (?, ?)',
      [reportId, text],
    );
  }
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

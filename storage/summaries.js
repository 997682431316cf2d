// `text` is stored with its citations encoded; see models/summaryCitations.js.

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

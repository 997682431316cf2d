import { decodeCitations, listReportPhotos } from '../models/summaryCitations';
import { indexById } from '../utils/indexById';
import { getActivities } from './activities';
import { getCards } from './cards';
import { listReportItems } from './reportItems';
import { getReport } from './reports';
import { getStoredSummary } from './summaries';

/**
 * Returns one consistent snapshot `{ report, summary, items }` of `reportId`, or null if it does not
 * exist. Each item has its `card` or `activity`, and the summary cites photos by their current ID.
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

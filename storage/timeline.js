import { indexById } from '../utils/indexById';
import { getActivities } from './activities';
import { getCards } from './cards';

const PAGE_SIZE = 40;

// Sorts after every stored row.
const FIRST_CURSOR = { localDate: '9999-99-99', timestamp: '', id: '' };

/**
 * Returns `{ entries, nextCursor }`: the cards and activity events after `cursor`, newest first.
 * `nextCursor` is null on the last page.
 */
export async function getTimelinePage(database, cursor) {
  const { localDate, timestamp, id } = cursor ?? FIRST_CURSOR;
  const rows = await database.getRows(
    `SELECT localDate, createdAt AS timestamp, id, NULL AS activityId FROM cards
     WHERE (localDate, createdAt, id) < (?1, ?2, ?3)
     UNION ALL
     SELECT localDate, at, id, activityId FROM activity_events
     WHERE (localDate, at, id) < (?1, ?2, ?3)
     ORDER BY localDate DESC, timestamp DESC, id DESC LIMIT ${PAGE_SIZE}`,
    [localDate, timestamp, id],
  );
  return {
    entries: await loadEntries(database, rows),
    nextCursor: rows.length === PAGE_SIZE ? rows.at(-1) : null,
  };
}

/**
 * Loads each `{ id, localDate, activityId }` of `rows` as `{ id, localDate, card }`, or as
 * `{ id, localDate, activity, event }` if `activityId` is set. Rows deleted meanwhile are omitted.
 */
export async function loadEntries(database, rows) {
  const cardIds = rows.filter((row) => row.activityId === null).map((row) => row.id);
  const activityIds = [...new Set(rows.map((row) => row.activityId).filter(Boolean))];
  const cardsById = indexById(await getCards(database, cardIds));
  const activitiesById = indexById(await getActivities(database, activityIds));
  return rows
    .map(({ id, localDate, activityId }) => {
      if (activityId === null) {
        return { id, localDate, card: cardsById.get(id) };
      }
      const activity = activitiesById.get(activityId);
      return { id, localDate, activity, event: activity?.events.find((event) => event.id === id) };
    })
    .filter((entry) => entry.card ?? entry.activity);
}

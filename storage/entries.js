import { indexById } from '../utils/indexById';
import { getActivities } from './activities';
import { getCards } from './cards';
import { joinWithAnd } from './rows';

// The Timeline and Search list rows of the form `{ type, id, activityId, localDate, timestamp }`,
// where `type` is 'card', 'event' or 'activity'. An entry is a row with its content.

export const CARD_ROWS = `
  SELECT 'card' AS type, id, NULL AS activityId, localDate, createdAt AS timestamp,
    groupId, subgroupId
  FROM cards`;

/**
 * Returns `{ rows, nextCursor }`: the next `pageSize` rows of all `sources` after `cursor`, newest
 * first. A source is `{ sql, condition }`: a SELECT of rows, and an optional condition on its columns.
 * `cursor` is null for the first page, and `nextCursor` is null on the last one.
 */
export async function getRowPage(database, sources, cursor, pageSize) {
  const cursorCondition = cursor && {
    sql: '(localDate, timestamp, id) < (?, ?, ?)',
    params: [cursor.localDate, cursor.timestamp, cursor.id],
  };
  const selects = sources.map((source) => {
    const { sql, params } = joinWithAnd([cursorCondition, source.condition]);
    return {
      sql: `SELECT type, id, activityId, localDate, timestamp FROM (${source.sql}) AS item WHERE ${sql}`,
      params,
    };
  });
  const rows = await database.getRows(
    `${selects.map(({ sql }) => sql).join(' UNION ALL ')}
     ORDER BY localDate DESC, timestamp DESC, id DESC LIMIT ${pageSize}`,
    selects.flatMap(({ params }) => params),
  );
  return { rows, nextCursor: rows.length === pageSize ? rows.at(-1) : null };
}

/**
 * Adds `card` to each card row, `activity` to each activity row, and `activity` and `event` to each
 * event row. Rows deleted meanwhile are omitted.
 */
export async function loadEntries(database, rows) {
  const cardIds = rows.filter((row) => row.type === 'card').map((row) => row.id);
  const activityIds = [...new Set(rows.map((row) => row.activityId).filter(Boolean))];
  const cardsById = indexById(await getCards(database, cardIds));
  const activitiesById = indexById(await getActivities(database, activityIds));
  return rows
    .map((row) => {
      if (row.type === 'card') {
        return { ...row, card: cardsById.get(row.id) };
      }
      const activity = activitiesById.get(row.activityId);
      return { ...row, activity, event: activity?.events.find((event) => event.id === row.id) };
    })
    .filter((entry) => entry.card ?? entry.activity);
}

// A page has no content, so it is cheap to read again after every change.
const TIMELINE_PAGE_SIZE = 200;

const EVENT_ROWS = `
  SELECT 'event' AS type, id, activityId, localDate, at AS timestamp FROM activity_events`;

/** Returns the page of cards and activity events after `cursor`; see getRowPage. */
export function getTimelinePage(database, cursor) {
  return getRowPage(
    database,
    [{ sql: CARD_ROWS }, { sql: EVENT_ROWS }],
    cursor,
    TIMELINE_PAGE_SIZE,
  );
}

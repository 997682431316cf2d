import { CARD_ROWS, getRowPage } from './entries';

// A page has no content, so it is cheap to read again after every change.
const PAGE_SIZE = 200;

const EVENT_ROWS = `
  SELECT 'event' AS type, id, activityId, localDate, at AS timestamp FROM activity_events`;

/** Returns the page of cards and activity events after `cursor`; see getRowPage. */
export function getTimelinePage(database, cursor) {
  return getRowPage(database, [{ sql: CARD_ROWS }, { sql: EVENT_ROWS }], cursor, PAGE_SIZE);
}

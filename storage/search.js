import { getLocalDate } from '../models/captureTime';
import { normalizeDateRange } from '../models/search/cardFilter';
import { foldSearchText } from '../models/search/searchText';
import { buildFilterCondition } from './cards';
import { CARD_ROWS, getRowPage, loadEntries } from './entries';
import { joinWithAnd, joinWithOr } from './rows';
import { buildTextCondition } from './searchIndex';
import { listTagKeys } from './tags';

const PAGE_SIZE = 30;

// An activity is dated by its first event. Before that it has no UTC offset of its own.
const ACTIVITY_ROWS = `
  SELECT 'activity' AS type, activities.id, activities.id AS activityId,
    coalesce(localDate, date(createdAt, 'localtime')) AS localDate,
    coalesce(at, createdAt) AS timestamp, groupId, subgroupId, state
  FROM activities LEFT JOIN activity_events ON activityId = activities.id AND eventIndex = 0`;

const EVENT_ROWS = `
  SELECT 'event' AS type, activity_events.id, activityId, localDate, at AS timestamp,
    groupId, subgroupId, note
  FROM activity_events JOIN activities ON activities.id = activityId`;

/**
 * Returns `{ entries, nextCursor }`: the items after `cursor` that pass `filter` and have each of the
 * folded `terms` in some field, newest first.
 *
 * The fields of a card are its text, captions, tags and group names; of an activity, its title and
 * group names; of an event, its note, its captions and its activity's fields. An event needs at least
 * one term in a field of its own, so that a title does not list every event.
 */
export async function getSearchPage(database, { terms, filter }, cursor) {
  const names = await listFoldedNames(database);
  const termConditions = terms.map((term) => buildTermConditions(term, names));

  function buildCondition(type, ...otherConditions) {
    return joinWithAnd([
      ...otherConditions,
      ...termConditions.map((conditionsByType) => conditionsByType[type]),
    ]);
  }

  const filterCondition = buildFilterCondition(filter);
  const ownFieldCondition =
    terms.length > 0
      ? joinWithOr(terms.map((term) => buildTextCondition('eventId', 'item.id', term)))
      : { sql: "note <> ''", params: [] };
  const sources = [
    { sql: CARD_ROWS, condition: buildCondition('card', filterCondition) },
    {
      sql: ACTIVITY_ROWS,
      condition: buildCondition('activity', buildActivityFilterCondition(filter)),
    },
    { sql: EVENT_ROWS, condition: buildCondition('event', ownFieldCondition, filterCondition) },
  ];
  const { rows, nextCursor } = await getRowPage(database, sources, cursor, PAGE_SIZE);
  return { entries: await loadEntries(database, rows), nextCursor };
}

/** Like buildFilterCondition. An activity lasts until its last event, or until today while it runs. */
function buildActivityFilterCondition(filter) {
  const { startDate, endDate } = normalizeDateRange(filter);
  return joinWithAnd([
    buildFilterCondition({ ...filter, startDate: null, endDate }),
    startDate !== null && {
      sql: `? <= CASE state
        WHEN 'idle' THEN localDate
        WHEN 'running' THEN max(localDate, ?)
        ELSE (SELECT max(localDate) FROM activity_events WHERE activityId = item.id) END`,
      params: [startDate, getLocalDate(new Date())],
    },
  ]);
}

/** Names are matched at query time, so that a rename or a bulk action needs no reindexing. */
async function listFoldedNames(database) {
  const foldNames = (rows) => rows.map(({ id, name }) => ({ id, name: foldSearchText(name) }));
  const tagKeys = await listTagKeys(database);
  return {
    groups: foldNames(await database.getRows('SELECT id, name FROM groups')),
    subgroups: foldNames(await database.getRows('SELECT id, name FROM subgroups')),
    tags: foldNames(tagKeys.map((tagKey) => ({ id: tagKey, name: tagKey }))),
  };
}

/** Returns, for each row type, the condition that some field contains `term`. */
function buildTermConditions(term, names) {
  function buildNameCondition(foldedNames, sql) {
    const ids = foldedNames.filter(({ name }) => name.includes(term)).map(({ id }) => id);
    return ids.length > 0 && { sql, params: [ids] };
  }

  const groupConditions = [
    buildNameCondition(names.groups, 'groupId IN (SELECT value FROM json_each(?))'),
    buildNameCondition(names.subgroups, 'subgroupId IN (SELECT value FROM json_each(?))'),
  ];
  const tagCondition = buildNameCondition(
    names.tags,
    'id IN (SELECT cardId FROM card_tags WHERE tagKey IN (SELECT value FROM json_each(?)))',
  );
  const activityCondition = joinWithOr([
    buildTextCondition('activityId', 'item.activityId', term),
    ...groupConditions,
  ]);
  return {
    card: joinWithOr([
      buildTextCondition('cardId', 'item.id', term),
      tagCondition,
      ...groupConditions,
    ]),
    activity: activityCondition,
    event: joinWithOr([buildTextCondition('eventId', 'item.id', term), activityCondition]),
  };
}

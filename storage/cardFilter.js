import { normalizeDateRange } from '../models/cardFilter';
import { getNameKey } from '../models/names';
import { joinWithAnd } from './conditions';
import { selectIds } from './rows';

/** Returns the ids of the cards that pass `filter`, oldest first. */
export function listCardIds(database, filter) {
  const { sql, params } = buildFilterCondition(filter);
  return selectIds(database, `SELECT id FROM cards WHERE ${sql} ORDER BY createdAt, rowid`, params);
}

/** Returns the condition for `filter` on a row with `id`, `groupId`, `subgroupId` and `localDate`. */
export function buildFilterCondition(filter) {
  const { groupId, subgroupId, tag, startDate, endDate } = normalizeDateRange(filter);
  return joinWithAnd([
    groupId !== null && { sql: 'groupId = ?', params: [groupId] },
    subgroupId !== null && { sql: 'subgroupId = ?', params: [subgroupId] },
    tag !== null && {
      sql: 'id IN (SELECT cardId FROM card_tags WHERE tagKey = ?)',
      params: [getNameKey(tag)],
    },
    startDate !== null && { sql: 'localDate >= ?', params: [startDate] },
    endDate !== null && { sql: 'localDate <= ?', params: [endDate] },
  ]);
}

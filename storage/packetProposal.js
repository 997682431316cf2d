import { selectIds } from './rows';

/**
 * Returns the ids of the activities that share their group and a day with one of the cards `cardIds`.
 * A running activity lasts until `today`, a local date.
 */
export function listRelatedActivityIds(database, cardIds, today) {
  return selectIds(
    database,
    `WITH visits AS MATERIALIZED (
       SELECT DISTINCT groupId, localDate FROM cards WHERE id IN (SELECT value FROM json_each(?1))
     ), periods AS (
       SELECT activities.id, groupId, min(localDate) AS startDate,
         iif(state = 'running', max(max(localDate), ?2), max(localDate)) AS endDate
       FROM activities JOIN activity_events ON activityId = activities.id GROUP BY activities.id
     )
     SELECT DISTINCT id FROM periods JOIN visits
       ON visits.groupId IS periods.groupId AND localDate BETWEEN startDate AND endDate`,
    [cardIds, today],
  );
}

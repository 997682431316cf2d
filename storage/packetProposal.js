import { listOlderVersions } from './versions';

/**
 * Returns the ids of the activities that share their group and a day with one of the cards `cardIds`,
 * without older versions. A running activity lasts until `today`, a local date.
 */
export async function proposeActivityIds(database, cardIds, today) {
  const items = await listRelatedActivities(database, cardIds, today);
  const olderIds = new Set((await listOlderVersions(database, items)).map((item) => item.itemId));
  return items.map((item) => item.itemId).filter((id) => !olderIds.has(id));
}

function listRelatedActivities(database, cardIds, today) {
  return database.getRows(
    `WITH visits AS MATERIALIZED (
       SELECT DISTINCT groupId, localDate FROM cards WHERE id IN (SELECT value FROM json_each(?1))
     ), periods AS (
       SELECT activities.id, groupId, min(localDate) AS startDate,
         iif(state = 'running', max(max(localDate), ?2), max(localDate)) AS endDate
       FROM activities JOIN activity_events ON activityId = activities.id GROUP BY activities.id
     )
     SELECT DISTINCT id AS itemId FROM periods JOIN visits
       ON visits.groupId IS periods.groupId AND localDate BETWEEN startDate AND endDate`,
    [cardIds, today],
  );
}

import { findNewestVersion } from '../models/packets/versions';
import { replaceCitedIds } from '../models/reports/summaryCitations';
import { groupByKey } from '../utils/groupByKey';
import { updateRows } from './rows';

// The versions of an item are the rows of one table with the same `coalesce(originId, id)`. A version
// row is `{ itemType, itemId, originId, changedAt, isKept }`, in which `originId` is that value.

const ITEM_TABLES = [
  { itemType: 'card', table: 'cards', changedAtSql: 'updatedAt' },
  {
    itemType: 'activity',
    table: 'activities',
    changedAtSql: `coalesce(
      (SELECT max(at) FROM activity_events WHERE activityId = activities.id), createdAt
    )`,
  },
];

// Of one item, the version that this phone has held longest comes first.
const VERSION_ORDER = 'isCopy, insertionIndex';

/** Returns a SELECT of the version rows whose origin id `getOriginIdsSql(table)` selects. */
function selectVersionRows(getOriginIdsSql) {
  const selects = ITEM_TABLES.map(
    ({ itemType, table, changedAtSql }) =>
      `SELECT '${itemType}' AS itemType, id AS itemId, coalesce(originId, id) AS originId,
         ${changedAtSql} AS changedAt, id IN (SELECT itemId FROM kept_versions) AS isKept,
         originId IS NOT NULL AS isCopy, rowid AS insertionIndex
       FROM ${table}
       WHERE (id IN (${getOriginIdsSql(table)}) AND originId IS NULL)
         OR originId IN (${getOriginIdsSql(table)})`,
  );
  return selects.join(' UNION ALL ');
}

/** Returns the `{ itemType, itemId }` of every stored version of the items `originIds`. */
export function listVersionsOfOrigins(database, originIds) {
  return database.getRows(
    `SELECT itemType, itemId FROM (${selectVersionRows(() => 'SELECT value FROM json_each(?1)')})
     ORDER BY ${VERSION_ORDER}`,
    [originIds],
  );
}

/** Returns an array of version rows for each item whose versions await the user's choice. */
export async function listUnresolvedVersions(database) {
  const selectCopyOrigins = (table) => `SELECT originId FROM ${table} WHERE originId IS NOT NULL`;
  const rows = await database.getRows(
    `SELECT itemType, itemId, originId, changedAt, isKept FROM (
       SELECT *, count(*) OVER item AS versionCount, min(isKept) OVER item AS areAllKept
       FROM (${selectVersionRows(selectCopyOrigins)})
       WINDOW item AS (PARTITION BY itemType, originId)
     )
     WHERE versionCount > 1 AND NOT areAllKept ORDER BY itemType DESC, ${VERSION_ORDER}`,
  );
  return [...groupByKey(rows, (row) => `${row.itemType}:${row.originId}`).values()];
}

/**
 * Returns those of `items`, each `{ itemId }`, of which `items` also holds a newer unresolved version,
 * with the id of the newest as `newerItemId`.
 */
export async function listOlderVersions(database, items) {
  const itemsById = new Map(items.map((item) => [item.itemId, item]));
  return (await listUnresolvedVersions(database)).flatMap((rows) => {
    const includedRows = rows.filter((row) => itemsById.has(row.itemId));
    const newestRow = findNewestVersion(includedRows);
    return includedRows
      .filter((row) => row !== newestRow)
      .map((row) => ({ ...itemsById.get(row.itemId), newerItemId: newestRow.itemId }));
  });
}

/** Returns a Map to the origin id from each of `itemIds` that is or was the id of a copy here. */
export async function getOriginIdsOfCopies(database, itemIds) {
  const rows = await database.getRows(
    `SELECT itemId, originId FROM (
       SELECT itemId, originId FROM version_records
       UNION ALL SELECT id, originId FROM cards
       UNION ALL SELECT id, originId FROM activities
     )
     WHERE itemId IN (SELECT value FROM json_each(?)) AND originId <> itemId`,
    [itemIds],
  );
  return new Map(rows.map((row) => [row.itemId, row.originId]));
}

/**
 * Gives `keptId` the position of `removedId` in every report, for each `{ keptId, removedId }` of
 * `idPairs`. In a report that holds both, it gets the earlier of the two positions.
 */
export async function copyReportPositions(database, idPairs) {
  for (const column of ['cardId', 'activityId']) {
    await database.runStatement(
      `INSERT INTO report_items (reportId, ${column}, sortKey)
     SELECT reportId, value ->> 'keptId', sortKey FROM json_each(?) CROSS JOIN report_items
     WHERE ${column} = value ->> 'removedId'
     ON CONFLICT DO UPDATE SET sortKey = min(sortKey, excluded.sortKey)`,
      [idPairs],
    );
  }
}

/** Makes every summary cite the photo `newIdsById.get(id)` instead of the photo `id`. */
export async function replaceCitedPhotoIds(database, newIdsById) {
  for (const table of ['summaries', 'summary_drafts']) {
    for (const row of await database.getRows(`SELECT reportId, text FROM ${table}`)) {
      const text = replaceCitedIds(row.text, newIdsById);
      if (text !== row.text) {
        await updateRows(database, table, { reportId: row.reportId }, { text });
      }
    }
  }
}

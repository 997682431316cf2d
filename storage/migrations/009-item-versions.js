// The records of an item go with its last version.
function createCleanupTrigger(table) {
  const originId = 'coalesce(old.originId, old.id)';
  return `
    CREATE TRIGGER ${table}_version_deleted AFTER DELETE ON ${table} BEGIN
      DELETE FROM kept_versions WHERE itemId = old.id;
      DELETE FROM version_records WHERE originId = ${originId} AND NOT EXISTS (
        SELECT 1 FROM ${table} AS item WHERE item.id = ${originId} OR item.originId = ${originId}
      );
    END;`;
}

function linkImportedCopies(table) {
  return `
    UPDATE ${table} SET originId = record.originId FROM version_records AS record
    WHERE record.itemId = ${table}.id AND record.originId <> ${table}.id;`;
}

// storage/versionRecords.js describes both tables.
export const itemVersions = `
  CREATE TABLE version_records (
    id INTEGER PRIMARY KEY,
    itemId TEXT NOT NULL,
    originId TEXT NOT NULL,
    contentHash TEXT NOT NULL,
    source TEXT NOT NULL CHECK (source IN ('sent', 'imported', 'ancestor')),
    UNIQUE (itemId, contentHash, source)
  );
  CREATE INDEX version_records_by_origin_id ON version_records (originId);
  CREATE TABLE kept_versions (itemId TEXT PRIMARY KEY NOT NULL) WITHOUT ROWID;
  ${createCleanupTrigger('cards')}
  ${createCleanupTrigger('activities')}

  -- The recursion follows a copy of a copy back to the first id.
  WITH RECURSIVE
    imports AS (
      SELECT coalesce(cardId, activityId) AS itemId, sourceId, contentHash FROM imported_items
    ),
    copies AS (SELECT itemId, sourceId FROM imports WHERE itemId <> sourceId),
    origins AS (
      SELECT itemId, sourceId, contentHash FROM imports
      UNION
      SELECT origins.itemId, copy.sourceId, origins.contentHash
      FROM origins JOIN imported_items AS copy
        ON (cardId = origins.sourceId OR activityId = origins.sourceId)
        AND copy.sourceId <> origins.sourceId
    )
  INSERT INTO version_records (itemId, originId, contentHash, source)
  SELECT itemId, sourceId, contentHash, 'imported' FROM origins
  WHERE sourceId NOT IN (SELECT itemId FROM copies);
  DROP TABLE imported_items;
  ${linkImportedCopies('cards')}
  ${linkImportedCopies('activities')}
`;

/**
 * Gives the rows of the unmigrated 1.0.0 fixture in `databaseAdapter` names and tags that were
 * distinct in that release, and that now have equal keys.
 */
export async function storeCollidingNames(databaseAdapter) {
  const connection = await databaseAdapter.openConnection();
  await connection.executeScript(`
    INSERT INTO groups (id, name, nameKey, createdAt) VALUES
      ('newer', 'O''Neill', 'o''neill', '2027-01-02T00:00:00.000Z'),
      ('older', 'O’Neill', 'o’neill', '2027-01-01T00:00:00.000Z');
    INSERT INTO subgroups (id, groupId, name, nameKey) VALUES
      ('first-bay', 'newer', 'Bay–1', 'bay–1'),
      ('second-bay', 'older', 'Bay-1', 'bay-1'),
      ('third-bay', 'older', 'BAY–1', 'bay–1'),
      ('roof', 'newer', 'Roof', 'roof');

    UPDATE cards SET groupId = 'newer', subgroupId = 'first-bay' WHERE text LIKE 'Gate%';
    UPDATE cards SET groupId = 'older', subgroupId = 'second-bay' WHERE text LIKE 'Seal%';
    UPDATE cards SET groupId = 'newer', subgroupId = 'roof' WHERE text LIKE 'Floor%';
    UPDATE activities SET groupId = 'older', subgroupId = 'third-bay' WHERE title = 'Pump test';
    UPDATE activities SET groupId = 'newer', subgroupId = NULL WHERE title = 'Cure';
    UPDATE draft SET groupId = 'newer', subgroupId = 'first-bay', tags = '["P-101", "p–101"]';

    DELETE FROM card_tags;
    WITH tags (textPattern, tagKey, tag, tagIndex) AS (VALUES
      ('Gate%', 'p–101', 'P–101', 0),
      ('Gate%', 'urgent', 'Urgent', 1),
      ('Seal%', 'p-101', 'P-101', 0),
      ('Seal%', 'p–101', 'P–101', 1),
      ('Floor%', 'urgent', 'urgent', 0))
    INSERT INTO card_tags (cardId, tagKey, tag, tagIndex)
    SELECT id, tagKey, tag, tagIndex FROM tags JOIN cards ON text LIKE textPattern;`);
}

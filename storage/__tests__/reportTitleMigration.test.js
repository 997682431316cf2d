import { createNodeAdapters } from '../../dev/fakes/createNodeAdapters';
import { createTestRuntime } from '../../dev/testing/createTestRuntime';
import { renameGroup } from '../groups';
import { MIGRATIONS } from '../migrations';
import { getReport } from '../reports';

/** Opens a database in which release 1.0.0 stored a report named `title` for the group Acme Fods. */
async function openUpgradedDatabase(title) {
  const adapters = await createNodeAdapters();
  const connection = await adapters.database.openConnection();
  await connection.executeScript(`${MIGRATIONS[0]}
    PRAGMA user_version = 1;
    INSERT INTO groups VALUES ('group-1', 'Acme Fods', 'acme fods', '2027-01-04T16:00:00.000Z');
    INSERT INTO activities (id, title, kind, state, accumulatedSec, groupId, createdAt, nextShortId)
      VALUES ('activity-1', 'Test', 'stopwatch', 'idle', 0, 'group-1', '2027-01-04T16:00:00.000Z', 1);
    INSERT INTO reports (id, title, createdAt) VALUES ('report-1', '${title}', '2027-01-04T17:00:00.000Z');
    INSERT INTO report_items (reportId, activityId, sortKey) VALUES ('report-1', 'activity-1', 0);`);
  return (await createTestRuntime(adapters)).database;
}

describe('a title of release 1.0.0, after its group is renamed', () => {
  it.each([
    ['Acme Fods field report', 'Acme Foods field report'],
    ['Acme Fods roof', 'Acme Fods roof'],
  ])('stored as %j, reads as %j', async (storedTitle, expectedTitle) => {
    const database = await openUpgradedDatabase(storedTitle);

    await renameGroup(database, 'group-1', 'Acme Foods');

    expect((await getReport(database, 'report-1')).title).toBe(expectedTitle);
  });
});

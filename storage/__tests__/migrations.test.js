import { createNodeAdapters } from '../../dev/fakes/createNodeAdapters';
import { readCard } from '../../dev/testing/captureCard';
import { corruptRootPage } from '../../dev/testing/corruptRootPage';
import { createReleaseAdapters } from '../../dev/testing/createReleaseAdapters';
import { createTestRuntime } from '../../dev/testing/createTestRuntime';
import { relaunchApp } from '../../dev/testing/relaunchApp';
import { searchIds } from '../../dev/testing/searchIds';
import { storeCollidingNames } from '../../dev/testing/storeCollidingNames';
import { EMPTY_FILTER } from '../../models/search/cardFilter';
import { saveCard } from '../../services/cards/saveCard';
import { listRecentActivities } from '../activities';
import { getCards, listCardIds } from '../cards';
import { listTableNames } from '../database';
import { findOrCreateGroupIds, listGroups } from '../groups';

let adapters;

beforeEach(async () => {
  adapters = await createReleaseAdapters('1.0.0');
});

async function saveRestoredDraft() {
  await createTestRuntime(adapters);
  const { runtime, draftCardId } = await relaunchApp(adapters);
  await saveCard(runtime);
  return readCard(runtime, draftCardId);
}

describe('migrating the database of release 1.0.0', () => {
  async function readTables(database) {
    const rowsByTableName = {};
    for (const tableName of await listTableNames(database)) {
      rowsByTableName[tableName] = await database.getRows(`SELECT * FROM ${tableName}`);
    }
    return rowsByTableName;
  }

  it('keeps every value of every row', async () => {
    const expectedTables = await readTables(await adapters.database.openConnection());
    // Its rows move to version_records.
    delete expectedTables.imported_items;

    const { database } = await createTestRuntime(adapters);

    expect(await readTables(database)).toMatchObject(expectedTables);
  });

  it('lets the draft be saved with its pending photo', async () => {
    expect(await saveRestoredDraft()).toMatchObject({
      text: 'Unsaved',
      tags: ['roof', 'gut'],
      groupName: 'Northside Water',
      gpsSource: 'device',
      photos: [{ shortId: 1, status: 'ready', width: 64, height: 48 }],
    });
  });

  it('rebuilds a corrupted search index', async () => {
    const databaseBytes = await corruptRootPage(adapters.database, 'search_documents');
    await adapters.dispose();

    const runtime = await createTestRuntime(await createNodeAdapters({ databaseBytes }));

    expect(await searchIds(runtime, 'rusted')).toHaveLength(1);
  });
});

describe('migrating names that now collide', () => {
  beforeEach(() => storeCollidingNames(adapters.database));

  async function readMigratedCards() {
    const { database } = await createTestRuntime(adapters);
    return getCards(database, await listCardIds(database, EMPTY_FILTER));
  }

  it('keeps the oldest spelling of each group and subgroup', async () => {
    const { database } = await createTestRuntime(adapters);

    expect(await listGroups(database)).toMatchObject([
      { name: 'Northside Water' },
      { name: 'O’Neill', subgroups: [{ name: 'Bay–1' }, { name: 'Roof' }] },
    ]);
  });

  it('moves every card to the kept names', async () => {
    expect(await readMigratedCards()).toMatchObject([
      { groupName: 'O’Neill', subgroupName: 'Bay–1' },
      { groupName: 'O’Neill', subgroupName: 'Bay–1' },
      { groupName: 'O’Neill', subgroupName: 'Roof' },
    ]);
  });

  it('moves every activity to the kept names', async () => {
    const { database } = await createTestRuntime(adapters);

    expect(await listRecentActivities(database, 2)).toMatchObject([
      { groupName: 'O’Neill', subgroupName: 'Bay–1' },
      { groupName: 'O’Neill', subgroupName: null },
    ]);
  });

  it('leaves each tag once on a card, in the spelling of the oldest card', async () => {
    expect(await readMigratedCards()).toMatchObject([
      { tags: ['P–101', 'Urgent'] },
      { tags: ['P–101'] },
      { tags: ['Urgent'] },
    ]);
  });

  it('saves the draft under the kept names', async () => {
    expect(await saveRestoredDraft()).toMatchObject({
      groupName: 'O’Neill',
      subgroupName: 'Bay–1',
      tags: ['P–101', 'gut'],
    });
  });

  it('stores the name keys that getNameKey computes', async () => {
    const { database } = await createTestRuntime(adapters);

    const ids = await findOrCreateGroupIds(database, {
      groupName: "O'Neill",
      subgroupName: 'Bay-1',
    });

    expect(ids).toEqual({ groupId: 'older', subgroupId: 'first-bay' });
  });

  it('stores the tag keys that getNameKey computes', async () => {
    const { database } = await createTestRuntime(adapters);

    expect(await listCardIds(database, { ...EMPTY_FILTER, tag: 'P-101' })).toHaveLength(2);
  });
});

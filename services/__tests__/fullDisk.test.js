import { buildPhotos } from '../../dev/testing/builders';
import { readCard } from '../../dev/testing/captureCard';
import { createTestRuntime } from '../../dev/testing/createTestRuntime';
import { relaunchApp } from '../../dev/testing/relaunchApp';
import { storeActivity, storeCard } from '../../dev/testing/storeEntities';
import { listActivityIds } from '../../storage/activities';
import { getDraft } from '../../storage/draft';
import { deleteActivities } from '../activities/deleteActivities';
import { deleteCards } from '../cards/deleteCards';
import { openDraft } from '../cards/drafts';
import { deleteAllData } from '../settings/deleteAllData';

let activity;
let card;
let errorMessages;
let runtime;

/** Returns a database adapter whose statements fail, as in SQLite, while no space is available. */
function limitDatabaseToDisk({ database, fileSystem }) {
  return {
    ...database,
    async openConnection() {
      const connection = await database.openConnection();
      async function runStatement(sql, params) {
        if (fileSystem.getAvailableBytes() === 0) {
          throw new Error('database or disk is full');
        }
        await connection.runStatement(sql, params);
      }
      return { ...connection, runStatement };
    },
  };
}

beforeEach(async () => {
  const { adapters } = await createTestRuntime();
  const { runtime: previousRuntime } = await relaunchApp(adapters);
  card = await storeCard(previousRuntime, { text: 'Seal leaks', photos: buildPhotos(1) });
  activity = await storeActivity(previousRuntime);
  adapters.fileSystem.setAvailableBytes(0);
  ({ runtime, errorMessages } = await relaunchApp({
    ...adapters,
    database: limitDatabaseToDisk(adapters),
  }));
});

describe('a launch on a full disk', () => {
  it('shows no error', () => {
    expect(errorMessages).toEqual([]);
  });

  it('can open a card', async () => {
    await openDraft(runtime, card.id);

    expect(await getDraft(runtime.database)).toMatchObject({ text: 'Seal leaks' });
  });

  it('can delete a card', async () => {
    await deleteCards(runtime, [card.id]);

    expect(await readCard(runtime, card.id)).toBeUndefined();
  });

  it('can delete an activity', async () => {
    await deleteActivities(runtime, [activity.id]);

    expect(await listActivityIds(runtime.database)).toEqual([]);
  });

  it('can delete all data', async () => {
    await deleteAllData(runtime);

    expect(await readCard(runtime, card.id)).toBeUndefined();
  });
});

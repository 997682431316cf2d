import { writeCacheFile } from '../../../dev/fakes/shared/writeCacheFile';
import { buildEvent, buildPhotos } from '../../../dev/testing/builders';
import { createTestRuntime, waitForPhotoTasks } from '../../../dev/testing/createTestRuntime';
import { listCacheFiles } from '../../../dev/testing/listCacheFiles';
import { listFiles } from '../../../dev/testing/listFiles';
import { writeInboxFile } from '../../../dev/testing/packets';
import { storeActivity, storeCard, storeReport } from '../../../dev/testing/storeEntities';
import { waitForPendingCalls } from '../../../dev/testing/trackPendingCalls';
import { EMPTY_FILTER } from '../../../models/search/cardFilter';
import { getDraft, updateDraft } from '../../../storage/draft';
import { getSearchPage } from '../../../storage/search';
import { getSettings, updateSettings } from '../../../storage/settings';
import { deleteCards } from '../../cards/deleteCards';
import { createNewCardDraft } from '../../cards/drafts';
import { addDraftPhotos } from '../../photos/draftPhotos';
import { deleteAllData } from '../deleteAllData';

// It is one folded trigram, so the full-text index stores the same bytes as the tables.
const MARKER = '漏水管';

let runtime;

beforeEach(async () => {
  runtime = await createTestRuntime();
});

function isMarkerInDatabaseFile() {
  return Buffer.from(runtime.adapters.database.exportBytes()).includes(MARKER);
}

function listDocumentFiles() {
  return listFiles(runtime.fileSystem, runtime.fileSystem.documentDirectory);
}

describe('deleteAllData', () => {
  it('removes the text of every entity from the database file', async () => {
    const names = { groupName: MARKER, subgroupName: MARKER };
    const card = await storeCard(runtime, { text: MARKER, tags: [MARKER], ...names });
    const events = [buildEvent({ note: MARKER })];
    const activity = await storeActivity(runtime, { title: MARKER, events, ...names });
    await storeReport(runtime, [card, activity], { title: MARKER });
    await updateDraft(runtime.database, await createNewCardDraft(runtime), { text: MARKER });

    await deleteAllData(runtime);

    expect(isMarkerInDatabaseFile()).toBe(false);
  });

  it('removes the text of a card that was deleted earlier from the database file', async () => {
    const card = await storeCard(runtime, { text: `${MARKER} `.repeat(5000) });
    await deleteCards(runtime, [card.id]);
    expect(isMarkerInDatabaseFile()).toBe(true);

    await deleteAllData(runtime);

    expect(isMarkerInDatabaseFile()).toBe(false);
  });

  it('deletes the draft', async () => {
    await createNewCardDraft(runtime);

    await deleteAllData(runtime);

    expect(await getDraft(runtime.database)).toBeNull();
  });

  it('deletes saved photos and photos that are being converted', async () => {
    await storeCard(runtime, { photos: buildPhotos(1) });
    const cardId = await createNewCardDraft(runtime);
    await addDraftPhotos(runtime, cardId, 'library');

    await deleteAllData(runtime);

    await waitForPhotoTasks(runtime);
    expect(await listDocumentFiles()).toEqual([]);
  });

  it('deletes the packets in the iOS Inbox', async () => {
    await writeInboxFile(runtime, new Uint8Array(1));

    await deleteAllData(runtime);

    expect(await listDocumentFiles()).toEqual([]);
  });

  it('deletes every cache file except the app’s own assets', async () => {
    const { fileSystem } = runtime;
    const bytes = new Uint8Array(1);
    const fontUri = `${fileSystem.cacheDirectory}ExponentAsset-1.ttf`;
    await fileSystem.writeBytes(fontUri, bytes);
    for (const directoryName of ['exports', 'Print', 'ImagePicker', 'DocumentPicker']) {
      await writeCacheFile(fileSystem, { directoryName, bytes });
    }

    await deleteAllData(runtime);

    expect(await listCacheFiles(fileSystem)).toEqual([fontUri]);
  });

  it('stops pending GPS requests', async () => {
    await createNewCardDraft(runtime);
    await waitForPendingCalls();
    expect(runtime.location.getWatchCount()).toBe(1);

    await deleteAllData(runtime);

    expect(runtime.location.getWatchCount()).toBe(0);
  });

  it('cancels scheduled notifications', async () => {
    await runtime.notifications.scheduleNotification({
      id: 'cure',
      date: new Date(Date.now() + 60_000),
    });

    await deleteAllData(runtime);

    expect(runtime.notifications.getScheduledNotifications()).toEqual([]);
  });

  it('clears the key-value store', async () => {
    await runtime.keyValueStore.setItem('groupLabel', 'Client');

    await deleteAllData(runtime);

    expect(await runtime.keyValueStore.getItem('groupLabel')).toBeNull();
  });

  it('leaves no label if the process is killed after the rows are deleted', async () => {
    await runtime.keyValueStore.setItem('groupLabel', 'Client');
    // The only script outside the transaction is the VACUUM that follows it.
    jest.spyOn(runtime.database, 'executeScript').mockReturnValue(new Promise(() => {}));

    deleteAllData(runtime);
    await waitForPendingCalls();

    expect(await runtime.keyValueStore.getItem('groupLabel')).toBeNull();
  });

  it('restores the default settings', async () => {
    const defaultSettings = await getSettings(runtime.database);
    await updateSettings(runtime.database, { autoAttachGps: false, inheritRadiusM: 50 });

    await deleteAllData(runtime);

    expect(await getSettings(runtime.database)).toEqual(defaultSettings);
  });

  it('leaves a database that indexes new cards', async () => {
    await storeCard(runtime, { text: 'Pump' });
    await deleteAllData(runtime);

    const card = await storeCard(runtime, { text: 'Pump' });

    const page = await getSearchPage(
      runtime.database,
      { terms: ['PUMP'], filter: EMPTY_FILTER },
      null,
    );
    expect(page.entries).toMatchObject([{ id: card.id }]);
  });
});

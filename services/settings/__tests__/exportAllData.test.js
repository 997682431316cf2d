import { buildEvent, buildPhotos } from '../../../dev/testing/builders';
import { createTestRuntime } from '../../../dev/testing/createTestRuntime';
import { listCacheFiles } from '../../../dev/testing/listCacheFiles';
import { readJsonFile } from '../../../dev/testing/readFiles';
import { readZipEntries } from '../../../dev/testing/readZipEntries';
import { storeCardSeries } from '../../../dev/testing/storeCardSeries';
import { storeActivity, storeCard, storeReport } from '../../../dev/testing/storeEntities';
import { exportSchema } from '../../../models/packets/dataSchema';
import { getPhotoDirectoryUri } from '../../../models/photos/photo';
import { exportAllData } from '../exportAllData';

let runtime;

beforeEach(async () => {
  runtime = await createTestRuntime();
});

async function exportJson() {
  const { files } = await exportAllData(runtime);
  return exportSchema.parse(await readJsonFile(runtime.fileSystem, files[0].uri));
}

describe('exportAllData', () => {
  it('writes empty arrays for an empty database', async () => {
    expect(await exportJson()).toMatchObject({ cards: [], activities: [], reports: [] });
  });

  it('writes cards, activities and reports', async () => {
    const card = await storeCard(runtime, { photos: buildPhotos(1) });
    const activity = await storeActivity(runtime);
    const report = await storeReport(runtime, [activity, card]);

    expect(await exportJson()).toMatchObject({
      cards: [{ id: card.id, photos: [{ file: null }] }],
      activities: [{ id: activity.id }],
      reports: [{ id: report.id, items: [{ itemId: activity.id }, { itemId: card.id }] }],
    });
  });

  it('writes the cards of several batches, oldest first', async () => {
    const cards = await storeCardSeries(runtime, 450);
    const expectedIds = cards.map((card) => card.id).reverse();

    expect((await exportJson()).cards.map((card) => card.id)).toEqual(expectedIds);
  });

  it('writes one zip with the photos of cards and events with includePhotos', async () => {
    await storeCard(runtime, { photos: buildPhotos(1) });
    await storeActivity(runtime, { events: [buildEvent({ photos: buildPhotos(1) })] });

    const { files } = await exportAllData(runtime, { includePhotos: true });

    const entries = await readZipEntries(runtime.fileSystem, files[0].uri);
    const { cards, activities } = JSON.parse(entries['data.json']);
    const paths = [cards[0], activities[0].events[0]].map((owner) => owner.photos[0].file);
    expect(Object.keys(entries)).toEqual(['data.json', ...paths]);
  });

  it('leaves only the zip with includePhotos', async () => {
    await storeCard(runtime, { photos: buildPhotos(1) });

    const { files } = await exportAllData(runtime, { includePhotos: true });

    expect(await listCacheFiles(runtime.fileSystem)).toEqual([files[0].uri]);
  });

  it('counts a photo whose file is missing', async () => {
    const { photos } = await storeCard(runtime, { photos: buildPhotos(2) });
    await runtime.fileSystem.deleteEntry(getPhotoDirectoryUri(runtime.fileSystem, photos[0].id));

    expect((await exportAllData(runtime, { includePhotos: true })).missingPhotoCount).toBe(1);
  });

  it('leaves no partial file if it is cancelled', async () => {
    await storeCard(runtime);
    const controller = new AbortController();
    const options = { signal: controller.signal, onProgress: () => controller.abort() };

    await expect(exportAllData(runtime, options)).rejects.toMatchObject({ name: 'AbortError' });
    expect(await listCacheFiles(runtime.fileSystem)).toEqual([]);
  });

  it('leaves no partial file if the disk fills up', async () => {
    await storeCard(runtime);
    const onProgress = () => runtime.fileSystem.setAvailableBytes(0);

    await expect(exportAllData(runtime, { onProgress })).rejects.toThrow('Not enough space');
    expect(await listCacheFiles(runtime.fileSystem)).toEqual([]);
  });
});

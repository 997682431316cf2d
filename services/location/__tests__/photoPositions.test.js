import { buildPhotos, DEVICE_LOCATION } from '../../../dev/testing/builders';
import { readCard } from '../../../dev/testing/captureCard';
import { createTestRuntime } from '../../../dev/testing/createTestRuntime';
import { readJsonFile } from '../../../dev/testing/readFiles';
import { storeCard, storeReport } from '../../../dev/testing/storeEntities';
import { discardDraft, openDraft } from '../../cards/drafts';
import { saveCard } from '../../cards/saveCard';
import { addDraftPhotos } from '../../photos/draftPhotos';
import { exportReport } from '../../reports/exportReport';
import { clearDraftLocation } from '../draftLocation';

let runtime;
let card;

beforeEach(async () => {
  runtime = await createTestRuntime();
  card = await storeCard(runtime, {
    ...DEVICE_LOCATION,
    photos: buildPhotos(1, { lat: 47.1, lon: 8.2 }),
  });
  await openDraft(runtime, card.id);
  await clearDraftLocation(runtime, card.id);
});

describe('Clear on a card with a geotagged photo', () => {
  it('leaves no coordinates in the JSON export', async () => {
    await saveCard(runtime);
    const report = await storeReport(runtime, [card]);

    const { files } = await exportReport(runtime, { reportId: report.id, format: 'json' });

    const { cards } = await readJsonFile(runtime.fileSystem, files[0].uri);
    expect(cards).toMatchObject([{ lat: null, lon: null, photos: [{ lat: null, lon: null }] }]);
  });

  it('also removes the position of a photo that is added afterwards', async () => {
    runtime.imagePicker.queuePhotos([{ exif: { GPSLatitude: 47.1, GPSLongitude: 8.2 } }]);
    await addDraftPhotos(runtime, card.id, 'library');

    await saveCard(runtime);

    expect((await readCard(runtime, card.id)).photos).toMatchObject([{ lat: null }, { lat: null }]);
  });

  it('is undone by Discard', async () => {
    await discardDraft(runtime, card.id);

    expect((await readCard(runtime, card.id)).photos).toMatchObject([{ lat: 47.1, lon: 8.2 }]);
  });
});

import { DEVICE_LOCATION } from '../../../dev/testing/builders';
import { captureCard, readCard } from '../../../dev/testing/captureCard';
import { createTestRuntime } from '../../../dev/testing/createTestRuntime';
import { storeCard } from '../../../dev/testing/storeEntities';
import { advanceClock, waitForPendingCalls } from '../../../dev/testing/trackPendingCalls';
import { NO_LOCATION } from '../../../models/location/location';
import { updateSettings } from '../../../storage/settings';
import { discardDraft, openDraft } from '../../cards/drafts';
import { saveCard } from '../../cards/saveCard';
import { addDraftPhotos } from '../../photos/draftPhotos';
import { clearDraftLocation, refreshDraftLocation } from '../draftLocation';

const LAT_5_KM_NORTH = DEVICE_LOCATION.lat + 0.045;

let runtime;

beforeEach(async () => {
  runtime = await createTestRuntime();
  runtime.location.setDefaultFix(null);
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
});

async function emitFix(fix) {
  await waitForPendingCalls();
  runtime.location.emitFix(fix);
}

describe('the automatic GPS request', () => {
  it('stores a fresh fix instead of a more accurate cached one', async () => {
    const cardId = await captureCard(runtime);

    await emitFix({ lat: 1, accuracyM: 3, timestampMs: Date.now() - 10 * 60_000 });
    await emitFix({ lat: 2, accuracyM: 12 });

    expect(await readCard(runtime, cardId)).toMatchObject({ lat: 2, accuracyM: 12 });
  });

  it('keeps the most accurate fix', async () => {
    const cardId = await captureCard(runtime);

    for (const accuracyM of [30, 5, 12]) {
      await emitFix({ accuracyM });
    }

    expect(await readCard(runtime, cardId)).toMatchObject({ accuracyM: 5, gpsSource: 'device' });
  });

  it('keeps a fix of 20 m or better once the card is saved', async () => {
    const cardId = await captureCard(runtime);

    await emitFix({ accuracyM: 20 });
    await emitFix({ accuracyM: 5 });

    expect(await readCard(runtime, cardId)).toMatchObject({ accuracyM: 20 });
  });

  it('improves on a fix of 20 m while the card is unsaved', async () => {
    const cardId = await openDraft(runtime, null);

    await emitFix({ accuracyM: 20 });
    await emitFix({ accuracyM: 5 });
    await saveCard(runtime, { text: 'Seal leaks' });

    expect(await readCard(runtime, cardId)).toMatchObject({ accuracyM: 5 });
  });

  it('stores a less accurate fix if the best one could not be stored', async () => {
    const cardId = await captureCard(runtime);
    await waitForPendingCalls();
    jest.spyOn(runtime.database, 'runTransaction').mockRejectedValueOnce(new Error('I/O error'));

    await emitFix({ accuracyM: 5 });
    await emitFix({ accuracyM: 12 });

    expect(await readCard(runtime, cardId)).toMatchObject({ accuracyM: 12 });
  });

  it('leaves null coordinates when no fix arrives within 10 s', async () => {
    const cardId = await captureCard(runtime);

    await advanceClock(10_000);
    await emitFix();

    expect(await readCard(runtime, cardId)).toMatchObject(NO_LOCATION);
  });

  it('drops a fix that arrives after Clear', async () => {
    const cardId = await openDraft(runtime, null);
    await waitForPendingCalls();

    await clearDraftLocation(runtime, cardId);
    runtime.location.emitFix();
    await saveCard(runtime, { text: 'Indoors' });

    expect(await readCard(runtime, cardId)).toMatchObject(NO_LOCATION);
  });

  it('gets a fix for the next card after location is turned on', async () => {
    runtime.location.setAccess('none');
    await readCard(runtime, await captureCard(runtime));
    runtime.location.setAccess('precise');

    const cardId = await captureCard(runtime);
    await emitFix();

    expect(await readCard(runtime, cardId)).toMatchObject(DEVICE_LOCATION);
  });

  it('does not start when autoAttachGps is false', async () => {
    await updateSettings(runtime.database, { autoAttachGps: false });

    const cardId = await captureCard(runtime);
    await emitFix();

    expect(await readCard(runtime, cardId)).toMatchObject(NO_LOCATION);
  });

  it.each([
    { delayMs: 60_000, expectedSource: 'device' },
    { delayMs: 121_000, expectedSource: 'none' },
  ])(
    'stores gpsSource=$expectedSource when the camera closes after $delayMs ms',
    async ({ delayMs, expectedSource }) => {
      const cardId = await openDraft(runtime, null);
      await advanceClock(delayMs);

      await addDraftPhotos(runtime, cardId, 'camera');
      await emitFix();
      await saveCard(runtime);

      expect(await readCard(runtime, cardId)).toMatchObject({ gpsSource: expectedSource });
    },
  );
});

describe('the position of an edited card', () => {
  let cardId;

  beforeEach(async () => {
    cardId = (await storeCard(runtime, DEVICE_LOCATION)).id;
    await openDraft(runtime, cardId);
  });

  it('is unchanged by an edit 5 km away', async () => {
    await addDraftPhotos(runtime, cardId, 'camera');
    await emitFix({ lat: LAT_5_KM_NORTH });

    await saveCard(runtime, { text: 'Edited' });

    expect(await readCard(runtime, cardId)).toMatchObject({ ...DEVICE_LOCATION, text: 'Edited' });
  });

  it('takes the fix of a Refresh that arrives after Done', async () => {
    await refreshDraftLocation(runtime, cardId);
    await saveCard(runtime);

    await emitFix({ lat: LAT_5_KM_NORTH });

    expect(await readCard(runtime, cardId)).toMatchObject({ lat: LAT_5_KM_NORTH });
  });

  it('is unchanged by a Refresh whose fix arrives after an hour in the background', async () => {
    await refreshDraftLocation(runtime, cardId);
    await saveCard(runtime);

    await waitForPendingCalls();
    jest.setSystemTime(Date.now() + 60 * 60_000);
    await emitFix({ lat: LAT_5_KM_NORTH });

    expect(await readCard(runtime, cardId)).toMatchObject(DEVICE_LOCATION);
  });

  it('is unchanged by a Refresh that is discarded', async () => {
    await refreshDraftLocation(runtime, cardId);
    await emitFix({ lat: LAT_5_KM_NORTH });

    await discardDraft(runtime, cardId);

    expect(await readCard(runtime, cardId)).toMatchObject(DEVICE_LOCATION);
  });

  it('is unchanged by a Refresh that gets no fix', async () => {
    await refreshDraftLocation(runtime, cardId);
    await advanceClock(10_000);

    await saveCard(runtime);

    expect(await readCard(runtime, cardId)).toMatchObject(DEVICE_LOCATION);
  });
});

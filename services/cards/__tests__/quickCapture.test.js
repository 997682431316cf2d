import { buildPhotos, DEVICE_LOCATION } from '../../../dev/testing/builders';
import { readCard } from '../../../dev/testing/captureCard';
import { createTestRuntime } from '../../../dev/testing/createTestRuntime';
import { storeCard } from '../../../dev/testing/storeEntities';
import { advanceClock, waitForPendingCalls } from '../../../dev/testing/trackPendingCalls';
import { NO_LOCATION } from '../../../models/location/location';
import { countCards, getCards, getLatestCard } from '../../../storage/cards';
import { updateSettings } from '../../../storage/settings';
import { addQuickLibraryPhotos, takeQuickPhoto } from '../quickCapture';

const READY_VIEWFINDER = { isReady: true };
const NO_SITE = { groupId: null, subgroupId: null, siteConfirmedAt: null };
const EARLIER_EXIF = {
  DateTimeOriginal: '2026:07:04 10:30:00',
  OffsetTimeOriginal: '+02:00',
  GPSLatitude: 47.1,
  GPSLongitude: 8.2,
};

let runtime;

beforeEach(async () => {
  runtime = await createTestRuntime();
});

afterEach(() => jest.useRealTimers());

function takePhoto(cardId = null) {
  return takeQuickPhoto(runtime, READY_VIEWFINDER, { cardId, site: NO_SITE });
}

async function pickCards(sources, { isOneCardPerPhoto = true } = {}) {
  const cardIds = new Set();
  runtime.imagePicker.queuePhotos(sources);
  await addQuickLibraryPhotos(
    runtime,
    { cardId: null, site: NO_SITE },
    { isOneCardPerPhoto, onStored: (cardId) => cardIds.add(cardId) },
  );
  await waitForPendingCalls();
  return getCards(runtime.database, [...cardIds]);
}

describe('takeQuickPhoto', () => {
  it('saves a card with a position on the first photo', async () => {
    const card = await readCard(runtime, await takePhoto());

    expect(card).toMatchObject({ ...DEVICE_LOCATION, photos: [{ shortId: 1 }] });
  });

  it('appends a later photo under the next number', async () => {
    const card = await readCard(runtime, await takePhoto(await takePhoto()));

    expect(card).toMatchObject({ nextShortId: 3, photos: [{ shortId: 1 }, { shortId: 2 }] });
  });

  it('gives a photo the current fix', async () => {
    await readCard(runtime, await takePhoto());
    runtime.location.setDefaultFix({ lat: 51.5, lon: -0.12 });

    const card = await readCard(runtime, await takePhoto());

    expect(card.photos).toMatchObject([{ lat: 51.5, lon: -0.12 }]);
  });

  it('gives a photo no coarse fix', async () => {
    runtime.location.setDefaultFix({ accuracyM: 3000 });
    await readCard(runtime, await takePhoto());

    const card = await readCard(runtime, await takePhoto());

    expect(card.photos).toMatchObject([{ lat: null }]);
  });

  it('waits for neither a conversion nor the location prompt', async () => {
    runtime.enqueuePhotoTask(() => new Promise(() => {}));
    runtime.location.getAccess = () => new Promise(() => {});

    await takePhoto();

    expect(runtime.haptics.getFeedbackCount()).toBe(1);
  });

  it('rejects the 13th photo of a card without feedback', async () => {
    const card = await storeCard(runtime, { photos: buildPhotos(12) });

    await expect(takePhoto(card.id)).rejects.toThrow('Maximum 12 photos');

    expect(runtime.haptics.getFeedbackCount()).toBe(0);
  });

  it('stores no card on a full disk', async () => {
    runtime.fileSystem.setAvailableBytes(1000);

    await expect(takePhoto()).rejects.toThrow('Not enough space');

    expect(await countCards(runtime.database)).toBe(0);
  });

  it('rejects with a message when the camera fails', async () => {
    runtime.camera.takePhoto = () => Promise.reject(new Error('Failed to capture image'));

    await expect(takePhoto()).rejects.toThrow('The camera did not take that photo');
  });

  it('rejects with a message when the camera never returns', async () => {
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
    runtime.camera.takePhoto = () => new Promise(() => {});
    const errorPromise = takePhoto().catch((error) => error);

    await advanceClock(15_000);

    expect((await errorPromise).message).toMatch('The camera did not take that photo');
  });
});

describe('addQuickLibraryPhotos', () => {
  it('makes one card for each photo', async () => {
    const cards = await pickCards([{}, {}, {}]);

    expect(cards.map((card) => card.photos.length)).toEqual([1, 1, 1]);
  });

  it('makes one card of all photos when isOneCardPerPhoto is false', async () => {
    const cards = await pickCards([{}, {}, {}], { isOneCardPerPhoto: false });

    expect(cards.map((card) => card.photos.length)).toEqual([3]);
  });

  it('gives a card the time and position of an earlier photo', async () => {
    expect(await pickCards([{ exif: EARLIER_EXIF }])).toMatchObject([
      {
        createdAt: '2026-07-04T08:30:00.000Z',
        utcOffsetMinutes: 120,
        lat: 47.1,
        lon: 8.2,
        accuracyM: null,
        gpsSource: 'device',
      },
    ]);
  });

  it('gives a card no position if its earlier photo has none', async () => {
    const cards = await pickCards([{ exif: { DateTimeOriginal: '2026:07:04 10:30:00' } }]);

    expect(cards).toMatchObject([NO_LOCATION]);
  });

  it('counts a card from an earlier photo as the latest one', async () => {
    await takePhoto();

    const [card] = await pickCards([{ exif: EARLIER_EXIF }]);

    expect(await getLatestCard(runtime.database, runtime.deviceId, new Date())).toMatchObject({
      id: card.id,
    });
  });

  it('stores no position when autoAttachGps is false', async () => {
    await updateSettings(runtime.database, { autoAttachGps: false });

    expect(await pickCards([{ exif: EARLIER_EXIF }])).toMatchObject([
      { lat: null, photos: [{ lat: null, lon: null }] },
    ]);
  });

  it('makes no card of a file that is not an image', async () => {
    expect(await pickCards([{ bytes: Buffer.from('Plain text') }])).toEqual([]);
  });
});

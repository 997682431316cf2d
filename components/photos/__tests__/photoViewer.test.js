import { fireEvent, screen } from '@testing-library/react-native';
import { openActivity } from '../../../dev/testing/activitySteps';
import { buildPhotos } from '../../../dev/testing/builders';
import { readCard } from '../../../dev/testing/captureCard';
import { createTestRuntime } from '../../../dev/testing/createTestRuntime';
import { dragShape, openMarkupEditor } from '../../../dev/testing/photoSteps';
import { readPixels } from '../../../dev/testing/readPixels';
import {
  enterText,
  flushUpdates,
  pressBack,
  pressControl,
  renderApp,
  restartApp,
} from '../../../dev/testing/renderApp';
import { storeCard, storeRunningActivity } from '../../../dev/testing/storeEntities';
import { getPhotoUri } from '../../../models/photos/photo';
import * as photoRepository from '../../../storage/photos';

let runtime;

beforeEach(async () => {
  runtime = await createTestRuntime();
});

async function openFirstPhoto(overrides) {
  const card = await storeCard(runtime, { photos: buildPhotos(2), ...overrides });
  await renderApp(runtime);
  await pressControl(card.text);
  await pressControl('Open photo P1');
  return card;
}

describe('the viewer of a card photo', () => {
  it.each([
    ['its own offset', 540, 'Taken 1 Dec 2026, 19:00'],
    ['the offset of its card if it has none', null, 'Taken 1 Dec 2026, 11:00'],
  ])('shows when the photo was taken, at %s', async (name, utcOffsetMinutes, expectedText) => {
    const photos = buildPhotos(1, { takenAt: '2026-12-01T10:00:00.000Z', utcOffsetMinutes });

    await openFirstPhoto({ photos, utcOffsetMinutes: 60 });

    expect(screen.getByText(expectedText)).toBeVisible();
  });

  it('saves a caption for each photo', async () => {
    const card = await openFirstPhoto();
    await enterText('Caption', 'North wall');
    await pressControl('Next photo');
    await enterText('Caption', 'South wall');

    await pressControl('Close');
    await pressControl('Done');

    const { photos } = await readCard(runtime, card.id);
    expect(photos.map((photo) => photo.caption)).toEqual(['North wall', 'South wall']);
  });

  it('keeps a caption when the app is killed', async () => {
    await openFirstPhoto();
    await enterText('Caption', 'North wall');

    await restartApp(runtime);
    await pressControl('Open photo P1');

    expect(screen.getByLabelText('Caption')).toHaveDisplayValue('North wall');
  });

  it('loses a caption on Discard', async () => {
    const card = await openFirstPhoto();
    await enterText('Caption', 'North wall');
    await pressControl('Close');
    runtime.dialogs.queueButtonPress('Discard');

    await pressBack();
    await pressControl(card.text);
    await pressControl('Open photo P1');

    expect(runtime.dialogs.getShownDialogs()).toHaveLength(1);
    expect(screen.getByLabelText('Caption')).toHaveDisplayValue('');
  });

  it('opens from each number of a list of references', async () => {
    await openFirstPhoto({ text: 'Cracks [P1, P2]' });
    await pressControl('Close');

    await pressControl('P2]', 'link');

    expect(screen.getByRole('heading', { name: 'Photo P2' })).toBeVisible();
  });

  it('shares the original file of a camera photo that never converts', async () => {
    const bytes = new Uint8Array([1, 2, 3]);
    const shareFile = jest.spyOn(runtime.sharing, 'shareFile');
    runtime.imagePicker.queuePhotos([{ bytes }]);
    await renderApp(runtime);
    await pressControl('New card');
    await pressControl('Camera');
    await pressControl('Open photo P1');

    await pressControl('Share original file');

    expect(await runtime.fileSystem.readBytes(shareFile.mock.lastCall[0].uri)).toEqual(bytes);
  });
});

describe('the viewer of an event photo', () => {
  let photoId;

  beforeEach(async () => {
    await storeRunningActivity(runtime, { title: 'Pump test' });
    await renderApp(runtime);
    await openActivity('Pump test');
    await pressControl('Pause');
    await pressControl('Camera');
    await pressControl('Open photo P1');
    [photoId] = await photoRepository.listPhotoIds(runtime.database);
  });

  it('saves a caption as it is typed', async () => {
    await enterText('Caption', 'Gauge at 3 bar');

    const photo = await photoRepository.getPhoto(runtime.database, photoId);
    expect(photo.caption).toBe('Gauge at 3 bar');
  });

  it('shows a failed save', async () => {
    jest.spyOn(photoRepository, 'storePhotoEdits').mockRejectedValueOnce(new Error('SQLITE_IOERR'));
    jest.spyOn(console, 'error').mockImplementationOnce(() => {});

    await enterText('Caption', 'Gauge at 3 bar');

    expect(screen.getAllByText('This change is not saved. Trying again…').at(-1)).toBeVisible();
  });

  it('draws markup into the report rendition when it closes', async () => {
    await openMarkupEditor();
    await dragShape([40, 150], [208, 150]);
    await pressControl('Done marking up');

    await pressControl('Close');

    const reportUri = getPhotoUri(runtime.fileSystem, photoId, 'report');
    const { getColor } = await readPixels(await runtime.fileSystem.readBytes(reportUri));
    expect(getColor(0.5, 0.5)).toBe('red');
  });
});

describe('a thumbnail that fails to load', () => {
  it('is rebuilt and loaded again', async () => {
    const { photos } = await storeCard(runtime, { photos: buildPhotos(1) });
    const uri = getPhotoUri(runtime.fileSystem, photos[0].id, 'thumbnail');
    await runtime.fileSystem.deleteEntry(uri);
    await renderApp(runtime);

    fireEvent(await screen.findByLabelText('Photo P1'), 'error', { nativeEvent: {} });
    await flushUpdates();

    expect(runtime.fileSystem.getFileSize(uri)).toBeGreaterThan(0);
    expect(screen.getByLabelText('Photo P1')).toHaveProp('source', [{ uri: `${uri}?version=1` }]);
  });
});

import { screen } from '@testing-library/react-native';
import { DEVICE_LOCATION } from '../../../dev/testing/builders';
import { createTestRuntime } from '../../../dev/testing/createTestRuntime';
import {
  advanceTime,
  changeAppState,
  emitUrl,
  enterText,
  pressControl,
  renderApp,
} from '../../../dev/testing/renderApp';
import { storePreviousCard } from '../../../dev/testing/storeEntities';
import { getLatestCard } from '../../../storage/cards';
import { updateSettings } from '../../../storage/settings';

const CAMERA_URL = 'app://capture?mode=camera';
const MS_PER_HOUR = 60 * 60_000;

let runtime;

beforeEach(async () => {
  jest.setSystemTime(new Date(2027, 2, 1, 17));
  runtime = await createTestRuntime();
  await storePreviousCard(runtime);
  await renderApp(runtime);
  await pressControl('New card');
});

async function suspendApp(durationMs, nextFix) {
  await advanceTime(10_000);
  await changeAppState('background');
  jest.setSystemTime(Date.now() + durationMs);
  runtime.location.setDefaultFix({ ...nextFix });
  await changeAppState('active');
}

function getSavedCard() {
  return getLatestCard(runtime.database, runtime.deviceId, new Date());
}

describe('the time of a new card', () => {
  it('is shown in the editor', async () => {
    expect(await screen.findByText('Monday, 1 March 2027, 17:00')).toBeVisible();
  });

  it.each([
    ['text', () => enterText('Card text', 'Gate is rusty')],
    ['photo', () => pressControl('Camera')],
  ])('restarts, with its position, at a first %s on the next morning', async (_, addContent) => {
    await suspendApp(15 * MS_PER_HOUR, { lat: 44.74 });

    await addContent();
    await pressControl('Done');

    expect(await getSavedCard()).toMatchObject({ localDate: '2027-03-02', lat: 44.74 });
  });

  it('restarts a Refresh, with Auto-Attach GPS off', async () => {
    await updateSettings(runtime.database, { autoAttachGps: false });
    await pressControl('Refresh location');
    await suspendApp(MS_PER_HOUR, { lat: 44.74 });

    await enterText('Card text', 'Gate is rusty');
    await pressControl('Done');

    expect(await getSavedCard()).toMatchObject({ lat: 44.74 });
  });

  it('stays once the card has content', async () => {
    await enterText('Card text', 'Gate');
    await suspendApp(15 * MS_PER_HOUR, { lat: 44.74 });

    await enterText('Card text', 'Gate is rusty');
    await pressControl('Done');

    expect(await getSavedCard()).toMatchObject({
      text: 'Gate is rusty',
      localDate: '2027-03-01',
      lat: DEVICE_LOCATION.lat,
    });
  });

  it('becomes that of an earlier photo, with its position, in one tap', async () => {
    runtime.imagePicker.queuePhotos([
      { exif: { DateTimeOriginal: '2027:02:03 10:30:00', GPSLatitude: 47.1, GPSLongitude: 8.2 } },
    ]);
    await pressControl('Library');

    await pressControl('Use photo’s time and place');
    await pressControl('Done');

    expect(await getSavedCard()).toMatchObject({
      localDate: '2027-02-03',
      lat: 47.1,
      lon: 8.2,
      accuracyM: null,
    });
  });
});

describe('the time and position of a photo', () => {
  it('leave the card when that photo is removed', async () => {
    runtime.imagePicker.queuePhotos([
      { exif: { DateTimeOriginal: '2014:10:31 10:30:00', GPSLatitude: 51.5, GPSLongitude: 3.2 } },
    ]);
    await enterText('Card text', 'Gate is rusty');
    await pressControl('Library');
    await pressControl('Use photo’s time and place');
    await pressControl('Open photo P1');
    runtime.dialogs.queueButtonPress('Remove');

    await pressControl(/^Remove/);
    await pressControl('Done');

    expect(await getSavedCard()).toMatchObject({ localDate: '2027-03-01', gpsSource: 'inherited' });
  });
});

describe('the Camera link', () => {
  it('keeps the group that was chosen on the empty card', async () => {
    await pressControl('Group: Northside');
    await enterText('Group name', 'Harbor');
    await pressControl('Create “Harbor”');

    await emitUrl(runtime, CAMERA_URL);

    await screen.findByLabelText('Open photo P1');
    expect(screen.getByLabelText('Group: Harbor')).toBeVisible();
  });

  it('saves a 6-hour-old unsaved card, and starts another', async () => {
    await enterText('Card text', 'Gate is rusty');
    await suspendApp(6 * MS_PER_HOUR);

    await emitUrl(runtime, CAMERA_URL);

    await screen.findByLabelText('Open photo P1');
    expect(await getSavedCard()).toMatchObject({ text: 'Gate is rusty', photos: [] });
  });
});

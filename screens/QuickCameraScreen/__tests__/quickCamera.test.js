import { act, screen } from '@testing-library/react-native';
import { DEVICE_LOCATION } from '../../../dev/testing/builders';
import { listStoredCards } from '../../../dev/testing/captureCard';
import { createTestRuntime } from '../../../dev/testing/createTestRuntime';
import { listPhotoCounts, openCamera, pressShutter } from '../../../dev/testing/quickCameraSteps';
import {
  enterText,
  flushUpdates,
  pressBack,
  pressControl,
  restartApp,
} from '../../../dev/testing/renderApp';
import { setSwitch } from '../../../dev/testing/reportSteps';
import { storePreviousCard } from '../../../dev/testing/storeEntities';

let runtime;

beforeEach(async () => {
  runtime = await createTestRuntime();
});

describe('cards', () => {
  beforeEach(() => openCamera(runtime));

  it('appends photos to a card until Next card', async () => {
    await pressShutter(3);

    await pressControl('Next card');
    await pressShutter(1);

    expect(await listPhotoCounts(runtime)).toEqual([3, 1]);
  });

  it('gives a first group to the open card', async () => {
    await pressShutter(1);

    await pressControl('Group: None');
    await enterText('Group name', 'Harbor');
    await pressControl('Create “Harbor”');

    expect(await listStoredCards(runtime)).toMatchObject([{ groupName: 'Harbor' }]);
  });

  it('starts a new card after one from an earlier library photo', async () => {
    runtime.imagePicker.queuePhotos([{ exif: { DateTimeOriginal: '2017:02:09 10:30:00' } }]);
    await pressControl('Library');

    await pressShutter(1);

    expect(await listPhotoCounts(runtime)).toEqual([1, 1]);
  });

  it('starts a new card after 10 min without a photo', async () => {
    await pressShutter(1);

    jest.setSystemTime(Date.now() + 11 * 60_000);
    await pressShutter(1);

    expect(await listPhotoCounts(runtime)).toEqual([1, 1]);
  });

  it('stays open on Back while the camera takes a photo', async () => {
    runtime.camera.takePhoto = () => new Promise(() => {});
    await pressShutter(1);

    await pressBack();

    expect(screen.getByLabelText('Take photo')).toBeOnTheScreen();
  });

  it('remembers One card per photo after a restart', async () => {
    await setSwitch('One card per photo', true);
    await restartApp(runtime);
    await pressControl('Quick camera');

    await pressShutter(2);

    expect(await listPhotoCounts(runtime)).toEqual([1, 1]);
  });

  it('shows the thumbnails of the card', async () => {
    await pressShutter(2);

    expect(await screen.findByLabelText('Photo P2')).toBeVisible();
  });

  it('shows "Maximum 12 photos" for the 13th photo', async () => {
    await pressShutter(13);

    expect(await screen.findByText('Maximum 12 photos')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Next card' })).toBeEnabled();
  });

  it('makes a card of each library photo with One card per photo', async () => {
    await setSwitch('One card per photo', true);

    await pressControl('Library');

    expect(await listPhotoCounts(runtime)).toEqual([1, 1]);
  });

  it('lists a card without text as "Photos only" after Done', async () => {
    await pressShutter(1);

    await pressControl('Done');

    expect(await screen.findByText('Photos only')).toBeVisible();
  });
});

describe('Add note', () => {
  beforeEach(async () => {
    await openCamera(runtime);
    await pressShutter(2);
    await pressControl('Add note');
    await enterText('Card text', 'Seal leaks');
  });

  it('returns to the viewfinder for the next card', async () => {
    await pressControl('Done');

    await pressShutter(1);

    expect(await listStoredCards(runtime)).toMatchObject([{ text: 'Seal leaks' }, { text: '' }]);
  });

  it('keeps the photos after Discard', async () => {
    runtime.dialogs.queueButtonPress('Discard');

    await pressBack();

    expect(await listPhotoCounts(runtime)).toEqual([2]);
  });
});

describe('a fix that arrives after the photo', () => {
  it('is offered in Add note', async () => {
    runtime.location.setFirstFixDelay(16_000);
    await openCamera(runtime);
    await pressShutter(1);
    await pressControl('Add note');

    await pressControl('Use this position');
    await pressControl('Done');

    expect(await listStoredCards(runtime)).toMatchObject([DEVICE_LOCATION]);
  });
});

describe('the site', () => {
  beforeEach(() => storePreviousCard(runtime));

  it('is that of the previous card', async () => {
    await openCamera(runtime);

    await pressShutter(1);

    expect((await listStoredCards(runtime)).at(-1)).toMatchObject({
      text: '',
      subgroupName: 'Pump house',
    });
  });

  it('starts the next card when the user chooses another subgroup', async () => {
    await openCamera(runtime);
    await pressShutter(1);

    await pressControl('Subgroup: Pump house');
    await enterText('Subgroup name', 'Roof');
    await pressControl('Create “Roof”');
    await pressShutter(1);

    expect((await listStoredCards(runtime)).map((card) => card.subgroupName)).toEqual([
      'Pump house',
      'Pump house',
      'Roof',
    ]);
  });

  it('does not change for the open card once the user has left it', async () => {
    await openCamera(runtime);
    await pressShutter(2);
    await act(async () => runtime.location.setDefaultFix({ lat: 43.6 }));

    await pressControl('No');
    await pressShutter(1);

    expect((await listStoredCards(runtime)).slice(1)).toMatchObject([
      { subgroupName: 'Pump house', nextShortId: 3 },
      { subgroupName: null, lat: 43.6 },
    ]);
  });

  it('is not questioned again after Yes on the open card', async () => {
    runtime.location.setDefaultFix({ lat: 43.6 });
    await openCamera(runtime);
    await pressShutter(1);

    await pressControl('Yes');
    await pressShutter(1);
    await flushUpdates();

    expect(screen.queryByText('Still at Pump house?')).toBeNull();
  });

  it('follows a correction through Add note', async () => {
    await openCamera(runtime);
    await pressShutter(1);
    await pressControl('Subgroup: Pump house');
    await pressControl('Pump house', 'radio');
    await pressControl('Add note');
    await pressControl('Subgroup: Pump house');
    await pressControl('None', 'radio');
    await pressControl('Done');

    await pressShutter(1);

    expect((await listStoredCards(runtime)).at(-1)).toMatchObject({ subgroupName: null });
  });

  it('is questioned when the fix is far from it', async () => {
    runtime.location.setDefaultFix({ lat: 43.6 });

    await openCamera(runtime);

    expect(await screen.findByText('Still at Pump house?')).toBeVisible();
  });
});

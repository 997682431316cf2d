import { act, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { FakeViewfinder } from '../../../dev/fakes/FakeViewfinder';
import { createTestRuntime } from '../../../dev/testing/createTestRuntime';
import {
  advanceTime,
  changeAppState,
  enterText,
  pressBack,
  pressControl,
  renderApp,
  restartApp,
} from '../../../dev/testing/renderApp';
import { setSwitch } from '../../../dev/testing/reportSteps';
import { storePreviousCard } from '../../../dev/testing/storeEntities';
import { EMPTY_FILTER } from '../../../models/search/cardFilter';
import { getCards, listCardIds } from '../../../storage/cards';

let runtime;

beforeEach(async () => {
  runtime = await createTestRuntime();
});

afterEach(() => jest.restoreAllMocks());

async function openCamera() {
  await renderApp(runtime);
  await pressControl('Quick camera');
}

async function takePhotos(photoCount) {
  for (let index = 0; index < photoCount; index += 1) {
    await pressControl('Take photo');
  }
}

async function listCards() {
  return getCards(runtime.database, await listCardIds(runtime.database, EMPTY_FILTER));
}

async function listPhotoCounts() {
  return (await listCards()).map((card) => card.photos.length);
}

describe('cards', () => {
  beforeEach(openCamera);

  it('appends shots to a card until Next card', async () => {
    await takePhotos(3);

    await pressControl('Next card');
    await takePhotos(1);

    expect(await listPhotoCounts()).toEqual([3, 1]);
  });

  it('remembers One card per photo after a restart', async () => {
    await setSwitch('One card per photo', true);
    await restartApp(runtime);
    await pressControl('Quick camera');

    await takePhotos(2);

    expect(await listPhotoCounts()).toEqual([1, 1]);
  });

  it('shows the thumbnails of the card', async () => {
    await takePhotos(2);

    expect(await screen.findByLabelText('Photo P2')).toBeVisible();
  });

  it('shows "Maximum 12 photos" for the 13th photo', async () => {
    await takePhotos(13);

    expect(await screen.findByText('Maximum 12 photos')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Next card' })).toBeEnabled();
  });

  it('makes a card of each library photo with One card per photo', async () => {
    await setSwitch('One card per photo', true);

    await pressControl('Library');

    expect(await listPhotoCounts()).toEqual([1, 1]);
  });

  it('lists a card without text as "Photos only" after Done', async () => {
    await takePhotos(1);

    await pressControl('Done');

    expect(await screen.findByText('Photos only')).toBeVisible();
  });
});

describe('Add note', () => {
  beforeEach(async () => {
    await openCamera();
    await takePhotos(2);
    await pressControl('Add note');
    await enterText('Card text', 'Seal leaks');
  });

  it('returns to the viewfinder for the next card', async () => {
    await pressControl('Done');

    await takePhotos(1);

    expect(await listCards()).toMatchObject([{ text: 'Seal leaks' }, { text: '' }]);
  });

  it('keeps the shots after Discard', async () => {
    runtime.dialogs.queueButtonPress('Discard');

    await pressBack();

    expect(await listPhotoCounts()).toEqual([2]);
  });
});

describe('the site', () => {
  beforeEach(() => storePreviousCard(runtime));

  it('is that of the previous card', async () => {
    await openCamera();

    await takePhotos(1);

    expect((await listCards()).at(-1)).toMatchObject({ text: '', subgroupName: 'Pump house' });
  });

  it('changes for the open card and the next one', async () => {
    await openCamera();
    await takePhotos(1);

    await pressControl('Subgroup: Pump house');
    await enterText('Subgroup name', 'Roof');
    await pressControl('Create “Roof”');
    await pressControl('Next card');
    await takePhotos(1);

    expect((await listCards()).map((card) => card.subgroupName)).toEqual([
      'Pump house',
      'Roof',
      'Roof',
    ]);
  });

  it('is questioned when the fix is far from it', async () => {
    runtime.location.setDefaultFix({ lat: 43.6 });

    await openCamera();

    expect(await screen.findByText('Still at Pump house?')).toBeVisible();
  });
});

describe('the viewfinder', () => {
  const getViewfinderProps = () => screen.UNSAFE_getByType(FakeViewfinder).props;

  it.each([
    ['precise', 'GPS ±5 m'],
    ['approximate', 'Approximate ±3000 m'],
    ['none', 'Location off'],
  ])('shows the GPS status for access=%s', async (access, expectedText) => {
    runtime.location.setAccess(access);

    await openCamera();

    expect(await screen.findByText(expectedText)).toBeVisible();
  });

  it.each([
    ['Flash', 'isFlashOn'],
    ['Torch', 'isTorchOn'],
  ])('turns on the %s', async (name, propName) => {
    await openCamera();

    await pressControl(name, 'switch');

    expect(getViewfinderProps()[propName]).toBe(true);
  });

  it('zooms with a pinch', async () => {
    await openCamera();

    act(() =>
      fireGestureHandler(getByGestureTestId('camera-pinch'), [
        { scale: 1 },
        { scale: 1 },
        { scale: 2 },
      ]),
    );

    expect(getViewfinderProps().zoomFactor).toBe(2);
  });

  it('explains a denied permission', async () => {
    runtime.camera.setPermission(false);

    await openCamera();

    expect(await screen.findByText('Camera access is off')).toBeVisible();
  });

  it('starts after the permission is granted in the system settings', async () => {
    runtime.camera.setPermission(false);
    await openCamera();

    runtime.camera.setPermission(true);
    await changeAppState('active');
    await takePhotos(1);

    expect(await listPhotoCounts()).toEqual([1]);
  });

  it('disables the shutter until the camera is ready', async () => {
    runtime.camera.setStartBehavior('pending');

    await openCamera();

    expect(await screen.findByRole('button', { name: 'Take photo' })).toBeDisabled();
  });

  it.each(['error', 'pending'])('offers another try after startBehavior=%s', async (behavior) => {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    runtime.camera.setStartBehavior(behavior);
    await openCamera();
    await advanceTime(10_000);
    await screen.findByText('The camera did not start');

    runtime.camera.setStartBehavior('ready');
    await pressControl('Try again');
    await takePhotos(1);

    expect(await listPhotoCounts()).toEqual([1]);
  });
});

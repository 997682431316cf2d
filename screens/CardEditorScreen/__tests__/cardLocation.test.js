import { screen } from '@testing-library/react-native';
import { buildPhotos, DEVICE_LOCATION } from '../../../dev/testing/builders';
import { readCard } from '../../../dev/testing/captureCard';
import { createTestRuntime } from '../../../dev/testing/createTestRuntime';
import {
  advanceTime,
  changeAppState,
  enterText,
  flushUpdates,
  pressControl,
  renderApp,
} from '../../../dev/testing/renderApp';
import { storeCard, storePreviousCard } from '../../../dev/testing/storeEntities';
import { NO_LOCATION } from '../../../models/location/location';
import { updateSettings } from '../../../storage/settings';

const COORDINATES = '43.073500, -89.383800';
const LAT_55_KM_NORTH = DEVICE_LOCATION.lat + 0.5;

let runtime;

beforeEach(async () => {
  runtime = await createTestRuntime();
});

async function openCard(name = 'New card') {
  await renderApp(runtime);
  await pressControl(name);
}

async function saveText(text) {
  await enterText('Card text', text);
  await pressControl('Done');
}

describe('the watch', () => {
  it.each([
    { access: 'precise', autoAttachGps: true, expectedCount: 1 },
    { access: 'precise', autoAttachGps: false, expectedCount: 0 },
    { access: 'none', autoAttachGps: true, expectedCount: 0 },
  ])(
    'runs $expectedCount times at launch with access=$access, autoAttachGps=$autoAttachGps',
    async ({ access, autoAttachGps, expectedCount }) => {
      runtime.location.setAccess(access, 'precise');
      await updateSettings(runtime.database, { autoAttachGps });

      await renderApp(runtime);
      await flushUpdates();

      expect(runtime.location.getWatchCount()).toBe(expectedCount);
    },
  );

  it('stops in the background', async () => {
    await openCard();

    await changeAppState('background');

    expect(runtime.location.getWatchCount()).toBe(0);
  });

  it('starts again in the foreground', async () => {
    await openCard();
    await changeAppState('background');

    await changeAppState('active');

    expect(runtime.location.getWatchCount()).toBe(1);
  });
});

describe('a late or missing fix', () => {
  it('offers a first fix that arrives at 12 s', async () => {
    runtime.location.setFirstFixDelay(12_000);
    await openCard();
    await advanceTime(13_000);

    await pressControl('Use this position');

    expect(await screen.findByText(COORDINATES)).toBeVisible();
  });

  it('shows that Refresh found no position', async () => {
    runtime.location.setDefaultFix(null);
    await openCard((await storePreviousCard(runtime)).text);

    await pressControl('Refresh location');
    await advanceTime(10_000);

    expect(await screen.findByText(/No new position was found/)).toBeVisible();
  });

  it('asks "Still at" on the next card if the first one at a new site was saved before its fix', async () => {
    await storePreviousCard(runtime);
    runtime.location.setDefaultFix(null);
    await openCard();
    await saveText('Gate is rusty');
    runtime.location.setDefaultFix({ lat: LAT_55_KM_NORTH });
    await flushUpdates();

    await pressControl('New card');

    expect(await screen.findByText('Still at Pump house?')).toBeVisible();
  });

  it('does not ask "Still at" again after Yes', async () => {
    await storePreviousCard(runtime);
    runtime.location.setDefaultFix({ lat: LAT_55_KM_NORTH });
    await openCard();
    await pressControl('Yes');
    await saveText('Gate is rusty');

    await pressControl('New card');

    await screen.findByText('43.573500, -89.383800');
    expect(screen.queryByText('Still at Pump house?')).toBeNull();
  });
});

describe('a coarse fix', () => {
  it('shows as "Approximate" in the Timeline', async () => {
    await storePreviousCard(runtime, { accuracyM: 3000 });

    await renderApp(runtime);

    expect(await screen.findByText('Approximate')).toBeVisible();
  });

  it('is not inherited', async () => {
    await storePreviousCard(runtime, { accuracyM: 3000 });

    const { id } = await storePreviousCard(runtime, NO_LOCATION);

    expect(await readCard(runtime, id)).toMatchObject(NO_LOCATION);
  });

  it('is replaced after the user turns on precise location', async () => {
    runtime.location.setAccess('approximate', 'precise');
    await openCard();

    await pressControl('Turn on precise location');

    expect(await screen.findByText('±5 m · altitude 271 m')).toBeVisible();
  });

  it('leads to the system settings if the prompt grants no precise location', async () => {
    runtime.location.setAccess('approximate');
    await openCard();

    await pressControl('Turn on precise location');

    expect(runtime.linking.getSettingsOpenCount()).toBe(1);
  });
});

describe('Clear', () => {
  async function clearInheritedPosition() {
    await storePreviousCard(runtime);
    const card = await storePreviousCard(runtime, { ...NO_LOCATION, text: 'Indoors' });
    await openCard('Indoors');
    await pressControl('Clear location');
    return card.id;
  }

  it('does not show the old position of a saved card as inherited', async () => {
    await openCard((await storePreviousCard(runtime)).text);

    await pressControl('Clear location');
    await flushUpdates();

    expect(screen.getByText('No GPS')).toBeVisible();
  });

  it('removes the position of a photo on a card without GPS', async () => {
    const card = await storeCard(runtime, { photos: buildPhotos(1, { lat: 47.1, lon: 8.2 }) });
    await openCard(card.text);

    await pressControl('Clear location');
    await pressControl('Done');

    expect((await readCard(runtime, card.id)).photos).toMatchObject([{ lat: null, lon: null }]);
  });

  it('removes an inherited position', async () => {
    const cardId = await clearInheritedPosition();

    await pressControl('Done');

    expect(await readCard(runtime, cardId)).toMatchObject(NO_LOCATION);
  });

  it('lets the card inherit again after Refresh', async () => {
    runtime.location.setDefaultFix(null);
    await clearInheritedPosition();

    await pressControl('Refresh location');

    expect(await screen.findByText('inherited')).toBeVisible();
  });
});

describe('an imported card with an inherited position', () => {
  it('loses it when the editor moves it to another site', async () => {
    const card = await storePreviousCard(runtime, {
      ...NO_LOCATION,
      lat: 1,
      lon: 2,
      gpsSource: 'inherited',
    });
    await openCard(card.text);

    await pressControl('Subgroup: Pump house');
    await pressControl('None', 'radio');
    await screen.findByText('No GPS');
    await pressControl('Done');

    expect(await readCard(runtime, card.id)).toMatchObject(NO_LOCATION);
  });
});

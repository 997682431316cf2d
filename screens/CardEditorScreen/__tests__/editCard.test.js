import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildPhotos, DEVICE_LOCATION } from '../../../dev/testing/builders';
import { createTestRuntime } from '../../../dev/testing/createTestRuntime';
import {
  enterText,
  flushUpdates,
  pressBack,
  pressControl,
  renderApp,
  restartApp,
} from '../../../dev/testing/renderApp';
import { storeCard } from '../../../dev/testing/storeEntities';
import { saveCard } from '../../../services/cards/saveCard';

let runtime;

beforeEach(async () => {
  jest.setSystemTime(new Date(2027, 2, 2, 12));
  runtime = await createTestRuntime();
});

async function openStoredCard(overrides) {
  const card = await storeCard(runtime, overrides);
  await renderApp(runtime);
  await pressControl(card.text);
}

describe('editing a card', () => {
  it('shows the saved change in the Timeline', async () => {
    await openStoredCard();
    await enterText('Card text', 'Seal replaced');

    await pressControl('Done');

    expect(await screen.findByRole('button', { name: 'Seal replaced' })).toBeVisible();
  });

  it('reopens with the saved text, not with a cached one', async () => {
    await openStoredCard();
    await enterText('Card text', 'Seal replaced');
    await pressControl('Done');

    await pressControl('Seal replaced');

    expect(await screen.findByLabelText('Card text')).toHaveDisplayValue('Seal replaced');
  });

  it('stays open when the user keeps editing after Back', async () => {
    await openStoredCard();
    await enterText('Card text', 'Unsaved');
    runtime.dialogs.queueButtonPress('Keep editing');

    await pressBack();

    expect(runtime.dialogs.getShownDialogs()).toMatchObject([{ title: 'Discard your changes?' }]);
    expect(screen.getByLabelText('Card text')).toHaveDisplayValue('Unsaved');
  });

  it('blocks the iOS back swipe while there are unsaved changes', async () => {
    await openStoredCard();

    await enterText('Card text', 'Unsaved');

    expect(screen.UNSAFE_queryAllByProps({ preventNativeDismiss: true })).not.toHaveLength(0);
  });

  it('does not restore discarded changes at the next launch', async () => {
    await openStoredCard({ text: 'Original' });
    await enterText('Card text', 'Unsaved');
    runtime.dialogs.queueButtonPress('Discard');
    await pressBack();

    await restartApp(runtime);

    expect(await screen.findByRole('button', { name: 'Original' })).toBeVisible();
  });

  it('deletes the card after confirmation', async () => {
    await openStoredCard();
    runtime.dialogs.queueButtonPress('Delete');

    await pressControl('Delete card');

    expect(await screen.findByText('No cards yet — tap + to capture.')).toBeVisible();
  });

  it('keeps its content between the deletion of the draft and the end of the screen', async () => {
    await openStoredCard({ text: 'Original' });
    await screen.findByLabelText('Card text');

    await saveCard(runtime);
    await act(async () => runtime.dataChanges.emit());
    await flushUpdates();

    expect(screen.getByLabelText('Card text')).toHaveDisplayValue('Original');
  });

  it('restores the text and the photo after a kill while the camera is open', async () => {
    await renderApp(runtime);
    await pressControl('New card');
    await enterText('Card text', 'Typed before the camera');
    runtime.imagePicker.keepCameraOpen();
    await pressControl('Camera');

    await restartApp(runtime);

    expect(await screen.findByLabelText('Open photo P1')).toBeVisible();
    expect(screen.getByLabelText('Card text')).toHaveDisplayValue('Typed before the camera');
  });
});

describe('photo references', () => {
  it('lists the referencing line under the photo', async () => {
    await openStoredCard({ photos: buildPhotos(1) });
    await enterText('Card text', 'Gauge is fine.\nSeal leaks [P1].');

    await pressControl('[P1]', 'link');

    expect(await screen.findByText('Seal leaks [P1].')).toBeVisible();
  });

  it('inserts a reference at the cursor', async () => {
    await openStoredCard({ text: 'Seal leaks', photos: buildPhotos(2) });
    const input = await screen.findByLabelText('Card text');
    fireEvent(input, 'focus');
    fireEvent(input, 'selectionChange', { nativeEvent: { selection: { start: 4, end: 4 } } });
    await pressControl('Open photo P2');

    await pressControl('Insert reference');

    expect(screen.getByLabelText('Card text')).toHaveDisplayValue('Seal [P2] leaks');
  });

  it('appends a reference if no cursor position was reported', async () => {
    await openStoredCard({ text: 'Seal', photos: buildPhotos(1) });
    await enterText('Card text', 'Seal leaks');
    await pressControl('Open photo P1');

    await pressControl('Insert reference');

    expect(screen.getByLabelText('Card text')).toHaveDisplayValue('Seal leaks [P1]');
  });

  it('flags a reference to a removed photo', async () => {
    await openStoredCard({ text: 'Seal leaks [P1]', photos: buildPhotos(1) });
    await pressControl('Open photo P1');
    runtime.dialogs.queueButtonPress('Remove');

    await pressControl('Remove');

    expect(await screen.findByText('This card has no photo P1')).toBeVisible();
  });
});

describe('tags', () => {
  it.each([
    { tagCount: 24, input: 'extra,', expectedMessage: 'Maximum 24 tags' },
    {
      tagCount: 1,
      input: `${'x'.repeat(41)},`,
      expectedMessage: 'A tag can have at most 40 characters',
    },
  ])(
    'shows "$expectedMessage" and keeps the draft',
    async ({ tagCount, input, expectedMessage }) => {
      await openStoredCard({
        tags: Array.from({ length: tagCount }, (_, index) => `tag ${index}`),
      });

      await enterText('New tag', input);

      expect(screen.getByText(expectedMessage)).toBeVisible();
      expect(screen.getByText(`${tagCount} of 24`)).toBeVisible();
    },
  );

  it('adds a suggested tag', async () => {
    await storeCard(runtime, { text: 'Other card', tags: ['corrosion'] });
    await openStoredCard();
    await enterText('New tag', 'COR');

    await pressControl('Add tag corrosion');

    expect(screen.getByLabelText('Remove tag corrosion')).toBeVisible();
  });
});

describe('the GPS row', () => {
  async function openNewCardAfterPreviousCard() {
    await storeCard(runtime, {
      ...DEVICE_LOCATION,
      groupName: 'Northside Water',
      subgroupName: 'Pump house',
      createdAt: new Date(Date.now() - 60_000).toISOString(),
      originDeviceId: runtime.deviceId,
    });
    await renderApp(runtime);
    await pressControl('New card');
  }

  it('shows coordinates, accuracy and altitude', async () => {
    await openStoredCard(DEVICE_LOCATION);

    expect(await screen.findByText('43.073500, -89.383800')).toBeVisible();
    expect(screen.getByText('±5 m · altitude 271 m')).toBeVisible();
  });

  it('marks inherited coordinates', async () => {
    runtime.location.setAccess('none');

    await openNewCardAfterPreviousCard();

    expect(await screen.findByText('inherited')).toBeVisible();
  });

  it('links to the system settings when location is off', async () => {
    await openStoredCard({ isLocationOff: true });

    await pressControl('Open settings');

    expect(runtime.linking.getSettingsOpenCount()).toBe(1);
  });

  it('asks about the default subgroup when the fix is beyond the inherit radius', async () => {
    runtime.location.setDefaultFix({ lat: 43.1 });

    await openNewCardAfterPreviousCard();

    expect(await screen.findByText('Still at Pump house?')).toBeVisible();
  });

  it('clears the default subgroup when the user answers No', async () => {
    runtime.location.setDefaultFix({ lat: 43.1 });
    await openNewCardAfterPreviousCard();

    await pressControl('No');

    expect(screen.getByLabelText('Subgroup: None')).toBeVisible();
  });
});

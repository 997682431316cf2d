import { fireEvent, screen } from '@testing-library/react-native';
import { buildPhotos } from '../../../dev/testing/builders';
import { createTestRuntime } from '../../../dev/testing/createTestRuntime';
import { enterText, pressControl, renderApp } from '../../../dev/testing/renderApp';
import { storeCard } from '../../../dev/testing/storeEntities';

let runtime;

beforeEach(async () => {
  runtime = await createTestRuntime();
});

async function openNewCard() {
  await renderApp(runtime);
  await pressControl('New card');
}

async function captureCardWithPhotos() {
  await openNewCard();
  await enterText('Card text', 'Seal leaks\nat the flange');
  await pressControl('Library');
  await screen.findByLabelText('Open photo P2');
  await pressControl('Done');
}

function findRow(title) {
  return screen.findByRole('button', { name: title });
}

describe('capturing a card', () => {
  it('starts from an empty Timeline', async () => {
    await renderApp(runtime);

    expect(await screen.findByText('No cards yet — tap + to capture.')).toBeVisible();
  });

  it('focuses the text field of a new card', async () => {
    await openNewCard();

    expect(await screen.findByLabelText('Card text')).toHaveProp('autoFocus', true);
  });

  it('acceptance check 1: lists the card with a thumbnail and GPS', async () => {
    await captureCardWithPhotos();

    expect(await findRow('Seal leaks')).toHaveTextContent(/2 photos\W*GPS$/);
    const thumbnail = await screen.findByLabelText('Photo P1');
    expect(JSON.stringify(thumbnail.props.source)).toContain('thumbnail.jpg');
  });

  it('acceptance check 1: lists the card with "Location off" if permission is denied', async () => {
    runtime.location.setAccess('none');

    await captureCardWithPhotos();

    expect(await findRow('Seal leaks')).toHaveTextContent(/Location off/);
  });

  it('acceptance check 2: rejects a 13th photo before the picker opens', async () => {
    await storeCard(runtime, { text: 'Roof', photos: buildPhotos(12) });
    await renderApp(runtime);
    await pressControl('Roof');

    await pressControl('Camera');

    expect(await screen.findByText('Maximum 12 photos')).toBeOnTheScreen();
    expect(runtime.imagePicker.getLaunchCount()).toBe(0);
  });

  it('saves without waiting for a GPS fix', async () => {
    runtime.location.setDefaultFix(null);
    await openNewCard();
    await enterText('Card text', 'Basement');

    await pressControl('Done');

    expect(await findRow('Basement')).toHaveTextContent(/Locating…/);
  });

  it('saves one card on a double tap of Done', async () => {
    await openNewCard();
    await enterText('Card text', 'Gauge reads 4 bar');
    const doneButton = screen.getByRole('button', { name: 'Done' });

    fireEvent.press(doneButton);
    fireEvent.press(doneButton);

    expect(await screen.findAllByRole('button', { name: 'Gauge reads 4 bar' })).toHaveLength(1);
  });

  it('rejects an empty card and keeps its tags', async () => {
    await openNewCard();
    await enterText('New tag', 'pump,');

    await pressControl('Done');

    expect(await screen.findByText('Add some text or a photo first')).toBeOnTheScreen();
    expect(screen.getByLabelText('Remove tag pump')).toBeVisible();
  });

  it('shows "Not enough space" and keeps the text when the disk is full', async () => {
    const text = 'Long note. '.repeat(4000);
    await openNewCard();
    runtime.fileSystem.setAvailableBytes(0);
    await runtime.database.executeScript('PRAGMA max_page_count = 1');
    await enterText('Card text', text);

    await pressControl('Done');

    expect(await screen.findByText('Not enough space')).toBeOnTheScreen();
    expect(screen.getByLabelText('Card text')).toHaveProp('value', text);
  });

  it('creates a group and a subgroup inline', async () => {
    await openNewCard();
    await enterText('Card text', 'Valve');

    await pressControl('Group: None');
    await enterText('Group name', ' Northside Water ');
    await pressControl('Create “Northside Water”');
    await pressControl('Subgroup: None');
    await enterText('Subgroup name', 'Pump house');
    await pressControl('Create “Pump house”');
    await pressControl('Done');

    expect(await findRow('Valve')).toHaveTextContent(/Northside WaterPump house/);
  });

  it('keeps the other photos when one picked file is not an image', async () => {
    runtime.imagePicker.queuePhotos([{}, { bytes: new Uint8Array([1, 2, 3]) }, {}]);
    await openNewCard();

    await pressControl('Library');

    expect(
      await screen.findByText('One file is not a photo, so it was left out'),
    ).toBeOnTheScreen();
    expect(await screen.findByText('2 of 12')).toBeVisible();
  });

  it('offers the system settings when camera access is denied', async () => {
    runtime.imagePicker.setCameraPermission(false);
    runtime.dialogs.queueButtonPress('Open settings');
    await openNewCard();

    await pressControl('Camera');

    expect(runtime.linking.getSettingsOpenCount()).toBe(1);
  });
});

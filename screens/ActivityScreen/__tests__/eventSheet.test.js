import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import {
  closeEventSheet,
  openActivity,
  waitForSheetToClose,
} from '../../../dev/testing/activitySteps';
import { createTestRuntime } from '../../../dev/testing/createTestRuntime';
import {
  advanceTime,
  enterText,
  pressControl,
  renderApp,
  restartApp,
} from '../../../dev/testing/renderApp';
import { storeRunningActivity } from '../../../dev/testing/storeEntities';
import { MAX_TEXT_LENGTH } from '../../../models/cards/card';
import * as eventRepository from '../../../storage/activityEvents';

let runtime;

beforeEach(async () => {
  runtime = await createTestRuntime();
});

async function openPauseSheet() {
  await storeRunningActivity(runtime, { title: 'Pump test' });
  await renderApp(runtime);
  await openActivity('Pump test');
  await pressControl('Pause');
  await screen.findByLabelText('Event note');
}

function findPauseRow() {
  return screen.findByRole('button', { name: 'Paused' });
}

describe('the event sheet', () => {
  it('closes on the Android back button, and keeps the event and its note', async () => {
    const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
    await openPauseSheet();
    await enterText('Event note', 'Gauge stuck');

    act(() => {
      addBackListener.mock.lastCall[1]();
    });
    await waitForSheetToClose();

    expect(await findPauseRow()).toHaveTextContent(/Gauge stuck/);
  });

  it('keeps a typed note when the app is killed', async () => {
    await openPauseSheet();
    await enterText('Event note', 'Gauge stuck');

    await restartApp(runtime);
    await openActivity('Pump test');

    expect(await findPauseRow()).toHaveTextContent(/Gauge stuck/);
  });

  it('keeps the photo when the app is killed while the camera is open', async () => {
    await openPauseSheet();
    runtime.imagePicker.keepCameraOpen();
    await pressControl('Camera');

    await restartApp(runtime);
    await openActivity('Pump test');

    expect(await findPauseRow()).toHaveTextContent(/1 photo/);
  });

  it('reopens with the saved note', async () => {
    await openPauseSheet();
    await enterText('Event note', 'Gauge stuck');
    await closeEventSheet();

    await pressControl('Paused');

    expect(screen.getByLabelText('Event note')).toHaveDisplayValue('Gauge stuck');
  });

  it('removes a photo after a confirmation', async () => {
    await openPauseSheet();
    await pressControl('Library');
    await pressControl('Open photo P1');
    runtime.dialogs.queueButtonPress('Remove');

    await pressControl('Remove');

    expect(await screen.findByText('1 of 12')).toBeOnTheScreen();
    expect(screen.getByLabelText('Open photo P2')).toBeOnTheScreen();
  });

  it('retries a failed write of the note when it closes', async () => {
    await openPauseSheet();
    jest.spyOn(eventRepository, 'updateEventNote').mockRejectedValueOnce(new Error('SQLITE_IOERR'));
    await enterText('Event note', 'Gauge stuck');
    await screen.findByText('This change is not saved. Trying again…');

    await closeEventSheet();

    expect(await screen.findByText('Gauge stuck')).toBeVisible();
  });

  it('stays open with a note that is too long if the user keeps editing', async () => {
    await openPauseSheet();
    await enterText('Event note', 'x'.repeat(MAX_TEXT_LENGTH + 1));
    runtime.dialogs.queueButtonPress('Keep editing');

    await pressControl('Done');
    await advanceTime(1000);

    expect(
      screen.getByText('This change is not saved. Maximum 50,000 characters. Remove 1 character.'),
    ).toBeOnTheScreen();
  });
});

import { render, screen, waitFor } from '@testing-library/react-native';
import { App } from '../../../App';
import { backUpToDrive, replaceDatabaseFile } from '../../../dev/testing/backups/backupSteps';
import { buildPhotos } from '../../../dev/testing/builders';
import { createTestRuntime } from '../../../dev/testing/createTestRuntime';
import {
  flushUpdates,
  openTab,
  pressControl,
  renderApp,
  restartApp,
} from '../../../dev/testing/renderApp';
import { storeCard } from '../../../dev/testing/storeEntities';

const REMINDER = '20 cards have gone a week without a backup.';
const RECOVERY_TITLE = 'Your saved cards could not be read';

let runtime;

beforeEach(async () => {
  runtime = await createTestRuntime();
});

afterEach(() => jest.restoreAllMocks());

describe('the backup reminder', () => {
  beforeEach(async () => {
    for (let index = 0; index < 20; index += 1) {
      await storeCard(runtime, { createdAt: '2020-01-01T00:00:00.000Z' });
    }
    await renderApp(runtime);
    await screen.findByText(REMINDER);
  });

  it('stays dismissed after a restart', async () => {
    await pressControl('Not now');

    await restartApp(runtime);
    await screen.findAllByText('Seal leaks at the flange.');
    await flushUpdates();

    expect(screen.queryByText(REMINDER)).toBeNull();
  });

  it('ends with a backup', async () => {
    runtime.externalStorage.queueDirectory(runtime.externalStorage.createDrive());

    await pressControl('Back up');
    await pressControl('Done');

    await waitFor(() => expect(screen.queryByText(REMINDER)).toBeNull());
  });
});

describe('a launch with a zero-byte database', () => {
  beforeEach(async () => {
    await storeCard(runtime, { photos: buildPhotos(2) });
    await replaceDatabaseFile(runtime.adapters, new Uint8Array(0));
    await renderApp(runtime);
    await screen.findByText(RECOVERY_TITLE);
  });

  it('offers to add the photos as cards', async () => {
    await pressControl('Add 2 recovered photos as cards');

    expect(await screen.findByText('Added 2 cards')).toBeOnTheScreen();
  });

  it('keeps that offer in Settings after the notice is dismissed', async () => {
    await pressControl('Dismiss notice');
    await waitFor(() => expect(screen.queryByText(RECOVERY_TITLE)).toBeNull());

    await openTab('Settings');

    expect(await screen.findByText('Add 2 recovered photos as cards')).toBeVisible();
  });
});

describe('a database that cannot be opened', () => {
  it('offers a recovery, and then Restore', async () => {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    const drivePath = runtime.externalStorage.createDrive();
    await storeCard(runtime, { photos: buildPhotos(1) });
    await backUpToDrive(runtime, drivePath);
    await replaceDatabaseFile(runtime.adapters, new Uint8Array(8192).fill(7));
    runtime.dialogs.queueButtonPress('Recover');
    runtime.externalStorage.queueDirectory(drivePath);
    render(<App adapters={runtime.adapters} />);

    for (const name of ['Recover photos', 'Restore', 'Choose a folder', 'Restore']) {
      await pressControl(name);
    }

    expect(await screen.findByText('Restored 1 card and 1 photo')).toBeVisible();
  });

  it('offers no recovery for the database of a newer release', async () => {
    await runtime.database.executeScript('PRAGMA user_version = 999');

    render(<App adapters={runtime.adapters} />);

    await screen.findByText('Try again');
    expect(screen.queryByText('Recover photos')).toBeNull();
  });
});

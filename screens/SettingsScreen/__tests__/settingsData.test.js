import { fireEvent, screen } from '@testing-library/react-native';
import { buildPhotos } from '../../../dev/testing/builders';
import { createTestRuntime } from '../../../dev/testing/createTestRuntime';
import { enterText, openTab, pressControl, renderApp } from '../../../dev/testing/renderApp';
import { storeCard } from '../../../dev/testing/storeEntities';
import { getPhotoDirectoryUri } from '../../../models/photos/photo';
import { countCards } from '../../../storage/cards';

let runtime;
let card;

beforeEach(async () => {
  runtime = await createTestRuntime();
  card = await storeCard(runtime, { text: 'Valve', photos: buildPhotos(1) });
  await renderApp(runtime);
  await openTab('Settings');
});

describe('Back up', () => {
  beforeEach(() => runtime.externalStorage.queueDirectory(runtime.externalStorage.createDrive()));

  it('shows the count of cards without a backup', async () => {
    expect(await screen.findByText('1 card is not backed up')).toBeVisible();
  });

  it('shows the time of the last backup', async () => {
    jest.setSystemTime(new Date(2027, 2, 1, 14, 5));

    await pressControl('Back up');
    await pressControl('Done');

    expect(await screen.findByText('Last backup: 1 Mar 2027, 14:05')).toBeVisible();
  });

  it('can be tried again after a full drive', async () => {
    const errorSpy = jest.spyOn(console, 'error').mockImplementation(() => {});
    runtime.externalStorage.setAvailableBytes(0);
    await pressControl('Back up');
    await screen.findByText(/The drive may be full/);
    runtime.externalStorage.setAvailableBytes(Infinity);
    errorSpy.mockRestore();

    await pressControl('Try again');

    expect(await screen.findByText('Backed up 1 card')).toBeVisible();
  });
});

describe('Export all data as JSON', () => {
  async function exportData({ includePhotos }) {
    fireEvent(await screen.findByLabelText('Include photos'), 'valueChange', includePhotos);
    await pressControl('Export all data as JSON');
    await screen.findByText('Ready to share');
    return runtime.sharing.getSharedFiles()[0];
  }

  it('shares a JSON file with the cards', async () => {
    const { uri } = await exportData({ includePhotos: false });

    const data = JSON.parse(Buffer.from(await runtime.fileSystem.readBytes(uri)));
    expect(data.cards).toMatchObject([{ id: card.id, text: 'Valve' }]);
  });

  it('shares a zip if photos are included', async () => {
    expect(await exportData({ includePhotos: true })).toMatchObject({
      mimeType: 'application/zip',
    });
  });

  it('includes photos by default', async () => {
    await pressControl('Export all data as JSON');
    await screen.findByText('Ready to share');

    expect(runtime.sharing.getSharedFiles()).toMatchObject([{ mimeType: 'application/zip' }]);
  });

  async function addCard() {
    await openTab('Timeline');
    await pressControl('New card');
    await enterText('Card text', 'Gate');
    await pressControl('Done');
    await openTab('Settings');
  }

  it.each([
    [
      'Include photos changes',
      () => fireEvent(screen.getByLabelText('Include photos'), 'valueChange', true),
    ],
    ['a card is added', addCard],
  ])('removes the result when %s', async (_, changeInput) => {
    await exportData({ includePhotos: false });

    await changeInput();

    await screen.findByText('Your last export is outdated. Export again.');
    expect(screen.queryByText('Ready to share')).toBeNull();
  });

  it('shows how many photos could not be read', async () => {
    const { fileSystem } = runtime;
    await fileSystem.deleteEntry(getPhotoDirectoryUri(fileSystem, card.photos[0].id));

    await exportData({ includePhotos: true });

    expect(screen.getByText('The export lacks 1 photo that could not be read.')).toBeVisible();
  });
});

describe('Delete all data', () => {
  async function answerConfirmation(buttonLabel) {
    runtime.dialogs.queueButtonPress(buttonLabel);
    await pressControl('Delete all data');
  }

  it('returns to an empty Timeline', async () => {
    await answerConfirmation('Delete everything');

    expect(await screen.findByText('No cards yet — tap + to capture.')).toBeVisible();
  });

  it('gives the count of cards without a backup', async () => {
    const showDialog = jest.spyOn(runtime.dialogs, 'showDialog');

    await answerConfirmation('Cancel');

    expect(showDialog.mock.lastCall[0].message).toContain('1 card is not backed up.');
  });

  it('backs up and deletes nothing on Back up first', async () => {
    runtime.externalStorage.queueDirectory(runtime.externalStorage.createDrive());

    await answerConfirmation('Back up first');

    expect(await screen.findByText('Backed up 1 card')).toBeVisible();
    expect(await countCards(runtime.database)).toBe(1);
  });

  it('deletes nothing if cancelled', async () => {
    await answerConfirmation('Cancel');

    expect(await countCards(runtime.database)).toBe(1);
  });

  it.each([
    ['Search', 'Search cards'],
    ['Settings', 'Group label'],
  ])('clears the text typed in %s', async (tabName, fieldLabel) => {
    await openTab(tabName);
    await enterText(fieldLabel, 'Northside');
    await openTab('Settings');

    await answerConfirmation('Delete everything');

    await screen.findByText('All data deleted');
    await openTab(tabName);
    expect(await screen.findByLabelText(fieldLabel)).toHaveDisplayValue('');
  });
});

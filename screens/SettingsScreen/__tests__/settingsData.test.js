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

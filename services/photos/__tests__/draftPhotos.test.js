import { createTestRuntime } from '../../../dev/testing/createTestRuntime';
import { listCacheFiles } from '../../../dev/testing/listCacheFiles';
import { storeCard } from '../../../dev/testing/storeEntities';
import { getDraft } from '../../../storage/draft';
import { openDraft } from '../../cards/drafts';
import { saveCard } from '../../cards/saveCard';
import { addDraftPhotos } from '../draftPhotos';

let runtime;
let cardId;

beforeEach(async () => {
  runtime = await createTestRuntime();
  cardId = await openDraft(runtime, null);
});

describe('a camera photo that could not be stored', () => {
  it.each([
    { label: 'Try again', expectedCount: 1 },
    { label: null, expectedCount: 1 },
    { label: 'Discard photo', expectedCount: 0 },
  ])('leaves $expectedCount photos for label=$label', async ({ label, expectedCount }) => {
    jest.spyOn(runtime.fileSystem, 'copyFile').mockRejectedValueOnce(new Error('I/O error'));
    runtime.dialogs.queueButtonPress(label);

    await addDraftPhotos(runtime, cardId, 'camera');

    expect((await getDraft(runtime.database)).photos).toHaveLength(expectedCount);
  });

  it('names a full disk as the cause', async () => {
    jest.spyOn(runtime.fileSystem, 'copyFile').mockRejectedValueOnce(new Error('I/O error'));
    runtime.fileSystem.setAvailableBytes(1_000_000);
    runtime.dialogs.queueButtonPress('Try again');

    await addDraftPhotos(runtime, cardId, 'camera');

    expect(runtime.dialogs.getShownDialogs()).toMatchObject([
      { message: 'Not enough space. Free some space on this phone, then try again.' },
    ]);
  });
});

describe('addDraftPhotos', () => {
  it('rejects with the first error if the cleanup also fails', async () => {
    jest.spyOn(runtime.fileSystem, 'moveFile').mockRejectedValue(new Error('Move failed'));
    jest.spyOn(runtime.fileSystem, 'deleteEntry').mockRejectedValue(new Error('Deletion failed'));

    await expect(addDraftPhotos(runtime, cardId, 'library')).rejects.toThrow('Move failed');
  });

  it('adds no photo to a card that was opened while the picker was loading', async () => {
    const otherCard = await storeCard(runtime);
    const { pickPhotos } = runtime.imagePicker;
    jest.spyOn(runtime.imagePicker, 'pickPhotos').mockImplementation(async (selectionLimit) => {
      await openDraft(runtime, otherCard.id);
      return pickPhotos(selectionLimit);
    });

    await expect(addDraftPhotos(runtime, cardId, 'library')).rejects.toThrow('The card was closed');

    expect(await getDraft(runtime.database)).toMatchObject({ cardId: otherCard.id, photos: [] });
  });
});

describe('a picked file that is not an image', () => {
  const TEXT_FILE = { bytes: new TextEncoder().encode('Site notes') };

  async function pickFiles(files) {
    runtime.imagePicker.queuePhotos(files);
    await addDraftPhotos(runtime, cardId, 'library');
  }

  it('takes no photo number', async () => {
    await pickFiles([TEXT_FILE]);
    await pickFiles([{}, TEXT_FILE, {}]);

    const { photos } = await getDraft(runtime.database);
    expect(photos.map((photo) => photo.shortId)).toEqual([1, 2]);
  });

  it.each([
    [1, 'One file is not a photo, so it was left out'],
    [3, '3 files are not photos, so they were left out'],
  ])('is counted at once when %i are picked', async (fileCount, expectedMessage) => {
    const messages = [];
    runtime.backgroundErrors.addListener((error) => messages.push(error.message));

    await pickFiles(Array(fileCount).fill(TEXT_FILE));

    expect(messages).toEqual([expectedMessage]);
  });

  it('does not let an empty card be saved', async () => {
    await pickFiles([TEXT_FILE]);

    await expect(saveCard(runtime)).rejects.toHaveProperty('name', 'UserError');
  });

  it('is deleted from the cache', async () => {
    await pickFiles([TEXT_FILE]);

    expect(await listCacheFiles(runtime.fileSystem)).toEqual([]);
  });
});

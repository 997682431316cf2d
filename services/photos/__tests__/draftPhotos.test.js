import { createTestRuntime } from '../../../dev/testing/createTestRuntime';
import { storeCard } from '../../../dev/testing/storeEntities';
import { getDraft } from '../../../storage/draft';
import { openDraft } from '../../cards/drafts';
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

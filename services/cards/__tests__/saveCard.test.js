import { buildPhotos } from '../../../dev/testing/builders';
import { captureCard, readCard } from '../../../dev/testing/captureCard';
import { createTestRuntime, waitForPhotoTasks } from '../../../dev/testing/createTestRuntime';
import { storeCard } from '../../../dev/testing/storeEntities';
import { getPhotoRootUri } from '../../../models/photos/photo';
import { getDraft } from '../../../storage/draft';
import { addDraftPhotos, removeDraftPhoto } from '../../photos/draftPhotos';
import { discardDraft, openDraft } from '../drafts';
import { saveCard } from '../saveCard';

let runtime;

beforeEach(async () => {
  runtime = await createTestRuntime();
});

async function listPhotoDirectories() {
  await waitForPhotoTasks(runtime);
  return runtime.fileSystem.listDirectory(getPhotoRootUri(runtime.fileSystem));
}

/** Opens a stored card with `photoCount` photos, and replaces the last one in the draft. */
async function replaceLastPhoto(photoCount) {
  const card = await storeCard(runtime, { photos: buildPhotos(photoCount) });
  await openDraft(runtime, card.id);
  await removeDraftPhoto(runtime, card.id, card.photos.at(-1).id);
  await addDraftPhotos(runtime, card.id, 'camera');
  return card;
}

describe('saveCard', () => {
  it('stores the text as typed', async () => {
    const text = " Robert'); DROP TABLE cards;--\r\n漏水 🔧 ";

    const cardId = await captureCard(runtime, { text });

    expect(await readCard(runtime, cardId)).toMatchObject({ text });
  });

  it('keeps a tag that was typed without a separator', async () => {
    const cardId = await captureCard(runtime, { tags: ['pump'], tagInput: ' leak' });

    expect(await readCard(runtime, cardId)).toMatchObject({ tags: ['pump', 'leak'] });
  });

  it('rejects 50,001 characters and keeps the draft', async () => {
    await expect(captureCard(runtime, { text: 'x'.repeat(50_001) })).rejects.toThrow(
      'Maximum 50,000 characters. Remove 1 character.',
    );

    expect(await getDraft(runtime.database)).not.toBeNull();
  });

  it('gives shortId 13 to the replacement of one of 12 photos', async () => {
    const card = await replaceLastPhoto(12);

    await saveCard(runtime);

    const { photos } = await readCard(runtime, card.id);
    expect(photos.slice(-2).map((photo) => photo.shortId)).toEqual([11, 13]);
  });

  it('deletes the files of a removed photo', async () => {
    const card = await replaceLastPhoto(1);

    await saveCard(runtime);

    expect(await listPhotoDirectories()).toEqual([expect.not.stringContaining(card.photos[0].id)]);
  });
});

describe('discardDraft', () => {
  it('keeps a removed photo and deletes an added one', async () => {
    const card = await replaceLastPhoto(1);

    await discardDraft(runtime, card.id);

    expect(await listPhotoDirectories()).toEqual([expect.stringContaining(card.photos[0].id)]);
  });
});

describe("a new card's default subgroup", () => {
  it.each([
    { ageMinutes: 119, isOwnCard: true, expectedName: 'Pump house' },
    { ageMinutes: 121, isOwnCard: true, expectedName: null },
    { ageMinutes: 1, isOwnCard: false, expectedName: null },
  ])(
    'is $expectedName for ageMinutes=$ageMinutes, isOwnCard=$isOwnCard',
    async ({ ageMinutes, isOwnCard, expectedName }) => {
      await storeCard(runtime, {
        groupName: 'Northside Water',
        subgroupName: 'Pump house',
        createdAt: new Date(Date.now() - ageMinutes * 60_000).toISOString(),
        ...(isOwnCard && { originDeviceId: runtime.deviceId }),
      });

      const cardId = await captureCard(runtime);

      expect(await readCard(runtime, cardId)).toMatchObject({ subgroupName: expectedName });
    },
  );
});

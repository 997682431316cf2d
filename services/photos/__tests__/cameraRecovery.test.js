import { createTestRuntime } from '../../../dev/testing/createTestRuntime';
import { relaunchApp } from '../../../dev/testing/relaunchApp';
import { storeActivity } from '../../../dev/testing/storeEntities';
import { waitForPendingCalls } from '../../../dev/testing/trackPendingCalls';
import { getEvent } from '../../../storage/activityEvents';
import { getDraft } from '../../../storage/draft';
import { openDraft } from '../../cards/drafts';
import { saveCard } from '../../cards/saveCard';
import { addDraftPhotos } from '../draftPhotos';
import { addEventPhotos } from '../eventPhotos';

let runtime;
let cardId;
let eventId;

describe.each([
  {
    owner: 'a draft',
    takePhoto: () => addDraftPhotos(runtime, cardId, 'camera'),
    getOwner: () => getDraft(runtime.database),
  },
  {
    owner: 'an event',
    takePhoto: () => addEventPhotos(runtime, eventId, 'camera'),
    getOwner: () => getEvent(runtime.database, eventId),
  },
])('the camera photo of $owner whose recovery failed at launch', ({ takePhoto, getOwner }) => {
  function failNextCopy() {
    jest.spyOn(runtime.fileSystem, 'copyFile').mockRejectedValueOnce(new Error('I/O error'));
  }

  beforeEach(async () => {
    runtime = await createTestRuntime();
    eventId = (await storeActivity(runtime)).events[0].id;
    cardId = await openDraft(runtime, null);
    runtime.imagePicker.keepCameraOpen();
    takePhoto();
    await waitForPendingCalls();
    failNextCopy();
    await relaunchApp(runtime.adapters);
  });

  it('survives saving the card', async () => {
    await saveCard(runtime, { text: 'Seal leaks' });
    await waitForPendingCalls();

    await relaunchApp(runtime.adapters);

    expect(await runtime.database.getRows('SELECT status FROM photos')).toEqual([
      { status: 'ready' },
    ]);
  });

  it('is stored before the camera opens again', async () => {
    const { cameraLaunchedAt } = await getOwner();

    await takePhoto();

    expect((await getOwner()).photos).toMatchObject([
      { shortId: 1, takenAt: cameraLaunchedAt },
      { shortId: 2 },
    ]);
  });

  it.each([
    { label: 'Try again', expectedCount: 2 },
    { label: 'Discard photo', expectedCount: 1 },
  ])(
    'leaves $expectedCount photos if it fails again and label=$label',
    async ({ label, expectedCount }) => {
      failNextCopy();
      runtime.dialogs.queueButtonPress(label);

      await takePhoto();

      expect((await getOwner()).photos).toHaveLength(expectedCount);
    },
  );
});

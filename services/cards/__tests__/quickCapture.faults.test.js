import { createSamplePhoto } from '../../../dev/sampleData/createSamplePhoto';
import { createTestRuntime } from '../../../dev/testing/createTestRuntime';
import { assertRecoveryFromEachFault } from '../../../dev/testing/faults/assertRecoveryFromEachFault';
import { storeSiteVisit } from '../../../dev/testing/faults/storeSiteVisit';
import { updateSettings } from '../../../storage/settings';
import { addQuickLibraryPhotos, takeQuickPhoto } from '../quickCapture';

const NO_SITE = { groupId: null, subgroupId: null, siteConfirmedAt: null };

let photoBytes;
let source;
let visit;

beforeEach(async () => {
  photoBytes = await createSamplePhoto({ seed: 1000 });
  source = await createTestRuntime();
  visit = await storeSiteVisit(source);
  // A position is stored after the shutter has returned, in a write of its own.
  await updateSettings(source.database, { autoAttachGps: false });
});

describe.each(['reject', 'kill'])('with mode=%s at each write', (mode) => {
  it.each(['new', 'saved'])('loses no photo of a %s card after its feedback', async (cardState) => {
    const cardId = cardState === 'new' ? null : visit.cards[0].id;
    const hapticsByRun = [];

    const results = await assertRecoveryFromEachFault(source, mode, async (runtime, fakes) => {
      hapticsByRun.push(fakes.haptics);
      fakes.camera.queuePhoto(photoBytes);
      await takeQuickPhoto(runtime, { isReady: true }, { cardId, site: NO_SITE });
    });

    // The first run has no fault.
    const runsWithFeedback = results.filter(
      (_, index) => hapticsByRun[index + 1].getFeedbackCount() > 0,
    );
    expect(runsWithFeedback.length).toBeGreaterThan(0);
    expect(runsWithFeedback.filter((result) => !result.isApplied)).toEqual([]);
  });

  it('makes a card of a library photo atomically', async () => {
    await assertRecoveryFromEachFault(source, mode, (runtime, fakes) => {
      fakes.imagePicker.queuePhotos([{ bytes: photoBytes }]);
      return addQuickLibraryPhotos(
        runtime,
        { cardId: null, site: NO_SITE },
        { isOneCardPerPhoto: true, onStored: () => {} },
      );
    });
  });
});

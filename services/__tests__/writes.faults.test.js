import { createSamplePhoto } from '../../dev/sampleData/createSamplePhoto';
import { buildActivity, buildCard, buildEvent, buildPhotos } from '../../dev/testing/builders';
import { createTestRuntime } from '../../dev/testing/createTestRuntime';
import { assertRecoveryFromEachFault } from '../../dev/testing/faults/assertRecoveryFromEachFault';
import { storeSiteVisit } from '../../dev/testing/faults/storeSiteVisit';
import {
  buildPacketJson,
  createPacketFiles,
  writeInboxFile,
  zipFiles,
} from '../../dev/testing/packets';
import { deleteActivities } from '../activities/deleteActivities';
import { deleteCards } from '../cards/deleteCards';
import { discardDraft, openDraft } from '../cards/drafts';
import { saveCard } from '../cards/saveCard';
import { importPacket } from '../packets/importPacket';
import { copyIncomingFile } from '../packets/incomingFiles';
import { openPacket } from '../packets/openPacket';
import { addDraftPhotos, removeDraftPhoto } from '../photos/draftPhotos';
import { addEventPhotos } from '../photos/eventPhotos';
import { deleteAllData } from '../settings/deleteAllData';

jest.setTimeout(180_000);

let photoBytes;
let source;
let visit;

beforeEach(async () => {
  photoBytes = await createSamplePhoto({ seed: 1000 });
  source = await createTestRuntime();
  visit = await storeSiteVisit(source);
});

function queuePhoto(fakes) {
  fakes.imagePicker.queuePhotos([{ bytes: photoBytes }]);
  fakes.dialogs.queueButtonPress('Try again');
}

/** Returns the runs that lost the photo, among those whose fault came after the camera returned. */
function listRunsWithLostPhoto(results) {
  const startIndex = results.findIndex(({ writeName }) => writeName === 'createDirectory');
  return results.filter(({ isApplied }, index) => index >= startIndex && !isApplied);
}

async function openEditThatReplacesPhoto() {
  const [card] = visit.cards;
  await discardDraft(source, visit.draftCardId);
  await openDraft(source, card.id);
  await removeDraftPhoto(source, card.id, card.photos[0].id);
  await addDraftPhotos(source, card.id, 'camera');
}

describe.each(['reject', 'kill'])('with mode=%s at each write', (mode) => {
  it('never loses a camera photo of a draft', async () => {
    const results = await assertRecoveryFromEachFault(source, mode, (runtime, fakes) => {
      queuePhoto(fakes);
      return addDraftPhotos(runtime, visit.draftCardId, 'camera');
    });

    expect(listRunsWithLostPhoto(results)).toEqual([]);
  });

  it('never loses a camera photo of an event', async () => {
    const results = await assertRecoveryFromEachFault(source, mode, (runtime, fakes) => {
      queuePhoto(fakes);
      return addEventPhotos(runtime, visit.activity.events[0].id, 'camera');
    });

    expect(listRunsWithLostPhoto(results)).toEqual([]);
  });

  it('adds a library photo atomically', async () => {
    await assertRecoveryFromEachFault(source, mode, (runtime, fakes) => {
      queuePhoto(fakes);
      return addDraftPhotos(runtime, visit.draftCardId, 'library');
    });
  });

  it('saves a new card atomically', async () => {
    await assertRecoveryFromEachFault(source, mode, (runtime) => saveCard(runtime));
  });

  it('saves an edit that replaces a photo atomically', async () => {
    await openEditThatReplacesPhoto();

    await assertRecoveryFromEachFault(source, mode, (runtime) =>
      saveCard(runtime, { text: 'Repaired' }),
    );
  });

  it('discards a draft atomically', async () => {
    await openEditThatReplacesPhoto();

    await assertRecoveryFromEachFault(source, mode, (runtime) =>
      discardDraft(runtime, visit.cards[0].id),
    );
  });

  it('deletes cards atomically', async () => {
    const cardIds = visit.cards.map((card) => card.id);

    await assertRecoveryFromEachFault(source, mode, (runtime) => deleteCards(runtime, cardIds));
  });

  it('deletes a card and its draft atomically', async () => {
    await openEditThatReplacesPhoto();

    await assertRecoveryFromEachFault(source, mode, (runtime) =>
      deleteCards(runtime, [visit.cards[0].id]),
    );
  });

  it('deletes an activity atomically', async () => {
    await assertRecoveryFromEachFault(source, mode, (runtime) =>
      deleteActivities(runtime, [visit.activity.id]),
    );
  });

  it('imports a packet atomically', async () => {
    const json = buildPacketJson([
      buildCard({ groupName: 'Eastside Power', tags: ['cable'], photos: buildPhotos(1) }),
      { ...visit.cards[1], text: 'Conflicts with the stored card' },
      buildActivity({
        events: [buildEvent({ photos: buildPhotos(1) }), buildEvent({ type: 'stop' })],
      }),
    ]);
    const bytes = await zipFiles(await createPacketFiles(json));

    await assertRecoveryFromEachFault(source, mode, async (runtime, fakes) => {
      const uri = await copyIncomingFile(runtime, await writeInboxFile(fakes, bytes));
      await importPacket(runtime, await openPacket(runtime, uri));
    });
  });

  it('deletes all rows and photos atomically', async () => {
    await assertRecoveryFromEachFault(source, mode, (runtime) => deleteAllData(runtime));
  });
});

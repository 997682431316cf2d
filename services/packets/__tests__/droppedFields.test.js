import { buildPhotos } from '../../../dev/testing/builders';
import { listStoredCards } from '../../../dev/testing/captureCard';
import { createTestRuntime } from '../../../dev/testing/createTestRuntime';
import { exportEntityPacket, openPacketBytes, zipFiles } from '../../../dev/testing/packets';
import { readZipEntries } from '../../../dev/testing/readZipEntries';
import { storeCard } from '../../../dev/testing/storeEntities';
import { keepOnlyVersion } from '../../../dev/testing/versions';
import { listDifferingPhotos } from '../../../models/packets/versions';
import { importPacket } from '../importPacket';

const ARROW = { type: 'arrow', x1: 0.1, y1: 0.1, x2: 0.5, y2: 0.5 };

let runtime;
let card;

beforeEach(async () => {
  runtime = await createTestRuntime();
  card = await storeCard(runtime, {
    photos: buildPhotos(1, { caption: 'Crack', markup: [ARROW] }),
  });
});

/** Opens the stored card with `changes`, as release 1.0.0 sends it back: without the later keys. */
async function openReturnedCard(changes) {
  const files = await readZipEntries(runtime.fileSystem, await exportEntityPacket(runtime, [card]));
  const laterKeys = ['caption', 'markup', 'isInheritanceExcluded', 'originId', 'ancestorHashes'];
  const json = JSON.parse(files['packet.json'], (key, value) =>
    laterKeys.includes(key) ? undefined : value,
  );
  Object.assign(json.cards[0], changes);
  return openPacketBytes(
    runtime,
    await zipFiles({ ...files, 'packet.json': JSON.stringify(json) }),
  );
}

describe('a card with a caption and markup that release 1.0.0 sends back', () => {
  it('is a duplicate if it is unchanged', async () => {
    expect((await openReturnedCard({})).items).toMatchObject([{ status: 'duplicate' }]);
  });

  it('keeps both when its edited text is accepted', async () => {
    const { cardIds } = await importPacket(runtime, await openReturnedCard({ text: 'Width 9 mm' }));

    await keepOnlyVersion(runtime, cardIds[0]);

    expect(await listStoredCards(runtime)).toMatchObject([
      { text: 'Width 9 mm', photos: [{ caption: 'Crack', markup: [ARROW] }] },
    ]);
  });
});

describe('listDifferingPhotos', () => {
  it('includes a photo whose arrow was moved', () => {
    const photo = { ...card.photos[0], entry: { byteCount: 1000 } };
    const movedPhotos = [{ ...photo, markup: [{ ...ARROW, x2: 0.9 }] }];

    expect(
      listDifferingPhotos({ card: { photos: movedPhotos } }, { card: { photos: [photo] } }),
    ).toEqual(movedPhotos);
  });
});

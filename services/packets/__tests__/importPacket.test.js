import {
  buildActivity,
  buildCard,
  buildEvent,
  buildPhoto,
  buildPhotos,
} from '../../../dev/testing/builders';
import { createTestRuntime } from '../../../dev/testing/createTestRuntime';
import {
  buildPacketJson,
  createPacketFiles,
  openEntityPacket,
  openPacketBytes,
  zipFiles,
} from '../../../dev/testing/packets';
import { readBase64File } from '../../../dev/testing/readFiles';
import { storeActivity, storeCard } from '../../../dev/testing/storeEntities';
import { writePhotoFiles } from '../../../dev/testing/writePhotoFiles';
import { getPhotoRootUri, getPhotoUri } from '../../../models/photos/photo';
import { getActivities } from '../../../storage/activities';
import { getCards } from '../../../storage/cards';
import { listEntityIds } from '../../../storage/database';
import { listGroups } from '../../../storage/groups';
import { importPacket } from '../importPacket';

let runtime;

beforeEach(async () => {
  runtime = await createTestRuntime();
});

async function importEntities(entities, options) {
  return importPacket(runtime, await openEntityPacket(runtime, entities), options);
}

async function importCard(card) {
  const { cardIds } = await importEntities([card]);
  return (await getCards(runtime.database, cardIds))[0];
}

function readFullRendition(photo) {
  return readBase64File(runtime.fileSystem, getPhotoUri(runtime.fileSystem, photo.id, 'full'));
}

describe('importPacket', () => {
  it('imports only the items in itemIds', async () => {
    const entities = [buildCard(), buildCard(), buildActivity()];

    await importEntities(entities, { itemIds: [entities[1].id] });

    const expected = { cardIds: [entities[1].id], activityIds: [] };
    expect(await listEntityIds(runtime.database)).toMatchObject(expected);
  });

  it('imports more cards than one batch holds', async () => {
    const fields = Array.from({ length: 501 }, (_, index) => ({
      text: `Card ${index}`,
      groupName: `Client ${index % 2}`,
      subgroupName: `Site ${index % 3}`,
      tags: [`tag ${index}`],
    }));

    const { cardIds } = await importEntities(fields.map((overrides) => buildCard(overrides)));

    expect(await getCards(runtime.database, cardIds)).toMatchObject(fields);
  });

  it('keeps originDeviceId and sets deviceId to this phone', async () => {
    const card = await importCard(buildCard({ originDeviceId: 'origin' }));

    expect(card).toMatchObject({ originDeviceId: 'origin', deviceId: runtime.deviceId });
  });

  it('matches groups and subgroups by name, ignoring case', async () => {
    const { subgroupId } = await storeCard(runtime, { groupName: 'Ørsted', subgroupName: 'Pier' });

    const card = await importCard(buildCard({ groupName: 'øRSTED', subgroupName: 'PIER' }));

    expect(card.subgroupId).toBe(subgroupId);
  });

  it('stores inherited coordinates without their source card', async () => {
    const location = { gpsSource: 'inherited', lat: 43.0735, lon: -89.3838 };

    expect(await importCard(buildCard(location))).toMatchObject(location);
  });

  it('imports once if it is called twice at the same time', async () => {
    const packet = await openEntityPacket(runtime, [buildCard({ photos: buildPhotos(1) })]);

    const results = await Promise.all([
      importPacket(runtime, packet),
      importPacket(runtime, packet),
    ]);

    expect(results).toMatchObject([{ duplicateCount: 0 }, { cardIds: [], duplicateCount: 1 }]);
  });

  it('imports a conflicting card under a new id', async () => {
    const storedCard = await storeCard(runtime, { text: 'Mine' });

    const importedCard = await importCard({ ...storedCard, text: 'Theirs' });

    const cards = await getCards(runtime.database, [storedCard.id, importedCard.id]);
    expect(cards.map((card) => card.text)).toEqual(['Mine', 'Theirs']);
  });

  it('leaves the files of a stored photo with the same id unchanged', async () => {
    const { photos } = await storeCard(runtime, { photos: buildPhotos(1) });
    const expected = await readFullRendition(photos[0]);

    const card = await importCard(buildCard({ photos: [{ ...photos[0], width: 100 }] }));

    expect(card.photos[0].id).not.toBe(photos[0].id);
    expect(await readFullRendition(photos[0])).toBe(expected);
  });

  it('imports a conflicting activity with its own events and photos', async () => {
    const events = [buildEvent({ photos: buildPhotos(1) })];
    const storedActivity = await storeActivity(runtime, { events });

    const { activityIds } = await importEntities([{ ...storedActivity, title: 'Theirs' }]);

    expect(
      await getActivities(runtime.database, [storedActivity.id, ...activityIds]),
    ).toMatchObject([
      { title: 'Pump test', events: [{ photos: [{ shortId: 1 }] }] },
      { title: 'Theirs', events: [{ photos: [{ shortId: 1 }] }] },
    ]);
  });

  it('replaces the files that an interrupted import left', async () => {
    const photos = buildPhotos(1);
    await writePhotoFiles(runtime.fileSystem, photos[0], new Uint8Array(0));

    await importCard(buildCard({ photos }));

    expect(await readFullRendition(photos[0])).not.toBe('');
  });

  it.each([
    ['full', false],
    ['report', true],
    ['thumbnail', true],
  ])('writes the %s rendition with hasMarkup=%s', async (rendition, hasMarkup) => {
    const { fileSystem } = runtime;
    const markup = [{ type: 'arrow', x1: 0.1, y1: 0.1, x2: 0.9, y2: 0.9 }];
    const photos = [buildPhoto({ shortId: 1 }), buildPhoto({ shortId: 2, markup })];

    await importCard(buildCard({ photos }));

    const [plainFile, markedFile] = await Promise.all(
      photos.map(({ id }) => readBase64File(fileSystem, getPhotoUri(fileSystem, id, rendition))),
    );
    expect(markedFile !== plainFile).toBe(hasMarkup);
  });

  it('corrects a declared photo size that has the wrong aspect ratio', async () => {
    const json = buildPacketJson([buildCard({ photos: buildPhotos(1) })]);
    const files = await createPacketFiles(json);
    Object.assign(json.cards[0].photos[0], { width: 240, height: 320 });
    const bytes = await zipFiles({ ...files, 'packet.json': JSON.stringify(json) });

    const { cardIds } = await importPacket(runtime, await openPacketBytes(runtime, bytes));

    const [card] = await getCards(runtime.database, cardIds);
    expect(card.photos).toMatchObject([{ width: 320, height: 240 }]);
  });
});

describe('importPacket with corrupt photos', () => {
  const intactCard = buildCard({ photos: buildPhotos(1) });
  let packet;

  beforeEach(async () => {
    const json = buildPacketJson([
      buildCard({ text: 'Gate is rusted', photos: buildPhotos(2) }),
      intactCard,
      buildActivity({ title: 'Load test', events: [buildEvent({ photos: buildPhotos(1) })] }),
    ]);
    const files = await createPacketFiles(json);
    files[json.cards[0].photos[1].file] = 'corrupt';
    files[json.activities[0].events[0].photos[0].file] = 'corrupt';
    packet = await openPacketBytes(runtime, await zipFiles(files));
  });

  it('names the card in its error', async () => {
    await expect(importPacket(runtime, packet)).rejects.toThrow('in “Gate is rusted”, the photo');
  });

  it('imports the other items with skipsCorruptItems', async () => {
    expect(await importPacket(runtime, packet, { skipsCorruptItems: true })).toMatchObject({
      cardIds: [intactCard.id],
      activityIds: [],
      corruptTitles: ['“Gate is rusted”', '“Load test”'],
    });
  });

  it('leaves no file of a skipped item', async () => {
    const { fileSystem } = runtime;

    await importPacket(runtime, packet, { skipsCorruptItems: true });

    expect(await fileSystem.listDirectory(getPhotoRootUri(fileSystem))).toHaveLength(1);
  });
});

describe('a failed importPacket', () => {
  const buildCards = () => [1, 2].map(() => buildCard({ groupName: 'A', photos: buildPhotos(1) }));

  async function expectNothingStored() {
    const { database, fileSystem } = runtime;
    expect((await listEntityIds(database)).cardIds).toEqual([]);
    expect(await listGroups(database)).toEqual([]);
    expect(await fileSystem.listDirectory(getPhotoRootUri(fileSystem))).toEqual([]);
  }

  it('stores nothing if the last photo cannot be decoded', async () => {
    const json = buildPacketJson(buildCards());
    const files = await createPacketFiles(json);
    const { file } = json.cards[1].photos[0];
    const bytes = await zipFiles({ ...files, [file]: files[file].subarray(0, 100) });

    const result = importPacket(runtime, await openPacketBytes(runtime, bytes));

    await expect(result).rejects.toThrow('cards[1].photos[0].file is corrupted');
    await expectNothingStored();
  });

  it('stores nothing if the last photo fails its checksum', async () => {
    const json = buildPacketJson(buildCards());
    const files = await createPacketFiles(json);
    const bytes = await zipFiles(files);
    bytes[bytes.lastIndexOf(files[json.cards[1].photos[0].file]) + 2000] ^= 1;

    const result = importPacket(runtime, await openPacketBytes(runtime, bytes));

    await expect(result).rejects.toThrow('cards[1].photos[0].file is corrupted');
    await expectNothingStored();
  });

  it('stores nothing if the disk fills up', async () => {
    const onProgress = () => runtime.fileSystem.setAvailableBytes(100);

    await expect(importEntities(buildCards(), { onProgress })).rejects.toThrow('Not enough space');
    await expectNothingStored();
  });

  it('stores nothing if the last row fails', async () => {
    await runtime.database.executeScript(
      `CREATE TRIGGER fail_second_import AFTER INSERT ON version_records WHEN new.rowid = 2
       BEGIN SELECT raise(ABORT, 'Injected failure'); END`,
    );

    await expect(importEntities(buildCards())).rejects.toThrow('Injected failure');
    await expectNothingStored();
  });

  it('stores nothing if it is cancelled', async () => {
    const controller = new AbortController();
    const options = { signal: controller.signal, onProgress: () => controller.abort() };

    await expect(importEntities(buildCards(), options)).rejects.toMatchObject({
      name: 'AbortError',
    });
    await expectNothingStored();
  });
});

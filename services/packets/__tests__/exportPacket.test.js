import fs from 'node:fs';
import { buildPhotos } from '../../../dev/testing/builders';
import { createTestRuntime } from '../../../dev/testing/createTestRuntime';
import { listCacheFiles } from '../../../dev/testing/listCacheFiles';
import { storeCard } from '../../../dev/testing/storeEntities';
import { getPhotoDirectoryUri, getPhotoUri } from '../../../models/photos/photo';
import { estimatePacket, exportPacket } from '../exportPacket';
import { importPacket } from '../importPacket';
import { openPacket } from '../openPacket';

let runtime;
let card;

beforeEach(async () => {
  runtime = await createTestRuntime();
  card = await storeCard(runtime, { photos: buildPhotos(2) });
});

afterEach(() => jest.useRealTimers());

describe('estimatePacket', () => {
  it('gives the exact size of the exported file', async () => {
    const estimate = await estimatePacket(runtime, { cardIds: [card.id] });

    const { files } = await exportPacket(runtime, { cardIds: [card.id] });

    expect(estimate).toEqual({
      volumeByteCounts: [files[0].byteCount],
      photoCount: 2,
      omissions: [],
    });
  });
});

describe('exportPacket', () => {
  it('omits a photo whose file is missing', async () => {
    const { fileSystem } = runtime;
    await fileSystem.deleteEntry(getPhotoDirectoryUri(fileSystem, card.photos[0].id));

    const { files } = await exportPacket(runtime, { cardIds: [card.id] });

    const { items } = await openPacket(runtime, files[0].uri);
    expect(items[0].card.photos).toMatchObject([{ shortId: 2 }]);
  });

  it('reports a photo whose file is missing', async () => {
    const { fileSystem } = runtime;
    await fileSystem.deleteEntry(getPhotoDirectoryUri(fileSystem, card.photos[0].id));

    const { omissions } = await exportPacket(runtime, { cardIds: [card.id] });

    expect(omissions).toMatchObject([{ item: { itemId: card.id }, photos: [{ shortId: 1 }] }]);
  });

  it('writes an importable packet if a full rendition is truncated', async () => {
    const receiver = await createTestRuntime();
    fs.truncateSync(new URL(getPhotoUri(runtime.fileSystem, card.photos[0].id, 'full')), 100);

    const { files } = await exportPacket(runtime, { cardIds: [card.id] });

    const { cardIds } = await importPacket(receiver, await openPacket(receiver, files[0].uri));
    expect(cardIds).toEqual([card.id]);
  });

  it('names the file by its date and time', async () => {
    const now = new Date(2027, 2, 1, 14, 5, 9);
    jest.useFakeTimers({
      now,
      doNotFake: ['setTimeout', 'nextTick', 'queueMicrotask', 'setImmediate'],
    });

    const { files } = await exportPacket(runtime, { cardIds: [card.id] });

    expect(files[0].name).toBe('Field notes 2027-03-01 at 14-05-09.ctxpkt');
  });

  it('rejects an empty selection', async () => {
    await expect(exportPacket(runtime, {})).rejects.toThrow('Choose a card or an activity');
  });

  it('leaves no partial file if the disk fills up', async () => {
    const onProgress = () => runtime.fileSystem.setAvailableBytes(100);

    const result = exportPacket(runtime, { cardIds: [card.id], onProgress });

    await expect(result).rejects.toThrow('Not enough space');
    expect(await listCacheFiles(runtime.fileSystem)).toEqual([]);
  });
});

import { deflateRawSync } from 'node:zlib';
import { buildCard, buildPhotos } from '../../../dev/testing/builders';
import { buildPacketJson, createPacketFiles, zipFiles } from '../../../dev/testing/packets';
import { readPacket } from '../readPacket';

const CENTRAL_HEADER_SIGNATURE = 'PK\x01\x02';
const COMPRESSION_METHOD_OFFSET = 10;
const DECLARED_SIZE_OFFSET = 24;
const DEFLATE_METHOD = 8;

let json;
let files;
let photoPath;

beforeEach(async () => {
  json = buildPacketJson([buildCard({ photos: buildPhotos(1) })]);
  files = await createPacketFiles(json);
  photoPath = json.cards[0].photos[0].file;
});

function mapPaths(mapPath) {
  return Object.fromEntries(Object.entries(files).map(([path, bytes]) => [mapPath(path), bytes]));
}

function findLastHeader(bytes) {
  return bytes.lastIndexOf(CENTRAL_HEADER_SIGNATURE);
}

async function expectRefusal(bytes, message) {
  await expect(readPacket(bytes)).rejects.toMatchObject({
    name: 'UserError',
    message: expect.stringContaining(message),
  });
}

describe('readPacket', () => {
  it.each([
    ['in a directory, by macOS', (path) => `Notes/${path}`],
    ['with backslashes, by Windows', (path) => path.replace('/', '\\')],
  ])('reads a packet that was zipped again %s', async (_, mapPath) => {
    const bytes = await zipFiles(
      { ...mapPaths(mapPath), '__MACOSX/Notes/._packet.json': 'metadata' },
      { compression: 'DEFLATE', streamFiles: true },
    );

    const { items } = await readPacket(bytes);

    expect(await items[0].card.photos[0].entry.readBytes()).toEqual(files[photoPath]);
  });

  it('raises a nextShortId that a photo already has', async () => {
    json.cards[0].nextShortId = 1;

    const { items } = await readPacket(await zipFiles(await createPacketFiles(json)));

    expect(items[0].card.nextShortId).toBe(2);
  });

  it('refuses a truncated zip', async () => {
    await expectRefusal((await zipFiles(files)).subarray(0, -100), 'incomplete');
  });

  it.each(['', '%PDF-1.7'])('refuses a file that holds %j', async (content) => {
    await expectRefusal(Buffer.from(content), 'not a Field Notes packet');
  });

  it('refuses a zip without packet.json', async () => {
    await expectRefusal(await zipFiles({ 'doc.kml': '<kml/>' }), 'not a Field Notes packet');
  });

  it('refuses a zip of two unpacked packets', async () => {
    const allFiles = { ...mapPaths((path) => `a/${path}`), ...mapPaths((path) => `b/${path}`) };

    await expectRefusal(await zipFiles(allFiles), 'exactly one packet.json');
  });

  it('refuses a missing photo, naming its field', async () => {
    delete files[photoPath];

    await expectRefusal(await zipFiles(files), 'cards[0].photos[0].file is missing');
  });

  it('refuses a photo that is another kind of file', async () => {
    files[photoPath] = '<svg/>';

    await expectRefusal(await zipFiles(files), 'cards[0].photos[0].file is not a JPEG');
  });

  it('refuses a photo with one changed bit', async () => {
    const bytes = await zipFiles(files);
    bytes[bytes.indexOf(files[photoPath]) + 2000] ^= 1;

    await expectRefusal(bytes, 'a photo or another file in it is corrupted');
  });

  it('refuses a file whose declared size is false', async () => {
    const bytes = await zipFiles(files);
    bytes.writeUInt32LE(10, findLastHeader(bytes) + DECLARED_SIZE_OFFSET);

    await expectRefusal(bytes, 'corrupted');
  });

  it('refuses a file that declares a small size and unpacks to over 300 MB', async () => {
    const padding = deflateRawSync(Buffer.alloc(301_000_000), { level: 1 });
    const bytes = await zipFiles({ ...files, padding });
    bytes.writeUInt16LE(DEFLATE_METHOD, findLastHeader(bytes) + COMPRESSION_METHOD_OFFSET);

    await expectRefusal(bytes, '300 MB');
  });

  it('refuses photos that share one file if their copies exceed 300 MB', async () => {
    const cards = Array.from({ length: 301 }, () => buildCard({ photos: buildPhotos(1) }));
    const text = JSON.stringify(buildPacketJson(cards)).replace(/photos\/[\w-]+/g, 'shared');
    const largePhoto = Buffer.concat([files[photoPath]], 1_000_000);

    await expectRefusal(
      await zipFiles({ 'packet.json': text, 'shared.jpg': largePhoto }),
      '300 MB',
    );
  });
});

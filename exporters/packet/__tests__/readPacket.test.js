import { buildCard, buildPhotos } from '../../../dev/testing/builders';
import { buildPacketJson, createPacketFiles, zipFiles } from '../../../dev/testing/packets';
import { readPhotoBytes } from '../openPacketArchive';
import { readPacket } from '../readPacket';

const CENTRAL_HEADER_SIGNATURE = 'PK\x01\x02';
const DECLARED_SIZE_OFFSET = 24;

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

async function readFirstPhoto(bytes, signal) {
  const { items } = await readPacket(bytes);
  return readPhotoBytes(items[0].card.photos[0], signal);
}

async function expectValidationError(result, message) {
  await expect(result).rejects.toMatchObject({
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

    expect(Buffer.from(await readFirstPhoto(bytes))).toEqual(Buffer.from(files[photoPath]));
  });

  it('raises a nextShortId that a photo already has', async () => {
    json.cards[0].nextShortId = 1;

    const { items } = await readPacket(await zipFiles(await createPacketFiles(json)));

    expect(items[0].card.nextShortId).toBe(2);
  });

  it('rejects a truncated zip', async () => {
    await expectValidationError(
      readPacket((await zipFiles(files)).subarray(0, -100)),
      'incomplete',
    );
  });

  it.each(['', '%PDF-1.7'])('rejects a file that holds %j', async (content) => {
    await expectValidationError(readPacket(Buffer.from(content)), 'not a Field Notes packet');
  });

  it('rejects a zip without packet.json', async () => {
    await expectValidationError(
      readPacket(await zipFiles({ 'doc.kml': '<kml/>' })),
      'not a Field Notes packet',
    );
  });

  it('rejects a zip of two unpacked packets', async () => {
    const allFiles = { ...mapPaths((path) => `a/${path}`), ...mapPaths((path) => `b/${path}`) };

    await expectValidationError(readPacket(await zipFiles(allFiles)), 'exactly one packet.json');
  });

  it('rejects a missing photo, naming its field', async () => {
    delete files[photoPath];

    await expectValidationError(
      readPacket(await zipFiles(files)),
      'cards[0].photos[0].file is missing',
    );
  });

  it('rejects a packet.json with one changed letter', async () => {
    const bytes = await zipFiles(files);
    bytes.write('D', bytes.indexOf('Seal leaks'));

    await expectValidationError(readPacket(bytes), 'packet.json is corrupted');
  });

  it('rejects files that unpack to over 300 MB', async () => {
    const bytes = await zipFiles({ ...files, padding: '' });
    bytes.writeUInt32LE(300_000_000, findLastHeader(bytes) + DECLARED_SIZE_OFFSET);

    await expectValidationError(readPacket(bytes), '300 MB');
  });

  it('rejects photos that share one file if their copies exceed 300 MB', async () => {
    const cards = Array.from({ length: 301 }, () => buildCard({ photos: buildPhotos(1) }));
    const text = JSON.stringify(buildPacketJson(cards)).replace(/photos\/[\w-]+/g, 'shared');
    const largePhoto = Buffer.concat([files[photoPath]], 1_000_000);

    await expectValidationError(
      readPacket(await zipFiles({ 'packet.json': text, 'shared.jpg': largePhoto })),
      '300 MB',
    );
  });
});

describe('readPhotoBytes', () => {
  it('rejects a photo that is another kind of file', async () => {
    files[photoPath] = '<svg/>';

    await expectValidationError(
      readFirstPhoto(await zipFiles(files)),
      'cards[0].photos[0].file is not a JPEG',
    );
  });

  it('rejects a photo with one changed bit, naming its file and field', async () => {
    const bytes = await zipFiles(files);
    bytes[bytes.indexOf(files[photoPath]) + 2000] ^= 1;

    await expectValidationError(
      readFirstPhoto(bytes),
      `“${photoPath}” at cards[0].photos[0].file is corrupted`,
    );
  });

  it('rejects a photo whose declared size is false', async () => {
    const bytes = await zipFiles(files);
    bytes.writeUInt32LE(10, findLastHeader(bytes) + DECLARED_SIZE_OFFSET);

    await expectValidationError(readFirstPhoto(bytes), 'corrupted');
  });

  it('does not report cancellation as damage', async () => {
    const result = readFirstPhoto(await zipFiles(files), AbortSignal.abort());

    await expect(result).rejects.toMatchObject({ name: 'AbortError' });
  });
});

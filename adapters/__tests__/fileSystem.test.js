import { fileSystem } from '../fileSystem';
import { bytesByUri, resetFileSystem } from './expoFileSystemMock';

jest.mock('expo-file-system', () => require('./expoFileSystemMock'));

const FILE_URI = `file:///cache/${encodeURIComponent('Süd #1 100%.pdf')}`;
const DIRECTORY_URI = 'file:///cache/exports/';

beforeEach(resetFileSystem);

it('returns null as the size of a missing file', () => {
  expect(fileSystem.getFileSize(FILE_URI)).toBeNull();
});

it('lists encoded URIs, with a trailing slash for a directory', async () => {
  await fileSystem.createDirectory(DIRECTORY_URI);
  await fileSystem.writeBytes(FILE_URI, Uint8Array.of(1));

  expect(await fileSystem.listDirectory(fileSystem.cacheDirectory)).toEqual([
    DIRECTORY_URI,
    FILE_URI,
  ]);
});

it('moves a directory', async () => {
  await fileSystem.createDirectory(DIRECTORY_URI);

  await fileSystem.moveDirectory(DIRECTORY_URI, 'file:///cache/moved/');

  expect(await fileSystem.listDirectory(fileSystem.cacheDirectory)).toEqual([
    'file:///cache/moved/',
  ]);
});

it('deletes a directory', async () => {
  await fileSystem.createDirectory(DIRECTORY_URI);

  await fileSystem.deleteEntry(DIRECTORY_URI);

  expect(await fileSystem.listDirectory(fileSystem.cacheDirectory)).toEqual([]);
});

it.each([FILE_URI, DIRECTORY_URI])('ignores the deletion of the missing entry %s', async (uri) => {
  await expect(fileSystem.deleteEntry(uri)).resolves.toBeUndefined();
});

it('rejects a write to an existing file', async () => {
  bytesByUri.set(FILE_URI, [1]);

  await expect(fileSystem.writeBytes(FILE_URI, Uint8Array.of(2))).rejects.toThrow('Cannot create');
});

it('reads a byte range', async () => {
  bytesByUri.set(FILE_URI, [1, 2, 3, 4]);

  expect(await fileSystem.readByteRange(FILE_URI, 1, 2)).toEqual(Uint8Array.of(2, 3));
});

it('writes the chunks of a writer in order', () => {
  const writer = fileSystem.openWriter(FILE_URI);
  writer.writeBytes(Uint8Array.of(1, 2));
  writer.writeBytes(Uint8Array.of(3));
  writer.close();

  expect(bytesByUri.get(FILE_URI)).toEqual([1, 2, 3]);
});

it.each(['content://mail/attachments/7', 'file:///documents/Inbox/a.ctxpkt'])(
  'copies from %s',
  async (sourceUri) => {
    bytesByUri.set(sourceUri, [7]);

    await fileSystem.copyFile(sourceUri, FILE_URI);

    expect(bytesByUri.get(FILE_URI)).toEqual([7]);
  },
);

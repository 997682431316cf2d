import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File } from 'expo-file-system';
import { Platform } from 'react-native';
import { externalStorage } from '../externalStorage';
import { bytesByUri, directoryUris, resetFileSystem } from './expoFileSystemMock';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => require('./expoFileSystemMock'));

const DRIVE_URI = 'file:///Volumes/USB%20drive/';
const VOLUME_URI = 'content://com.android.externalstorage.documents/tree/1A2B-3C4D%3A/';

beforeEach(() => {
  resetFileSystem();
  directoryUris.add(DRIVE_URI);
  Directory.pickDirectoryAsync = jest.fn();
});

afterEach(() => jest.restoreAllMocks());

describe('pickDirectory', () => {
  it('returns the picked directory', async () => {
    Directory.pickDirectoryAsync.mockResolvedValue(new Directory(DRIVE_URI));

    expect(await externalStorage.pickDirectory()).toEqual({
      name: 'USB drive',
      uri: DRIVE_URI,
      isDirectory: true,
    });
  });

  it.each(['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'])(
    'returns null for %s',
    async (code) => {
      Directory.pickDirectoryAsync.mockRejectedValue({ code });

      expect(await externalStorage.pickDirectory()).toBeNull();
    },
  );

  it('rejects with any other error', async () => {
    Directory.pickDirectoryAsync.mockRejectedValue(new Error('No activity'));

    await expect(externalStorage.pickDirectory()).rejects.toThrow('No activity');
  });
});

describe('pickFiles', () => {
  it.each([
    ['content://downloads/7', false],
    ['file:///tmp/Inbox/data.zip', true],
  ])('returns %s with isCopy=%s', async (uri, isCopy) => {
    getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ name: 'data.zip', uri }] });

    expect(await externalStorage.pickFiles()).toEqual([
      { name: 'data.zip', uri, isDirectory: false, isCopy },
    ]);
  });

  it('asks for a lasting copy on iOS only', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

    await externalStorage.pickFiles();

    const [{ copyToCacheDirectory }] = getDocumentAsync.mock.lastCall;
    expect(copyToCacheDirectory).toBe(Platform.select({ ios: true, android: false }));
  });

  it('returns no file when cancelled', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await externalStorage.pickFiles()).toEqual([]);
  });
});

describe('listEntries', () => {
  it('removes the volume id from a name at the root of an Android drive', async () => {
    const uri = `${VOLUME_URI}document/1A2B-3C4D%3Adata-1.json`;
    jest.spyOn(Directory.prototype, 'list').mockReturnValue([new File(uri)]);

    expect(await externalStorage.listEntries(VOLUME_URI)).toEqual([
      { name: 'data-1.json', uri, isDirectory: false },
    ]);
  });

  it('returns the display names of a provider with opaque ids', async () => {
    const uri = 'content://cloud/tree/4/document/17';
    jest.spyOn(Directory.prototype, 'list').mockReturnValue([new File(uri)]);
    jest.spyOn(Directory.prototype, 'info').mockReturnValue({ files: ['data-1.json'] });

    expect(await externalStorage.listEntries('content://cloud/tree/4/')).toEqual([
      { name: 'data-1.json', uri, isDirectory: false },
    ]);
  });
});

it('writes a file in a new subdirectory', async () => {
  const directoryUri = await externalStorage.createSubdirectory(DRIVE_URI, 'photos');

  const file = await externalStorage.createFile(directoryUri, {
    name: 'a.jpg',
    mimeType: 'image/jpeg',
  });
  await file.appendBytes(Uint8Array.of(1, 2));
  await file.closeFile();

  expect(bytesByUri.get(`${DRIVE_URI}photos/a.jpg`)).toEqual([1, 2]);
});

it.each([DRIVE_URI, VOLUME_URI])('copies a file into %s under a new name', async (directoryUri) => {
  directoryUris.add(directoryUri);
  bytesByUri.set('file:///documents/full.jpg', [1, 2]);

  await externalStorage.copyToDirectory('file:///documents/full.jpg', directoryUri, {
    name: 'a.jpg',
    mimeType: 'image/jpeg',
  });

  expect(bytesByUri.get(`${directoryUri}a.jpg`)).toEqual([1, 2]);
});

it('deletes a file', async () => {
  bytesByUri.set(`${DRIVE_URI}a.jpg`, [1]);

  await externalStorage.deleteFile(`${DRIVE_URI}a.jpg`);

  expect(await externalStorage.listEntries(DRIVE_URI)).toEqual([]);
});

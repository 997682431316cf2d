import * as ImagePicker from 'expo-image-picker';
import { imagePicker } from '../imagePicker';
import { bytesByUri, directoryUris, modifiedMsByUri, resetFileSystem } from './expoFileSystemMock';

jest.mock('expo-file-system', () => require('./expoFileSystemMock'));
jest.mock('expo-image-picker', () => ({
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(async () => null),
}));

const PHOTO_URI = 'file:///cache/ImagePicker/a.jpeg';
const PICKER_RESULT = { canceled: false, assets: [{ uri: PHOTO_URI, width: 4, height: 3 }] };
const EXPECTED_PHOTOS = [{ uri: PHOTO_URI, exif: null }];
const LAUNCHED_AT = '2027-03-01T10:00:00.000Z';

beforeEach(resetFileSystem);

it('returns no photo when the camera is cancelled', async () => {
  ImagePicker.launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await imagePicker.takePhoto()).toEqual([]);
});

it('returns the picked photos', async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue(PICKER_RESULT);

  expect(await imagePicker.pickPhotos(5)).toEqual(EXPECTED_PHOTOS);
});

it('requests up to selectionLimit unmodified photos', async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue(PICKER_RESULT);

  await imagePicker.pickPhotos(5);

  expect(ImagePicker.launchImageLibraryAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ allowsMultipleSelection: true, selectionLimit: 5, quality: 1 }),
  );
});

it('names iCloud when iOS cannot load a picked photo', async () => {
  const error = Object.assign(new Error('Failed to read picked image'), {
    code: 'ERR_FAILED_TO_READ_IMAGE',
  });
  ImagePicker.launchImageLibraryAsync.mockRejectedValue(error);

  await expect(imagePicker.pickPhotos(5)).rejects.toMatchObject({
    name: 'UserError',
    message: expect.stringContaining('only in iCloud'),
  });
});

it('rethrows any other failure of the library', async () => {
  const error = new Error('Failed to write data to a file');
  ImagePicker.launchImageLibraryAsync.mockRejectedValue(error);

  await expect(imagePicker.pickPhotos(5)).rejects.toBe(error);
});

it('does not recover an earlier library selection as a camera photo', async () => {
  ImagePicker.getPendingResultAsync.mockResolvedValueOnce(PICKER_RESULT);
  ImagePicker.launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });

  await imagePicker.takePhoto();

  expect(await imagePicker.recoverCameraPhoto(LAUNCHED_AT)).toEqual([]);
});

it('recovers the pending result of a destroyed activity', async () => {
  ImagePicker.getPendingResultAsync.mockResolvedValueOnce(PICKER_RESULT);

  expect(await imagePicker.recoverCameraPhoto(LAUNCHED_AT)).toEqual(EXPECTED_PHOTOS);
});

it.each([
  ['recovers a newer file', [1], 5000, EXPECTED_PHOTOS],
  ['ignores an empty file', [], 5000, []],
  ['ignores an older file', [1], -5000, []],
])('%s after a process kill', async (name, bytes, offsetMs, expectedPhotos) => {
  directoryUris.add('file:///cache/ImagePicker/');
  bytesByUri.set(PHOTO_URI, bytes);
  modifiedMsByUri.set(PHOTO_URI, Date.parse(LAUNCHED_AT) + offsetMs);

  expect(await imagePicker.recoverCameraPhoto(LAUNCHED_AT)).toEqual(expectedPhotos);
});

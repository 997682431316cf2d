import { ImageManipulator } from 'expo-image-manipulator';
import { imageProcessor } from '../imageProcessor';
import { bytesByUri, resetFileSystem } from './expoFileSystemMock';

jest.mock('expo-file-system', () => require('./expoFileSystemMock'));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const SAVED_URI = 'file:///cache/ImageManipulator/a.jpg';
const REQUEST = {
  sourceUri: 'file:///documents/source.jpg',
  outputUri: 'file:///documents/full.jpg',
  maxEdgePx: 400,
  quality: 0.7,
};

let image;
let context;

beforeEach(() => {
  resetFileSystem();
  bytesByUri.set(SAVED_URI, [0xff, 0xd8, 0, 0xff, 0xd9]);
  image = {
    saveAsync: jest.fn(async () => ({ uri: SAVED_URI, width: 400, height: 300 })),
    release: jest.fn(),
  };
  context = { renderAsync: jest.fn(async () => image), release: jest.fn() };
  ImageManipulator.manipulate.mockReturnValue(context);
});

it('returns the size of the saved image', async () => {
  expect(await imageProcessor.writeJpeg(REQUEST)).toEqual({ width: 400, height: 300 });
});

it('bounds both edges while decoding', async () => {
  await imageProcessor.writeJpeg(REQUEST);

  expect(ImageManipulator.manipulate).toHaveBeenLastCalledWith(REQUEST.sourceUri, {
    maxWidth: 400,
    maxHeight: 400,
  });
});

it('moves the saved file to outputUri', async () => {
  await imageProcessor.writeJpeg(REQUEST);

  expect([...bytesByUri.keys()]).toEqual([REQUEST.outputUri]);
});

it('reports a failed decode as ImageDecodeError', async () => {
  context.renderAsync.mockRejectedValue(new Error('Could not load the image'));

  await expect(imageProcessor.writeJpeg(REQUEST)).rejects.toHaveProperty(
    'name',
    'ImageDecodeError',
  );
});

it('does not report a failed write as ImageDecodeError', async () => {
  image.saveAsync.mockRejectedValue(new Error('Writing image data to the file has failed'));

  await expect(imageProcessor.writeJpeg(REQUEST)).rejects.toHaveProperty('name', 'Error');
});

it('releases the native objects after a failed write', async () => {
  image.saveAsync.mockRejectedValue(new Error('Writing image data to the file has failed'));

  await expect(imageProcessor.writeJpeg(REQUEST)).rejects.toThrow();

  expect(context.release).toHaveBeenCalled();
  expect(image.release).toHaveBeenCalled();
});

it('rejects and deletes a truncated JPEG', async () => {
  bytesByUri.set(SAVED_URI, [0xff, 0xd8, 0]);

  await expect(imageProcessor.writeJpeg(REQUEST)).rejects.toThrow('truncated');
  expect(bytesByUri.size).toBe(0);
});

import { ImageManipulator } from 'expo-image-manipulator';
import { loadHeadlessSkia } from '../../dev/fakes/node/loadHeadlessSkia';
import { createTransparentPng, readPixels } from '../../dev/testing/readPixels';
import { fileSystem } from '../fileSystem';
import { imageProcessor } from '../imageProcessor';
import { bytesByUri, resetFileSystem } from './expoFileSystemMock';

jest.mock('expo-file-system', () => require('./expoFileSystemMock'));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));
jest.mock('@shopify/react-native-skia', () => mockSkia);

const SAVED_URI = 'file:///cache/ImageManipulator/a.jpg';
const REQUEST = {
  sourceUri: 'file:///documents/source.jpg',
  outputUri: 'file:///documents/full.jpg',
  maxEdgePx: 400,
  quality: 0.7,
};
const JPEG_BYTES = [0xff, 0xd8, 0xff, 0xff, 0xd9];

let mockSkia;
let image;
let context;

beforeAll(async () => {
  mockSkia = await loadHeadlessSkia();
  jest
    .spyOn(fileSystem, 'readBytes')
    .mockImplementation(async (uri) => Uint8Array.from(bytesByUri.get(uri)));
});

beforeEach(() => {
  resetFileSystem();
  bytesByUri.set(REQUEST.sourceUri, JPEG_BYTES);
  bytesByUri.set(SAVED_URI, JPEG_BYTES);
  image = {
    width: 400,
    height: 300,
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

  expect([...bytesByUri.keys()]).toEqual([REQUEST.sourceUri, REQUEST.outputUri]);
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
  expect([...bytesByUri.keys()]).toEqual([REQUEST.sourceUri]);
});

describe('with Skia', () => {
  const readOutput = () => readPixels(Buffer.from(bytesByUri.get(REQUEST.outputUri)));
  let pngBytes;

  beforeEach(async () => {
    pngBytes = [...(await createTransparentPng())];
    bytesByUri.set(REQUEST.sourceUri, pngBytes);
    bytesByUri.set(SAVED_URI, pngBytes);
  });

  it('puts the lines of a transparent PNG on white', async () => {
    await imageProcessor.writeJpeg(REQUEST);

    const { getColor } = await readOutput();
    expect([getColor(0.5, 0.1), getColor(0.5, 0.5)]).toEqual(['white', 'black']);
  });

  it('scales the overlay to a JPEG source', async () => {
    bytesByUri.set(REQUEST.sourceUri, JPEG_BYTES);
    const path = { svgPath: 'M0 0H500V250H0Z', color: 'red', strokeWidth: 1, isFilled: true };

    await imageProcessor.writeJpeg({
      ...REQUEST,
      overlay: { width: 1000, height: 1000, paths: [path] },
    });

    const { getColor } = await readOutput();
    expect([getColor(0.25, 0.1), getColor(0.75, 0.1)]).toEqual(['red', 'white']);
  });

  it('deletes the intermediate PNG', async () => {
    await imageProcessor.writeJpeg(REQUEST);

    expect([...bytesByUri.keys()]).toEqual([REQUEST.sourceUri, REQUEST.outputUri]);
  });

  it('rejects a truncated intermediate PNG', async () => {
    bytesByUri.set(SAVED_URI, pngBytes.slice(0, -20));

    await expect(imageProcessor.writeJpeg(REQUEST)).rejects.toThrow('truncated');
  });
});

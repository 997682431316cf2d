import sharp from 'sharp';
import { createSamplePhoto } from '../../dev/sampleData/createSamplePhoto';
import { isCompleteJpeg, readImageFormat } from '../imageFiles';

function createFileSystem(bytes) {
  return {
    getFileSize: () => bytes?.length ?? null,
    readByteRange: async (uri, offset, byteCount) => bytes.subarray(offset, offset + byteCount),
    readBytes: jest.fn(async () => bytes),
  };
}

describe('readImageFormat', () => {
  it.each(['jpeg', 'png', 'gif', 'webp', 'avif', 'tiff'])('recognizes %s', async (format) => {
    const create = { width: 8, height: 8, channels: 3, background: 'gray' };
    const bytes = await sharp({ create }).toFormat(format).toBuffer();

    expect(await readImageFormat(createFileSystem(bytes), 'a')).toBe(format);
  });

  it.each([
    ['\0\0\0\x24ftypheic\0\0\0\0', 'heif'],
    ['\0\0\0\x18ftypmp42\0\0\0\0', null],
    ['BMW service notes', null],
    ['%PDF-1.7', null],
    ['', null],
  ])('reads the signature %j as %s', async (signature, expectedFormat) => {
    const fileSystem = createFileSystem(Buffer.from(signature, 'latin1'));

    expect(await readImageFormat(fileSystem, 'a')).toBe(expectedFormat);
  });
});

describe('isCompleteJpeg', () => {
  const THUMBNAIL_SEGMENT = [0xff, 0xe1, 0, 6, 0xff, 0xd8, 0xff, 0xd9];

  it.each([
    ['a whole file', (bytes) => bytes, true],
    ['data after the end marker', (bytes) => Uint8Array.from([...bytes, 1, 2, 3]), true],
    ['a truncated file', (bytes) => bytes.subarray(0, -1), false],
    [
      'a truncated file with an EXIF thumbnail',
      (bytes) => Uint8Array.from([0xff, 0xd8, ...THUMBNAIL_SEGMENT, ...bytes.subarray(2, -100)]),
      false,
    ],
    ['an empty file', () => new Uint8Array(), false],
    ['a missing file', () => null, false],
  ])('judges %s', async (name, transformBytes, expectedResult) => {
    const fileSystem = createFileSystem(transformBytes(await createSamplePhoto()));

    expect(await isCompleteJpeg(fileSystem, 'a')).toBe(expectedResult);
  });

  it('does not read all of a file that ends with the end marker', async () => {
    const fileSystem = createFileSystem(await createSamplePhoto());

    await isCompleteJpeg(fileSystem, 'a');

    expect(fileSystem.readBytes).not.toHaveBeenCalled();
  });
});

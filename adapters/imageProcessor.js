import { File, FileMode } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { ImageDecodeError } from '../utils/ImageDecodeError';
import { tryDeleteEntry } from '../utils/tryDeleteEntry';
import { fileSystem } from './fileSystem';

const JPEG_END_MARKER = [0xff, 0xd9];

// Both platforms detect the format from the content, and apply the EXIF orientation.
async function decodeImage(sourceUri, maxEdgePx) {
  const context = ImageManipulator.manipulate(sourceUri, {
    maxWidth: maxEdgePx,
    maxHeight: maxEdgePx,
  });
  try {
    return await context.renderAsync();
  } catch (error) {
    throw new ImageDecodeError(sourceUri, error);
  } finally {
    context.release();
  }
}

// On Android, saveAsync ignores the result of Bitmap.compress, so on a full disk it resolves with
// a truncated file.
function assertCompleteJpeg(uri) {
  const handle = new File(uri).open(FileMode.ReadOnly);
  try {
    handle.offset = Math.max(0, handle.size - JPEG_END_MARKER.length);
    const lastBytes = handle.readBytesSync(JPEG_END_MARKER.length);
    if (!JPEG_END_MARKER.every((byte, index) => byte === lastBytes[index])) {
      throw new Error(`The encoded JPEG is truncated: uri=${uri}, size=${handle.size}`);
    }
  } finally {
    handle.close();
  }
}

async function saveJpeg(image, outputUri, quality) {
  const { uri, width, height } = await image.saveAsync({
    format: SaveFormat.JPEG,
    compress: quality,
  });
  try {
    assertCompleteJpeg(uri);
    await fileSystem.moveFile(uri, outputUri);
  } catch (error) {
    await tryDeleteEntry(fileSystem, uri);
    throw error;
  }
  return { width, height };
}

async function writeJpeg({ sourceUri, outputUri, maxEdgePx, quality }) {
  const image = await decodeImage(sourceUri, maxEdgePx);
  try {
    return await saveJpeg(image, outputUri, quality);
  } finally {
    image.release();
  }
}

export const imageProcessor = { writeJpeg };

/* global require */
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { ImageDecodeError } from '../utils/ImageDecodeError';
import { isCompleteJpeg, isCompletePng, readImageFormat } from '../utils/imageFiles';
import { tryDeleteEntry } from '../utils/tryDeleteEntry';
import { drawJpeg } from './drawJpeg';
import { fileSystem } from './fileSystem';

// Android's JPEG encoder turns the transparent pixels of these formats black.
const ALPHA_FORMATS = ['png', 'gif', 'webp', 'avif'];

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

/** Saves `image` to a temporary file, which exists until `consumeFile(uri)` has settled. */
async function consumeEncodedFile(image, saveOptions, consumeFile) {
  const { uri } = await image.saveAsync(saveOptions);
  try {
    // On Android, saveAsync ignores the result of Bitmap.compress, so on a full disk it resolves
    // with a truncated file.
    const isComplete = saveOptions.format === SaveFormat.PNG ? isCompletePng : isCompleteJpeg;
    if (!(await isComplete(fileSystem, uri))) {
      throw new Error(`The encoded image is truncated: uri=${uri}`);
    }
    return await consumeFile(uri);
  } finally {
    await tryDeleteEntry(fileSystem, uri);
  }
}

async function writeJpeg({ sourceUri, outputUri, maxEdgePx, quality, overlay }) {
  const image = await decodeImage(sourceUri, maxEdgePx);
  try {
    if (overlay || ALPHA_FORMATS.includes(await readImageFormat(fileSystem, sourceUri))) {
      const pngBytes = await consumeEncodedFile(
        image,
        { format: SaveFormat.PNG },
        fileSystem.readBytes,
      );
      // The inline require keeps Skia out of the app's launch.
      const skia = require('@shopify/react-native-skia');
      await fileSystem.writeBytes(outputUri, drawJpeg(skia, { pngBytes, overlay, quality }));
    } else {
      await consumeEncodedFile(image, { format: SaveFormat.JPEG, compress: quality }, (uri) =>
        fileSystem.moveFile(uri, outputUri),
      );
    }
    return { width: image.width, height: image.height };
  } finally {
    image.release();
  }
}

export const imageProcessor = { writeJpeg };

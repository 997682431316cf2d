import sharp from 'sharp';
import { drawJpeg } from '../../../adapters/drawJpeg';
import { ImageDecodeError } from '../../../utils/ImageDecodeError';
import { loadHeadlessSkia } from './loadHeadlessSkia';

/** sharp decodes and scales. An overlay is drawn by the phone's own code. */
export function createNodeImageProcessor(fileSystem) {
  let failureCount = 0;

  async function scaleImage({ sourceUri, maxEdgePx }, format, formatOptions) {
    try {
      if (failureCount > 0) {
        failureCount -= 1;
        throw new Error('Out of memory');
      }
      return await sharp(await fileSystem.readBytes(sourceUri), { failOn: 'error' })
        .autoOrient()
        .flatten({ background: 'white' })
        .resize(maxEdgePx, maxEdgePx, { fit: 'inside', withoutEnlargement: true })
        .toFormat(format, formatOptions)
        .toBuffer({ resolveWithObject: true });
    } catch (error) {
      throw new ImageDecodeError(sourceUri, error);
    }
  }

  async function encodeJpeg({ overlay, quality, ...source }) {
    if (!overlay) {
      return scaleImage(source, 'jpeg', { quality: Math.round(quality * 100) });
    }
    const { data, info } = await scaleImage(source, 'png', { compressionLevel: 0 });
    return { data: drawJpeg(await loadHeadlessSkia(), { pngBytes: data, overlay, quality }), info };
  }

  return {
    async writeJpeg({ outputUri, ...request }) {
      const { data, info } = await encodeJpeg(request);
      await fileSystem.writeBytes(outputUri, data);
      return { width: info.width, height: info.height };
    },

    // Test controls
    /** The next `count` calls reject with an ImageDecodeError, as when a phone is low on memory. */
    failNextDecodes(count) {
      failureCount = count;
    },
  };
}

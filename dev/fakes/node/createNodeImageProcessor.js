import sharp from 'sharp';
import { ImageDecodeError } from '../../../utils/ImageDecodeError';

export function createNodeImageProcessor(fileSystem) {
  async function encodeJpeg({ sourceUri, maxEdgePx, quality }) {
    try {
      return await sharp(await fileSystem.readBytes(sourceUri), { failOn: 'error' })
        .autoOrient()
        .resize(maxEdgePx, maxEdgePx, { fit: 'inside', withoutEnlargement: true })
        .jpeg({ quality: Math.round(quality * 100) })
        .toBuffer({ resolveWithObject: true });
    } catch (error) {
      throw new ImageDecodeError(sourceUri, error);
    }
  }

  return {
    async writeJpeg({ sourceUri, outputUri, maxEdgePx, quality }) {
      const { data, info } = await encodeJpeg({ sourceUri, maxEdgePx, quality });
      await fileSystem.writeBytes(outputUri, data);
      return { width: info.width, height: info.height };
    },
  };
}

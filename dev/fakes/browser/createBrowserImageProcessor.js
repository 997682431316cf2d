import { ImageDecodeError } from '../../../utils/ImageDecodeError';
import { encodeJpeg } from './encodeJpeg';

export function createBrowserImageProcessor(fileSystem) {
  async function decodeImage(sourceUri) {
    try {
      // createImageBitmap applies the EXIF orientation.
      return await createImageBitmap(new Blob([await fileSystem.readBytes(sourceUri)]));
    } catch (error) {
      throw new ImageDecodeError(sourceUri, error);
    }
  }

  return {
    async writeJpeg({ sourceUri, outputUri, maxEdgePx, quality, overlay }) {
      const image = await decodeImage(sourceUri);
      const scale = Math.min(1, maxEdgePx / Math.max(image.width, image.height));
      const width = Math.max(1, Math.round(image.width * scale));
      const height = Math.max(1, Math.round(image.height * scale));
      const bytes = await encodeJpeg(image, { width, height, quality, overlay });
      image.close();
      await fileSystem.writeBytes(outputUri, bytes);
      return { width, height };
    },
  };
}

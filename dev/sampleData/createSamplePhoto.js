import sharp from 'sharp';
import { drawSampleScene } from './drawSampleScene';

/**
 * Returns the JPEG bytes of a drawn site photo. Each `seed` gives different bytes. `hasNoise` adds
 * the texture that makes a photo and its renditions as large as a camera's.
 */
export async function createSamplePhoto({
  seed = 0,
  width = 320,
  height = 240,
  hasNoise = false,
} = {}) {
  const image = sharp(Buffer.from(drawSampleScene({ seed, width, height })));
  if (hasNoise) {
    const noise = { type: 'gaussian', mean: 128, sigma: 12 };
    const create = { width, height, channels: 3, background: 'gray', noise };
    image.composite([{ input: { create }, blend: 'overlay' }]);
  }
  const buffer = await image
    .withExif({ IFD0: { ImageDescription: `Sample photo ${seed}` } })
    .jpeg({ quality: 90 })
    .toBuffer();
  return new Uint8Array(buffer);
}

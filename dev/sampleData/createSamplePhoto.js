import sharp from 'sharp';
import { drawSampleScene } from './drawSampleScene';

// Fine noise sets the size of a 12 MP photo. Coarse noise survives scaling to the report rendition.
const NOISE_LAYERS = [
  { grainPx: 1, sigma: 10 },
  { grainPx: 5, sigma: 18 },
];
const NOISE_TILE_PX = 500;

async function createNoiseOverlay({ grainPx, sigma }, tilePx) {
  const edgePx = Math.ceil(tilePx / grainPx);
  const noise = { type: 'gaussian', mean: 128, sigma };
  const input = await sharp({ create: { width: edgePx, height: edgePx, channels: 3, noise } })
    .greyscale()
    .resize(tilePx)
    .png()
    .toBuffer();
  return { input, tile: true, blend: 'overlay' };
}

/**
 * Returns the JPEG bytes of a drawn site photo. Each `seed` gives different bytes. `hasNoise` adds
 * unseeded noise that makes the photo and its renditions as large as a camera's.
 */
export async function createSamplePhoto({
  seed = 0,
  sceneName,
  width = 320,
  height = 240,
  hasNoise = false,
} = {}) {
  const image = sharp(Buffer.from(drawSampleScene({ seed, sceneName, width, height })));
  if (hasNoise) {
    const tilePx = Math.min(NOISE_TILE_PX, width, height);
    image.composite(
      await Promise.all(NOISE_LAYERS.map((layer) => createNoiseOverlay(layer, tilePx))),
    );
  }
  const buffer = await image
    .withExif({ IFD0: { ImageDescription: `Sample photo ${seed}` } })
    .jpeg({ quality: 90 })
    .toBuffer();
  return new Uint8Array(buffer);
}

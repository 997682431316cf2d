import { encodeJpeg } from '../fakes/browser/encodeJpeg';
import { drawSampleScene } from './drawSampleScene';

/** The browser's counterpart of createSamplePhoto. Every third seed is a portrait photo. */
export async function createBrowserSamplePhoto({ seed, sceneName }) {
  const [width, height] = seed % 3 === 2 ? [1200, 1600] : [1600, 1200];
  const svg = drawSampleScene({ seed, sceneName, width, height });
  const image = new Image();
  image.src = `data:image/svg+xml,${encodeURIComponent(svg)}`;
  await image.decode();
  return encodeJpeg(image, { width, height, quality: 0.9 });
}

import { readPixels } from './readPixels';

/** A portrait and a landscape photo, each of one color, with the point that its arrow targets. */
export const ARROW_PHOTOS = [
  { color: 'cyan', width: 900, height: 1200, target: { x: 0.4, y: 0.35 } },
  { color: 'lime', width: 1600, height: 1200, target: { x: 0.7, y: 0.85 } },
];
export const ARROW_TAIL = { x: 0.1, y: 0.1 };
// In fractions of the photo. The line's round end reaches about 0.007 past the target.
export const MAX_TIP_DISTANCE = 0.015;

/** Returns the distance from the target of `photo` to its arrow's tip in `images`, or Infinity. */
export async function measureTipDistance(images, { color, target }) {
  const tips = await Promise.all(images.map((image) => findArrowTip(image, color)));
  const tip = tips.find(Boolean);
  return tip ? Math.hypot(tip.x - target.x, tip.y - target.y) : Infinity;
}

/**
 * Finds the plain photo of `photoColor` in `image`, such as a screenshot or a page. Returns the tip of
 * its arrow, which must point down and right, in fractions of that photo; or null without an arrow.
 */
async function findArrowTip(image, photoColor) {
  const { width, height, getPixelColor } = await readPixels(image);
  // In Jest, each lookup of a global is slow.
  const { min, max } = Math;
  const box = { left: width, top: height, right: 0, bottom: 0 };
  const redPoints = [];
  for (let y = 0; y < height; y += 1) {
    for (let x = 0; x < width; x += 1) {
      const color = getPixelColor(x, y);
      if (color === 'red') {
        redPoints.push({ x, y });
      } else if (color === photoColor) {
        box.left = min(box.left, x);
        box.top = min(box.top, y);
        box.right = max(box.right, x);
        box.bottom = max(box.bottom, y);
      }
    }
  }
  const [tip = null] = redPoints
    .filter(({ x, y }) => x > box.left && x < box.right && y > box.top && y < box.bottom)
    .sort((first, second) => second.x + second.y - (first.x + first.y));
  return (
    tip && {
      x: (tip.x - box.left) / (box.right - box.left),
      y: (tip.y - box.top) / (box.bottom - box.top),
    }
  );
}

import sharp from 'sharp';

const COLORS = {
  red: [224, 16, 16],
  white: [255, 255, 255],
  black: [0, 0, 0],
  cyan: [0, 255, 255],
  lime: [0, 255, 0],
};
const COLOR_NAMES = Object.keys(COLORS);

// JPEG compression moves a channel by up to this much at the edge of a line.
const CHANNEL_TOLERANCE = 50;

/**
 * Decodes `image`, a path or bytes. `getColor(x, y)` takes fractions of the width and height, and
 * returns a key of COLORS or 'other'. `getPixelColor(x, y)` takes pixels.
 */
export async function readPixels(image) {
  const { data, info } = await sharp(image)
    .toColorspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true });
  const { width, height, channels } = info;
  function getPixelColor(x, y) {
    const offset = (y * width + x) * channels;
    const isMatch = (value, channel) =>
      Math.abs(data[offset + channel] - value) <= CHANNEL_TOLERANCE;
    return COLOR_NAMES.find((name) => COLORS[name].every(isMatch)) ?? 'other';
  }
  const getColor = (x, y) => getPixelColor(Math.floor(x * width), Math.floor(y * height));
  return { width, height, getColor, getPixelColor };
}

/**
 * Finds the plain photo of `photoColor` in `image`, such as a screenshot or a page. Returns the tip of
 * its arrow, which must point down and right, in fractions of that photo; or null without an arrow.
 */
export async function findArrowTip(image, photoColor) {
  const { width, height, getPixelColor } = await readPixels(image);
  const box = { left: width, top: height, right: 0, bottom: 0 };
  const redPoints = [];
  for (let y = 0; y < height; y += 1) {
    for (let x = 0; x < width; x += 1) {
      const color = getPixelColor(x, y);
      if (color === 'red') {
        redPoints.push({ x, y });
      } else if (color === photoColor) {
        box.left = Math.min(box.left, x);
        box.top = Math.min(box.top, y);
        box.right = Math.max(box.right, x);
        box.bottom = Math.max(box.bottom, y);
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

/** Returns the JPEG bytes of a photo that has one `color`. */
export function createPlainPhoto({ width, height, color }) {
  return sharp({ create: { width, height, channels: 3, background: color } })
    .jpeg()
    .toBuffer();
}

/** Returns a PNG of a black horizontal line through the center of a transparent square. */
export function createTransparentPng() {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="64" height="64">
    <rect y="24" width="64" height="16"/></svg>`;
  return sharp(Buffer.from(svg)).png().toBuffer();
}

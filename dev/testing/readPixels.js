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
      (data[offset + channel] - value) ** 2 <= CHANNEL_TOLERANCE ** 2;
    return COLOR_NAMES.find((name) => COLORS[name].every(isMatch)) ?? 'other';
  }
  const getColor = (x, y) => getPixelColor(Math.floor(x * width), Math.floor(y * height));
  return { width, height, getColor, getPixelColor };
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

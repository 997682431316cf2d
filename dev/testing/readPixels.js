import sharp from 'sharp';

function classifyColor([red, green, blue]) {
  if (red > 170 && green < 80 && blue < 80) {
    return 'red';
  }
  if (Math.min(red, green, blue) > 215) {
    return 'white';
  }
  return Math.max(red, green, blue) < 40 ? 'black' : 'other';
}

/**
 * Decodes `image`, a path or bytes. `getColor(x, y)` takes fractions of the width and height, and
 * returns 'red', 'white', 'black' or 'other'.
 */
export async function readPixels(image) {
  const { data, info } = await sharp(image)
    .toColorspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true });
  const { width, height, channels } = info;
  function getColor(x, y) {
    const offset = (Math.floor(y * height) * width + Math.floor(x * width)) * channels;
    return classifyColor(data.subarray(offset, offset + 3));
  }
  return { width, height, getColor };
}

/** Returns a PNG of a black horizontal line through the center of a transparent square. */
export function createTransparentPng() {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="64" height="64">
    <rect y="24" width="64" height="16"/></svg>`;
  return sharp(Buffer.from(svg)).png().toBuffer();
}

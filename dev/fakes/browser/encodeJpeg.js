/**
 * Returns the JPEG bytes of `image`, a canvas image source, scaled to `width` by `height`, on white and
 * under the optional `overlay`.
 */
export async function encodeJpeg(image, { width, height, quality, overlay }) {
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(image, 0, 0, width, height);
  if (overlay) {
    context.scale(width / overlay.width, height / overlay.height);
    overlay.paths.forEach((path) => drawPath(context, path));
  }
  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality });
  return new Uint8Array(await blob.arrayBuffer());
}

function drawPath(context, { svgPath, color, strokeWidth, isFilled }) {
  const path = new Path2D(svgPath);
  Object.assign(context, {
    fillStyle: color,
    strokeStyle: color,
    lineWidth: strokeWidth,
    lineCap: 'round',
    lineJoin: 'round',
  });
  if (isFilled) {
    context.fill(path);
  }
  context.stroke(path);
}

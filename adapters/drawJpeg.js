/**
 * Returns the JPEG bytes of the PNG `pngBytes` on white, under the optional `overlay`, which is
 * stretched to the image. `skia` is the exports of @shopify/react-native-skia; the Node fake passes
 * those of its headless build.
 */
export function drawJpeg(skia, { pngBytes, overlay, quality }) {
  const { Skia, ImageFormat } = skia;
  const resources = [];
  function retainResource(resource) {
    resources.push(resource);
    return resource;
  }

  try {
    const image = retainResource(
      Skia.Image.MakeImageFromEncoded(retainResource(Skia.Data.fromBytes(pngBytes))),
    );
    const surface = retainResource(Skia.Surface.Make(image.width(), image.height()));
    const canvas = surface.getCanvas();
    canvas.clear(Skia.Color('#FFFFFF'));
    canvas.drawImage(image, 0, 0);
    if (overlay) {
      canvas.scale(image.width() / overlay.width, image.height() / overlay.height);
      overlay.paths.forEach((path) => drawPath(skia, canvas, path));
    }
    const snapshot = retainResource(surface.makeImageSnapshot());
    return snapshot.encodeToBytes(ImageFormat.JPEG, Math.round(quality * 100));
  } finally {
    // Skia returns null for an object that it cannot allocate.
    resources.reverse().forEach((resource) => resource?.dispose());
  }
}

function drawPath(skia, canvas, { svgPath, color, strokeWidth, isFilled }) {
  const { Skia, PaintStyle, StrokeCap, StrokeJoin } = skia;
  const path = Skia.Path.MakeFromSVGString(svgPath);
  const paint = Skia.Paint();
  paint.setAntiAlias(true);
  paint.setColor(Skia.Color(color));
  if (isFilled) {
    canvas.drawPath(path, paint);
  }
  paint.setStyle(PaintStyle.Stroke);
  paint.setStrokeWidth(strokeWidth);
  paint.setStrokeCap(StrokeCap.Round);
  paint.setStrokeJoin(StrokeJoin.Round);
  canvas.drawPath(path, paint);
  paint.dispose();
  path.dispose();
}

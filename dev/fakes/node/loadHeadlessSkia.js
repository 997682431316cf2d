/** Returns the exports of @shopify/react-native-skia on CanvasKit, its WebAssembly build. */
export async function loadHeadlessSkia() {
  // The inline requires spare the tests that draw nothing from loading CanvasKit. The package's own
  // headless entry point loads the native module under Jest's iOS and Android presets.
  const { JsiSkApi } = require('@shopify/react-native-skia/lib/commonjs/skia/web');
  const types = require('@shopify/react-native-skia/lib/commonjs/skia/types');
  await require('@shopify/react-native-skia/lib/commonjs/web/LoadSkiaWeb').LoadSkiaWeb();
  return { ...types, Skia: JsiSkApi(global.CanvasKit) };
}

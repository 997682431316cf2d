import { createFakePdfRenderer } from '../shared/createFakePdfRenderer';
import { createChromiumPrinter } from './createChromiumPrinter';
import { createWebKitPrinter } from './createWebKitPrinter';

const PRINTER_FACTORIES = { chromium: createChromiumPrinter, webkit: createWebKitPrinter };

/** The print engines of Android and iOS. */
export const RENDERER_NAMES = Object.keys(PRINTER_FACTORIES);

/** The returned adapter also has `dispose()`, which closes the print engine. */
export function createNodePdfRenderer(fileSystem, rendererName = 'chromium') {
  const { printHtml, dispose } = PRINTER_FACTORIES[rendererName]();
  return { ...createFakePdfRenderer(fileSystem, printHtml), dispose };
}

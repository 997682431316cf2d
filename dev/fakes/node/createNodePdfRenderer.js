import { createFakePdfRenderer } from '../shared/createFakePdfRenderer';
import { createChromiumPrinter } from './createChromiumPrinter';

/** The returned adapter also has `dispose()`, which closes Chromium. */
export function createNodePdfRenderer(fileSystem) {
  const { printHtml, dispose } = createChromiumPrinter();
  return { ...createFakePdfRenderer(fileSystem, printHtml), dispose };
}

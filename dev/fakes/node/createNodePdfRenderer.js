import { writeCacheFile } from '../shared/writeCacheFile';
import { createChromiumPrinter } from './createChromiumPrinter';

export function createNodePdfRenderer(fileSystem) {
  const printer = createChromiumPrinter();

  return {
    async renderPdf(request) {
      const bytes = await printer.printHtml(request);
      return writeCacheFile(fileSystem, { directoryName: 'Print', extension: '.pdf', bytes });
    },

    // Test controls
    dispose: printer.dispose,
  };
}

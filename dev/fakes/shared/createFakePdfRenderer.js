import { writeCacheFile } from './writeCacheFile';

/** `printHtml` takes the argument of renderPdf and returns the bytes of the PDF. */
export function createFakePdfRenderer(fileSystem, printHtml) {
  let isRendering = false;

  return {
    async renderPdf(request) {
      if (isRendering) {
        throw new Error('Concurrent renderPdf calls hang in expo-print on Android');
      }
      isRendering = true;
      try {
        const bytes = await printHtml(request);
        return await writeCacheFile(fileSystem, {
          directoryName: 'Print',
          extension: '.pdf',
          bytes,
        });
      } finally {
        isRendering = false;
      }
    },
  };
}

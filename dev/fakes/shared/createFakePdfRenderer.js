import { getUtf8ByteCount } from '../../../utils/getUtf8ByteCount';
import { writeCacheFile } from './writeCacheFile';

// Android's WebView loads the HTML as a base64 data URL. It discards a URL over 20 MiB and prints a
// blank page, without an error.
const MAX_HTML_BYTE_COUNT = 15 * 1024 * 1024;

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
        const html = getUtf8ByteCount(request.html) > MAX_HTML_BYTE_COUNT ? '' : request.html;
        const bytes = await printHtml({ ...request, html });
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

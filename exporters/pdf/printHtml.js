import { createSerialQueue } from '../../utils/createSerialQueue';
import { rejectOnAbort } from '../../utils/rejectOnAbort';
import { rejectOnTimeout } from '../../utils/rejectOnTimeout';
import { throwIfAborted } from '../../utils/throwIfAborted';
import { tryDeleteEntry } from '../../utils/tryDeleteEntry';
import { UserError } from '../../utils/UserError';

/** The timeout of a print job, for each CHARACTERS_PER_TIMEOUT of HTML or part of that. */
export const PRINT_TIMEOUT_MS = 60_000;
const CHARACTERS_PER_TIMEOUT = 500_000;

const TIMEOUT_MESSAGE = 'The phone took too long to make the PDF. Try again, or choose DOCX.';

// Concurrent print jobs hang on Android, and a job cannot be stopped. The queue outlives an export,
// so that the next export waits for the job of a cancelled one.
const queuesByRenderer = new WeakMap();

/** Prints `html` on pages of the geometry `page`. Returns the PDF's bytes and leaves no file. */
export function printHtml(adapters, { html, page, signal }) {
  const { pdfRenderer } = adapters;
  if (!queuesByRenderer.has(pdfRenderer)) {
    queuesByRenderer.set(pdfRenderer, createSerialQueue());
  }
  const enqueue = queuesByRenderer.get(pdfRenderer);
  const result = enqueue(() => {
    throwIfAborted(signal);
    return rejectOnTimeout(
      runPrintJob(adapters, html, page),
      getPrintTimeoutMs(html),
      new UserError(TIMEOUT_MESSAGE),
    );
  });
  return rejectOnAbort(result, signal);
}

export function getPrintTimeoutMs(html) {
  return PRINT_TIMEOUT_MS * (1 + Math.floor(html.length / CHARACTERS_PER_TIMEOUT));
}

// A job that ends after a cancellation or a timeout still deletes its file.
async function runPrintJob({ fileSystem, pdfRenderer }, html, { widthPt, heightPt, marginsPt }) {
  const uri = await pdfRenderer.renderPdf({ html, widthPt, heightPt, marginsPt });
  try {
    return await fileSystem.readBytes(uri);
  } finally {
    await tryDeleteEntry(fileSystem, uri);
  }
}

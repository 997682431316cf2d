import { classifyWriteError } from '../../utils/diskSpace';
import { throwIfAborted } from '../../utils/throwIfAborted';
import { UserError } from '../../utils/UserError';
import { getPrintTimeoutMs, printHtml } from './printHtml';
import { readPrintedPdf } from './readPrintedPdf';

const MAX_ATTEMPT_COUNT = 3;
const FAILURE_MESSAGE = 'The phone could not make a complete PDF. Try again, or choose DOCX.';

const PROGRESS_INTERVAL_MS = 250;
const HALF_PROGRESS_TIMEOUT_FRACTION = 0.03;

/**
 * Prints `html` until the PDF holds all `placeholders`, and returns the result of readPrintedPdf.
 * A timeout, a full disk and the last failed attempt reject with a UserError.
 */
export async function printVerifiedPdf(adapters, request) {
  const stopProgressTimer = startProgressTimer(request);
  try {
    return await printWithRetries(adapters, request);
  } finally {
    stopProgressTimer();
  }
}

async function printWithRetries(adapters, request) {
  let lastError;
  for (let attemptCount = 0; attemptCount < MAX_ATTEMPT_COUNT; attemptCount++) {
    try {
      return await readPrintedPdf(await printHtml(adapters, request), request);
    } catch (error) {
      throwIfAborted(request.signal);
      lastError = classifyWriteError(adapters.fileSystem, error);
      if (lastError instanceof UserError) {
        throw lastError;
      }
    }
  }
  throw new UserError(FAILURE_MESSAGE, { cause: lastError });
}

// A print job reports no progress, so the fraction approaches 1 with time and never reaches it.
function startProgressTimer({ html, onProgress }) {
  const halfProgressMs = getPrintTimeoutMs(html) * HALF_PROGRESS_TIMEOUT_FRACTION;
  let elapsedMs = 0;
  let timeoutId = setTimeout(reportProgress, PROGRESS_INTERVAL_MS);

  function reportProgress() {
    elapsedMs += PROGRESS_INTERVAL_MS;
    timeoutId = setTimeout(reportProgress, PROGRESS_INTERVAL_MS);
    onProgress(elapsedMs / (elapsedMs + halfProgressMs));
  }

  return () => clearTimeout(timeoutId);
}

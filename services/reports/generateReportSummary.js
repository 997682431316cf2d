import { normalizeModelOutput } from '../../models/reports/summary';
import { buildCombineRequests, buildReportRequests } from '../../models/reports/summaryRequests';
import { rejectOnAbort } from '../../utils/rejectOnAbort';
import { rejectOnTimeout } from '../../utils/rejectOnTimeout';
import { throwIfAborted } from '../../utils/throwIfAborted';
import { UserError } from '../../utils/UserError';
import { runWithWakeLock } from '../runWithWakeLock';
import { loadReportDocument } from './loadReportDocument';

export const REQUEST_TIMEOUT_MS = 90_000;

export const GENERATION_FAILURE_MESSAGE =
  'The summary could not be generated. Try again, or write it yourself.';
const TIMEOUT_MESSAGE = 'The summary took too long. Try again, or write it yourself.';

/**
 * Returns the text of a summary of `reportId` in `style`, 'narrative' or 'bullets'. It stores
 * nothing. `onProgress` receives a fraction from 0 to 1 after each request to the model.
 */
export async function generateReportSummary(runtime, { reportId, style, onProgress, signal }) {
  const document = await loadReportDocument(runtime, reportId, signal);
  if (document.items.length === 0) {
    throw new UserError('This report has no cards. Add a card, then generate its summary.');
  }
  return runWithWakeLock(runtime, () =>
    summarizeDocument(runtime.summarizer, document, { style, onProgress, signal }),
  );
}

function summarizeDocument(summarizer, document, { style, onProgress, signal }) {
  let completedCount = 0;

  async function runRequests(requests) {
    const maxTotalCount = completedCount + getMaxRequestCount(requests.length);
    const summaries = [];
    for (const request of requests) {
      summaries.push(await runRequest(summarizer, request, { style, signal }));
      completedCount += 1;
      onProgress?.(completedCount / maxTotalCount);
    }
    return summaries.length === 1
      ? summaries[0]
      : runRequests(buildCombineRequests(summaries, style));
  }

  return runRequests(buildReportRequests(document, style));
}

/** Returns `requestCount` plus the most requests that combining their outputs can take. */
function getMaxRequestCount(requestCount) {
  return requestCount === 1 ? 1 : requestCount + getMaxRequestCount(Math.ceil(requestCount / 2));
}

async function runRequest(summarizer, request, { style, signal }) {
  throwIfAborted(signal);
  const response = summarizer.generateSummary(request).catch((error) => {
    throw new UserError(GENERATION_FAILURE_MESSAGE, { cause: error });
  });
  const output = await rejectOnTimeout(
    rejectOnAbort(response, signal),
    REQUEST_TIMEOUT_MS,
    new UserError(TIMEOUT_MESSAGE),
  );
  const summary = normalizeModelOutput(output, style, request.prompt);
  if (summary === '') {
    throw new UserError(GENERATION_FAILURE_MESSAGE);
  }
  return summary;
}

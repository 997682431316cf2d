import { throwIfAborted } from '../utils/throwIfAborted';
import { useCancellableJob } from './useCancellableJob';
import { useShareFile } from './useShareFile';

const FAILURE_MESSAGE = 'The export didn’t finish. Your cards are unchanged. Please try again.';

/**
 * Like useCancellableJob, for a `job` whose result has `files`, each
 * `{ uri, name, mimeType, byteCount }`. A single file opens the share sheet.
 */
export function useExportJob(job) {
  const shareFile = useShareFile();
  return useCancellableJob(async (runtime, options) => {
    const result = await job(runtime, options);
    throwIfAborted(options.signal);
    if (result.files.length === 1) {
      shareFile(result.files[0]);
    }
    return result;
  }, FAILURE_MESSAGE);
}

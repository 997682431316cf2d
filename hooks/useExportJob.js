import { useEffect, useRef, useState } from 'react';
import { useRuntime } from '../contexts/RuntimeContext';
import { throwIfAborted } from '../utils/throwIfAborted';
import { UserError } from '../utils/UserError';
import { useAction } from './useAction';

const IDLE_STATE = { isRunning: false, result: null, errorMessage: null };

function getFailureMessage(error) {
  if (error instanceof UserError) {
    return error.message;
  }
  console.error(error);
  return 'The export didn’t finish. Your cards are unchanged. Please try again.';
}

/**
 * Returns `{ startExport, cancelExport, isRunning, percent, result, errorMessage }`.
 *
 * `startExport()` runs `job(runtime, { onProgress, signal })`, which resolves to the `result`: an
 * object whose `files` are each `{ uri, name, mimeType, byteCount }`. A single file opens the share
 * sheet. Unmounting cancels the job.
 */
export function useExportJob(job) {
  const runtime = useRuntime();
  const [state, setState] = useState(IDLE_STATE);
  const [percent, setPercent] = useState(0);
  const controllerRef = useRef(null);
  const [shareFile] = useAction(({ sharing }, file) => sharing.shareFile(file));

  useEffect(() => () => controllerRef.current?.abort(), []);

  async function startExport() {
    if (controllerRef.current) {
      return;
    }
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    // Whole percents limit a job to about 100 renders, however often it reports.
    const onProgress = (fraction) => setPercent(Math.floor(fraction * 100));
    setPercent(0);
    setState({ ...IDLE_STATE, isRunning: true });
    try {
      const result = await job(runtime, { onProgress, signal });
      throwIfAborted(signal);
      setState({ ...IDLE_STATE, result });
      if (result.files.length === 1) {
        shareFile(result.files[0]);
      }
    } catch (error) {
      setState({ ...IDLE_STATE, errorMessage: signal.aborted ? null : getFailureMessage(error) });
    } finally {
      controllerRef.current = null;
    }
  }

  function cancelExport() {
    controllerRef.current?.abort();
  }

  return { ...state, percent, startExport, cancelExport };
}

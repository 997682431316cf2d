import { useCallback, useEffect, useRef, useState } from 'react';
import { useRuntime } from '../../contexts/RuntimeContext';
import { throwIfAborted } from '../../utils/throwIfAborted';
import { getFailureMessage } from './toasts';
import { useAction } from './useAction';

/**
 * Like useAction, for long work. Returns `{ startAction, cancelAction, isRunning, percent }`.
 * `startAction(...args)` calls `action(runtime, { onProgress, signal }, ...args)`. Unmounting
 * cancels it.
 */
export function useCancellableAction(action) {
  const [percent, setPercent] = useState(0);
  const controllerRef = useRef(null);

  const [startAction, isRunning] = useAction((runtime, ...args) => {
    controllerRef.current = new AbortController();
    setPercent(0);
    // Whole percents limit an action to about 100 renders, however often it reports.
    const onProgress = (fraction) => setPercent(Math.floor(fraction * 100));
    return action(runtime, { onProgress, signal: controllerRef.current.signal }, ...args);
  });

  const cancelAction = useCallback(() => controllerRef.current?.abort(), []);
  useEffect(() => cancelAction, [cancelAction]);

  return { startAction, cancelAction, isRunning, percent };
}

const EMPTY_OUTCOME = { result: null, errorMessage: null };

/**
 * Like useCancellableAction, and also returns the `result` of the last run of `job`, or its
 * `errorMessage` for the screen to show instead of a toast.
 */
export function useCancellableJob(job, defaultErrorMessage) {
  const [outcome, setOutcome] = useState(EMPTY_OUTCOME);
  const controls = useCancellableAction(async (runtime, options, ...args) => {
    setOutcome(EMPTY_OUTCOME);
    try {
      setOutcome({ result: await job(runtime, options, ...args), errorMessage: null });
    } catch (error) {
      if (!options.signal.aborted) {
        setOutcome({ result: null, errorMessage: getFailureMessage(error, defaultErrorMessage) });
      }
    }
  });
  return { ...controls, ...outcome };
}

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

/** Returns `shareFile(file)`, which opens the share sheet. */
export function useShareFile() {
  const [shareFile] = useAction(({ sharing }, file) => sharing.shareFile(file));
  return shareFile;
}

/**
 * Returns `{ data }` or `{ errorMessage }` once `loadData(runtime, signal)` has settled, and `{}`
 * before. `loadData` must be memoized: a new function, like unmounting, aborts the previous call.
 *
 * Unlike a query, it is not repeated when stored data changes, and no cache keeps its result.
 */
export function useUncachedData(loadData, defaultErrorMessage) {
  const runtime = useRuntime();
  const [outcome, setOutcome] = useState(null);

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    loadData(runtime, signal).then(
      (data) => signal.aborted || setOutcome({ loadData, data }),
      (error) =>
        signal.aborted ||
        setOutcome({ loadData, errorMessage: getFailureMessage(error, defaultErrorMessage) }),
    );
    return () => controller.abort();
  }, [runtime, loadData, defaultErrorMessage]);

  return outcome?.loadData === loadData ? outcome : {};
}

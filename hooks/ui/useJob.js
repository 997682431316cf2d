import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';
import { logWriteError, showErrorToast, showSuccessToast } from './toasts';
import { useAction } from './useAction';
import { isBackAction } from './useDiscardGuard';

const EMPTY_OUTCOME = { result: null, errorMessage: null };

/**
 * Runs long work with progress and cancellation. `startJob(...args)` calls
 * `job(runtime, { onProgress, signal }, ...args)`, and is ignored while a call is running.
 *
 * Returns `{ startJob, cancelJob, isRunning, percent, result, errorMessage }`. The last two are the
 * outcome of the latest call; `failureMessage` describes an error that is not a UserError.
 *
 * Going back cancels the job. If a link closes the screen, the job finishes, and a toast shows its
 * error or the optional `describeResult(result)`.
 */
export function useJob(job, { failureMessage, describeResult }) {
  const navigation = useNavigation();
  const [percent, setPercent] = useState(0);
  const [outcome, setOutcome] = useState(EMPTY_OUTCOME);
  const controllerRef = useRef(null);
  const isMountedRef = useRef(false);

  const cancelJob = useCallback(() => controllerRef.current?.abort(), []);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  useEffect(
    () =>
      navigation.addListener(
        'beforeRemove',
        ({ data }) => isBackAction(data.action) && cancelJob(),
      ),
    [navigation, cancelJob],
  );

  function showOutcome({ result = null, errorMessage = null }) {
    if (isMountedRef.current) {
      setOutcome({ result, errorMessage });
    } else if (errorMessage) {
      showErrorToast(errorMessage);
    } else if (describeResult) {
      showSuccessToast(describeResult(result));
    }
  }

  const [startJob, isRunning] = useAction(async (runtime, ...args) => {
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    // Whole percents limit a job to about 100 renders, however often it reports.
    const onProgress = (fraction) => setPercent(Math.floor(fraction * 100));
    setPercent(0);
    setOutcome(EMPTY_OUTCOME);
    try {
      showOutcome({ result: await job(runtime, { onProgress, signal }, ...args) });
    } catch (error) {
      if (!signal.aborted) {
        showOutcome({ errorMessage: logWriteError(runtime.fileSystem, error, failureMessage) });
      }
    }
  });

  return { startJob, cancelJob, isRunning, percent, ...outcome };
}

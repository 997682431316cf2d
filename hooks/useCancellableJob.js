import { useState } from 'react';
import { getFailureMessage } from './getFailureMessage';
import { useCancellableAction } from './useCancellableAction';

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

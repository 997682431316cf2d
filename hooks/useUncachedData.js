import { useEffect, useState } from 'react';
import { useRuntime } from '../contexts/RuntimeContext';
import { getFailureMessage } from './getFailureMessage';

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

import { useCallback, useEffect, useRef, useState } from 'react';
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

import { useCallback, useLayoutEffect, useRef, useState } from 'react';
import { useRuntime } from '../../contexts/RuntimeContext';
import { reportError } from './toasts';

/**
 * Returns `[runAction, isRunning]`. `runAction(...args)` calls `action(runtime, ...args)`, shows a
 * failure as a toast, and then reloads all queries. It ignores calls while one is running, so a
 * double tap acts once. Its identity is stable across renders.
 */
export function useAction(action) {
  const runtime = useRuntime();
  const [isRunning, setIsRunning] = useState(false);
  const isRunningRef = useRef(false);
  const actionRef = useRef(action);
  useLayoutEffect(() => {
    actionRef.current = action;
  });

  const runAction = useCallback(
    async (...args) => {
      if (isRunningRef.current) {
        return;
      }
      isRunningRef.current = true;
      setIsRunning(true);
      try {
        await actionRef.current(runtime, ...args);
      } catch (error) {
        reportError(runtime.fileSystem, error);
      } finally {
        isRunningRef.current = false;
        setIsRunning(false);
        runtime.dataChanges.emit();
      }
    },
    [runtime],
  );

  return [runAction, isRunning];
}

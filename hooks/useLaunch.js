import { useCallback, useEffect, useState } from 'react';
import { launchApp } from '../services/launchApp';
import { classifyWriteError } from '../utils/diskSpace';
import { logError } from '../utils/logError';
import { reportError } from './ui/toasts';

/** Runs launchApp. Returns its result, or `error`, once it has settled, and `retryLaunch`. */
export function useLaunch(adapters) {
  const [result, setResult] = useState(null);

  const startLaunch = useCallback(() => {
    const { fileSystem } = adapters;
    setResult(null);
    launchApp(adapters, (error) => reportError(fileSystem, error)).then(setResult, (error) => {
      logError(error);
      setResult({ error: classifyWriteError(fileSystem, error) });
    });
  }, [adapters]);
  useEffect(startLaunch, [startLaunch]);

  /** Makes a remounted navigator start at the Timeline. */
  const clearLaunchRoute = () => setResult({ runtime: result.runtime });

  return { ...result, retryLaunch: startLaunch, clearLaunchRoute };
}

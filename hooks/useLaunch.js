import { useCallback, useEffect, useState } from 'react';
import { launchAfterRecovery, launchApp } from '../services/launchApp';
import { classifyWriteError } from '../utils/diskSpace';
import { logError } from '../utils/logError';
import { reportError } from './ui/toasts';

const RECOVERY_CONFIRMATION = {
  title: 'Recover photos?',
  message:
    'The app starts empty. The unreadable data and your photos stay on this phone. You can then restore a backup, and add the other photos as cards.',
  buttons: [
    { label: 'Cancel', value: false, style: 'cancel' },
    { label: 'Recover', value: true, style: 'destructive' },
  ],
};

/**
 * Runs launchApp. Returns its result, or `error`, once it has settled. After an error, `retryLaunch`
 * runs it again, and `recoverData` asks to run it with a new database.
 */
export function useLaunch(adapters) {
  const [result, setResult] = useState(null);

  const startLaunch = useCallback(
    (launch) => {
      const { fileSystem } = adapters;
      setResult(null);
      launch(adapters, (error) => reportError(fileSystem, error)).then(setResult, (error) => {
        logError(error);
        setResult({ error: classifyWriteError(fileSystem, error) });
      });
    },
    [adapters],
  );
  useEffect(() => startLaunch(launchApp), [startLaunch]);

  async function recoverData() {
    // services/dialogs.js needs a runtime, and there is none yet.
    if (await adapters.dialogs.showDialog(RECOVERY_CONFIRMATION)) {
      startLaunch(launchAfterRecovery);
    }
  }

  /** Makes a remounted navigator start at the Timeline. */
  const clearLaunchRoute = () => setResult({ runtime: result.runtime });

  return { ...result, retryLaunch: () => startLaunch(launchApp), recoverData, clearLaunchRoute };
}

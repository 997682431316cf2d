import { useEffect } from 'react';
import { useRuntime } from '../contexts/RuntimeContext';
import { createSerialQueue } from '../utils/createSerialQueue';
import { openLink } from './openLink';

/**
 * Opens `initialUrl` and every later deep link or file, one at a time, once `isReady` is true.
 * React Navigation's `linking` option is not used: it cannot await the draft or a dialog.
 */
export function useLinks(navigationRef, { isReady, initialUrl }) {
  const runtime = useRuntime();
  useEffect(() => {
    if (!isReady) {
      return undefined;
    }
    const enqueue = createSerialQueue();
    function handleUrl(url) {
      enqueue(() => openLink(runtime, navigationRef, url)).then(
        runtime.dataChanges.emit,
        runtime.backgroundErrors.emit,
      );
    }
    if (initialUrl) {
      handleUrl(initialUrl);
    }
    return runtime.linking.subscribeToUrls(handleUrl);
  }, [runtime, navigationRef, isReady, initialUrl]);
}

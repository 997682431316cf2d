import { useEffect } from 'react';
import { useRuntime } from '../contexts/RuntimeContext';
import { createSerialQueue } from '../utils/createSerialQueue';
import { openActivity, openLink } from './openLink';

/**
 * Opens `initialUrl` and each later link, file or notification, one at a time, once `isReady`.
 * React Navigation's `linking` option is not used: it cannot await the draft or a dialog.
 */
export function useLinks(navigationRef, { isReady, initialUrl }) {
  const runtime = useRuntime();
  useEffect(() => {
    if (!isReady) {
      return undefined;
    }
    const enqueue = createSerialQueue();
    function enqueueNavigation(navigate) {
      enqueue(navigate).then(runtime.dataChanges.emit, runtime.backgroundErrors.emit);
    }
    const handleUrl = (url) => enqueueNavigation(() => openLink(runtime, navigationRef, url));
    if (initialUrl) {
      handleUrl(initialUrl);
    }
    const unsubscribeFromUrls = runtime.linking.subscribeToUrls(handleUrl);
    // A countdown's notification has the id of its activity.
    const unsubscribeFromTaps = runtime.notifications.subscribeToTaps((activityId) =>
      enqueueNavigation(() => openActivity(runtime, navigationRef, activityId)),
    );
    return () => {
      unsubscribeFromUrls();
      unsubscribeFromTaps();
    };
  }, [runtime, navigationRef, isReady, initialUrl]);
}

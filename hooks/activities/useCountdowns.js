import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useRuntime } from '../../contexts/RuntimeContext';
import { EVENT_LABELS, getCountdownEnd } from '../../models/activities/activity';
import { expireCountdowns } from '../../services/activities/activityTransitions';
import { restoreCountdownNotifications } from '../../services/activities/countdownNotifications';
import { listRunningCountdowns } from '../../storage/activities';
import { showSuccessToast } from '../ui/toasts';
import { useDataQuery } from '../ui/useDataQuery';

// A timeout stops while the phone sleeps and ignores clock changes, so the clock is polled.
const POLL_INTERVAL_MS = 1000;

/** Returns the earliest end of a running countdown in epoch milliseconds, or null. */
async function getNextEndMs(database) {
  const countdowns = await listRunningCountdowns(database);
  const endsMs = countdowns.map((countdown) => getCountdownEnd(countdown).getTime());
  return endsMs.length > 0 ? Math.min(...endsMs) : null;
}

/** The toast does not depend on the permission, because a granted notification can be silenced. */
async function expireAndAnnounceCountdowns(runtime) {
  const countdowns = await expireCountdowns(runtime);
  if (countdowns.length > 0) {
    showSuccessToast(`${EVENT_LABELS.expire}: ${countdowns.map(({ title }) => title).join(', ')}`);
  }
  runtime.dataChanges.emit();
}

/** Expires each stored running countdown when it ends, whichever code stored it. */
export function useCountdownExpiry() {
  const runtime = useRuntime();
  const { data: nextEndMs = null, dataUpdatedAt } = useQuery({
    queryKey: ['nextCountdownEnd'],
    queryFn: () => getNextEndMs(runtime.database),
  });

  useEffect(() => {
    let timer;
    function expireWhenDue() {
      const remainingMs = nextEndMs - Date.now();
      if (remainingMs > 0) {
        timer = setTimeout(expireWhenDue, Math.min(remainingMs, POLL_INTERVAL_MS));
      } else {
        expireAndAnnounceCountdowns(runtime).catch(runtime.backgroundErrors.emit);
      }
    }
    if (nextEndMs !== null) {
      expireWhenDue();
    }
    return () => clearTimeout(timer);
    // dataUpdatedAt makes the next data change retry a write that failed.
  }, [runtime, nextEndMs, dataUpdatedAt]);
}

/** Returns `{ isGranted, isExact }`, or undefined while it loads. */
export function useNotificationPermission() {
  return useDataQuery(['notificationPermission'], ({ notifications }) =>
    notifications.getPermission(),
  ).data;
}

/**
 * Reloads all queries and schedules the countdown notifications again when the app returns to the
 * foreground, because the user may have changed a permission in the system settings.
 */
export function useNotificationRefresh() {
  const runtime = useRuntime();
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') {
        runtime.dataChanges.emit();
        restoreCountdownNotifications(runtime).catch(runtime.backgroundErrors.emit);
      }
    });
    return () => subscription.remove();
  }, [runtime]);
}

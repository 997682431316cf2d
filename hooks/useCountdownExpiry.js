import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useRuntime } from '../contexts/RuntimeContext';
import { getCountdownEnd } from '../models/activityState';
import { expireCountdowns } from '../services/activityTransitions';
import { listRunningCountdowns } from '../storage/activities';

// A timeout stops while the phone sleeps and ignores clock changes, so the clock is polled.
const POLL_INTERVAL_MS = 1000;

/** Returns the earliest end of a running countdown in epoch milliseconds, or null. */
async function getNextEndMs(database) {
  const countdowns = await listRunningCountdowns(database);
  const endsMs = countdowns.map((countdown) => getCountdownEnd(countdown).getTime());
  return endsMs.length > 0 ? Math.min(...endsMs) : null;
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
        expireCountdowns(runtime).then(runtime.dataChanges.emit, runtime.backgroundErrors.emit);
      }
    }
    if (nextEndMs !== null) {
      expireWhenDue();
    }
    return () => clearTimeout(timer);
    // dataUpdatedAt makes the next data change retry a write that failed.
  }, [runtime, nextEndMs, dataUpdatedAt]);
}

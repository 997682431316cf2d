import { useIsFocused } from '@react-navigation/native';
import { useEffect, useReducer } from 'react';
import { formatClock } from '../models/activity';

const TICK_MS = 1000;

/** Returns the clock reading of `activity`, and re-renders the caller each second while it runs. */
export function useClockReading(activity) {
  const { state, lastStartedAt } = activity;
  const isTicking = useIsFocused() && state === 'running';
  const [, forceRender] = useReducer((renderCount) => renderCount + 1, 0);

  useEffect(() => {
    let timer;
    function scheduleTick() {
      // Ticks are aligned to lastStartedAt, because a drifting interval would skip readings.
      const runningMs = Math.max(0, Date.now() - Date.parse(lastStartedAt));
      const delayMs = TICK_MS - (runningMs % TICK_MS);
      timer = setTimeout(() => {
        forceRender();
        scheduleTick();
      }, delayMs);
    }
    if (isTicking) {
      scheduleTick();
    }
    return () => clearTimeout(timer);
  }, [isTicking, lastStartedAt]);

  return formatClock(activity, new Date());
}

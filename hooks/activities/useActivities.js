import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData } from '@tanstack/react-query';
import { useEffect, useReducer, useState } from 'react';
import { useRuntime } from '../../contexts/RuntimeContext';
import { formatClock, isFinished } from '../../models/activities/activity';
import { saveEventNote } from '../../services/activities/saveEventNote';
import { getActivity, listRecentActivities } from '../../storage/activities';
import { useAutoSave } from '../ui/useAutoSave';
import { useDataQuery, useFormQuery } from '../ui/useDataQuery';

const PAGE_SIZE = 40;

/** Returns the `query` of the Activities tab, and `loadNextPage`, which adds older finished ones. */
export function useActivityList() {
  const [finishedLimit, setFinishedLimit] = useState(PAGE_SIZE);
  const query = useDataQuery(
    ['recentActivities', finishedLimit],
    ({ database }) => listRecentActivities(database, finishedLimit),
    { placeholderData: keepPreviousData },
  );

  function loadNextPage() {
    if (query.data.filter(isFinished).length === finishedLimit) {
      setFinishedLimit(finishedLimit + PAGE_SIZE);
    }
  }

  return { query, loadNextPage };
}

/** Returns the query for the activity `activityId`. Its `data` is null after a deletion. */
export function useActivityQuery(activityId) {
  return useFormQuery(['activity', activityId], ({ database }) =>
    getActivity(database, activityId),
  );
}

/**
 * Holds the typed `note` of `event`, and saves it on every change. `flushNote()` retries a failed
 * write, reloads the queries, and resolves to whether the typed note is stored.
 */
export function useEventNote(event) {
  const { dataChanges } = useRuntime();
  const { edits, changeFields, flushEdits, errorMessage } = useAutoSave((runtime, { note }) =>
    saveEventNote(runtime, event.id, note),
  );
  return {
    note: edits.note ?? event.note ?? '',
    errorMessage,
    changeNote: (note) => changeFields({ note }),
    flushNote: () => flushEdits().finally(dataChanges.emit),
  };
}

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

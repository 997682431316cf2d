import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useRuntime } from '../../contexts/RuntimeContext';
import { getLocationStatus, pickLocation } from '../../models/location/location';
import { resolveDraftLocation } from '../../services/location/draftLocation';
import { ensureLocationAccess, getAutomaticAccess } from '../../services/location/locationWatch';
import { logError } from '../../utils/logError';
import { pickFields } from '../../utils/pickFields';
import { useDataQuery } from '../ui/useDataQuery';

const FIX_EXPIRY_CHECK_INTERVAL_MS = 1000;
const WATCH_RENEWAL_INTERVAL_MS = 60_000;

/** Returns the `status` of `location`, and whether a GPS request for `cardId` is pending. */
export function useLocationStatus(cardId, location) {
  const { dataChanges, locationRequests } = useRuntime();
  const isRequestPending = useSyncExternalStore(dataChanges.addListener, () =>
    locationRequests.has(cardId),
  );
  return { status: getLocationStatus(location, isRequestPending), isRequestPending };
}

/** Runs the GPS watch in the foreground, so that the first card already finds a fix. */
export function useForegroundWatch() {
  const runtime = useRuntime();
  useEffect(() => {
    const { locationWatch } = runtime;
    let isInForeground = true;

    async function startWatch() {
      isInForeground = true;
      const access = await getAutomaticAccess(runtime);
      if (access !== 'none' && isInForeground) {
        locationWatch.startWatch(access);
      }
    }

    function stopWatch() {
      isInForeground = false;
      locationWatch.stopWatch();
    }

    startWatch().catch(logError);
    // On iOS, 'inactive' means that a system prompt is open, and reception goes on.
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') {
        startWatch().catch(logError);
      } else if (appState === 'background') {
        stopWatch();
      }
    });
    return () => {
      subscription.remove();
      stopWatch();
    };
  }, [runtime]);
}

/** Returns the watch's current fix, or null. */
export function useCurrentFix() {
  const { locationWatch } = useRuntime();
  const subscribeToFixes = useCallback(
    (onChange) => {
      const removeListener = locationWatch.addFixListener(onChange);
      // A fix expires without an event.
      const timer = setInterval(onChange, FIX_EXPIRY_CHECK_INTERVAL_MS);
      return () => {
        removeListener();
        clearInterval(timer);
      };
    },
    [locationWatch],
  );
  return useSyncExternalStore(subscribeToFixes, locationWatch.getCurrentFix);
}

/** Returns 'precise', 'approximate' or 'none', or undefined while it loads. */
export function useLocationAccess() {
  return useDataQuery(['locationAccess'], ({ location }) => location.getAccess()).data;
}

/** Returns the location fields of `draft`, inherited as they will be once it is saved. */
export function useDraftLocation(draft) {
  const location = pickLocation(draft);
  const fields = {
    ...location,
    ...pickFields(draft, ['cardId', 'subgroupId', 'createdAt', 'isInheritanceExcluded']),
  };
  const isMeasured = draft.gpsSource === 'device';
  const query = useDataQuery(
    ['draftLocation', fields],
    ({ database }) => resolveDraftLocation(database, fields),
    { enabled: !isMeasured, gcTime: 0 },
  );
  return query.data ?? location;
}

/** Asks for location permission, and keeps the watch running while the screen is focused. */
export function useContinuousWatch(isEnabled) {
  const runtime = useRuntime();
  useFocusEffect(
    useCallback(() => {
      if (!isEnabled) {
        return undefined;
      }
      async function startWatch() {
        const access = await getAutomaticAccess(runtime);
        if (access !== 'none') {
          runtime.locationWatch.startWatch(access);
        }
      }
      ensureLocationAccess(runtime).then(startWatch).then(runtime.dataChanges.emit, logError);
      const timer = setInterval(() => startWatch().catch(logError), WATCH_RENEWAL_INTERVAL_MS);
      return () => clearInterval(timer);
    }, [runtime, isEnabled]),
  );
}

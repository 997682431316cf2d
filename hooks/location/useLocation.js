import { useSyncExternalStore } from 'react';
import { useRuntime } from '../../contexts/RuntimeContext';
import { getLocationStatus } from '../../models/location/location';

/** Returns the `status` of `location`, and whether a GPS request for `cardId` is pending. */
export function useLocationStatus(cardId, location) {
  const { dataChanges, locationRequests } = useRuntime();
  const isRequestPending = useSyncExternalStore(dataChanges.addListener, () =>
    locationRequests.has(cardId),
  );
  return { status: getLocationStatus(location, isRequestPending), isRequestPending };
}

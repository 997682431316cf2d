import { isCoarseFix } from '../../models/location/location';
import { getSettings } from '../../storage/settings';
import { createEmitter } from '../../utils/createEmitter';
import { logError } from '../../utils/logError';

const IDLE_TIMEOUT_MS = 5 * 60_000;
// With approximate permission, iOS computes only a few fixes an hour.
const MAX_FIX_AGES_MS = { precise: 5000, approximate: 20 * 60_000 };

/**
 * Returns the one GPS watch that serves every request: without a network, a receiver needs 30 s or
 * more of unbroken reception. `location` is the adapter.
 */
export function createLocationWatch(location) {
  const fixes = createEmitter();
  let stopAdapterWatch = null;
  let idleTimer;
  let isFirstFix = true;
  let lastArrival = null;
  let maxFixAgeMs;

  const isCurrent = (timeMs) => Math.abs(Date.now() - timeMs) <= maxFixAgeMs;

  function handleFix(fix) {
    // A timestamp can come from another clock, so it only identifies a cached first fix.
    const isCached = isFirstFix && !isCurrent(fix.timestampMs);
    isFirstFix = false;
    if (!isCached) {
      lastArrival = { fix, timeMs: Date.now() };
      fixes.emit(fix);
    }
  }

  // The next request starts a new watch.
  function handleError(error) {
    logError(error);
    stopWatch();
  }

  /** Starts the watch for `access` unless it is running. It stops IDLE_TIMEOUT_MS after the last call. */
  function startWatch(access) {
    maxFixAgeMs = MAX_FIX_AGES_MS[access];
    // iOS pauses the watch of a stationary phone. A receiver that had a precise fix restarts quickly.
    if (lastArrival && !isCoarseFix(lastArrival.fix) && !getCurrentFix()) {
      stopWatch();
    }
    clearTimeout(idleTimer);
    idleTimer = setTimeout(stopWatch, IDLE_TIMEOUT_MS);
    try {
      stopAdapterWatch ??= location.watchPosition(handleFix, handleError);
    } catch (error) {
      handleError(error);
    }
  }

  function stopWatch() {
    clearTimeout(idleTimer);
    stopAdapterWatch?.();
    stopAdapterWatch = null;
    isFirstFix = true;
    lastArrival = null;
  }

  /** Returns the last fix if it is current, otherwise null. */
  function getCurrentFix() {
    return lastArrival && isCurrent(lastArrival.timeMs) ? lastArrival.fix : null;
  }

  return { startWatch, stopWatch, getCurrentFix, addFixListener: fixes.addListener };
}

/** Returns the access with which the watch may run before a request, or 'none'. It never prompts. */
export async function getAutomaticAccess({ database, location }) {
  const { autoAttachGps } = await getSettings(database);
  return autoAttachGps ? location.getAccess() : 'none';
}

/** Asks for location permission unless some is granted, and returns the access. */
export async function ensureLocationAccess({ location }) {
  // On Android, a request pauses the activity even if the permission is granted.
  const access = await location.getAccess();
  return access === 'none' ? location.requestAccess() : access;
}

/** Shows the system's prompt for precise location, or its settings if that changes nothing. */
export async function enablePreciseLocation({ location, locationWatch, linking }) {
  if ((await location.requestAccess()) !== 'precise') {
    await linking.openSystemSettings();
    return false;
  }
  // The running watch has the accuracy that was granted at its start.
  locationWatch.stopWatch();
  return true;
}

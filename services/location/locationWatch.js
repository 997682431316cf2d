import { getSettings } from '../../storage/settings';
import { createEmitter } from '../../utils/createEmitter';
import { logError } from '../../utils/logError';

const IDLE_TIMEOUT_MS = 5 * 60_000;
const MAX_FIX_AGE_MS = 5000;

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

  /** Starts the watch unless it is running. It stops IDLE_TIMEOUT_MS after the last call. */
  function startWatch() {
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

  /** Returns the last fix if it arrived within MAX_FIX_AGE_MS, otherwise null. */
  function getCurrentFix() {
    return lastArrival && isCurrent(lastArrival.timeMs) ? lastArrival.fix : null;
  }

  return { startWatch, stopWatch, getCurrentFix, addFixListener: fixes.addListener };
}

/** Returns whether the watch may run before a request. It never prompts. */
export async function canWatchAhead({ database, location }) {
  const { autoAttachGps } = await getSettings(database);
  return autoAttachGps && (await location.getAccess()) !== 'none';
}

/** Asks for location permission unless some is granted, and returns whether location is on. */
export async function ensureLocationAccess({ location }) {
  // On Android, a request pauses the activity even if the permission is granted.
  return (await location.getAccess()) !== 'none' || (await location.requestAccess()) !== 'none';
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

function isCurrent(timeMs) {
  return Math.abs(Date.now() - timeMs) <= MAX_FIX_AGE_MS;
}

import { ensureLocationAccess } from './locationWatch';

const FIX_TIMEOUT_MS = 10_000;
export const MAX_FIX_DELAY_MS = 2 * 60_000;

/**
 * Takes the watch's current fix, and each better one for 10 s, on behalf of the card or event
 * `ownerId`. It replaces the owner's pending request, and returns at once, so that capture never waits.
 *
 * `storeFix(fix, previousFix)` receives each fix, the optional `storeAccess(hasAccess)` whether
 * location is on, and the optional `onNoFix()` is called after 10 s without one. A fix that arrives
 * over 2 min after `capturedAt` may be of another position, and is ignored: the timeout does not run
 * while the app is suspended. With `canPrompt: false`, it asks for no permission.
 */
export function startLocationRequest(runtime, ownerId, { capturedAt, ...options }) {
  const deadlineMs = Date.parse(capturedAt) + MAX_FIX_DELAY_MS;
  if (Date.now() > deadlineMs) {
    return;
  }
  cancelLocationRequest(runtime, ownerId);
  const controller = new AbortController();
  runtime.locationRequests.set(ownerId, controller);

  watchFixes(runtime, controller.signal, { deadlineMs, ...options })
    .catch(runtime.backgroundErrors.emit)
    .finally(() => {
      if (runtime.locationRequests.get(ownerId) === controller) {
        runtime.locationRequests.delete(ownerId);
        runtime.dataChanges.emit();
      }
    });
}

/** Ends the pending request of `ownerId`, if any. A fix that arrives later is dropped. */
export function cancelLocationRequest(runtime, ownerId) {
  runtime.locationRequests.get(ownerId)?.abort();
  runtime.locationRequests.delete(ownerId);
}

/** Also stops the watch. */
export function cancelAllLocationRequests(runtime) {
  runtime.locationWatch.stopWatch();
  for (const ownerId of runtime.locationRequests.keys()) {
    cancelLocationRequest(runtime, ownerId);
  }
}

async function watchFixes(runtime, signal, request) {
  const { deadlineMs, storeFix, storeAccess, onNoFix, canPrompt = true } = request;
  const { locationWatch } = runtime;
  const access = await (canPrompt ? ensureLocationAccess(runtime) : runtime.location.getAccess());
  const hasAccess = access !== 'none';
  if (!signal.aborted) {
    await storeAccess?.(hasAccess);
  }
  if (signal.aborted || !hasAccess) {
    return;
  }

  let bestFix = null;
  function handleFix(fix) {
    if (signal.aborted || Date.now() > deadlineMs || !isMoreAccurate(fix, bestFix)) {
      return;
    }
    const previousFix = bestFix;
    bestFix = fix;
    storeFix(fix, previousFix).then(runtime.dataChanges.emit, (error) => {
      // A fix that was not stored must not exclude the next one.
      bestFix = bestFix === fix ? previousFix : bestFix;
      runtime.backgroundErrors.emit(error);
    });
  }

  locationWatch.startWatch(access);
  const removeListener = locationWatch.addFixListener(handleFix);
  const currentFix = locationWatch.getCurrentFix();
  if (currentFix) {
    handleFix(currentFix);
  }
  await waitForTimeoutOrAbort(FIX_TIMEOUT_MS, signal);
  removeListener();
  if (bestFix === null && !signal.aborted) {
    onNoFix?.();
  }
}

function isMoreAccurate(fix, bestFix) {
  return bestFix === null || (fix.accuracyM ?? Infinity) < (bestFix.accuracyM ?? Infinity);
}

async function waitForTimeoutOrAbort(timeoutMs, signal) {
  let timer;
  await new Promise((resolve) => {
    timer = setTimeout(resolve, timeoutMs);
    signal.addEventListener('abort', resolve);
  });
  clearTimeout(timer);
}

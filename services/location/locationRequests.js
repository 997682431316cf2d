const FIX_TIMEOUT_MS = 10_000;
const MAX_FIX_DELAY_MS = 2 * 60_000;

/**
 * Watches GPS for 10 s on behalf of the card or event `ownerId`, replacing its pending request.
 * Returns at once, so that capture never waits.
 *
 * `storeFix(fix)` receives each fix that is more accurate than the previous one, and the optional
 * `storeAccess(hasAccess)` whether location is on. A fix more than 2 min after `capturedAt` may be
 * of another position, and is ignored: the timeout does not run while the app is suspended.
 */
export function startLocationRequest(runtime, ownerId, { capturedAt, storeFix, storeAccess }) {
  const deadlineMs = Date.parse(capturedAt) + MAX_FIX_DELAY_MS;
  if (Date.now() > deadlineMs) {
    return;
  }
  cancelLocationRequest(runtime, ownerId);
  const controller = new AbortController();
  runtime.locationRequests.set(ownerId, controller);

  watchFixes(runtime, controller.signal, { deadlineMs, storeFix, storeAccess })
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

export function cancelAllLocationRequests(runtime) {
  for (const ownerId of runtime.locationRequests.keys()) {
    cancelLocationRequest(runtime, ownerId);
  }
}

async function watchFixes(runtime, signal, { deadlineMs, storeFix, storeAccess }) {
  const requestedAtMs = Date.now();
  const hasAccess = await runtime.location.requestAccess();
  if (signal.aborted) {
    return;
  }
  await storeAccess?.(hasAccess);
  if (!hasAccess) {
    return;
  }

  let bestFix = null;
  const stopWatch = runtime.location.watchPosition((fix) => {
    const isCurrent = fix.timestampMs >= requestedAtMs && fix.timestampMs <= deadlineMs;
    if (!signal.aborted && isCurrent && isMoreAccurate(fix, bestFix)) {
      const previousFix = bestFix;
      bestFix = fix;
      storeFix(fix).then(runtime.dataChanges.emit, (error) => {
        // A fix that was not stored must not exclude the next one.
        bestFix = bestFix === fix ? previousFix : bestFix;
        runtime.backgroundErrors.emit(error);
      });
    }
  });
  await waitForTimeoutOrAbort(FIX_TIMEOUT_MS, signal);
  stopWatch();
}

function isMoreAccurate(fix, bestFix) {
  return bestFix === null || (fix.accuracyM ?? Infinity) < (bestFix.accuracyM ?? Infinity);
}

async function waitForTimeoutOrAbort(timeoutMs, signal) {
  if (signal.aborted) {
    return;
  }
  let timer;
  await new Promise((resolve) => {
    timer = setTimeout(resolve, timeoutMs);
    signal.addEventListener('abort', resolve);
  });
  clearTimeout(timer);
}

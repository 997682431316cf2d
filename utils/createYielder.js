import { throwIfAborted } from './throwIfAborted';
import { waitForTimer } from './waitForTimer';

const TIME_SLICE_MS = 50;
const MAX_PAUSE_MS = 250;
const POLL_INTERVAL_MS = 10;

let priorityCallCount = 0;
let lastCallStartMs = 0;

/** Returns the result of the promise `call`. Until it settles, a loop that has yielded stays paused. */
export function trackPriorityCall(call) {
  priorityCallCount += 1;
  lastCallStartMs = Date.now();
  return call.finally(() => {
    priorityCallCount -= 1;
  });
}

/**
 * Returns `yieldIfDue()`, which a long loop awaits on each iteration. It yields to the event loop
 * once per time slice, because a timer can cost a whole frame, and rejects if `signal` is aborted.
 */
export function createYielder(signal) {
  let sliceStartMs = Date.now();
  return async function yieldIfDue() {
    if (Date.now() - sliceStartMs >= TIME_SLICE_MS) {
      await pauseLoop();
      sliceStartMs = Date.now();
    }
    throwIfAborted(signal);
  };
}

/** Saving a card is a chain of database calls, and each would otherwise wait for a time slice. */
async function pauseLoop() {
  const startMs = Date.now();
  // React Native runs setImmediate as a microtask, which lets no touch event through.
  await waitForTimer(0);
  // A call that takes longer runs natively meanwhile, and does not need this thread.
  while (priorityCallCount > 0 && Date.now() - Math.min(startMs, lastCallStartMs) < MAX_PAUSE_MS) {
    await waitForTimer(POLL_INTERVAL_MS);
  }
}

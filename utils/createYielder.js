import { throwIfAborted } from './throwIfAborted';

const TIME_SLICE_MS = 50;

/**
 * Returns `yieldIfDue()`, which a long loop awaits on each iteration. It yields to the event loop
 * once per time slice, because a timer can cost a whole frame, and rejects if `signal` is aborted.
 */
export function createYielder(signal) {
  let sliceStartMs = Date.now();
  return async function yieldIfDue() {
    if (Date.now() - sliceStartMs >= TIME_SLICE_MS) {
      // React Native runs setImmediate as a microtask, which lets no touch event through.
      await new Promise((resolve) => setTimeout(resolve, 0));
      sliceStartMs = Date.now();
    }
    throwIfAborted(signal);
  };
}

import { throwIfAborted } from './throwIfAborted';

/**
 * Settles like `promise`, or rejects with an 'AbortError' as soon as the optional `signal` is
 * aborted. The work behind `promise` continues.
 */
export async function rejectOnAbort(promise, signal) {
  let handleAbort;
  const abortEvent = new Promise((resolve) => {
    handleAbort = resolve;
  });
  signal?.addEventListener('abort', handleAbort);
  if (signal?.aborted) {
    handleAbort();
  }
  try {
    return await Promise.race([promise, abortEvent.then(() => throwIfAborted(signal))]);
  } finally {
    signal?.removeEventListener('abort', handleAbort);
  }
}

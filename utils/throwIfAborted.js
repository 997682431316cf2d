/** Throws an error named 'AbortError' if the optional AbortSignal `signal` is aborted. */
export function throwIfAborted(signal) {
  if (signal?.aborted) {
    // `signal.reason` can be any value, and callers identify cancellation by the error's name.
    const error = new Error('The operation was aborted');
    error.name = 'AbortError';
    throw error;
  }
}

/**
 * Settles like `promise`, or rejects with `timeoutError` after `timeoutMs`. The work behind
 * `promise` continues.
 */
export async function rejectOnTimeout(promise, timeoutMs, timeoutError) {
  let timeoutId;
  const timeout = new Promise((resolve, reject) => {
    timeoutId = setTimeout(() => reject(timeoutError), timeoutMs);
  });
  try {
    return await Promise.race([promise, timeout]);
  } finally {
    clearTimeout(timeoutId);
  }
}

import { v4 as createUuid } from 'uuid';

/** Keeps the screen awake until `task()` settles. Each call has its own lock, since jobs can overlap. */
export async function runWithWakeLock({ wakeLock }, task) {
  const tag = createUuid();
  await wakeLock.acquireWakeLock(tag);
  try {
    return await task();
  } finally {
    await wakeLock.releaseWakeLock(tag);
  }
}

/** Runs `task` with the screen kept awake, after any running backup, restore or Delete all data. */
export function runBackupTask({ enqueueBackupTask, wakeLock }, task) {
  return enqueueBackupTask(async () => {
    await wakeLock.acquireWakeLock();
    try {
      return await task();
    } finally {
      await wakeLock.releaseWakeLock();
    }
  });
}

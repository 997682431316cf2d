export function createFakeWakeLock() {
  let isAcquired = false;

  return {
    async acquireWakeLock() {
      isAcquired = true;
    },
    async releaseWakeLock() {
      isAcquired = false;
    },

    // Test controls
    isWakeLockAcquired: () => isAcquired,
  };
}

export function createFakeWakeLock() {
  const acquiredTags = new Set();
  return {
    async acquireWakeLock(tag) {
      acquiredTags.add(tag);
    },
    async releaseWakeLock(tag) {
      acquiredTags.delete(tag);
    },

    // Test controls
    isWakeLockAcquired: () => acquiredTags.size > 0,
  };
}

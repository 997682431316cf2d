export function createFakeLinking() {
  const listeners = new Set();
  let undeliveredUrl = null;
  let settingsOpenCount = 0;

  function takeUndeliveredUrl() {
    const url = undeliveredUrl;
    undeliveredUrl = null;
    return url;
  }

  return {
    getInitialUrl: async () => takeUndeliveredUrl(),
    subscribeToUrls(listener) {
      listeners.add(listener);
      if (undeliveredUrl) {
        listener(takeUndeliveredUrl());
      }
      return () => {
        listeners.delete(listener);
      };
    },
    async openSystemSettings() {
      settingsOpenCount += 1;
    },

    // Test controls
    setInitialUrl(url) {
      undeliveredUrl = url;
    },
    emitUrl(url) {
      undeliveredUrl = listeners.size === 0 ? url : null;
      [...listeners].forEach((listener) => listener(url));
    },
    getSettingsOpenCount: () => settingsOpenCount,
  };
}

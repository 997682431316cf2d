export function createFakeLinking() {
  const listeners = new Set();
  let initialUrl = null;
  let settingsOpenCount = 0;

  return {
    getInitialUrl: async () => initialUrl,
    subscribeToUrls(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    async openSystemSettings() {
      settingsOpenCount += 1;
    },

    // Test controls
    setInitialUrl(url) {
      initialUrl = url;
    },
    emitUrl(url) {
      [...listeners].forEach((listener) => listener(url));
    },
    getSettingsOpenCount: () => settingsOpenCount,
  };
}

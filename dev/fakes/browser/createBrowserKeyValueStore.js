export function createBrowserKeyValueStore() {
  return {
    getItem: async (key) => localStorage.getItem(key),
    setItem: async (key, value) => localStorage.setItem(key, value),
    clear: async () => localStorage.clear(),
  };
}

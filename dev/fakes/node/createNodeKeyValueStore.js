export function createNodeKeyValueStore() {
  const valuesByKey = new Map();

  return {
    getItem: async (key) => valuesByKey.get(key) ?? null,
    async setItem(key, value) {
      if (typeof value !== 'string') {
        throw new Error(`value must be a string: key=${key}, value=${value}`);
      }
      valuesByKey.set(key, value);
    },
    clear: async () => valuesByKey.clear(),
  };
}

const STORE_NAME = 'entries';

/** Opens the IndexedDB database `name` as a persistent map. */
export async function openEntryStore(name) {
  const connection = await new Promise((resolve, reject) => {
    const request = indexedDB.open(name);
    request.onupgradeneeded = () => request.result.createObjectStore(STORE_NAME);
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });

  function runTransaction(mode, sendRequests) {
    return new Promise((resolve, reject) => {
      const transaction = connection.transaction(STORE_NAME, mode);
      const requests = sendRequests(transaction.objectStore(STORE_NAME));
      transaction.oncomplete = () => resolve(requests);
      transaction.onabort = () => reject(transaction.error);
      transaction.commit();
    });
  }

  return {
    /** Returns every entry as a Map, in key order. */
    async readEntries() {
      const [keys, values] = await runTransaction('readonly', (store) => [
        store.getAllKeys(),
        store.getAll(),
      ]);
      return new Map(keys.result.map((key, index) => [key, values.result[index]]));
    },
    /** Writes `[key, value]` pairs atomically. */
    async writeEntries(entries) {
      await runTransaction('readwrite', (store) =>
        entries.map(([key, value]) => store.put(value, key)),
      );
    },
    async deleteEntries(keys) {
      await runTransaction('readwrite', (store) => keys.map((key) => store.delete(key)));
    },
  };
}

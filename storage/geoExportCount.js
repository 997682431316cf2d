const STORAGE_KEY = 'geoExportCount';

/** Adds 1 to the count of geo-exports made with Auto-Attach GPS off, and returns the new count. */
export async function incrementGeoExportCount(keyValueStore) {
  const geoExportCount = Number(await keyValueStore.getItem(STORAGE_KEY)) + 1;
  await keyValueStore.setItem(STORAGE_KEY, String(geoExportCount));
  return geoExportCount;
}

import { getPhotoRootUri } from '../models/photo';
import { eraseDatabase } from '../storage/eraseDatabase';
import { deleteInboxFiles } from './incomingFiles';
import { cancelAllLocationRequests } from './locationRequests';
import { deleteCachedExports } from './runExportJob';

// expo-asset copies the icon font, which the running app still reads, to a file with this prefix.
const APP_ASSET_PREFIX = 'ExponentAsset-';

/** Returns the app to its state after installation. After a failure it can be called again. */
export async function deleteAllData(runtime) {
  const { database, fileSystem, keyValueStore, notifications } = runtime;
  cancelAllLocationRequests(runtime);
  // In the photo queue, no running conversion can write a file after the deletion.
  await runtime.enqueuePhotoTask(async () => {
    // Files go first, because on a full disk the database needs their space to delete its rows.
    await deleteCacheFiles(runtime);
    await deleteDocumentFiles(fileSystem);
    await eraseDatabase(database);
  });
  await notifications.cancelAllNotifications();
  await keyValueStore.clear();
}

async function deleteCacheFiles(runtime) {
  const { fileSystem } = runtime;
  await deleteCachedExports(runtime);
  // The pickers and the share sheet leave copies under names that differ by platform.
  const entryUris = await fileSystem.listDirectory(fileSystem.cacheDirectory);
  const copyUris = entryUris.filter((uri) => !uri.includes(APP_ASSET_PREFIX));
  // The operating system can refuse the deletion of entries that it owns.
  await Promise.allSettled(copyUris.map((uri) => fileSystem.deleteEntry(uri)));
}

async function deleteDocumentFiles(fileSystem) {
  await fileSystem.deleteEntry(getPhotoRootUri(fileSystem));
  await deleteInboxFiles(fileSystem);
}

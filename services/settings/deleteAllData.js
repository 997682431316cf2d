import { getPhotoRootUri } from '../../models/photos/photo';
import { getLogoDirectoryUri } from '../../models/reports/letterhead';
import { eraseDatabase } from '../../storage/database';
import { retryOnFullDisk } from '../../utils/diskSpace';
import { restoreCountdownNotifications } from '../activities/countdownNotifications';
import { getRecoveredRootUri } from '../backups/databaseRecovery';
import { cancelAllLocationRequests } from '../location/locationRequests';
import { deleteInboxFiles } from '../packets/incomingFiles';
import { deleteCachedExports } from '../runExportJob';
import { getReserveUri } from '../spaceReserve';

// expo-asset copies the icon font, which the running app still reads, to a file with this prefix.
const APP_ASSET_PREFIX = 'ExponentAsset-';

/** Returns the app to its state after installation. After a failure it can be called again. */
export function deleteAllData(runtime) {
  // A running backup must not end with the empty state as its newest data file.
  return runtime.enqueueBackupTask(() => cancelWorkAndDeleteData(runtime));
}

async function cancelWorkAndDeleteData(runtime) {
  cancelAllLocationRequests(runtime);
  // Cancelling comes first: after a kill, no launch could find the notification of a deleted row.
  await runtime.notifications.cancelAllNotifications();
  try {
    // In the photo queue, no running conversion can write a file after the deletion.
    await runtime.enqueuePhotoTask(() => deleteStoredData(runtime));
  } catch (error) {
    restoreCountdownNotifications(runtime).catch(runtime.backgroundErrors.emit);
    throw error;
  }
}

/** Rows are deleted before files, so that a failure leaves no card without its photos. */
async function deleteStoredData(runtime) {
  await deleteCacheFiles(runtime);
  await retryOnFullDisk(runtime.fileSystem, {
    write: () => eraseStores(runtime),
    // Deleting every row can need more space than the reserve file holds.
    freeSpace: () => deleteDocumentFiles(runtime),
  });
  await deleteDocumentFiles(runtime);
}

/** The database is erased last, so that a killed deletion never appears complete while labels remain. */
async function eraseStores({ database, keyValueStore }) {
  await keyValueStore.clear();
  await eraseDatabase(database);
}

async function deleteCacheFiles(runtime) {
  const { fileSystem } = runtime;
  await deleteCachedExports(runtime);
  // The pickers and the share sheet leave copies under names that differ by platform.
  const entryUris = await fileSystem.listDirectory(fileSystem.cacheDirectory);
  const copyUris = entryUris.filter((uri) => !uri.includes(APP_ASSET_PREFIX));
  // The operating system can reject the deletion of entries that it owns.
  await Promise.allSettled(copyUris.map((uri) => fileSystem.deleteEntry(uri)));
}

async function deleteDocumentFiles(runtime) {
  const { fileSystem } = runtime;
  await fileSystem.deleteEntry(getPhotoRootUri(fileSystem));
  await fileSystem.deleteEntry(getLogoDirectoryUri(fileSystem));
  await fileSystem.deleteEntry(getRecoveredRootUri(fileSystem));
  await fileSystem.deleteEntry(getReserveUri(fileSystem));
  await deleteInboxFiles(runtime);
}

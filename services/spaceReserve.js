// SQLite needs free space even to delete rows. The reserve file holds that space for a full disk.
import { hasSpace, retryOnFullDisk } from '../utils/diskSpace';

const RESERVE_BYTE_COUNT = 2_000_000;

export function getReserveUri(fileSystem) {
  return `${fileSystem.documentDirectory}space-reserve`;
}

/** Writes the reserve file, unless it is complete or the disk is nearly full. */
export async function createSpaceReserve({ fileSystem }) {
  const uri = getReserveUri(fileSystem);
  const isComplete = fileSystem.getFileSize(uri) === RESERVE_BYTE_COUNT;
  if (!isComplete && hasSpace(fileSystem, RESERVE_BYTE_COUNT)) {
    await fileSystem.deleteEntry(uri);
    await fileSystem.writeBytes(uri, new Uint8Array(RESERVE_BYTE_COUNT));
  }
}

/** Like `database.runTransaction`. On a full disk it deletes the reserve file and runs again. */
export function runTransactionWithReserve({ database, fileSystem }, callback) {
  return retryOnFullDisk(fileSystem, {
    write: () => database.runTransaction(callback),
    freeSpace: () => fileSystem.deleteEntry(getReserveUri(fileSystem)),
  });
}

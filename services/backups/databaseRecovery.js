// A recovery is a directory in recovered/ with an unusable database file and the photos of its rows.
// Beside a new database, those photos would be deleted as orphans.
import { v4 as createUuid } from 'uuid';
import { getPhotoRootUri } from '../../models/photos/photo';
import { getLogoDirectoryUri } from '../../models/reports/letterhead';
import { getEntryName } from '../../utils/getEntryName';
import { getReserveUri } from '../spaceReserve';

const DISMISSAL_FILE_NAME = 'notice-dismissed';

export function getRecoveredRootUri(fileSystem) {
  return `${fileSystem.documentDirectory}recovered/`;
}

/** Call it before a database is created. Files of an earlier launch mean that one was lost. */
export async function recoverEarlierFiles(adapters) {
  const { fileSystem } = adapters;
  const photoUris = await fileSystem.listDirectory(getPhotoRootUri(fileSystem));
  if (photoUris.length > 0 || fileSystem.getFileSize(getReserveUri(fileSystem)) !== null) {
    await moveDataToRecovery(adapters);
  }
}

/** Moves the database, the photos and the logo into a new recovery. It takes adapters, not a runtime. */
export async function moveDataToRecovery({ database, fileSystem }) {
  const directoryUri = `${getRecoveredRootUri(fileSystem)}${createUuid()}/`;
  await fileSystem.createDirectory(directoryUri);
  // The database moves first: after a process kill, recoverEarlierFiles then moves the rest.
  await database.moveDatabase(directoryUri);
  for (const uri of [getLogoDirectoryUri(fileSystem), getPhotoRootUri(fileSystem)]) {
    if ((await fileSystem.listDirectory(uri)).length > 0) {
      await fileSystem.moveDirectory(uri, `${directoryUri}${getEntryName(uri)}/`);
    }
  }
}

/** Returns the URI of the directory of each photo in all recoveries. */
export async function listRecoveredPhotoUris(fileSystem) {
  const recoveryUris = await fileSystem.listDirectory(getRecoveredRootUri(fileSystem));
  const photoDirectoryName = getEntryName(getPhotoRootUri(fileSystem));
  const listPhotoUris = (uri) => fileSystem.listDirectory(`${uri}${photoDirectoryName}/`);
  return (await Promise.all(recoveryUris.map(listPhotoUris))).flat();
}

export async function hasUndismissedRecovery({ fileSystem }) {
  return (await listMissingDismissalUris(fileSystem)).length > 0;
}

export async function dismissRecoveries({ fileSystem }) {
  for (const uri of await listMissingDismissalUris(fileSystem)) {
    await fileSystem.writeBytes(uri, new Uint8Array(1));
  }
}

async function listMissingDismissalUris(fileSystem) {
  const recoveryUris = await fileSystem.listDirectory(getRecoveredRootUri(fileSystem));
  return recoveryUris
    .map((uri) => uri + DISMISSAL_FILE_NAME)
    .filter((uri) => fileSystem.getFileSize(uri) === null);
}

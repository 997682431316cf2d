import { getPhotoDirectoryUri, getPhotoRootUri } from '../../models/photos/photo';
import { listPhotoIds } from '../../storage/photos';
import { createYielder } from '../../utils/createYielder';
import { tryDeleteEntry } from '../../utils/tryDeleteEntry';

// The cache directories of expo-image-picker, expo-camera and expo-image-manipulator.
const PICKER_DIRECTORY_NAMES = ['ImagePicker', 'Camera'];
const CONVERTER_DIRECTORY_NAME = 'ImageManipulator';

/**
 * Deletes the files of `photoIds`, whose rows are already deleted. It never rejects, so callers need
 * not await it: deleteOrphanFiles removes what a failure leaves.
 */
export function deletePhotoFiles(runtime, photoIds) {
  return runtime.enqueuePhotoTask(() => deletePhotoDirectories(runtime.fileSystem, photoIds));
}

/**
 * Deletes photo directories that have no row, and the converter's temporary files. Call it only at
 * launch: a photo that is being added has its directory before it has its row.
 */
export async function deleteOrphanFiles(runtime) {
  const { database, fileSystem } = runtime;
  const directoryUris = await fileSystem.listDirectory(getPhotoRootUri(fileSystem));
  // Names are compared, not URIs: iOS spells one directory as both /var and /private/var.
  const directoryNames = directoryUris.map((uri) => uri.split('/').filter(Boolean).at(-1));
  // The rows are read in the queue, after a running import has inserted its own.
  await runtime.enqueuePhotoTask(async () => {
    const storedIds = new Set(await listPhotoIds(database));
    const orphanIds = directoryNames.filter((name) => !storedIds.has(name));
    await deletePhotoDirectories(fileSystem, orphanIds);
    await fileSystem.deleteEntry(`${fileSystem.cacheDirectory}${CONVERTER_DIRECTORY_NAME}/`);
  });
}

/** Call it only after camera recovery has succeeded, and before a screen can open a picker. */
export async function deletePickerFiles({ fileSystem }) {
  for (const directoryName of PICKER_DIRECTORY_NAMES) {
    await tryDeleteEntry(fileSystem, `${fileSystem.cacheDirectory}${directoryName}/`);
  }
}

async function deletePhotoDirectories(fileSystem, photoIds) {
  const yieldIfDue = createYielder();
  for (const photoId of photoIds) {
    await tryDeleteEntry(fileSystem, getPhotoDirectoryUri(fileSystem, photoId));
    await yieldIfDue();
  }
}

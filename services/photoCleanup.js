import { getPhotoDirectoryUri, getPhotoRootUri } from '../models/photo';
import { listPhotoIds } from '../storage/photos';
import { createYielder } from '../utils/createYielder';

/**
 * Deletes the files of `photoIds`, whose rows are already deleted. It never rejects, so callers need
 * not await it: deleteOrphanFiles removes what a failure leaves.
 */
export function deletePhotoFiles(runtime, photoIds) {
  const { fileSystem } = runtime;
  return runtime.enqueuePhotoTask(async () => {
    const yieldIfDue = createYielder();
    for (const photoId of photoIds) {
      await fileSystem.deleteEntry(getPhotoDirectoryUri(fileSystem, photoId)).catch(() => {});
      await yieldIfDue();
    }
  });
}

/**
 * Deletes photo directories that have no row. Call it only at launch: a photo that is being added
 * has its directory before it has its row.
 */
export async function deleteOrphanFiles(runtime) {
  const { database, fileSystem } = runtime;
  const directoryUris = await fileSystem.listDirectory(getPhotoRootUri(fileSystem));
  const storedIds = new Set(await listPhotoIds(database));
  // Names are compared, not URIs: iOS spells one directory as both /var and /private/var.
  const directoryNames = directoryUris.map((uri) => uri.split('/').filter(Boolean).at(-1));
  await deletePhotoFiles(
    runtime,
    directoryNames.filter((name) => !storedIds.has(name)),
  );
}

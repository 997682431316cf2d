import { openBackups } from '../../services/backups/openBackups';
import { restoreBackup } from '../../services/backups/restoreBackup';
import { isRestoreFile } from '../../services/backups/restoreSources';
import { listEntityIds } from '../../storage/database';
import { describePath } from '../fakes/node/createNodeExternalStorage';

/**
 * Restores those of `paths` that are a backup or Export all data, newest first, and warns of what it
 * leaves out. Returns the stored `cardIds` and `activityIds`, and the other paths as `packetPaths`.
 */
export async function restorePaths(runtime, paths) {
  const entries = [];
  const packetPaths = [];
  for (const entryPath of paths) {
    const entry = describePath(entryPath);
    if (entry.isDirectory || (await isRestoreFile(runtime, entry.uri))) {
      entries.push(entry);
    } else {
      packetPaths.push(entryPath);
    }
  }
  if (entries.length > 0) {
    await restoreEntries(runtime, entries);
  }
  const { cardIds, activityIds } = await listEntityIds(runtime.database);
  return { packetPaths, cardIds, activityIds };
}

async function restoreEntries(runtime, entries) {
  const { backups, failures } = await openBackups(runtime, entries);
  for (const { name, error } of failures) {
    console.warn(`Skipped ${name}: ${error.message}`);
  }
  for (const backup of backups) {
    const { missingPhotoCount } = await restoreBackup(runtime, backup);
    if (backup.isFallback) {
      console.warn(
        `The newest data file is invalid: name=${backup.name}, restoredFile=${backup.file.name}`,
      );
    }
    if (missingPhotoCount > 0) {
      console.warn(
        `Photos are missing: name=${backup.name}, missingPhotoCount=${missingPhotoCount}`,
      );
    }
  }
}

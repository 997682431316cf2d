import { v4 as createUuid } from 'uuid';
import { runWithSpaceCheck } from '../utils/diskSpace';
import { throwIfAborted } from '../utils/throwIfAborted';
import { tryDeleteEntry } from '../utils/tryDeleteEntry';
import { runWithWakeLock } from './runWithWakeLock';

export const EXPORT_FAILURE_MESSAGE =
  'The export didn’t finish. Your cards are unchanged. Please try again.';

const EXPORT_DIRECTORY_NAME = 'exports';
// expo-print writes here, and leaves a partial file if a print job fails or the app is killed.
const PRINT_DIRECTORY_NAME = 'Print';

/**
 * Runs `writeFiles(outputDirectory)` in a new cache directory with the screen kept awake, if
 * `estimatedByteCount` is available. Returns its `{ uri, name, mimeType }` files, each with its
 * `byteCount`. After a failure, or if `signal` is aborted, it deletes the directory and rejects.
 */
export async function runExportJob(runtime, { estimatedByteCount, signal }, writeFiles) {
  const { fileSystem } = runtime;
  const outputDirectory = `${fileSystem.cacheDirectory}${EXPORT_DIRECTORY_NAME}/${createUuid()}/`;
  throwIfAborted(signal);

  try {
    const files = await runWithSpaceCheck(fileSystem, estimatedByteCount, async () => {
      await fileSystem.createDirectory(outputDirectory);
      return runWithWakeLock(runtime, () => writeFiles(outputDirectory));
    });
    throwIfAborted(signal);
    return files.map((file) => ({ ...file, byteCount: fileSystem.getFileSize(file.uri) }));
  } catch (error) {
    await tryDeleteEntry(fileSystem, outputDirectory);
    await tryDeleteEntry(fileSystem, `${fileSystem.cacheDirectory}${PRINT_DIRECTORY_NAME}/`);
    throw error;
  }
}

/**
 * Deletes the files of earlier exports. Call it at launch, not after sharing: on Android the share
 * sheet can close before the receiving app has read the file.
 */
export async function deleteCachedExports({ fileSystem }) {
  for (const directoryName of [EXPORT_DIRECTORY_NAME, PRINT_DIRECTORY_NAME]) {
    await fileSystem.deleteEntry(`${fileSystem.cacheDirectory}${directoryName}/`);
  }
}

/** Opens the share sheet if the export `result` has exactly one file, and returns `result` at once. */
export function shareSingleFile({ sharing, backgroundErrors }, result) {
  if (result.files.length === 1) {
    sharing.shareFile(result.files[0]).catch(backgroundErrors.emit);
  }
  return result;
}

import { createBackupName } from '../../models/backups/backupFiles';
import { getBackupState, listCardChanges, recordBackup } from '../../storage/backupState';
import { updateSettings } from '../../storage/settings';
import { createYielder } from '../../utils/createYielder';
import { rejectOnAbort } from '../../utils/rejectOnAbort';
import { splitProgress } from '../../utils/splitProgress';
import { convertPendingPhotos } from '../photos/convertPendingPhotos';
import { runTransactionWithReserve } from '../spaceReserve';
import { listImageFiles, writeAllDataJson } from './allData';
import { copyImageFile, openBackupDirectory, writeDataFile } from './backupDirectory';
import { runBackupTask } from './runBackupTask';
import { describePlainFile, readDataFile } from './sourceFiles';

const PHOTO_JSON_AND_VERIFICATION_WEIGHTS = [18, 1, 1];

/**
 * Backs up everything into `pickedDirectory`, a result of externalStorage.pickDirectory. Returns
 * `{ backupName, cardCount, activityCount, reportCount, copiedPhotoCount, missingPhotoCount }`.
 */
export function writeBackup(runtime, pickedDirectory, { onProgress, signal } = {}) {
  return runBackupTask(runtime, async () => {
    const { database, fileSystem } = runtime;
    const [onPhotoProgress, onJsonProgress] = splitProgress(
      onProgress,
      PHOTO_JSON_AND_VERIFICATION_WEIGHTS,
    );
    const backupName = await findOrCreateBackupName(runtime);
    const directory = await openBackupDirectory(runtime, pickedDirectory, backupName);
    await rejectOnAbort(convertPendingPhotos(runtime), signal);

    // A card that is saved from here on can lack its photos in this backup, so it counts as newer.
    const startedAt = new Date().toISOString();
    const cardChanges = await listCardChanges(database);
    const { imageFiles, copiedPhotoCount } = await copyImages(runtime, directory, {
      onProgress: onPhotoProgress,
      signal,
    });

    let missingPhotoCount;
    const dataFile = await writeDataFile(runtime, directory, async (writeBytes) => {
      const request = { imageFiles, writeBytes, onProgress: onJsonProgress, signal };
      missingPhotoCount = await writeAllDataJson(runtime, request);
    });
    // A backup counts only if Restore can read it.
    const data = await readDataFile(describePlainFile(fileSystem, dataFile), signal);
    await runTransactionWithReserve(runtime, (transaction) =>
      recordBackup(transaction, startedAt, cardChanges),
    );
    onProgress?.(1);
    return {
      backupName,
      cardCount: data.cards.length,
      activityCount: data.activities.length,
      reportCount: data.reports.length,
      copiedPhotoCount,
      missingPhotoCount,
    };
  });
}

/** Delete all data clears the name, and no restore sets it, so each starts a new directory. */
function findOrCreateBackupName(runtime) {
  return runTransactionWithReserve(runtime, async (transaction) => {
    const backupName =
      (await getBackupState(transaction)).backupName ?? createBackupName(new Date());
    await updateSettings(transaction, { backupName });
    return backupName;
  });
}

/** Returns the `imageFiles` that `directory` now holds, and how many of them were copied. */
async function copyImages(runtime, directory, { onProgress, signal }) {
  const yieldIfDue = createYielder(signal);
  const files = await listImageFiles(runtime, signal);
  const outcomes = [];
  for (const file of files) {
    outcomes.push(await copyImageFile(runtime, directory, file));
    onProgress(outcomes.length / files.length);
    await yieldIfDue();
  }
  return {
    imageFiles: files.filter((file, index) => outcomes[index] !== 'unreadable'),
    copiedPhotoCount: outcomes.filter((outcome) => outcome === 'copied').length,
  };
}

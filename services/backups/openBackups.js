import { deserializeBackup, EMPTY_BACKUP_CONTENT } from '../../exporters/json/deserializeBackup';
import { listItemPhotos } from '../../models/item';
import { throwIfAborted } from '../../utils/throwIfAborted';
import { UserError } from '../../utils/UserError';
import { countEntities, planRestore } from './planRestore';
import { listRecoveredPhotos } from './recoveredPhotos';
import { scanEntries } from './restoreSources';
import { describePlainFile, readDataFile } from './sourceFiles';

/**
 * Validates the backups and exports among `entries`, the results of externalStorage's pickers, and
 * writes nothing. Returns `{ backups, failures }`, or rejects with a UserError if none can be restored.
 *
 * A backup is `{ name, exportedAt, isFallback, totals, counts }` with what restoreBackup needs, newest
 * first. `totals` count its content, and `counts` what this phone lacks. `isFallback` means that a
 * newer data file is invalid. A failure is `{ name, error }`.
 */
export async function openBackups(runtime, entries, { signal } = {}) {
  const { candidates, imageFilesById } = await scanEntries(runtime, entries, signal);
  if (candidates.length === 0 && imageFilesById.size === 0) {
    throw new UserError('No Field Notes backup or export was found there.');
  }
  await addRecoveredFiles(runtime.fileSystem, imageFilesById, signal);

  async function describeBackup(fields, content) {
    const counts = countPlan(
      await planRestore(runtime, content, imageFilesById, signal),
      content,
      imageFilesById,
    );
    const totals = countEntities(content.items, content.reports);
    return { ...fields, exportedAt: content.exportedAt, totals, counts, imageFilesById };
  }

  async function openCandidate({ name, dataFiles, error }) {
    if (error) {
      throw error;
    }
    const { file, content } = await readNewestContent(dataFiles, signal);
    // With several candidates, only the content of the chosen one is ever kept in memory.
    const keptContent = candidates.length === 1 ? content : null;
    return describeBackup(
      { name, isFallback: file !== dataFiles[0], file, content: keptContent },
      content,
    );
  }

  const backups = [];
  const failures = [];
  for (const candidate of candidates) {
    try {
      backups.push(await openCandidate(candidate));
    } catch (error) {
      throwIfAborted(signal);
      failures.push({ name: candidate.name, error });
    }
  }
  if (backups.length > 0) {
    backups.sort((first, second) => Date.parse(second.exportedAt) - Date.parse(first.exportedAt));
    return { backups, failures };
  }
  if (failures.length > 0) {
    throw failures[0].error;
  }

  const content = EMPTY_BACKUP_CONTENT;
  const photoPart = await describeBackup(
    { name: entries[0].name, isFallback: false, content },
    content,
  );
  if (photoPart.counts.photoCount === 0) {
    throw new UserError(
      entries[0].isDirectory
        ? 'This folder holds photos but no cards. Choose the folder above it, or finish the backup on the old phone.'
        : 'This part holds only photos that no card here is missing. Choose it together with part 1.',
    );
  }
  return { backups: [photoPart], failures };
}

/** Returns the content of `backup`, a result of openBackups, in the shape of EMPTY_BACKUP_CONTENT. */
export async function loadBackupContent({ content, file }, signal) {
  return content ?? deserializeBackup(await readDataFile(file, signal), signal);
}

/** After a database recovery, this phone itself can hold the photos that a backup lacks. */
async function addRecoveredFiles(fileSystem, imageFilesById, signal) {
  for (const { id, uri } of await listRecoveredPhotos(fileSystem, signal)) {
    const file = describePlainFile(fileSystem, { name: id, uri });
    imageFilesById.set(id, [...(imageFilesById.get(id) ?? []), file]);
  }
}

/** Returns the first of `dataFiles` that is valid with its content, or rejects as the first one did. */
async function readNewestContent(dataFiles, signal) {
  const errors = [];
  for (const file of dataFiles) {
    try {
      return { file, content: await loadBackupContent({ file }, signal) };
    } catch (error) {
      if (!(error instanceof UserError) || error.name === 'NewerVersionError') {
        throw error;
      }
      errors.push(error);
    }
  }
  throw errors[0];
}

function countPlan(
  { items, reports, incompletePhotos, newerCardCount, appliesSettings },
  content,
  imageFilesById,
) {
  const photos = items.flatMap(listItemPhotos);
  const missingPhotoCount = photos.filter((photo) => !imageFilesById.has(photo.id)).length;
  return {
    ...countEntities(items, reports),
    photoCount: photos.length - missingPhotoCount + incompletePhotos.length,
    missingPhotoCount,
    existingCount: content.items.length + content.reports.length - items.length - reports.length,
    newerCardCount,
    appliesSettings,
  };
}

import { listItemPhotos } from '../../models/item';
import { DEFAULT_LABELS } from '../../models/names';
import { getLogoDirectoryUri, getLogoUri } from '../../models/reports/letterhead';
import { insertMissingGroups } from '../../storage/backupRows';
import { findUsedIds } from '../../storage/importedItems';
import { appendReportItems } from '../../storage/reportItems';
import { insertReport, upsertSummary, setSummaryDraft } from '../../storage/reports';
import { getLetterhead, setGeoExportCount, setLabel, updateSettings } from '../../storage/settings';
import { createYielder } from '../../utils/createYielder';
import { hasSpace } from '../../utils/diskSpace';
import { formatFileSize } from '../../utils/formatFileSize';
import { logError } from '../../utils/logError';
import { mapWithYields } from '../../utils/mapWithYields';
import { sumBy } from '../../utils/sumBy';
import { UserError } from '../../utils/UserError';
import { restoreCountdownNotifications } from '../activities/countdownNotifications';
import { convertPendingPhotos } from '../photos/convertPendingPhotos';
import { loadBackupContent } from './openBackups';
import { countEntities, planRestore } from './planRestore';
import { deleteRestoredDuplicates } from './recoveredPhotos';
import { restorePhotoFiles, restoreItems } from './restoreItems';
import { runBackupTask } from './runBackupTask';
import { readImageBytes } from './sourceFiles';

// The time to restore one photo, relative to the time to insert one item.
const PHOTO_WEIGHT = 25;
// A batch holds the photo queue, so the photo of a new card waits for at most this much work.
const MAX_BATCH_WEIGHT = 200;

/**
 * Adds what `backup`, a result of openBackups, holds and this phone lacks. Each batch is committed by
 * itself, so after a failure or cancellation another call continues with the rest.
 *
 * Returns `{ cardCount, activityCount, reportCount, photoCount, missingPhotoCount }`.
 */
export function restoreBackup(runtime, backup, { onProgress, signal } = {}) {
  return runBackupTask(runtime, async () => {
    try {
      return await restoreContent(runtime, backup, { onProgress, signal });
    } finally {
      convertPendingPhotos(runtime);
      restoreCountdownNotifications(runtime).catch(runtime.backgroundErrors.emit);
    }
  });
}

async function restoreContent(runtime, backup, { onProgress, signal }) {
  const { database, fileSystem } = runtime;
  const { imageFilesById } = backup;
  const content = await loadBackupContent(backup, signal);
  const plan = await planRestore(runtime, content, imageFilesById, signal);
  const readImage = (image) =>
    readImageBytes(fileSystem, imageFilesById.get(image.id) ?? [], image, signal);
  await assertSpace(fileSystem, plan, imageFilesById, signal);

  // Settings come first: once an item is stored, the app is no longer empty.
  if (plan.appliesSettings) {
    await restoreSettings(runtime, content);
  }
  await restoreLogo(runtime, content.letterhead, readImage);
  const getCurrentNames = await insertMissingGroups(database, content.groups);
  const applyCurrentNames = (entity) => entity && { ...entity, ...getCurrentNames(entity) };
  const items = await mapWithYields(
    plan.items,
    (item) => ({
      ...item,
      card: applyCurrentNames(item.card),
      activity: applyCurrentNames(item.activity),
    }),
    signal,
  );
  const steps = [
    ...splitIntoBatches(items).map((batch) => ({
      weight: sumBy(batch, getItemWeight),
      runStep: () => restoreItems(runtime, batch, readImage),
    })),
    ...plan.incompletePhotos.map((photo) => ({
      weight: PHOTO_WEIGHT,
      runStep: () => restorePhotoFiles(runtime, photo, readImage),
    })),
  ];
  const results = await runSteps(runtime, steps, { onProgress, signal });
  await restoreReports(database, plan.reports);
  await deleteRestoredDuplicates(runtime).catch(logError);
  onProgress?.(1);
  return {
    ...countEntities(items, plan.reports),
    photoCount: sumBy(results, (result) => result.photoCount),
    missingPhotoCount: sumBy(results, (result) => result.missingPhotoCount),
  };
}

async function assertSpace(fileSystem, { items, incompletePhotos }, imageFilesById, signal) {
  const byteCounts = await mapWithYields(
    [...items.flatMap(listItemPhotos), ...incompletePhotos],
    (photo) => imageFilesById.get(photo.id)?.[0].getByteCount() ?? 0,
    signal,
  );
  const requiredBytes = sumBy(byteCounts, (byteCount) => byteCount);
  if (requiredBytes > 0 && !hasSpace(fileSystem, requiredBytes)) {
    throw new UserError(`Not enough space. The photos need ${formatFileSize(requiredBytes)}.`);
  }
}

async function restoreSettings(
  { database, keyValueStore },
  { exportedAt, labels, settings, letterhead },
) {
  const { geoExportCount, ...columns } = settings;
  const { companyName, companyDetails } = letterhead ?? {};
  for (const level of Object.keys(DEFAULT_LABELS)) {
    await setLabel(keyValueStore, level, labels[level]);
  }
  if (geoExportCount) {
    await setGeoExportCount(keyValueStore, geoExportCount);
  }
  await updateSettings(database, {
    ...columns,
    ...((companyName || companyDetails) && { companyName, companyDetails }),
    lastBackupAt: exportedAt,
  });
}

/** Like a photo, the logo is filled in by a later restore if the stored letterhead is the same. */
async function restoreLogo({ database, fileSystem }, letterhead, readImage) {
  const { logoId, companyName } = await getLetterhead(database);
  const isMissing = letterhead?.logo && logoId === null && companyName === letterhead.companyName;
  const bytes = isMissing && (await readImage(letterhead.logo));
  if (!bytes) {
    return;
  }
  const { id, width, height } = letterhead.logo;
  await fileSystem.createDirectory(getLogoDirectoryUri(fileSystem));
  await fileSystem.deleteEntry(getLogoUri(fileSystem, id));
  await fileSystem.writeBytes(getLogoUri(fileSystem, id), bytes);
  await updateSettings(database, { logoId: id, logoWidth: width, logoHeight: height });
}

function getItemWeight(item) {
  return 1 + PHOTO_WEIGHT * listItemPhotos(item).length;
}

function splitIntoBatches(items) {
  const batches = [];
  let batchWeight = Infinity;
  for (const item of items) {
    if (batchWeight >= MAX_BATCH_WEIGHT) {
      batches.push([]);
      batchWeight = 0;
    }
    batches.at(-1).push(item);
    batchWeight += getItemWeight(item);
  }
  return batches;
}

async function runSteps({ enqueuePhotoTask }, steps, { onProgress, signal }) {
  const yieldIfDue = createYielder(signal);
  const totalWeight = sumBy(steps, (step) => step.weight);
  const results = [];
  let finishedWeight = 0;
  for (const { weight, runStep } of steps) {
    await yieldIfDue();
    results.push(await enqueuePhotoTask(runStep));
    finishedWeight += weight;
    onProgress?.(finishedWeight / totalWeight);
  }
  return results;
}

/** Call it after all items are stored, because a later restore never changes an existing report. */
function restoreReports(database, reports) {
  return database.runTransaction(async (transaction) => {
    for (const { report, items, summary, summaryDraft } of reports) {
      const storedIds = await findUsedIds(
        transaction,
        items.map((item) => item.itemId),
      );
      await insertReport(transaction, report);
      await appendReportItems(
        transaction,
        report.id,
        items.filter((item) => storedIds.has(item.itemId)),
      );
      if (summary) {
        await upsertSummary(transaction, report.id, summary);
      }
      if (summaryDraft !== null) {
        await setSummaryDraft(transaction, report.id, summaryDraft);
      }
    }
  });
}

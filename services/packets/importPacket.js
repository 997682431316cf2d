import { CorruptPacketError } from '../../exporters/packet/packetErrors';
import { isRunningCountdown } from '../../models/activities/activity';
import { listItemPhotos, mapItemPhotos } from '../../models/item';
import { quoteItemTitle } from '../../models/packets/itemNames';
import { getPhotoDirectoryUri } from '../../models/photos/photo';
import { insertImportedItems } from '../../storage/importedItems';
import { createYielder } from '../../utils/createYielder';
import { runWithSpaceCheck } from '../../utils/diskSpace';
import { splitProgress } from '../../utils/splitProgress';
import { sumBy } from '../../utils/sumBy';
import { tryDeleteEntry } from '../../utils/tryDeleteEntry';
import { syncCountdownNotification } from '../activities/countdownNotifications';
import { classifyPacketItems } from './classifyPacketItems';
import { createLocalItems } from './createLocalItems';
import { importPhotoFiles } from './importPhotoFiles';

// The time to convert one photo, relative to the time to insert one item.
const PHOTO_PROGRESS_WEIGHT = 50;

/**
 * Imports the items `itemIds` of `packet`, the result of openPacket, or all items by default. It
 * skips duplicates, and stores either everything or nothing. A corrupt photo rejects with a
 * CorruptPacketError; with `skipsCorruptItems`, only its item is omitted.
 *
 * Returns `{ cardIds, activityIds, duplicateCount, corruptTitles, part }`, with the
 * local ids of the new items.
 */
export async function importPacket(runtime, packet, { itemIds, ...options } = {}) {
  const selectedIds = new Set(itemIds ?? packet.items.map((item) => item.itemId));
  const selectedItems = packet.items.filter((item) => selectedIds.has(item.itemId));
  // The queue orders this import after other imports and after pending deletions of photo files.
  const result = await runtime.enqueuePhotoTask(() =>
    importItems(runtime, selectedItems, { ...options, clockLeadMs: packet.clockLeadMs }),
  );
  runtime.dataChanges.emit();
  return { ...result, part: packet.part };
}

async function importItems(runtime, selectedItems, options) {
  // Stored data can have changed since the packet was opened.
  const classifiedItems = await classifyPacketItems(runtime, selectedItems, options.signal);
  const unknownItems = classifiedItems.filter((item) => item.status !== 'duplicate');
  const localItems = await createLocalItems(runtime, unknownItems, options);
  const { storedItems, corruptItems } = await storeItems(runtime, localItems, options);

  const activities = storedItems.flatMap((item) => item.activity ?? []);
  // Not awaited, because it can open a permission prompt.
  scheduleNotifications(runtime, activities);
  return {
    cardIds: storedItems.flatMap((item) => item.card?.id ?? []),
    activityIds: activities.map((activity) => activity.id),

    duplicateCount: selectedItems.length - unknownItems.length,
    corruptTitles: corruptItems.map(quoteItemTitle),
  };
}

async function scheduleNotifications(runtime, activities) {
  for (const countdown of activities.filter(isRunningCountdown)) {
    await syncCountdownNotification(runtime, countdown);
  }
}

async function storeItems(runtime, items, options) {
  const { fileSystem } = runtime;
  const requiredBytes = sumBy(items.flatMap(listItemPhotos), (photo) => photo.entry.byteCount);
  try {
    return await runWithSpaceCheck(fileSystem, requiredBytes, () =>
      writeItems(runtime, items, options),
    );
  } catch (error) {
    await deleteItemFiles(fileSystem, items);
    throw error;
  }
}

/** Writes the files before the rows, so that a killed process leaves only orphan files. */
async function writeItems(runtime, items, { skipsCorruptItems, onProgress, signal }) {
  const photoCount = items.flatMap(listItemPhotos).length;
  const weights = [photoCount * PHOTO_PROGRESS_WEIGHT, items.length];
  const [onPhotoProgress, onRowProgress] = splitProgress(onProgress, weights);
  const yieldIfDue = createYielder(signal);
  const sizesById = new Map();
  const applySize = (photo) => ({ ...photo, ...sizesById.get(photo.id) });

  const storedItems = [];
  const corruptItems = [];
  for (const item of items) {
    try {
      for (const photo of listItemPhotos(item)) {
        sizesById.set(photo.id, await importPhotoFiles(runtime, photo, signal));
        onPhotoProgress(sizesById.size / photoCount);
        await yieldIfDue();
      }
      storedItems.push(mapItemPhotos(item, (photos) => photos.map(applySize)));
    } catch (error) {
      if (!(skipsCorruptItems && error instanceof CorruptPacketError)) {
        throw error;
      }
      corruptItems.push(item);
    }
    await yieldIfDue();
  }
  await deleteItemFiles(runtime.fileSystem, corruptItems);

  await insertImportedItems(runtime.database, storedItems, async (fraction) => {
    onRowProgress(fraction);
    await yieldIfDue();
  });
  return { storedItems, corruptItems };
}

async function deleteItemFiles(fileSystem, items) {
  for (const photo of items.flatMap(listItemPhotos)) {
    await tryDeleteEntry(fileSystem, getPhotoDirectoryUri(fileSystem, photo.id));
  }
}

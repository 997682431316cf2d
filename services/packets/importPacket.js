import { v4 as createUuid } from 'uuid';
import { isRunningCountdown } from '../../models/activities/activity';
import { listItemPhotos, mapItemPhotos } from '../../models/item';
import { getContentHash } from '../../models/packets/contentHash';
import { getPhotoDirectoryUri } from '../../models/photos/photo';
import { findUsedIds, insertImportedItems } from '../../storage/importedItems';
import { createYielder } from '../../utils/createYielder';
import { runWithSpaceCheck } from '../../utils/diskSpace';
import { mapWithYields } from '../../utils/mapWithYields';
import { splitProgress } from '../../utils/splitProgress';
import { sumBy } from '../../utils/sumBy';
import { tryDeleteEntry } from '../../utils/tryDeleteEntry';
import { syncCountdownNotification } from '../activities/countdownNotifications';
import { classifyPacketItems } from './classifyPacketItems';
import { importPhotoFiles } from './importPhotoFiles';

// The time to convert one photo, relative to the time to insert one item.
const PHOTO_PROGRESS_WEIGHT = 50;

/**
 * Imports the items `itemIds` of `packet`, the result of openPacket, or all items by default. It
 * skips duplicates, and stores either everything or nothing. Returns the local ids of the new
 * items with two counts: `{ cardIds, activityIds, conflictCount, duplicateCount }`.
 */
export async function importPacket(runtime, packet, { itemIds, onProgress, signal } = {}) {
  const selectedIds = new Set(itemIds ?? packet.items.map((item) => item.itemId));
  const selectedItems = packet.items.filter((item) => selectedIds.has(item.itemId));
  // The queue orders this import after other imports and after pending deletions of photo files.
  const result = await runtime.enqueuePhotoTask(() =>
    importItems(runtime, selectedItems, { onProgress, signal }),
  );
  runtime.dataChanges.emit();
  return result;
}

async function importItems(runtime, selectedItems, { onProgress, signal }) {
  // Stored data can have changed since the packet was opened.
  const classifiedItems = await classifyPacketItems(runtime, selectedItems, signal);
  const items = await assignLocalIds(
    runtime,
    classifiedItems.filter((item) => item.status !== 'duplicate'),
    signal,
  );
  await storeItems(runtime, items, { onProgress, signal });

  const activities = items.flatMap((item) => item.activity ?? []);
  // Not awaited, because it can open a permission prompt.
  scheduleNotifications(runtime, activities);
  return {
    cardIds: items.flatMap((item) => item.card?.id ?? []),
    activityIds: activities.map((activity) => activity.id),
    conflictCount: items.filter((item) => item.status === 'conflict').length,
    duplicateCount: selectedItems.length - items.length,
  };
}

async function scheduleNotifications(runtime, activities) {
  for (const countdown of activities.filter(isRunningCountdown)) {
    await syncCountdownNotification(runtime, countdown);
  }
}

/** Gives a new id to each card, activity, event and photo whose id is in use on this phone. */
async function assignLocalIds({ database, deviceId }, items, signal) {
  const entities = items.flatMap((item) => [
    item.card ?? item.activity,
    ...(item.activity?.events ?? []),
    ...listItemPhotos(item),
  ]);
  const incomingIds = entities.map((entity) => entity.id);
  const usedIds = await findUsedIds(database, incomingIds);
  const assignId = (entity) => (usedIds.has(entity.id) ? { ...entity, id: createUuid() } : entity);

  function assignItemIds(item) {
    const { card, activity } = mapItemPhotos(item, (photos) => photos.map(assignId));
    return {
      sourceId: item.itemId,
      contentHash: getContentHash(item),
      status: item.status,
      card: card && { ...assignId(card), deviceId },
      activity: activity && { ...assignId(activity), events: activity.events.map(assignId) },
    };
  }

  return mapWithYields(items, assignItemIds, signal);
}

async function storeItems(runtime, items, options) {
  const { fileSystem } = runtime;
  const photos = items.flatMap(listItemPhotos);
  const requiredBytes = sumBy(photos, (photo) => photo.entry.byteCount);
  try {
    await runWithSpaceCheck(fileSystem, requiredBytes, () => writeItems(runtime, items, options));
  } catch (error) {
    for (const photo of photos) {
      await tryDeleteEntry(fileSystem, getPhotoDirectoryUri(fileSystem, photo.id));
    }
    throw error;
  }
}

/** Writes the files before the rows, so that a killed process leaves only orphan files. */
async function writeItems(runtime, items, { onProgress, signal }) {
  const photos = items.flatMap(listItemPhotos);
  const weights = [photos.length * PHOTO_PROGRESS_WEIGHT, items.length];
  const [onPhotoProgress, onRowProgress] = splitProgress(onProgress, weights);
  const yieldIfDue = createYielder(signal);

  const sizesById = new Map();
  for (const photo of photos) {
    sizesById.set(photo.id, await importPhotoFiles(runtime, photo, signal));
    onPhotoProgress(sizesById.size / photos.length);
    await yieldIfDue();
  }

  const applySize = (photo) => ({ ...photo, ...sizesById.get(photo.id) });
  const sizedItems = await mapWithYields(
    items,
    (item) => mapItemPhotos(item, (ownerPhotos) => ownerPhotos.map(applySize)),
    signal,
  );
  await insertImportedItems(runtime.database, sizedItems, async (fraction) => {
    onRowProgress(fraction);
    await yieldIfDue();
  });
}

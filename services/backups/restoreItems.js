// `readImage(photo)` resolves to the bytes of the photo in the backup, or to null if it lacks them.
// Call these functions in the photo queue, so that the cleanup of orphan files cannot interleave.
import { v4 as createUuid } from 'uuid';
import { listItemPhotos, mapItemPhotos } from '../../models/item';
import { getOriginalUri, getPhotoDirectoryUri } from '../../models/photos/photo';
import { deleteCardChanges } from '../../storage/backupState';
import { findUsedIds, insertItems } from '../../storage/importedItems';
import { insertKeptVersionIds, insertVersionRecords } from '../../storage/versionRecords';
import { classifyWriteError } from '../../utils/diskSpace';
import { logError } from '../../utils/logError';
import { tryDeleteEntry } from '../../utils/tryDeleteEntry';
import { writeDerivedRenditions } from '../photos/photoRenditions';

/**
 * Stores all of the `items` whose ids are unused, or none. Returns `{ photoCount, missingPhotoCount }`.
 * Files are written before rows, so that a killed process leaves only orphan files.
 */
export async function restoreItems(runtime, items, readImage) {
  const { database, fileSystem } = runtime;
  const newItems = await excludeUsedIds(database, items);
  const photos = newItems.flatMap(listItemPhotos);
  const missingIds = new Set();
  try {
    for (const photo of photos) {
      const bytes = await readImage({ ...photo, id: photo.backupId });
      if (bytes) {
        await writePhotoFiles(runtime, photo, bytes);
      } else {
        missingIds.add(photo.id);
      }
    }
    // A pending photo without its file has neither pixels nor a size, and would never be converted.
    const isStorable = (photo) => photo.status === 'ready' || !missingIds.has(photo.id);
    const storableItems = newItems.map((item) =>
      mapItemPhotos(item, (ownPhotos) => ownPhotos.filter(isStorable)),
    );
    await insertRestoredItems(database, storableItems);
  } catch (error) {
    const classifiedError = classifyWriteError(fileSystem, error);
    for (const photo of photos) {
      await tryDeleteEntry(fileSystem, getPhotoDirectoryUri(fileSystem, photo.id));
    }
    throw classifiedError;
  }
  return { photoCount: photos.length - missingIds.size, missingPhotoCount: missingIds.size };
}

/** Writes the files of the stored `photo`. Returns the same counts as restoreItems. */
export async function restorePhotoFiles(runtime, photo, readImage) {
  const bytes = await readImage(photo);
  if (!bytes) {
    return { photoCount: 0, missingPhotoCount: 1 };
  }
  await writePhotoFiles(runtime, photo, bytes);
  return { photoCount: 1, missingPhotoCount: 0 };
}

function insertRestoredItems(database, items) {
  const listIds = (isListed) => items.filter(isListed).map((item) => item.itemId);
  const records = items.flatMap((item) => item.records);
  const keptIds = listIds((item) => item.isKept);
  // An export without photos is no backup of a card that has some.
  const backedUpIds = listIds((item) => item.card?.photos.every((photo) => photo.file !== null));
  return database.runTransaction(async (transaction) => {
    await insertItems(transaction, items);
    await insertVersionRecords(transaction, records);
    await insertKeptVersionIds(transaction, keptIds);
    await deleteCardChanges(transaction, backedUpIds);
  });
}

/** Leaves out each item whose id is in use, and gives such an event or photo a new id. */
async function excludeUsedIds(database, items) {
  const listEntities = (item) => [
    item.card ?? item.activity,
    ...(item.activity?.events ?? []),
    ...listItemPhotos(item),
  ];
  const usedIds = await findUsedIds(
    database,
    items.flatMap(listEntities).map((entity) => entity.id),
  );
  const assignId = (entity) => ({
    ...entity,
    id: usedIds.has(entity.id) ? createUuid() : entity.id,
    backupId: entity.id,
  });
  return items
    .filter((item) => !usedIds.has(item.itemId))
    .map((item) => mapItemPhotos(item, (photos) => photos.map(assignId)))
    .map(({ activity, ...item }) => ({
      ...item,
      activity: activity && { ...activity, events: activity.events.map(assignId) },
    }));
}

async function writePhotoFiles(runtime, photo, bytes) {
  const { fileSystem } = runtime;
  const uri = getOriginalUri(fileSystem, photo);
  await fileSystem.createDirectory(getPhotoDirectoryUri(fileSystem, photo.id));
  await fileSystem.deleteEntry(uri);
  await fileSystem.writeBytes(uri, bytes);
  runtime.undecodablePhotoIds.delete(photo.id);
  if (photo.status === 'pending') {
    return;
  }
  try {
    await writeDerivedRenditions(runtime, photo);
  } catch (error) {
    // Decoding also fails when memory is low. The original is kept, and renditions are rebuilt later.
    if (error.name !== 'ImageDecodeError') {
      throw error;
    }
    logError(error);
  }
}

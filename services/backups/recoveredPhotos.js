import { v5 as deriveUuid } from 'uuid';
import { createEmptyCard } from '../../models/cards/card';
import { getPhotoDirectoryUri } from '../../models/photos/photo';
import { insertCard } from '../../storage/cards';
import { findUsedIds } from '../../storage/importedItems';
import { insertPhoto, listPhotoIds } from '../../storage/photos';
import { createYielder } from '../../utils/createYielder';
import { getEntryName } from '../../utils/getEntryName';
import { mapWithYields } from '../../utils/mapWithYields';
import { convertPendingPhotos } from '../photos/convertPendingPhotos';
import { writePendingPhoto } from '../photos/pendingPhotos';
import { dismissRecoveries, listRecoveredPhotoUris } from './databaseRecovery';
import { runBackupTask } from './runBackupTask';

const RECOVERED_TAG = 'recovered';
const PENDING_PHOTO = {
  shortId: 1,
  status: 'pending',
  width: null,
  height: null,
  lat: null,
  lon: null,
};

/** Returns the `{ id, directoryUri, uri }` of each recovered photo that has an original. */
export async function listRecoveredPhotos(fileSystem, signal) {
  function describePhoto(directoryUri) {
    // While the picked file exists, `full` can be incomplete.
    const uris = [`${directoryUri}source.jpg`, `${directoryUri}full.jpg`];
    const uri = uris.find((fileUri) => fileSystem.getFileSize(fileUri) > 0);
    return { id: getEntryName(directoryUri), directoryUri, uri };
  }

  const directoryUris = await listRecoveredPhotoUris(fileSystem);
  return (await mapWithYields(directoryUris, describePhoto, signal)).filter(({ uri }) => uri);
}

/** Deletes each recovered photo whose original a restore has stored again. */
export async function deleteRestoredDuplicates({ database, fileSystem }, signal) {
  const yieldIfDue = createYielder(signal);
  const storedIds = new Set(await listPhotoIds(database));
  for (const { id, directoryUri, uri } of await listRecoveredPhotos(fileSystem, signal)) {
    const storedUri = getPhotoDirectoryUri(fileSystem, id) + getEntryName(uri);
    if (storedIds.has(id) && fileSystem.getFileSize(storedUri) === fileSystem.getFileSize(uri)) {
      await fileSystem.deleteEntry(directoryUri);
    }
    await yieldIfDue();
  }
  await dismissFinishedRecoveries(fileSystem);
}

/**
 * Makes one card of each recovered photo, dated by its file, and returns their count. After a failure
 * or cancellation another call continues with the rest.
 */
export function addRecoveredPhotos(runtime, { onProgress, signal } = {}) {
  return runBackupTask(runtime, async () => {
    const yieldIfDue = createYielder(signal);
    await deleteRestoredDuplicates(runtime, signal);
    const photos = await listRecoveredPhotos(runtime.fileSystem, signal);
    for (const [index, photo] of photos.entries()) {
      await yieldIfDue();
      await runtime.enqueuePhotoTask(() => insertPhotoCard(runtime, photo));
      await runtime.fileSystem.deleteEntry(photo.directoryUri);
      await convertPendingPhotos(runtime);
      onProgress?.((index + 1) / photos.length);
    }
    await dismissFinishedRecoveries(runtime.fileSystem);
    return photos.length;
  });
}

async function dismissFinishedRecoveries(fileSystem) {
  if ((await listRecoveredPhotos(fileSystem)).length === 0) {
    await dismissRecoveries({ fileSystem });
  }
}

async function insertPhotoCard({ database, deviceId, fileSystem }, photo) {
  // Derived ids make a repeated call add nothing, and leave the photo's own id to a later restore.
  const cardId = deriveUuid(`card:${photo.id}`, deriveUuid.URL);
  const photoId = deriveUuid(`photo:${photo.id}`, deriveUuid.URL);
  if ((await findUsedIds(database, [cardId])).size > 0) {
    return;
  }
  const date = new Date(fileSystem.getModifiedMs(photo.uri) ?? Date.now());
  const card = {
    ...createEmptyCard(cardId, deviceId, date),
    tags: [RECOVERED_TAG],
    nextShortId: 2,
  };

  await fileSystem.deleteEntry(getPhotoDirectoryUri(fileSystem, photoId));
  await writePendingPhoto(fileSystem, photoId, async (sourceUri) => {
    await fileSystem.copyFile(photo.uri, sourceUri);
    await database.runTransaction(async (transaction) => {
      await insertCard(transaction, card);
      await insertPhoto(transaction, {
        ...PENDING_PHOTO,
        id: photoId,
        cardId,
        takenAt: card.createdAt,
        utcOffsetMinutes: card.utcOffsetMinutes,
      });
    });
  });
}

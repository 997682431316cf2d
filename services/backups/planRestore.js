import { listItemPhotos } from '../../models/item';
import { getOriginalUri } from '../../models/photos/photo';
import { countOlderCards, isAppEmpty, listSavedPhotos } from '../../storage/backupRows';
import { listEntityIds } from '../../storage/database';
import { createYielder } from '../../utils/createYielder';
import { isCompleteJpeg } from '../../utils/imageFiles';
import { indexById } from '../../utils/indexById';

/**
 * Returns what a restore of `content` would add now: the `items` and `reports` whose ids are not
 * stored, the stored `incompletePhotos` whose files it can fill in, and whether it `appliesSettings`.
 */
export async function planRestore(runtime, content, imageFilesById, signal) {
  const { database } = runtime;
  const storedIds = new Set(Object.values(await listEntityIds(database)).flat());
  const declaredPhotosById = indexById(content.items.flatMap(listItemPhotos));
  const incompletePhotos = await listIncompletePhotos(runtime, imageFilesById, signal);
  return {
    items: content.items.filter((item) => !storedIds.has(item.itemId)),
    reports: content.reports.filter(({ report }) => !storedIds.has(report.id)),
    incompletePhotos: incompletePhotos.map((photo) => ({
      ...photo,
      byteCount: declaredPhotosById.get(photo.id)?.byteCount,
    })),
    newerCardCount: await countOlderCards(
      database,
      content.items.flatMap((item) => item.card ?? []),
    ),
    appliesSettings: content.labels !== null && (await isAppEmpty(database)),
  };
}

export function countEntities(items, reports) {
  const cardCount = items.filter((item) => item.card).length;
  return { cardCount, activityCount: items.length - cardCount, reportCount: reports.length };
}

async function listIncompletePhotos({ database, fileSystem }, imageFilesById, signal) {
  const yieldIfDue = createYielder(signal);
  const incompletePhotos = [];
  for (const photo of await listSavedPhotos(database)) {
    const files = imageFilesById.get(photo.id);
    if (files && (await isIncomplete(fileSystem, getOriginalUri(fileSystem, photo), files))) {
      incompletePhotos.push(photo);
    }
    await yieldIfDue();
  }
  return incompletePhotos;
}

/** Returns whether the file at `uri` is missing, or is truncated and one of `sourceFiles` is longer. */
async function isIncomplete(fileSystem, uri, sourceFiles) {
  const byteCount = fileSystem.getFileSize(uri) ?? 0;
  return (
    !(await isCompleteJpeg(fileSystem, uri)) &&
    sourceFiles.some((file) => file.getByteCount() > byteCount)
  );
}

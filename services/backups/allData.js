// The content of a backup and of Export all data.
import { buildPhotoEntry } from '../../exporters/json/photoEntries';
import {
  serializeBackupCard,
  serializeBackupReport,
  serializeLetterhead,
} from '../../exporters/json/serializeBackup';
import { serializeActivity, serializeHeader } from '../../exporters/json/serializeData';
import { streamJson } from '../../exporters/json/streamJson';
import { getOriginalUri } from '../../models/photos/photo';
import { getLogoUri } from '../../models/reports/letterhead';
import { getActivities } from '../../storage/activities';
import { listSavedPhotos, listStoredGroups } from '../../storage/backupRows';
import { getStoredCards } from '../../storage/cards';
import { listEntityIds } from '../../storage/database';
import { applyInheritedLocations } from '../../storage/inheritedLocations';
import { getReportContent, getSummaryDraft } from '../../storage/reports';
import {
  getGeoExportCount,
  getLabels,
  getLetterhead,
  getUserSettings,
} from '../../storage/settings';
import { listKeptVersionIds, listVersionRecords } from '../../storage/versionRecords';
import { indexById } from '../../utils/indexById';
import { mapWithYields } from '../../utils/mapWithYields';

const BATCH_SIZE = 200;

/** Returns `{ id, name, uri, byteCount, isPending }` for the logo and each original photo that exists. */
export async function listImageFiles({ database, fileSystem }, signal) {
  const { logoId } = await getLetterhead(database);
  const images = (await listSavedPhotos(database)).map((photo) => ({
    id: photo.id,
    uri: getOriginalUri(fileSystem, photo),
    isPending: photo.status === 'pending',
  }));
  if (logoId) {
    // In a split export the logo must be in part 1, because settings are restored only once.
    images.unshift({ id: logoId, uri: getLogoUri(fileSystem, logoId), isPending: false });
  }
  const describeFile = (image) =>
    buildPhotoEntry(image.id, { ...image, byteCount: fileSystem.getFileSize(image.uri) });
  return (await mapWithYields(images, describeFile, signal)).filter((file) => file.byteCount > 0);
}

/**
 * Passes the JSON of everything stored to `writeBytes`, in chunks. `imageFiles` are the results of
 * listImageFiles that accompany it. Returns the number of photos that are not among them.
 */
export async function writeAllDataJson(runtime, { imageFiles, writeBytes, onProgress, signal }) {
  const { database, keyValueStore } = runtime;
  const filesById = indexById(imageFiles);
  const photosById = indexById(await listSavedPhotos(database));
  let missingPhotoCount = 0;

  function getFileFields(id) {
    const file = filesById.get(id);
    return { file: file?.name ?? null, byteCount: file?.byteCount ?? null };
  }

  function getPhotoFields({ id }) {
    missingPhotoCount += filesById.has(id) ? 0 : 1;
    return { ...getFileFields(id), isCameraCapture: photosById.get(id)?.isCameraCapture ?? false };
  }

  const labels = await getLabels(keyValueStore);
  const context = { exportedAt: new Date().toISOString(), labels, getPhotoFields };
  const letterhead = await getLetterhead(database);
  const header = {
    ...serializeHeader(context),
    settings: {
      ...(await getUserSettings(database)),
      geoExportCount: await getGeoExportCount(keyValueStore),
    },
    letterhead: serializeLetterhead(letterhead, getFileFields(letterhead.logoId)),
    groups: await listStoredGroups(database),
    versionRecords: await listVersionRecords(database),
    keptVersionIds: await listKeptVersionIds(database),
  };
  const arrays = await describeArrays(database, context);
  await streamJson({ header, arrays, writeBytes, onProgress, signal });
  return missingPhotoCount;
}

async function describeArrays(database, context) {
  const { cardIds, activityIds, reportIds } = await listEntityIds(database);

  async function loadCards(ids) {
    const storedCards = await getStoredCards(database, ids);
    const cards = await applyInheritedLocations(database, storedCards);
    return cards.map((card, index) => serializeBackupCard(card, storedCards[index], context));
  }

  async function loadActivities(ids) {
    const activities = await getActivities(database, ids);
    return activities.map((activity) => serializeActivity(activity, context));
  }

  async function loadReport([id]) {
    const content = await getReportContent(database, id);
    return content ? [serializeBackupReport(content, await getSummaryDraft(database, id))] : [];
  }

  return [
    { key: 'cards', ids: cardIds, batchSize: BATCH_SIZE, loadBatch: loadCards },
    { key: 'activities', ids: activityIds, batchSize: BATCH_SIZE, loadBatch: loadActivities },
    { key: 'reports', ids: reportIds, batchSize: 1, loadBatch: loadReport },
  ];
}

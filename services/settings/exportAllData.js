import { describeOutputFile } from '../../exporters/describeOutputFile';
import { findPhotoEntry } from '../../exporters/json/photoEntries';
import {
  serializeActivity,
  serializeCard,
  serializeHeader,
  serializeReport,
} from '../../exporters/json/serializeData';
import { splitDataArchive } from '../../exporters/json/splitDataArchive';
import { writeJsonFile } from '../../exporters/json/writeJsonFile';
import { writeZipVolumes, ZIP_FILE_TYPE } from '../../exporters/writeZipVolumes';
import { getLocalDate } from '../../models/captureTime';
import { getActivities } from '../../storage/activities';
import { getCards } from '../../storage/cards';
import { listEntityIds } from '../../storage/database';
import { getReportContent } from '../../storage/reports';
import { getLabels } from '../../storage/settings';
import { runWithSpaceCheck } from '../../utils/diskSpace';
import { rejectOnAbort } from '../../utils/rejectOnAbort';
import { splitProgress } from '../../utils/splitProgress';
import { sumBy } from '../../utils/sumBy';
import { getZipByteCount } from '../../utils/writeZip';
import { convertPendingPhotos } from '../photos/convertPendingPhotos';
import { runExportJob } from '../runExportJob';

const BATCH_SIZE = 200;
const JSON_AND_ZIP_PROGRESS_WEIGHTS = [1, 19];

/**
 * Writes every card, activity and report as one JSON file, or with `includePhotos` as one or more
 * zips. Returns `{ files, missingPhotoCount }`.
 */
export async function exportAllData(runtime, { includePhotos = false, onProgress, signal } = {}) {
  await rejectOnAbort(convertPendingPhotos(runtime), signal);
  const photoEntries = [];
  let missingPhotoCount = 0;

  function includePhoto(photo) {
    const entry = findPhotoEntry(runtime.fileSystem, photo);
    if (!entry) {
      missingPhotoCount += 1;
      return { file: null };
    }
    photoEntries.push(entry);
    return { file: entry.name };
  }

  async function writeFiles(outputDirectory) {
    const fileBaseName = `Field notes data ${getLocalDate(new Date())}`;
    const request = { outputDirectory, fileBaseName, signal };
    if (!includePhotos) {
      return [await writeDataFile(runtime, { ...request, onProgress }, () => ({ file: null }))];
    }
    const [onJsonProgress, onZipProgress] = splitProgress(
      onProgress,
      JSON_AND_ZIP_PROGRESS_WEIGHTS,
    );
    const { uri } = await writeDataFile(
      runtime,
      { ...request, onProgress: onJsonProgress },
      includePhoto,
    );
    return writeArchives(runtime, { ...request, onProgress: onZipProgress }, uri, photoEntries);
  }

  // The size is known only after the rows have been read, so writeArchives checks the space.
  const files = await runExportJob(runtime, { estimatedByteCount: 0, signal }, writeFiles);
  onProgress?.(1);
  return { files, missingPhotoCount };
}

async function writeDataFile({ database, fileSystem, keyValueStore }, request, getPhotoFields) {
  const { outputDirectory, fileBaseName, onProgress, signal } = request;
  const labels = await getLabels(keyValueStore);
  const context = { exportedAt: new Date().toISOString(), labels, getPhotoFields };
  const file = describeOutputFile(outputDirectory, `${fileBaseName}.json`, 'application/json');
  const header = serializeHeader(context);
  const arrays = await describeArrays(database, context);
  await writeJsonFile({ fileSystem, uri: file.uri, header, arrays, onProgress, signal });
  return file;
}

async function describeArrays(database, context) {
  const { cardIds, activityIds, reportIds } = await listEntityIds(database);

  async function loadCards(ids) {
    return (await getCards(database, ids)).map((card) => serializeCard(card, context));
  }

  async function loadActivities(ids) {
    const activities = await getActivities(database, ids);
    return activities.map((activity) => serializeActivity(activity, context));
  }

  async function loadReport([id]) {
    const content = await getReportContent(database, id);
    return content ? [serializeReport(content)] : [];
  }

  return [
    { key: 'cards', ids: cardIds, batchSize: BATCH_SIZE, loadBatch: loadCards },
    { key: 'activities', ids: activityIds, batchSize: BATCH_SIZE, loadBatch: loadActivities },
    { key: 'reports', ids: reportIds, batchSize: 1, loadBatch: loadReport },
  ];
}

async function writeArchives({ fileSystem }, request, jsonUri, photoEntries) {
  const jsonContent = { uri: jsonUri, byteCount: fileSystem.getFileSize(jsonUri) };
  const volumes = splitDataArchive(jsonContent, photoEntries);
  const files = await runWithSpaceCheck(fileSystem, sumBy(volumes, getZipByteCount), () =>
    writeZipVolumes({ ...request, fileSystem, fileType: ZIP_FILE_TYPE, volumes }),
  );
  await fileSystem.deleteEntry(jsonUri);
  return files;
}

import { describeOutputFile } from '../../exporters/describeOutputFile';
import { splitDataArchive } from '../../exporters/json/splitDataArchive';
import { writeZipVolumes, ZIP_FILE_TYPE } from '../../exporters/writeZipVolumes';
import { getExportBaseName } from '../../models/backups/backupFiles';
import { runWithSpaceCheck } from '../../utils/diskSpace';
import { rejectOnAbort } from '../../utils/rejectOnAbort';
import { splitProgress } from '../../utils/splitProgress';
import { sumBy } from '../../utils/sumBy';
import { getZipByteCount } from '../../utils/writeZip';
import { listImageFiles, writeAllDataJson } from '../backups/allData';
import { convertPendingPhotos } from '../photos/convertPendingPhotos';
import { runExportJob } from '../runExportJob';

const JSON_AND_ZIP_PROGRESS_WEIGHTS = [1, 19];

/**
 * Writes everything stored as one JSON file, or with `includePhotos` as one or more zips. Returns
 * `{ files, missingPhotoCount }`.
 */
export async function exportAllData(runtime, { includePhotos = false, onProgress, signal } = {}) {
  await rejectOnAbort(convertPendingPhotos(runtime), signal);
  let missingPhotoCount = 0;

  async function writeFiles(outputDirectory) {
    const fileBaseName = getExportBaseName(new Date());
    const jsonFile = describeOutputFile(
      outputDirectory,
      `${fileBaseName}.json`,
      'application/json',
    );
    if (!includePhotos) {
      await writeJsonFile(runtime, jsonFile.uri, { imageFiles: [], onProgress, signal });
      return [jsonFile];
    }
    const [onJsonProgress, onZipProgress] = splitProgress(
      onProgress,
      JSON_AND_ZIP_PROGRESS_WEIGHTS,
    );
    // An export may be sent to others, and the picked file of a pending photo still has its EXIF data.
    const imageFiles = (await listImageFiles(runtime, signal)).filter((file) => !file.isPending);
    missingPhotoCount = await writeJsonFile(runtime, jsonFile.uri, {
      imageFiles,
      onProgress: onJsonProgress,
      signal,
    });
    const request = { outputDirectory, fileBaseName, onProgress: onZipProgress, signal };
    return writeArchives(runtime, request, jsonFile.uri, imageFiles);
  }

  // The size is known only after the rows have been read, so writeArchives checks the space.
  const files = await runExportJob(runtime, { estimatedByteCount: 0, signal }, writeFiles);
  onProgress?.(1);
  return { files, missingPhotoCount };
}

async function writeJsonFile(runtime, uri, request) {
  const writer = runtime.fileSystem.openWriter(uri);
  try {
    return await writeAllDataJson(runtime, { ...request, writeBytes: writer.writeBytes });
  } finally {
    writer.close();
  }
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

import { splitProgress } from '../utils/splitProgress';
import { getZipByteCount, writeZip } from '../utils/writeZip';
import { describeOutputFile } from './describeOutputFile';

export const ZIP_FILE_TYPE = { extension: 'zip', mimeType: 'application/zip' };

/** Returns `baseName`, followed by "part 2 of 5" if there are several volumes. */
export function formatVolumeName(baseName, volumeIndex, volumeCount) {
  return volumeCount > 1 ? `${baseName} part ${volumeIndex + 1} of ${volumeCount}` : baseName;
}

/** Writes one archive for each array of zip entries in `volumes`, and returns the files. */
export async function writeZipVolumes({
  fileSystem,
  outputDirectory,
  fileBaseName,
  fileType: { extension, mimeType },
  volumes,
  onProgress,
  signal,
}) {
  const progressHandlers = splitProgress(onProgress, volumes.map(getZipByteCount));
  const files = [];
  for (const [index, entries] of volumes.entries()) {
    const name = `${formatVolumeName(fileBaseName, index, volumes.length)}.${extension}`;
    const file = describeOutputFile(outputDirectory, name, mimeType);
    await writeZip({
      fileSystem,
      outputUri: file.uri,
      entries,
      onProgress: progressHandlers[index],
      signal,
    });
    files.push(file);
  }
  return files;
}

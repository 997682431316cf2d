// Finds the backups in what the user picked. An entry is `{ name, uri, isDirectory }`, and a container
// is the `{ name, files }` of one directory, zip or JSON file, where `files` are source files.
import { PACKET_JSON_NAME } from '../../exporters/packet/packetFormat';
import {
  isBackupOrExportName,
  parseDataFileName,
  parsePhotoFileName,
  PHOTO_DIRECTORY_NAME,
} from '../../models/backups/backupFiles';
import { groupByKey } from '../../utils/groupByKey';
import { throwIfAborted } from '../../utils/throwIfAborted';
import { UserError } from '../../utils/UserError';
import { describePlainFile, listZipFiles } from './sourceFiles';

const HEAD_BYTE_COUNT = 64;

/**
 * Returns `{ candidates, imageFilesById }` for `entries`. A candidate is `{ name, dataFiles }`, newest
 * file first, or `{ name, error }`. Ids are UUIDs, so any container may supply the file of a photo:
 * that joins the parts of a split export.
 */
export async function scanEntries(runtime, entries, signal) {
  const containers = await listContainers(runtime, entries, signal);
  const imageFiles = containers.flatMap(({ files }) => files.filter(isImageFile));
  return {
    candidates: containers
      .map(({ name, files, error }) => ({ name, dataFiles: listDataFiles(files), error }))
      .filter(({ dataFiles, error }) => error || dataFiles.length > 0),
    imageFilesById: groupByKey(imageFiles, (file) => parsePhotoFileName(file.name)),
  };
}

/** Returns whether the file at `uri` is for Restore and not for Import Review. It never rejects. */
export async function isRestoreFile({ fileSystem }, uri) {
  const containers = await openFile(fileSystem, { uri }).catch(() => []);
  return containers.some(
    ({ files }) => listDataFiles(files).length > 0 || files.every(isImageFile),
  );
}

function isImageFile(file) {
  return parsePhotoFileName(file.name) !== null;
}

function listDataFiles(files) {
  return files
    .filter((file) => parseDataFileName(file.name) !== null)
    .sort((first, second) => parseDataFileName(second.name) - parseDataFileName(first.name));
}

async function listContainers(runtime, entries, signal) {
  const containers = [];
  for (const entry of entries) {
    try {
      const opening = entry.isDirectory
        ? openDirectory(runtime, entry, signal)
        : openFile(runtime.fileSystem, entry, signal);
      containers.push(...(await opening));
    } catch (cause) {
      throwIfAborted(signal);
      const message = 'It could not be read. It may be incomplete, or protected by a password.';
      const error = cause instanceof UserError ? cause : new UserError(message, { cause });
      containers.push({ name: entry.name, files: [], error });
    }
  }
  return containers;
}

/** A drive can hold any number of other files, so only those with the app's names are opened. */
async function openDirectory(runtime, { name, uri }, signal) {
  const { externalStorage, fileSystem } = runtime;
  const entries = await externalStorage.listEntries(uri);
  const photoDirectory = entries.find(
    (entry) => entry.isDirectory && entry.name === PHOTO_DIRECTORY_NAME,
  );
  const photoEntries = photoDirectory ? await externalStorage.listEntries(photoDirectory.uri) : [];
  const files = [...entries, ...photoEntries]
    .filter((entry) => !entry.isDirectory)
    .map((entry) => describePlainFile(fileSystem, entry));
  const ownEntries = entries.filter((entry) => isBackupOrExportName(entry.name));
  return [{ name, files }, ...(await listContainers(runtime, ownEntries, signal))];
}

/** A file is judged by its content, because Android often reveals no extension. */
async function openFile(fileSystem, { name, uri }, signal) {
  const head = new TextDecoder().decode(await fileSystem.readByteRange(uri, 0, HEAD_BYTE_COUNT));
  if (head.trimStart().startsWith('{')) {
    return [{ name, files: [describePlainFile(fileSystem, { name: 'data.json', uri })] }];
  }
  if (!head.startsWith('PK')) {
    throw new UserError(
      'This file is not a Field Notes backup: it is neither a zip nor JSON in UTF-8.',
    );
  }
  const files = await listZipFiles(fileSystem, uri, signal);
  if (files.some((file) => file.name === PACKET_JSON_NAME)) {
    throw new UserError('This file is a packet. Open it with Import packet in Settings.');
  }
  // A zip of a whole drive can hold several backups, each in its own directory.
  const filesByDirectory = groupByKey(files, (file) => file.path.slice(0, -file.name.length));
  return [...filesByDirectory.values()].map((directoryFiles) => ({ name, files: directoryFiles }));
}

/** Returns the `{ name, params }` of the screen that opens `uri`, a copy in the cache directory. */
export async function getFileRoute(runtime, uri) {
  if (await isRestoreFile(runtime, uri)) {
    const entry = { name: 'Export', uri, isDirectory: false, isCopy: true };
    return { name: 'Restore', params: { entries: [entry] } };
  }
  return { name: 'ImportReview', params: { uri } };
}

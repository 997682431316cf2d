// The writes of a backup. Android can neither rename a file in a picked directory nor find one by
// name quickly, so each directory is listed once, and each file is written under its final name.
import {
  getDataFileName,
  getPhotoFileName,
  parseDataFileName,
  PHOTO_DIRECTORY_NAME,
} from '../../models/backups/backupFiles';
import { isCompleteJpeg } from '../../utils/imageFiles';
import { logError } from '../../utils/logError';
import { UserError } from '../../utils/UserError';

/**
 * Lists the directory `backupName` in `pickedDirectory`, and creates it if needed. The user may also
 * have picked that directory itself. Returns the `directory` that the other functions take.
 */
export async function openBackupDirectory({ externalStorage }, pickedDirectory, backupName) {
  async function listDirectory(uri) {
    return { uri, entries: await externalStorage.listEntries(uri) };
  }

  async function openSubdirectory(parent, name) {
    const entry = parent.entries.find((child) => child.isDirectory && child.name === name);
    return listDirectory(
      entry?.uri ?? (await externalStorage.createSubdirectory(parent.uri, name)),
    );
  }

  try {
    const root = await listDirectory(pickedDirectory.uri);
    const backup =
      pickedDirectory.name === backupName ? root : await openSubdirectory(root, backupName);
    const photos = await openSubdirectory(backup, PHOTO_DIRECTORY_NAME);
    return {
      uri: backup.uri,
      lastSequence: Math.max(0, ...backup.entries.map(({ name }) => parseDataFileName(name) ?? 0)),
      photoDirectoryUri: photos.uri,
      photoUrisByName: new Map(photos.entries.map(({ name, uri }) => [name, uri])),
    };
  } catch (error) {
    return throwDestinationError(error);
  }
}

/** Copies `file`, a result of listImageFiles. Returns 'copied', 'skipped' or 'unreadable'. */
export async function copyImageFile({ externalStorage, fileSystem }, directory, file) {
  const { photoDirectoryUri, photoUrisByName } = directory;
  const name = getPhotoFileName(file.id);
  const copyUri = photoUrisByName.get(name);
  if (copyUri && (await isUsableCopy(fileSystem, copyUri, file))) {
    return 'skipped';
  }
  if (copyUri) {
    await externalStorage.deleteFile(copyUri).catch(throwDestinationError);
  }
  try {
    await externalStorage.copyToDirectory(file.uri, photoDirectoryUri, {
      name,
      mimeType: 'image/jpeg',
    });
    return 'copied';
  } catch (error) {
    await deletePartialFile(externalStorage, photoDirectoryUri, name).catch(logError);
    // One unreadable photo must not prevent the backup of all others.
    const sourceBytes = await fileSystem.readBytes(file.uri).catch(logError);
    return sourceBytes ? throwDestinationError(error) : 'unreadable';
  }
}

/** Writes the next data file with `writeContent(writeBytes)`, and returns its `{ name, uri }`. */
export async function writeDataFile({ externalStorage }, directory, writeContent) {
  const name = getDataFileName(directory.lastSequence + 1);
  const file = await externalStorage
    .createFile(directory.uri, { name, mimeType: 'application/json' })
    .catch(throwDestinationError);
  const writeBytes = (bytes) => file.appendBytes(bytes).catch(throwDestinationError);
  try {
    await writeContent(writeBytes).finally(() => file.closeFile().catch(throwDestinationError));
  } catch (error) {
    await externalStorage.deleteFile(file.uri).catch(logError);
    throw error;
  }
  return { name, uri: file.uri };
}

async function deletePartialFile(externalStorage, directoryUri, name) {
  const entries = await externalStorage.listEntries(directoryUri);
  const entry = entries.find((candidate) => candidate.name === name);
  if (entry) {
    await externalStorage.deleteFile(entry.uri);
  }
}

/** An original that was truncated on the phone must not replace its longer copy. */
async function isUsableCopy(fileSystem, copyUri, { uri, byteCount }) {
  const copyByteCount = fileSystem.getFileSize(copyUri);
  return (
    copyByteCount === byteCount ||
    (copyByteCount > byteCount && !(await isCompleteJpeg(fileSystem, uri)))
  );
}

// expo-file-system has no error codes that tell these causes apart.
function throwDestinationError(cause) {
  throw new UserError(
    'The backup could not be written. The drive may be full, read-only or disconnected. Earlier backups are unchanged.',
    { cause },
  );
}

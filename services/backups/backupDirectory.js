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
 * Returns `{ copyPhoto, writeDataFile }` for the directory `backupName` in `pickedDirectory`, and
 * creates it if needed. The user may also have picked that directory itself.
 */
export async function openBackupDirectory({ externalStorage, fileSystem }, pickedDirectory, backupName) {
  async function listDirectory(uri) {
    return { uri, entries: await externalStorage.listEntries(uri).catch(throwDestinationError) };
  }

  async function openSubdirectory(parent, name) {
    const entry = parent.entries.find((child) => child.isDirectory && child.name === name);
    return listDirectory(
      entry?.uri ?? (await externalStorage.createSubdirectory(parent.uri, name).catch(throwDestinationError)),
    );
  }

  /** Creates a file with the bytes that `writeContent(writeBytes)` passes, or leaves none. */
  async function writeFile(directoryUri, description, writeContent) {
    const file = await externalStorage.createFile(directoryUri, description).catch(throwDestinationError);
    try {
      try {
        await writeContent((bytes) => file.appendBytes(bytes).catch(throwDestinationError));
      } finally {
        await file.closeFile().catch(throwDestinationError);
      }
    } catch (error) {
      await externalStorage.deleteFile(file.uri).catch(logError);
      throw error;
    }
    return { name: description.name, uri: file.uri };
  }

  const root = await listDirectory(pickedDirectory.uri);
  const directory = pickedDirectory.name === backupName ? root : await openSubdirectory(root, backupName);
  const photoDirectory = await openSubdirectory(directory, PHOTO_DIRECTORY_NAME);
  const photoUrisByName = new Map(photoDirectory.entries.map(({ name, uri }) => [name, uri]));

  return {
    /** Copies a result of listImageFiles. Returns 'copied', 'skipped' or 'unreadable'. */
    async copyPhoto({ id, uri, byteCount }) {
      const name = getPhotoFileName(id);
      const copyUri = photoUrisByName.get(name);
      if (copyUri && (await isUsableCopy(fileSystem, copyUri, { uri, byteCount }))) {
        return 'skipped';
      }
      const bytes = await fileSystem.readBytes(uri).catch(logError);
      if (!bytes) {
        return 'unreadable';
      }
      if (copyUri) {
        await externalStorage.deleteFile(copyUri).catch(throwDestinationError);
      }
      const description = { name, mimeType: 'image/jpeg' };
      await writeFile(photoDirectory.uri, description, (writeBytes) => writeBytes(bytes));
      return 'copied';
    },

    /** Writes the next data file with `writeContent(writeBytes)`, and returns its `{ name, uri }`. */
    writeDataFile(writeContent) {
      const sequences = directory.entries.map((entry) => parseDataFileName(entry.name) ?? 0);
      const name = getDataFileName(Math.max(0, ...sequences) + 1);
      return writeFile(directory.uri, { name, mimeType: 'application/json' }, writeContent);
    },
  };
}

/** An original that was cut short on the phone must not replace its longer copy. */
async function isUsableCopy(fileSystem, copyUri, { uri, byteCount }) {
  const copyByteCount = fileSystem.getFileSize(copyUri);
  return copyByteCount === byteCount || (copyByteCount > byteCount && !(await isCompleteJpeg(fileSystem, uri)));
}

// expo-file-system has no error codes that tell these causes apart.
function throwDestinationError(cause) {
  throw new UserError(
    'The backup could not be written. The drive may be full, read-only or disconnected. Earlier backups are unchanged.',
    { cause },
  );
}

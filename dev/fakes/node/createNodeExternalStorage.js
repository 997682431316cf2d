import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { assertBytes } from '../shared/fileAssertions';

/**
 * Returns the entry of the file or directory at `entryPath`. A directory's URI has no trailing slash,
 * so that appending a name to it fails, as on Android.
 */
export function describePath(entryPath) {
  return {
    name: path.basename(entryPath),
    uri: pathToFileURL(path.resolve(entryPath)).href,
    isDirectory: fs.statSync(entryPath, { throwIfNoEntry: false })?.isDirectory() ?? false,
  };
}

/** Without a queued result, a picker is cancelled. */
export function createNodeExternalStorage(rootDirectory) {
  const queuedDirectories = [];
  const queuedFileLists = [];
  let availableBytes = Infinity;

  /** Accounts for the last `byteCount` bytes of a file. A full drive keeps only those that fit. */
  function consumeSpace(filePath, byteCount) {
    const excessByteCount = byteCount - availableBytes;
    availableBytes = Math.max(0, -excessByteCount);
    if (excessByteCount > 0) {
      fs.truncateSync(filePath, fs.statSync(filePath).size - excessByteCount);
      throw new Error(`Cannot write the file: filePath=${filePath}, availableBytes=0`);
    }
  }

  async function createFile(directoryUri, { name }) {
    const filePath = path.join(fileURLToPath(directoryUri), name);
    const descriptor = fs.openSync(filePath, 'wx');
    return {
      uri: pathToFileURL(filePath).href,
      async appendBytes(bytes) {
        assertBytes(bytes);
        fs.writeFileSync(descriptor, bytes);
        consumeSpace(filePath, bytes.length);
      },
      closeFile: async () => fs.closeSync(descriptor),
    };
  }

  return {
    pickDirectory: async () => queuedDirectories.shift() ?? null,
    pickFiles: async () => queuedFileLists.shift() ?? [],
    async listEntries(directoryUri) {
      const directoryPath = fileURLToPath(directoryUri);
      return fs
        .readdirSync(directoryPath)
        .map((name) => describePath(path.join(directoryPath, name)));
    },
    async createSubdirectory(directoryUri, name) {
      const directoryPath = path.join(fileURLToPath(directoryUri), name);
      fs.mkdirSync(directoryPath);
      return describePath(directoryPath).uri;
    },
    createFile,
    async copyToDirectory(sourceUri, directoryUri, { name }) {
      const filePath = path.join(fileURLToPath(directoryUri), name);
      fs.copyFileSync(fileURLToPath(sourceUri), filePath, fs.constants.COPYFILE_EXCL);
      consumeSpace(filePath, fs.statSync(filePath).size);
    },
    deleteFile: async (uri) => fs.unlinkSync(fileURLToPath(uri)),

    // Test controls
    /** Returns the path of a new empty directory outside the app's own. */
    createDrive: () => fs.mkdtempSync(path.join(rootDirectory, 'drive-')),
    queueDirectory(directoryPath) {
      queuedDirectories.push(describePath(directoryPath));
    },
    queueFiles(filePaths) {
      queuedFileLists.push(filePaths.map(describePath));
    },
    /** Sets the simulated free space of all drives. Writes decrease it. */
    setAvailableBytes(byteCount) {
      availableBytes = byteCount;
    },
  };
}

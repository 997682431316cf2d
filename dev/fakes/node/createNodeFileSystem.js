import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import {
  assertByteRange,
  assertBytes,
  assertEncodedUri,
  assertWritableUri,
} from '../shared/fileAssertions';

const DEFAULT_AVAILABLE_BYTES = 64_000_000_000;

/** Reads any file:// URI, and writes only in the two directories it creates in `rootDirectory`. */
export function createNodeFileSystem(rootDirectory) {
  const documentDirectory = createAppDirectory(rootDirectory, 'documents');
  const cacheDirectory = createAppDirectory(rootDirectory, 'cache');
  let availableBytes = DEFAULT_AVAILABLE_BYTES;

  function getWritablePath(uri) {
    const entryPath = getPath(uri);
    assertWritableUri(pathToFileURL(entryPath).href, [documentDirectory, cacheDirectory]);
    return entryPath;
  }

  function openWriter(uri) {
    const descriptor = fs.openSync(getWritablePath(uri), 'wx');
    let isClosed = false;
    return {
      writeBytes(bytes) {
        assertBytes(bytes);
        if (isClosed) {
          throw new Error(`The writer is closed: uri=${uri}`);
        }
        // A full disk keeps the bytes that fit, so the caller has a partial file to delete.
        const byteCount = Math.min(bytes.length, availableBytes);
        fs.writeFileSync(descriptor, bytes.subarray(0, byteCount));
        availableBytes -= byteCount;
        if (byteCount < bytes.length) {
          throw new Error(`Cannot write the file: uri=${uri}, availableBytes=0`);
        }
      },
      close() {
        if (!isClosed) {
          isClosed = true;
          fs.closeSync(descriptor);
        }
      },
    };
  }

  async function writeBytes(uri, bytes) {
    const writer = openWriter(uri);
    try {
      writer.writeBytes(bytes);
    } finally {
      writer.close();
    }
  }

  async function moveEntry(sourceUri, destinationUri) {
    const destinationPath = getWritablePath(destinationUri);
    if (fs.existsSync(destinationPath)) {
      throw new Error(`The destination already exists: destinationUri=${destinationUri}`);
    }
    fs.renameSync(getWritablePath(sourceUri), destinationPath);
  }

  return {
    documentDirectory,
    cacheDirectory,
    getAvailableBytes: () => availableBytes,
    getFileSize(uri) {
      const stats = fs.statSync(getPath(uri), { throwIfNoEntry: false });
      return stats?.isFile() ? stats.size : null;
    },
    getModifiedMs: (uri) =>
      fs.statSync(getPath(uri), { throwIfNoEntry: false })?.mtime.getTime() ?? null,
    async listDirectory(uri) {
      const directoryPath = getPath(uri);
      if (!fs.existsSync(directoryPath)) {
        return [];
      }
      return fs.readdirSync(directoryPath, { withFileTypes: true }).map((entry) => {
        const entryUri = pathToFileURL(path.join(directoryPath, entry.name)).href;
        return entry.isDirectory() ? `${entryUri}/` : entryUri;
      });
    },
    async createDirectory(uri) {
      fs.mkdirSync(getWritablePath(uri), { recursive: true });
    },
    async deleteEntry(uri) {
      const entryPath = getWritablePath(uri);
      // As on the phone, only a URI with a trailing slash names a directory.
      const stats = fs.statSync(entryPath, { throwIfNoEntry: false });
      if (stats?.isDirectory() === uri.endsWith('/')) {
        availableBytes += getEntrySize(entryPath);
        fs.rmSync(entryPath, { recursive: true });
      }
    },
    async copyFile(sourceUri, destinationUri) {
      await writeBytes(destinationUri, await readBytes(sourceUri));
    },
    moveFile: moveEntry,
    moveDirectory: moveEntry,
    readBytes,
    readByteRange,
    writeBytes,
    openWriter,

    // Test controls
    /** Sets the simulated free space. Writes decrease it and deletions increase it. */
    setAvailableBytes(byteCount) {
      availableBytes = byteCount;
    },
  };
}

function createAppDirectory(rootDirectory, name) {
  const directoryPath = path.resolve(rootDirectory, name);
  fs.mkdirSync(directoryPath, { recursive: true });
  return `${pathToFileURL(directoryPath).href}/`;
}

function getPath(uri) {
  assertEncodedUri(uri);
  return fileURLToPath(uri);
}

async function readBytes(uri) {
  const buffer = await fs.promises.readFile(getPath(uri));
  // The phone returns a plain Uint8Array, without the methods of Buffer.
  return new Uint8Array(buffer.buffer, buffer.byteOffset, buffer.length);
}

async function readByteRange(uri, offset, byteCount) {
  assertByteRange(offset, byteCount);
  const descriptor = fs.openSync(getPath(uri), 'r');
  try {
    const bytes = new Uint8Array(byteCount);
    return bytes.subarray(0, fs.readSync(descriptor, bytes, 0, byteCount, offset));
  } finally {
    fs.closeSync(descriptor);
  }
}

function getEntrySize(entryPath) {
  const stats = fs.lstatSync(entryPath);
  if (!stats.isDirectory()) {
    return stats.size;
  }
  return fs
    .readdirSync(entryPath)
    .reduce((byteCount, name) => byteCount + getEntrySize(path.join(entryPath, name)), 0);
}

import { Directory, File, FileMode, Paths } from 'expo-file-system';

function getFileSize(uri) {
  const file = new File(uri);
  // On iOS the size of a missing file is 0.
  return file.exists ? file.size : null;
}

async function listDirectory(uri) {
  const directory = new Directory(uri);
  if (!directory.exists) {
    return [];
  }
  // Callers compare these URIs with their own. entry.uri may spell the same path differently,
  // because /var and /private/var are one directory on iOS.
  return directory.list().map((entry) => {
    const entryUri = `${uri}${encodeURIComponent(entry.name)}`;
    return entry instanceof Directory ? `${entryUri}/` : entryUri;
  });
}

async function createDirectory(uri) {
  new Directory(uri).create({ intermediates: true, idempotent: true });
}

async function deleteEntry(uri) {
  const entry = uri.endsWith('/') ? new Directory(uri) : new File(uri);
  if (entry.exists) {
    entry.delete();
  }
}

async function readByteRange(uri, offset, byteCount) {
  const handle = new File(uri).open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return await handle.readBytes(byteCount);
  } finally {
    handle.close();
  }
}

function openNewFile(uri) {
  const file = new File(uri);
  file.create();
  return file.open(FileMode.WriteOnly);
}

// File.write() would replace an existing file, and it ignores a short write on Android.
async function writeBytes(uri, bytes) {
  const handle = openNewFile(uri);
  try {
    await handle.writeBytes(bytes);
  } finally {
    handle.close();
  }
}

function openWriter(uri) {
  const handle = openNewFile(uri);
  return {
    writeBytes: (bytes) => handle.writeBytesSync(bytes),
    close: () => handle.close(),
  };
}

export const fileSystem = {
  documentDirectory: Paths.document.uri,
  cacheDirectory: Paths.cache.uri,
  getAvailableBytes: () => Paths.availableDiskSpace,
  getFileSize,
  getModifiedMs: (uri) => new File(uri).lastModified,
  listDirectory,
  createDirectory,
  deleteEntry,
  copyFile: async (sourceUri, destinationUri) => new File(sourceUri).copy(new File(destinationUri)),
  moveFile: async (sourceUri, destinationUri) => new File(sourceUri).move(new File(destinationUri)),
  moveDirectory: async (sourceUri, destinationUri) =>
    new Directory(sourceUri).move(new Directory(destinationUri)),
  readBytes: async (uri) => new File(uri).bytes(),
  readByteRange,
  writeBytes,
  openWriter,
};

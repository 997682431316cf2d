import {
  assertByteRange,
  assertBytes,
  assertEncodedUri,
  assertWritableUri,
} from '../shared/fileAssertions';
import { openEntryStore } from './openEntryStore';

const AVAILABLE_BYTES = 64_000_000_000;

/** Stores files in IndexedDB. public/fileServiceWorker.js serves each one at its URI. */
export async function createBrowserFileSystem() {
  const documentDirectory = `${window.origin}/files/documents/`;
  const cacheDirectory = `${window.origin}/files/cache/`;
  const driveDirectory = `${window.origin}/files/Drive/`;
  const rootDirectories = [documentDirectory, cacheDirectory, driveDirectory];
  const store = await openEntryStore('files');
  // A file's value is its Blob, and a directory's is null.
  const entriesByUri = await store.readEntries();
  await startServiceWorker();

  function hasEntry(uri) {
    return entriesByUri.has(uri) || rootDirectories.includes(uri);
  }

  function getBlob(uri) {
    const blob = entriesByUri.get(uri);
    if (!blob) {
      throw new Error(`The file does not exist: uri=${uri}`);
    }
    return blob;
  }

  function assertCreatable(uri) {
    assertEncodedUri(uri);
    assertWritableUri(uri, rootDirectories);
    if (hasEntry(uri)) {
      throw new Error(`The destination already exists: uri=${uri}`);
    }
    if (!hasEntry(getParentUri(uri))) {
      throw new Error(`The parent directory does not exist: uri=${uri}`);
    }
  }

  function setEntry(uri, blob) {
    entriesByUri.set(uri, blob);
    return store.writeEntries([[uri, blob]]);
  }

  async function createEntry(uri, blob) {
    assertCreatable(uri);
    await setEntry(uri, blob);
  }

  async function createDirectory(uri) {
    assertWritableUri(uri, rootDirectories);
    const missingUris = [];
    for (let ancestorUri = uri; !hasEntry(ancestorUri); ancestorUri = getParentUri(ancestorUri)) {
      missingUris.unshift(ancestorUri);
    }
    await Promise.all(missingUris.map((missingUri) => createEntry(missingUri, null)));
  }

  async function deleteEntry(uri) {
    const deletedUris = uri.endsWith('/')
      ? [...entriesByUri.keys()].filter((entryUri) => entryUri.startsWith(uri))
      : [uri];
    deletedUris.forEach((deletedUri) => entriesByUri.delete(deletedUri));
    await store.deleteEntries(deletedUris);
  }

  async function copyFile(sourceUri, destinationUri) {
    await createEntry(destinationUri, getBlob(sourceUri));
  }

  return {
    documentDirectory,
    cacheDirectory,
    getAvailableBytes: () => AVAILABLE_BYTES,
    getFileSize: (uri) => entriesByUri.get(uri)?.size ?? null,
    getModifiedMs: (uri) => entriesByUri.get(uri)?.lastModified ?? null,
    listDirectory: async (uri) =>
      [...entriesByUri.keys()].filter((entryUri) => getParentUri(entryUri) === uri),
    createDirectory,
    deleteEntry,
    copyFile,
    async moveFile(sourceUri, destinationUri) {
      await copyFile(sourceUri, destinationUri);
      await deleteEntry(sourceUri);
    },
    async moveDirectory(sourceUri, destinationUri) {
      assertCreatable(destinationUri);
      const entries = [...entriesByUri].filter(([uri]) => uri.startsWith(sourceUri));
      await Promise.all(
        entries.map(([uri, blob]) => setEntry(destinationUri + uri.slice(sourceUri.length), blob)),
      );
      await deleteEntry(sourceUri);
    },
    readBytes: async (uri) => new Uint8Array(await getBlob(uri).arrayBuffer()),
    async readByteRange(uri, offset, byteCount) {
      assertByteRange(offset, byteCount);
      const range = getBlob(uri).slice(offset, offset + byteCount);
      return new Uint8Array(await range.arrayBuffer());
    },
    async writeBytes(uri, bytes) {
      assertBytes(bytes);
      await createEntry(uri, new File([bytes], ''));
    },
    openWriter(uri) {
      assertCreatable(uri);
      entriesByUri.set(uri, new Blob());
      const parts = [];
      return {
        writeBytes(bytes) {
          assertBytes(bytes);
          parts.push(bytes.slice());
        },
        close() {
          if (hasEntry(uri)) {
            setEntry(uri, new File(parts, ''));
          }
        },
      };
    },

    // For createBrowserExternalStorage
    driveDirectory,
  };
}

async function startServiceWorker() {
  const { serviceWorker } = navigator;
  await serviceWorker.register('/fileServiceWorker.js');
  const registration = await serviceWorker.ready;
  // The page has no controller on the first visit and after a forced reload.
  if (!serviceWorker.controller) {
    await new Promise((resolve) => {
      serviceWorker.addEventListener('controllerchange', resolve, { once: true });
      registration.active.postMessage('claimClients');
    });
  }
}

function getParentUri(uri) {
  return uri.slice(0, uri.lastIndexOf('/', uri.length - 2) + 1);
}

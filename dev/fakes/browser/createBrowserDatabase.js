import wasmUrl from '@sqlite.org/sqlite-wasm/sqlite3.wasm';
import { createFakeDatabase } from '../shared/createFakeDatabase';
import { openEntryStore } from './openEntryStore';

const CHUNK_LENGTH = 16_384;

/**
 * Keeps the database file in IndexedDB, in chunks. A commit resolves only after the chunks that it
 * changed are stored, so a reload cannot lose it.
 */
export async function createBrowserDatabase(fileSystem) {
  const store = await openEntryStore('database');
  let storedChunks = [...(await store.readEntries()).values()];

  async function storeChangedChunks(databaseBytes) {
    const chunks = splitDatabaseBytes(databaseBytes);
    const changedEntries = [...chunks.entries()]
      .filter(([index, chunk]) => !areChunksEqual(chunk, storedChunks[index]))
      // Given a view instead of a copy, IndexedDB would store the view's whole buffer.
      .map(([index, chunk]) => [index, chunk.slice()]);
    await store.writeEntries(changedEntries);
    if (chunks.length < storedChunks.length) {
      await store.deleteEntries([...storedChunks.keys()].slice(chunks.length));
    }
    storedChunks = chunks;
  }

  const wasmResponse = await fetch(wasmUrl);
  return createFakeDatabase({
    wasmBinary: await wasmResponse.arrayBuffer(),
    databaseBytes: storedChunks.length > 0 ? await new Blob(storedChunks).arrayBuffer() : null,
    fileSystem,
    onCommit: storeChangedChunks,
  });
}

/** Chunks are Int32Arrays, which take a quarter of the comparisons that bytes would. */
function splitDatabaseBytes(bytes) {
  const integers = new Int32Array(bytes.buffer);
  return Array.from({ length: Math.ceil(integers.length / CHUNK_LENGTH) }, (_, index) =>
    integers.subarray(index * CHUNK_LENGTH, (index + 1) * CHUNK_LENGTH),
  );
}

function areChunksEqual(chunk, storedChunk) {
  if (chunk.length !== storedChunk?.length) {
    return false;
  }
  for (let index = 0; index < chunk.length; index += 1) {
    if (chunk[index] !== storedChunk[index]) {
      return false;
    }
  }
  return true;
}

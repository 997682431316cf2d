import { createYielder } from './createYielder';
import { createZip } from './createZip';
import { getUtf8ByteCount } from './getUtf8ByteCount';
import { sumBy } from './sumBy';
import { throwIfAborted } from './throwIfAborted';
import { UserError } from './UserError';

// jszip writes no ZIP64 records.
export const MAX_ZIP_BYTE_COUNT = 2_000_000_000;
const MAX_ENTRY_COUNT = 65_000;

// The local header plus the central directory header. Each is followed by the entry's name.
const ENTRY_HEADER_BYTE_COUNT = 30 + 46;
const END_RECORD_BYTE_COUNT = 22;

// The earliest date of the zip format, so that an export without timestamps reveals no date.
const ENTRY_DATE = new Date('1980-01-01T00:00:00Z');

/** Returns the bytes that `entries` add to an archive, headers included. Names must be ASCII. */
export function getZipEntriesByteCount(entries) {
  return sumBy(entries, (entry) => {
    const byteCount = entry.byteCount ?? getUtf8ByteCount(entry.text);
    return ENTRY_HEADER_BYTE_COUNT + 2 * entry.name.length + byteCount;
  });
}

/** Returns the exact size of the file that `writeZip` writes for `entries`. */
export function getZipByteCount(entries) {
  return getZipEntriesByteCount(entries) + END_RECORD_BYTE_COUNT;
}

/**
 * Streams `entries` to a zip at `outputUri`, with one file in memory at a time. An entry is
 * `{ name, text }`, `{ name, uri, byteCount }` or `{ name, bytes, byteCount }`. Entries are stored
 * uncompressed: JPEGs do not shrink, and DEFLATE is slow without a JIT. If this rejects, the caller
 * deletes the partial file.
 */
export async function writeZip({ fileSystem, outputUri, entries, onProgress, signal }) {
  throwIfAborted(signal);
  const encodedEntries = entries.map(encodeTextEntry);
  const totalByteCount = getZipByteCount(encodedEntries);
  assertZipLimits(entries.length, totalByteCount);

  const encodeNextEntry = createZipEncoder(entries.map((entry) => entry.name));
  const yieldIfDue = createYielder(signal);
  const writer = fileSystem.openWriter(outputUri);
  let writtenByteCount = 0;
  try {
    for (const entry of encodedEntries) {
      const bytes = entry.bytes ?? (await fileSystem.readBytes(entry.uri));
      for (const chunk of await encodeNextEntry(bytes)) {
        writer.writeBytes(chunk);
        writtenByteCount += chunk.length;
      }
      onProgress?.(Math.min(1, writtenByteCount / totalByteCount));
      await yieldIfDue();
    }
  } finally {
    writer.close();
  }
}

// jszip's own UTF-8 encoder loops over characters in JavaScript; TextEncoder is native.
function encodeTextEntry(entry) {
  if (entry.text === undefined) {
    return entry;
  }
  const bytes = new TextEncoder().encode(entry.text);
  return { name: entry.name, bytes, byteCount: bytes.length };
}

function assertZipLimits(entryCount, byteCount) {
  if (entryCount > MAX_ENTRY_COUNT) {
    throw new UserError('This export would hold more than 65,000 files. Include fewer photos.');
  }
  if (byteCount > MAX_ZIP_BYTE_COUNT) {
    throw new UserError('This export would be larger than 2 GB. Include fewer photos.');
  }
}

/**
 * Returns `encodeNextEntry(bytes)`, to be awaited once for each of `names`, in order. It resolves
 * to the archive's chunks for that entry; those of the last entry end with the central directory.
 * The chunks are valid until the next call.
 *
 * jszip needs every entry before it starts, so each is added as a pending promise, on which its
 * stream waits. With `streamFiles` off (some readers reject stored entries with data descriptors),
 * it emits all chunks of an entry in one synchronous run. jszip's version is pinned for this.
 */
function createZipEncoder(names) {
  const zip = createZip();
  const contentResolvers = [];
  for (const name of names) {
    const content = new Promise((resolve) => contentResolvers.push(resolve));
    zip.file(name, content, { date: ENTRY_DATE, createFolders: false });
  }
  assertEntryOrder(names, Object.keys(zip.files));
  const stream = zip.generateInternalStream({ type: 'uint8array', compression: 'STORE' });

  // Both `zip` and a used resolver would keep the bytes of a written entry reachable.
  names.forEach((name) => zip.remove(name));
  contentResolvers.reverse();

  let request;
  stream.on('data', (chunk) => {
    request.chunks.push(chunk);
    request.resolve(request.chunks);
  });
  stream.on('error', (error) => request.reject(error));
  stream.resume();

  // jszip's long-lived objects keep their content until a full garbage collection. With one buffer
  // for all entries, each file's own bytes are freed by the next minor collection.
  let sharedBuffer = new Uint8Array(0);

  return function encodeNextEntry(bytes) {
    if (bytes.length > sharedBuffer.length) {
      sharedBuffer = new Uint8Array(bytes.length);
    }
    sharedBuffer.set(bytes);
    return new Promise((resolve, reject) => {
      request = { chunks: [], resolve, reject };
      const resolveContent = contentResolvers.pop();
      resolveContent(sharedBuffer.subarray(0, bytes.length));
    });
  };
}

// jszip keys its entries by name in an object, which merges duplicates and moves integers first.
function assertEntryOrder(names, zipNames) {
  if (names.length === 0) {
    throw new Error('Invalid entries: length=0');
  }
  const invalidName = names.find((name, index) => name !== zipNames[index]);
  if (invalidName !== undefined) {
    throw new Error(`Entry names must be unique and not integers: name=${invalidName}`);
  }
}

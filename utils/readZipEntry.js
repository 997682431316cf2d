import { buf as updateCrc32 } from 'crc-32';
import { Inflate } from 'fflate';
import { createYielder } from './createYielder';

// DEFLATE expands at most about 1,000 times, so one chunk never unpacks to more than 17 MB.
const CHUNK_BYTE_COUNT = 16_384;

/**
 * Returns the content of `entry`, a result of readZipDirectory. Rejects if the content has another
 * size or CRC-32 than declared, and stops unpacking as soon as it exceeds the declared size.
 */
export async function readZipEntry(entry, signal) {
  const packedBytes = await entry.readPackedBytes();
  const bytes = entry.isDeflated ? await inflateEntry(entry, packedBytes, signal) : packedBytes;
  let crc32 = 0;
  await forEachChunk(bytes, signal, (chunk) => {
    // The library returns a signed integer.
    crc32 = updateCrc32(chunk, crc32) >>> 0;
  });
  if (bytes.length !== entry.byteCount || crc32 !== entry.crc32) {
    throw new Error(
      `The content differs from its header: name=${entry.name}, byteCount=${bytes.length}, crc32=${crc32}`,
    );
  }
  return bytes;
}

async function inflateEntry({ name, byteCount }, packedBytes, signal) {
  const bytes = new Uint8Array(byteCount);
  let offset = 0;
  const inflater = new Inflate((chunk) => {
    if (offset + chunk.length > byteCount) {
      throw new Error(
        `The content exceeds its declared size: name=${name}, byteCount=${byteCount}`,
      );
    }
    bytes.set(chunk, offset);
    offset += chunk.length;
  });
  await forEachChunk(packedBytes, signal, (chunk, isLast) => inflater.push(chunk, isLast));
  return bytes.subarray(0, offset);
}

async function forEachChunk(bytes, signal, onChunk) {
  const yieldIfDue = createYielder(signal);
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTE_COUNT) {
    const endOffset = offset + CHUNK_BYTE_COUNT;
    onChunk(bytes.subarray(offset, endOffset), endOffset >= bytes.length);
    await yieldIfDue();
  }
}

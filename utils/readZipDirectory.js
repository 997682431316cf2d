// jszip cannot serve here: loadAsync loops over every byte of the archive without yielding, and its
// API does not expose an entry's CRC-32. Offsets are those of PKWARE's APPNOTE.TXT, section 4.3.
import { createYielder } from './createYielder';

const END_RECORD = { signature: 0x06054b50, byteCount: 22, entryCount: 10, directoryOffset: 16 };
const ZIP64_LOCATOR = { signature: 0x07064b50, byteCount: 20, recordOffset: 8 };
const ZIP64_END_RECORD = { byteCount: 56, entryCount: 32, directoryOffset: 48 };
const LOCAL_HEADER = { byteCount: 30, nameLength: 26, extraLength: 28 };
const CENTRAL_HEADER = {
  signature: 0x02014b50,
  byteCount: 46,
  flags: 8,
  method: 10,
  crc32: 16,
  packedSize: 20,
  unpackedSize: 24,
  nameLength: 28,
  extraLength: 30,
  commentLength: 32,
  localHeaderOffset: 42,
};
const EXTRA_FIELD_HEADER = { byteCount: 4, dataLength: 2 };

const MAX_COMMENT_LENGTH = 0xffff;
const MAX_TAIL_BYTE_COUNT = ZIP64_LOCATOR.byteCount + END_RECORD.byteCount + MAX_COMMENT_LENGTH;
// Enough for the headers of 200,000 photos.
const MAX_DIRECTORY_BYTE_COUNT = 32_000_000;
const MAX_DEFLATE_OVERHEAD_BYTE_COUNT = 1024;
const ZIP64_EXTRA_FIELD_ID = 1;
const ZIP64_PLACEHOLDER = 0xffffffff;
const ENCRYPTED_FLAG = 1;
const STORE_METHOD = 0;
const DEFLATE_METHOD = 8;

/**
 * Returns `{ name, byteCount, crc32, isDeflated, readPackedBytes }` for each entry of the zip in the
 * byte source `source`, and reads only its central directory. `byteCount` and `crc32` are as
 * declared; readZipEntry verifies them. Rejects if the archive is truncated, encrypted or compressed
 * by another method.
 */
export async function readZipDirectory(source, signal) {
  const { entryCount, directoryOffset } = await readEndRecord(source);
  const directoryByteCount = Math.min(source.byteCount - directoryOffset, MAX_DIRECTORY_BYTE_COUNT);
  const reader = createReader(await readExactRange(source, directoryOffset, directoryByteCount));
  const yieldIfDue = createYielder(signal);
  const entries = [];
  let offset = 0;
  while (entries.length < entryCount) {
    const { header, nextOffset } = readCentralHeader(reader, offset);
    entries.push({ ...header, readPackedBytes: () => readPackedBytes(source, header) });
    offset = nextOffset;
    await yieldIfDue();
  }
  return entries;
}

function readExactRange(source, offset, byteCount) {
  if (byteCount < 0 || offset + byteCount > source.byteCount) {
    throw new Error(`The range is outside the zip: offset=${offset}, byteCount=${byteCount}`);
  }
  return source.readRange(offset, byteCount);
}

/** Reading an integer outside `bytes` throws a RangeError. */
function createReader(bytes) {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  return {
    getUint16: (offset) => view.getUint16(offset, true),
    getUint32: (offset) => view.getUint32(offset, true),
    getUint64: (offset) => Number(view.getBigUint64(offset, true)),
    getBytes: (offset, length) => bytes.subarray(offset, offset + length),
  };
}

async function readEndRecord(source) {
  const tailByteCount = Math.min(source.byteCount, MAX_TAIL_BYTE_COUNT);
  const reader = createReader(
    await source.readRange(source.byteCount - tailByteCount, tailByteCount),
  );
  const offset = findEndRecordOffset(reader, tailByteCount);
  const locatorOffset = offset - ZIP64_LOCATOR.byteCount;
  if (locatorOffset >= 0 && reader.getUint32(locatorOffset) === ZIP64_LOCATOR.signature) {
    return readZip64EndRecord(source, reader.getUint64(locatorOffset + ZIP64_LOCATOR.recordOffset));
  }
  return {
    entryCount: reader.getUint16(offset + END_RECORD.entryCount),
    directoryOffset: reader.getUint32(offset + END_RECORD.directoryOffset),
  };
}

async function readZip64EndRecord(source, offset) {
  const reader = createReader(await readExactRange(source, offset, ZIP64_END_RECORD.byteCount));
  return {
    entryCount: reader.getUint64(ZIP64_END_RECORD.entryCount),
    directoryOffset: reader.getUint64(ZIP64_END_RECORD.directoryOffset),
  };
}

// Only the archive's comment follows the end record.
function findEndRecordOffset(reader, tailByteCount) {
  const maxOffset = tailByteCount - END_RECORD.byteCount;
  const minOffset = Math.max(0, maxOffset - MAX_COMMENT_LENGTH);
  for (let offset = maxOffset; offset >= minOffset; offset -= 1) {
    if (reader.getUint32(offset) === END_RECORD.signature) {
      return offset;
    }
  }
  throw new Error(`The zip has no end record: tailByteCount=${tailByteCount}`);
}

function readCentralHeader(reader, offset) {
  if (reader.getUint32(offset) !== CENTRAL_HEADER.signature) {
    throw new Error(`Invalid central header signature: offset=${offset}`);
  }
  const flags = reader.getUint16(offset + CENTRAL_HEADER.flags);
  const method = reader.getUint16(offset + CENTRAL_HEADER.method);
  if (flags & ENCRYPTED_FLAG || ![STORE_METHOD, DEFLATE_METHOD].includes(method)) {
    throw new Error(`Unsupported zip entry: flags=${flags}, method=${method}`);
  }

  const nameOffset = offset + CENTRAL_HEADER.byteCount;
  const nameLength = reader.getUint16(offset + CENTRAL_HEADER.nameLength);
  const extraOffset = nameOffset + nameLength;
  const commentOffset = extraOffset + reader.getUint16(offset + CENTRAL_HEADER.extraLength);
  const [byteCount, packedByteCount, localHeaderOffset] = resolveZip64Values(
    reader,
    [
      reader.getUint32(offset + CENTRAL_HEADER.unpackedSize),
      reader.getUint32(offset + CENTRAL_HEADER.packedSize),
      reader.getUint32(offset + CENTRAL_HEADER.localHeaderOffset),
    ],
    { startOffset: extraOffset, endOffset: commentOffset },
  );
  const header = {
    name: new TextDecoder().decode(reader.getBytes(nameOffset, nameLength)),
    byteCount,
    crc32: reader.getUint32(offset + CENTRAL_HEADER.crc32),
    isDeflated: method === DEFLATE_METHOD,
    packedByteCount,
    localHeaderOffset,
  };
  const nextOffset = commentOffset + reader.getUint16(offset + CENTRAL_HEADER.commentLength);
  return { header, nextOffset };
}

/** Replaces each placeholder in `values` with the next value of the ZIP64 extra field. */
function resolveZip64Values(reader, values, extraRange) {
  if (!values.includes(ZIP64_PLACEHOLDER)) {
    return values;
  }
  let offset = findZip64DataOffset(reader, extraRange);
  return values.map((value) => {
    if (value !== ZIP64_PLACEHOLDER) {
      return value;
    }
    const zip64Value = reader.getUint64(offset);
    offset += BigUint64Array.BYTES_PER_ELEMENT;
    return zip64Value;
  });
}

function findZip64DataOffset(reader, { startOffset, endOffset }) {
  let offset = startOffset;
  while (offset < endOffset) {
    const dataOffset = offset + EXTRA_FIELD_HEADER.byteCount;
    if (reader.getUint16(offset) === ZIP64_EXTRA_FIELD_ID) {
      return dataOffset;
    }
    offset = dataOffset + reader.getUint16(offset + EXTRA_FIELD_HEADER.dataLength);
  }
  throw new Error(`The zip entry has no ZIP64 extra field: startOffset=${startOffset}`);
}

async function readPackedBytes(source, { name, byteCount, packedByteCount, localHeaderOffset }) {
  // Callers limit only `byteCount`. No encoder doubles the size of its input.
  if (packedByteCount > 2 * byteCount + MAX_DEFLATE_OVERHEAD_BYTE_COUNT) {
    throw new Error(
      `The content exceeds its declared size: name=${name}, packedByteCount=${packedByteCount}`,
    );
  }
  const reader = createReader(
    await readExactRange(source, localHeaderOffset, LOCAL_HEADER.byteCount),
  );
  const nameLength = reader.getUint16(LOCAL_HEADER.nameLength);
  const extraLength = reader.getUint16(LOCAL_HEADER.extraLength);
  const contentOffset = localHeaderOffset + LOCAL_HEADER.byteCount + nameLength + extraLength;
  return readExactRange(source, contentOffset, packedByteCount);
}

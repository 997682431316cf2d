// A byte source is `{ byteCount, readRange(offset, byteCount) }`. `readRange` resolves to fewer
// bytes at the end of the source.

export function createFileSource(fileSystem, uri) {
  return {
    byteCount: fileSystem.getFileSize(uri) ?? 0,
    readRange: (offset, byteCount) => fileSystem.readByteRange(uri, offset, byteCount),
  };
}

export function createBytesSource(bytes) {
  return {
    byteCount: bytes.length,
    readRange: async (offset, byteCount) => bytes.subarray(offset, offset + byteCount),
  };
}

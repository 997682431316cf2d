export function getUtf8ByteCount(text) {
  return new TextEncoder().encode(text).length;
}

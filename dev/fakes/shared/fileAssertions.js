// `#` and `?` are excluded because they would end the path.
const ENCODED_URI_PATTERN = /^[a-z]+:\/\/(?:[\w\-.~!$&'()*+,;=:@/]|%[\dA-Fa-f]{2})+$/;

export function assertEncodedUri(uri) {
  if (!ENCODED_URI_PATTERN.test(uri)) {
    throw new Error(`uri must be a percent-encoded URI: uri=${uri}`);
  }
}

/** Throws unless `uri` is inside one of `writableDirectories`, like the phone's app sandbox. */
export function assertWritableUri(uri, writableDirectories) {
  if (!writableDirectories.some((directoryUri) => uri.startsWith(directoryUri))) {
    throw new Error(`uri is outside documentDirectory and cacheDirectory: uri=${uri}`);
  }
}

export function assertBytes(bytes) {
  if (!(bytes instanceof Uint8Array)) {
    throw new Error(`bytes must be a Uint8Array: type=${bytes?.constructor.name}`);
  }
}

export function assertByteRange(offset, byteCount) {
  if (![offset, byteCount].every((value) => Number.isSafeInteger(value) && value >= 0)) {
    throw new Error(`Invalid byte range: offset=${offset}, byteCount=${byteCount}`);
  }
}

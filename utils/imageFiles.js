const SIGNATURE_BYTE_COUNT = 16;

// Each pattern matches the first bytes of a file, read as Latin-1.
const SIGNATURE_PATTERNS = {
  jpeg: /^\xff\xd8\xff/,
  png: /^\x89PNG/,
  gif: /^GIF8[79]a/,
  webp: /^RIFF.{4}WEBP/s,
  avif: /^.{4}ftypavi/s,
  heif: /^.{4}ftyp(hei|hev|mif|msf)/s,
  bmp: /^BM.{4}\0{4}/s,
  tiff: /^(II\*\0|MM\0\*)/,
  jpeg2000: /^.{4}jP {2}/s,
  jpegXl: /^(\xff\n|.{4}JXL )/s,
  raw: /^(IIR[OS]|IIU\0|FUJIFILMCCD|.{4}ftypcrx)/s,
};

const MARKER_PREFIX = 0xff;
const START_OF_SCAN = 0xda;
const END_OF_IMAGE = 0xd9;

const PNG_TRAILER = 'IEND\xae\x42\x60\x82';

/** Returns the image format that the signature of `bytes` names, such as 'png', or null. */
export function getImageFormat(bytes) {
  const signature = String.fromCharCode(...bytes.subarray(0, SIGNATURE_BYTE_COUNT));
  const formats = Object.keys(SIGNATURE_PATTERNS);
  return formats.find((format) => SIGNATURE_PATTERNS[format].test(signature)) ?? null;
}

/** Like getImageFormat for the file `uri`, of which it reads only the signature. */
export async function readImageFormat(fileSystem, uri) {
  return getImageFormat(await fileSystem.readByteRange(uri, 0, SIGNATURE_BYTE_COUNT));
}

/** Returns false if the JPEG `uri` is missing or truncated. For most files it reads two bytes. */
export async function isCompleteJpeg(fileSystem, uri) {
  const byteCount = fileSystem.getFileSize(uri) ?? 0;
  if (byteCount < 2) {
    return false;
  }
  if (hasEndMarker(await fileSystem.readByteRange(uri, byteCount - 2, 2), 0)) {
    return true;
  }
  // An imported photo keeps its bytes, and some cameras append data after the end marker.
  const bytes = await fileSystem.readBytes(uri);
  const scanOffset = findScanOffset(bytes);
  return bytes[scanOffset] === MARKER_PREFIX && hasEndMarker(bytes, scanOffset);
}

/** Returns false if the existing PNG `uri` is truncated. */
export async function isCompletePng(fileSystem, uri) {
  const offset = Math.max(0, fileSystem.getFileSize(uri) - PNG_TRAILER.length);
  const trailerBytes = await fileSystem.readByteRange(uri, offset, PNG_TRAILER.length);
  return String.fromCharCode(...trailerBytes) === PNG_TRAILER;
}

/** Skips the header segments, because an EXIF thumbnail has its own end marker. */
function findScanOffset(bytes) {
  let offset = 2;
  while (bytes[offset] === MARKER_PREFIX && bytes[offset + 1] !== START_OF_SCAN) {
    offset += 2 + ((bytes[offset + 2] << 8) | bytes[offset + 3]);
  }
  return offset;
}

function hasEndMarker(bytes, startOffset) {
  let offset = bytes.indexOf(MARKER_PREFIX, startOffset);
  while (offset !== -1 && bytes[offset + 1] !== END_OF_IMAGE) {
    offset = bytes.indexOf(MARKER_PREFIX, offset + 1);
  }
  return offset !== -1;
}

const MARKER_PREFIX = 0xff;
const START_OF_IMAGE = 0xd8;
// Baseline, extended and progressive: the encodings that PDF readers decode.
const START_OF_FRAME_MARKERS = [0xc0, 0xc1, 0xc2];

const COLOR_SPACES_BY_CHANNEL_COUNT = { 1: 'DeviceGray', 3: 'DeviceRGB' };

/**
 * Returns the entries of the PDF image dictionary for `bytes`, or null if they are not a grayscale
 * or color JPEG. With pdf-lib's embedder, written files stay in memory until a full collection.
 */
export function describeJpeg(bytes) {
  // The marker, then the length, precision, height, width and channel count.
  const offset = findFrameOffset(bytes);
  const colorSpace = offset !== null && COLOR_SPACES_BY_CHANNEL_COUNT[bytes[offset + 9]];
  if (!colorSpace) {
    return null;
  }
  return {
    Type: 'XObject',
    Subtype: 'Image',
    Filter: 'DCTDecode',
    BitsPerComponent: bytes[offset + 4],
    Height: readUint16(bytes, offset + 5),
    Width: readUint16(bytes, offset + 7),
    ColorSpace: colorSpace,
  };
}

function findFrameOffset(bytes) {
  if (bytes[0] !== MARKER_PREFIX || bytes[1] !== START_OF_IMAGE) {
    return null;
  }
  // Each segment is a two-byte marker, then a length that includes its own two bytes.
  for (
    let offset = 2;
    bytes[offset] === MARKER_PREFIX;
    offset += 2 + readUint16(bytes, offset + 2)
  ) {
    if (START_OF_FRAME_MARKERS.includes(bytes[offset + 1])) {
      return offset;
    }
  }
  return null;
}

function readUint16(bytes, offset) {
  return (bytes[offset] << 8) | bytes[offset + 1];
}

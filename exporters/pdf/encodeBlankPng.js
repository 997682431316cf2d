import { encodeToBase64, mergeIntoTypedArray } from '@cantoo/pdf-lib';
import { buf as getCrc32 } from 'crc-32';
import { zlibSync } from 'fflate';

const SIGNATURE = '\x89PNG\r\n\x1A\n';
// Bit depth 1, then grayscale and the default compression, filter and interlace methods.
const IMAGE_FORMAT = Uint8Array.of(1, 0, 0, 0, 0);

/** Returns the data URI of an opaque 1-bit PNG of one color. */
export function encodeBlankPng({ widthPx, heightPx }) {
  // Each row starts with a filter byte.
  const rows = new Uint8Array((1 + Math.ceil(widthPx / 8)) * heightPx);
  const header = mergeIntoTypedArray(encodeUint32(widthPx), encodeUint32(heightPx), IMAGE_FORMAT);
  const bytes = mergeIntoTypedArray(
    SIGNATURE,
    encodeChunk('IHDR', header),
    encodeChunk('IDAT', zlibSync(rows, { level: 0 })),
    encodeChunk('IEND', new Uint8Array(0)),
  );
  return `data:image/png;base64,${encodeToBase64(bytes)}`;
}

function encodeChunk(type, data) {
  const content = mergeIntoTypedArray(type, data);
  return mergeIntoTypedArray(encodeUint32(data.length), content, encodeUint32(getCrc32(content)));
}

function encodeUint32(value) {
  return Uint8Array.of(value >>> 24, value >>> 16, value >>> 8, value);
}

import { createYielder } from '../../utils/createYielder';
import { createZip } from '../../utils/createZip';
import { UserError } from '../../utils/UserError';
import { MAX_PACKET_BYTE_COUNT, PACKET_JSON_NAME } from './packetFormat';

const ZIP_SIGNATURE = [0x50, 0x4b];
const JPEG_SIGNATURE = [0xff, 0xd8, 0xff];
const NOT_A_PACKET_MESSAGE = 'This file is not a Field Notes packet.';

export function assertPacketSize(byteCount) {
  if (byteCount > MAX_PACKET_BYTE_COUNT) {
    throw new UserError('This packet is too large to import. The limit is 300 MB.');
  }
}

export function createDamageError(problem, cause) {
  return new UserError(`This packet is damaged: ${problem}. Ask for it again.`, { cause });
}

/**
 * Returns a Map from path to `{ byteCount, isJpeg, readBytes() }` for the files of the zip `bytes`,
 * after it verified their sizes and checksums. Paths are relative to packet.json.
 */
export async function openPacketArchive(bytes, signal) {
  if (!hasSignature(bytes, ZIP_SIGNATURE)) {
    throw new UserError(NOT_A_PACKET_MESSAGE);
  }
  const zip = await loadZip(bytes, {}, 'it is incomplete, or protected by a password');
  const zipFiles = Object.values(zip.files).filter((zipFile) => !zipFile.dir);
  const rootPath = findRootPath(zipFiles.map(getPath));

  const yieldIfDue = createYielder(signal);
  const entriesByPath = new Map();
  let unpackedByteCount = 0;
  for (const zipFile of zipFiles) {
    const entry = await inspectFile(zipFile, unpackedByteCount, yieldIfDue);
    unpackedByteCount += entry.byteCount;
    if (getPath(zipFile).startsWith(rootPath)) {
      entriesByPath.set(getPath(zipFile).slice(rootPath.length), entry);
    }
  }

  // This option unpacks every file without a size limit, so it runs after the size check.
  await loadZip(bytes, { checkCRC32: true }, 'a photo or another file in it is corrupted');
  return entriesByPath;
}

async function loadZip(bytes, options, problem) {
  try {
    return await createZip().loadAsync(bytes, options);
  } catch (error) {
    throw createDamageError(problem, error);
  }
}

// Windows PowerShell writes backslashes.
function getPath(zipFile) {
  return zipFile.name.replaceAll('\\', '/');
}

// A desktop that zips an unpacked packet again puts its files in a directory.
function findRootPath(paths) {
  if (paths.includes(PACKET_JSON_NAME)) {
    return '';
  }
  const jsonPaths = paths.filter((path) => path.endsWith(`/${PACKET_JSON_NAME}`));
  if (jsonPaths.length !== 1) {
    throw new UserError(`${NOT_A_PACKET_MESSAGE} It must hold exactly one packet.json.`);
  }
  return jsonPaths[0].slice(0, -PACKET_JSON_NAME.length);
}

/** Unpacks `zipFile` and discards the bytes, because the size that a zip declares can be false. */
function inspectFile(zipFile, precedingByteCount, yieldIfDue) {
  const entry = { byteCount: 0, isJpeg: false, readBytes: () => zipFile.async('uint8array') };
  const stream = zipFile.internalStream('uint8array');

  async function inspectChunk(chunk) {
    stream.pause();
    if (entry.byteCount === 0) {
      entry.isJpeg = hasSignature(chunk, JPEG_SIGNATURE);
    }
    entry.byteCount += chunk.length;
    await yieldIfDue();
    assertPacketSize(precedingByteCount + entry.byteCount);
    stream.resume();
  }

  return new Promise((resolve, reject) => {
    stream.on('data', (chunk) => inspectChunk(chunk).catch(reject));
    stream.on('error', (error) => reject(createDamageError('a file in it is corrupted', error)));
    stream.on('end', () => resolve(entry));
    stream.resume();
  });
}

function hasSignature(bytes, signature) {
  return signature.every((byte, index) => bytes[index] === byte);
}

/* global require */
import { createBytesSource } from '../../utils/byteSources';
import { getImageFormat } from '../../utils/imageFiles';
import { readZipDirectory } from '../../utils/readZipDirectory';
import { sumBy } from '../../utils/sumBy';
import { throwIfAborted } from '../../utils/throwIfAborted';
import { UserError } from '../../utils/UserError';
import { assertPacketSize, CorruptPacketError, describePhoto } from './packetErrors';
import { PACKET_JSON_NAME } from './packetFormat';

const ZIP_SIGNATURE = [0x50, 0x4b];
const NOT_A_PACKET_MESSAGE = 'This file is not a Field Notes packet.';

/**
 * Returns a Map from path to zip entry for the packet file `bytes`, and reads no entry's content.
 * Paths are relative to packet.json.
 */
export async function openPacketArchive(bytes, signal) {
  if (!hasZipSignature(bytes)) {
    throw new UserError(NOT_A_PACKET_MESSAGE);
  }
  const entries = await listEntries(bytes, signal);
  assertPacketSize(sumBy(entries, (entry) => entry.byteCount));
  const rootPath = findRootPath(entries.map(getPath));
  return new Map(
    entries
      .filter((entry) => getPath(entry).startsWith(rootPath))
      .map((entry) => [getPath(entry).slice(rootPath.length), entry]),
  );
}

/** Returns the verified content of packet.json in `archive`, the result of openPacketArchive. */
export function readPacketJsonBytes(archive, signal) {
  return readEntry(archive.get(PACKET_JSON_NAME), PACKET_JSON_NAME, signal);
}

/** Returns the verified content of the file of `photo`, a photo of readPacket's result. */
export async function readPhotoBytes(photo, signal) {
  const bytes = await readEntry(photo.entry, describePhoto(photo), signal);
  if (getImageFormat(bytes) !== 'jpeg') {
    throw new CorruptPacketError(`${describePhoto(photo)} is not a JPEG`);
  }
  return bytes;
}

async function listEntries(bytes, signal) {
  try {
    return await readZipDirectory(createBytesSource(bytes), signal);
  } catch (error) {
    throwIfAborted(signal);
    throw new CorruptPacketError('it is incomplete, or protected by a password', error);
  }
}

async function readEntry(entry, description, signal) {
  // The inline require keeps the lookup tables of fflate and crc-32 out of the app's launch.
  const { readZipEntry } = require('../../utils/readZipEntry');
  try {
    return await readZipEntry(entry, signal);
  } catch (error) {
    throwIfAborted(signal);
    throw new CorruptPacketError(`${description} is corrupted`, error);
  }
}

// Windows PowerShell writes backslashes.
function getPath(entry) {
  return entry.name.replaceAll('\\', '/');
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

function hasZipSignature(bytes) {
  return ZIP_SIGNATURE.every((byte, index) => bytes[index] === byte);
}

/* global require */
// A source file is a plain file or a zip entry that Restore reads:
// `{ name, uri, getByteCount(), readBytes(signal) }`. An entry's `uri` is that of its zip.
import { createFileSource } from '../../utils/byteSources';
import { formatFileSize } from '../../utils/formatFileSize';
import { getImageFormat } from '../../utils/imageFiles';
import { logError } from '../../utils/logError';
import { readZipDirectory } from '../../utils/readZipDirectory';
import { throwIfAborted } from '../../utils/throwIfAborted';
import { UserError } from '../../utils/UserError';

// Each file is read into memory whole.
const MAX_FILE_BYTE_COUNT = 200_000_000;
const JPEG_END = [0xff, 0xd9];

export function describePlainFile(fileSystem, { name, uri }) {
  const getByteCount = () => fileSystem.getFileSize(uri) ?? 0;
  return { name, uri, getByteCount, readBytes: () => fileSystem.readBytes(uri) };
}

/** Returns the source files of the zip at `uri`, named without their directories. */
export async function listZipFiles(fileSystem, uri, signal) {
  // The inline require keeps the lookup tables of fflate and crc-32 out of the app's launch.
  const { readZipEntry } = require('../../utils/readZipEntry');
  const entries = await readZipDirectory(createFileSource(fileSystem, uri), signal);
  return entries.map((entry) => ({
    // Windows PowerShell writes backslashes.
    name: entry.name.split(/[/\\]/).at(-1),
    path: entry.name,
    uri,
    getByteCount: () => entry.byteCount,
    readBytes: (readSignal) => readZipEntry(entry, readSignal),
  }));
}

/** Resolves to the validated JSON of the source file `file`, or rejects with a UserError. */
export async function readDataFile(file, signal) {
  // The inline require keeps zod and its schemas out of the app's launch.
  const { parseBackupJson } = require('../../models/backups/parseBackupJson');
  if (file.getByteCount() > MAX_FILE_BYTE_COUNT) {
    throw new UserError(
      `This backup is too large to restore. The limit for ${file.name} is ${formatFileSize(MAX_FILE_BYTE_COUNT)}.`,
    );
  }
  const bytes = await file.readBytes(signal).catch((cause) => {
    throwIfAborted(signal);
    throw new UserError(`This backup is damaged: ${file.name} could not be read.`, { cause });
  });
  return parseBackupJson(bytes, file.name, signal);
}

/**
 * Returns the content of the first intact one of `files`, the source files with the id of `image`, or
 * null. `image` is a photo or the logo, with the `byteCount` that the JSON declares, if any.
 */
export async function readImageBytes(fileSystem, files, image, signal) {
  for (const file of files.filter(({ getByteCount }) => getByteCount() <= MAX_FILE_BYTE_COUNT)) {
    try {
      const bytes = await file.readBytes(signal);
      if (isIntactImage(bytes, image)) {
        return bytes;
      }
    } catch (cause) {
      throwIfAborted(signal);
      if (fileSystem.getFileSize(file.uri) === null) {
        throw new UserError(
          'The backup can no longer be reached. Connect the drive and continue.',
          { cause },
        );
      }
      logError(cause);
    }
  }
  return null;
}

function isIntactImage(bytes, { status, byteCount }) {
  // The picked file of a pending photo can have any format, and a packet's JPEG can have a trailer.
  const hasStart = status === 'pending' || getImageFormat(bytes) === 'jpeg';
  const hasEnd = JPEG_END.every((byte, index) => bytes.at(index - JPEG_END.length) === byte);
  return hasStart && (bytes.length === byteCount || hasEnd);
}

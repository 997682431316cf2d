import { UserError } from './UserError';

// Free space for the database and its write-ahead log.
const RESERVED_BYTES = 5_000_000;

export class DiskFullError extends UserError {
  name = 'DiskFullError';

  constructor(cause) {
    super('Not enough space', { cause });
  }
}

/** Returns a DiskFullError if less than `requiredBytes` is available, otherwise `error`. */
export function classifyWriteError(fileSystem, error, requiredBytes = 0) {
  // expo-file-system has no disk-full error code, so the available space identifies the cause.
  if (error instanceof UserError || error.name === 'AbortError') {
    return error;
  }
  return hasSpace(fileSystem, requiredBytes) ? error : new DiskFullError(error);
}

/**
 * Runs `write` if `requiredBytes` is available. Delete partial files after this rejects, not inside
 * `write`: the space they occupy is what identifies a full disk.
 */
export async function runWithSpaceCheck(fileSystem, requiredBytes, write) {
  if (!hasSpace(fileSystem, requiredBytes)) {
    throw new DiskFullError();
  }
  try {
    return await write();
  } catch (error) {
    throw classifyWriteError(fileSystem, error, requiredBytes);
  }
}

/** Runs `write`. If it fails on a full disk, runs `freeSpace` and then `write` once more. */
export async function retryOnFullDisk(fileSystem, { write, freeSpace }) {
  try {
    return await write();
  } catch (error) {
    if (error instanceof UserError || hasSpace(fileSystem, 0)) {
      throw error;
    }
    await freeSpace();
    return write();
  }
}

export function hasSpace(fileSystem, requiredBytes) {
  return fileSystem.getAvailableBytes() >= requiredBytes + RESERVED_BYTES;
}

// The names of the files of a backup and of Export all data.
import { v4 as createUuid } from 'uuid';
import { getLocalDate } from '../captureTime';

export const PHOTO_DIRECTORY_NAME = 'photos';

const DATA_FILE_PATTERN = /^data(?:-(\d{1,9}))?\.json$/i;
const PHOTO_FILE_PATTERN = /^([\da-f-]{36})\.jpg$/i;
// Mail and cloud apps can replace the spaces in a name.
const OWN_NAME_PATTERN = /field.notes.(backup|data)/i;

/** Returns the directory name for a new series of backups. Its random part keeps series apart. */
export function createBackupName(now) {
  return `Field notes backup ${getLocalDate(now)} ${createUuid().slice(0, 8)}`;
}

export function getExportBaseName(now) {
  return `Field notes data ${getLocalDate(now)}`;
}

/** Returns whether `name` comes from createBackupName or getExportBaseName. */
export function isBackupOrExportName(name) {
  return OWN_NAME_PATTERN.test(name) && !name.startsWith('.');
}

export function getDataFileName(sequence) {
  return `data-${sequence}.json`;
}

/** Returns the sequence of the data file `name`, 0 for `data.json`, and null for another file. */
export function parseDataFileName(name) {
  const match = DATA_FILE_PATTERN.exec(name);
  return match && Number(match[1] ?? 0);
}

export function getPhotoFileName(photoId) {
  return `${photoId}.jpg`;
}

/** Returns the id of the photo file `name`, or null for another file. */
export function parsePhotoFileName(name) {
  return PHOTO_FILE_PATTERN.exec(name)?.[1].toLowerCase() ?? null;
}

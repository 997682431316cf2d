import { createHash } from 'node:crypto';
import { getPhotoUri, RENDITIONS } from '../../../models/photos/photo';
import { getReserveUri } from '../../../services/spaceReserve';
import { listTableNames } from '../../../storage/database';
import { listCacheFiles } from '../listCacheFiles';
import { listFiles } from '../listFiles';

const ID_OR_TIMESTAMP_PATTERN = /\w{8}(-\w{4}){3}-\w{12}|\d{4}-\d\d-\d\dT[\d:.]+Z/g;

/** Returns the rows of every table, a hash of every file, and the scheduled notification ids. */
export async function readStoredState({ database, fileSystem, notifications }) {
  const rows = {};
  for (const name of await listTableNames(database)) {
    rows[name] = await database.getRows(`SELECT * FROM ${name}`);
  }
  const files = [];
  for (const uri of await listAllFiles(fileSystem)) {
    const hash = createHash('sha1').update(await fileSystem.readBytes(uri));
    files.push(`${hash.digest('hex')} ${uri.replace(fileSystem.documentDirectory, '')}`);
  }
  const notificationIds = notifications.getScheduledNotifications().map(({ id }) => id);
  return { rows, files, notificationIds };
}

/** Masks each id and timestamp that `initialState` lacks, because it differs between runs. */
export function maskNewValues(state, initialState) {
  const initialJson = JSON.stringify(initialState);
  const maskValue = (value) => (initialJson.includes(value) ? value : '<new>');
  const maskedState = JSON.parse(JSON.stringify(state).replace(ID_OR_TIMESTAMP_PATTERN, maskValue));
  // A table without a rowid is ordered by its key, which can be a new id.
  for (const rows of Object.values(maskedState.rows)) {
    rows.sort((first, second) => JSON.stringify(first).localeCompare(JSON.stringify(second)));
  }
  return { ...maskedState, files: maskedState.files.sort() };
}

/** Asserts a consistent database and search index, and that the only photo files are renditions. */
export async function assertIntegrity({ database, fileSystem }) {
  expect(await database.getRows('PRAGMA integrity_check')).toEqual([{ integrity_check: 'ok' }]);
  expect(await database.getRows('PRAGMA foreign_key_check')).toEqual([]);
  // Rejects if the index differs from search_documents.
  await database.runStatement(
    "INSERT INTO search_index (search_index, rank) VALUES ('integrity-check', 1)",
  );

  const photos = await database.getRows('SELECT id FROM photos');
  const renditionUris = photos.flatMap(({ id }) =>
    Object.keys(RENDITIONS).map((rendition) => getPhotoUri(fileSystem, id, rendition)),
  );
  expect((await listAllFiles(fileSystem)).sort()).toEqual(renditionUris.sort());
}

async function listAllFiles(fileSystem) {
  const uris = [
    ...(await listFiles(fileSystem, fileSystem.documentDirectory)),
    ...(await listCacheFiles(fileSystem)),
  ];
  return uris.filter((uri) => uri !== getReserveUri(fileSystem));
}

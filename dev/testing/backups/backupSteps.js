import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { getPhotoUri } from '../../../models/photos/photo';
import { openBackups } from '../../../services/backups/openBackups';
import { restoreBackup } from '../../../services/backups/restoreBackup';
import { writeBackup } from '../../../services/backups/writeBackup';
import { exportAllData } from '../../../services/settings/exportAllData';
import { createNodeDatabase } from '../../fakes/node/createNodeDatabase';
import { describePath } from '../../fakes/node/createNodeExternalStorage';

/** Backs up to the directory `drivePath`. Returns the result of writeBackup with the `backupPath`. */
export async function backUpToDrive(runtime, drivePath, options) {
  const result = await writeBackup(runtime, describePath(drivePath), options);
  return { ...result, backupPath: path.join(drivePath, result.backupName) };
}

/** Runs Export all data, and returns the path of a copy of its file that Delete all data leaves. */
export async function exportToDrive(runtime, drivePath, options) {
  const { files } = await exportAllData(runtime, options);
  const filePath = path.join(drivePath, files[0].name);
  fs.copyFileSync(fileURLToPath(files[0].uri), filePath);
  return filePath;
}

export function openPaths(runtime, paths) {
  return openBackups(runtime, paths.map(describePath));
}

/** Restores the newest backup among `paths`. */
export async function restoreFromPaths(runtime, paths, options) {
  const { backups } = await openPaths(runtime, paths);
  return restoreBackup(runtime, backups[0], options);
}

/** Returns job options that cancel the job at its first progress report. */
export function createCancellingOptions() {
  const controller = new AbortController();
  return { signal: controller.signal, onProgress: () => controller.abort() };
}

export function getOriginalPath({ fileSystem }, photo) {
  return fileURLToPath(getPhotoUri(fileSystem, photo.id, 'full'));
}

/** Applies `changeJson(json)` to the JSON file at `filePath`. */
export function editJsonFile(filePath, changeJson) {
  const json = JSON.parse(fs.readFileSync(filePath));
  changeJson(json);
  fs.writeFileSync(filePath, JSON.stringify(json));
}

/** Gives the Node fakes `adapters` a database file with the content `databaseBytes`. */
export async function replaceDatabaseFile(adapters, databaseBytes) {
  adapters.database = await createNodeDatabase({ databaseBytes, fileSystem: adapters.fileSystem });
}

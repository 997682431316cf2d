import { createHash } from 'node:crypto';
import { listTableNames } from '../../../storage/database';
import { getGeoExportCount, getLabels } from '../../../storage/settings';
import { groupByKey } from '../../../utils/groupByKey';
import { listFiles } from '../listFiles';

/** The tables and columns that a restore need not reproduce, each with the reason. */
const EXCLUSIONS = {
  draft: 'The editor is closed during a backup',
  search_documents: 'Derived from the texts',
  card_changes: 'Describes the backups of this installation',
  'settings.deviceId': 'Identifies this installation',
  'settings.backupName': 'Describes the backups of this installation',
  'settings.lastBackupAt': 'Describes the backups of this installation',
  'settings.backupReminderDismissedAt': 'Describes the backups of this installation',
  'photos.draftCardId': 'Belongs to the draft',
  'photos.hasOutdatedRenditions': 'A restore writes new renditions',
  'activity_events.cameraLaunchedAt': 'Set only while the camera is open',
  'version_records.id': 'Only its order within one item has a meaning',
};

const ORIGINAL_FILE_PATTERN = /\/(full|source)\.jpg$|\/letterhead\//;

/** Returns the `{ table, name, defaultSql }` of every column of the schema that is not excluded. */
export async function listRestorableColumns(database) {
  const columns = [];
  for (const table of await listTableNames(database)) {
    const rows = await database.getRows('SELECT name, dflt_value FROM pragma_table_info(?)', [
      table,
    ]);
    columns.push(
      ...rows.map((row) => ({ table, name: row.name, defaultSql: row.dflt_value ?? 'NULL' })),
    );
  }
  return columns.filter(({ table, name }) => !EXCLUSIONS[table] && !EXCLUSIONS[`${table}.${name}`]);
}

/** Returns everything that a restore must reproduce: rows, key-value entries and hashes of originals. */
export async function readRestorableState({ database, fileSystem, keyValueStore }) {
  const columns = await listRestorableColumns(database);
  const rows = {};
  for (const [table, tableColumns] of groupByKey(columns, (column) => column.table)) {
    const names = tableColumns.map((column) => column.name).join(', ');
    const order = table === 'version_records' ? 'itemId, id' : names;
    rows[table] = await database.getRows(`SELECT ${names} FROM ${table} ORDER BY ${order}`);
  }
  const hashesByPath = {};
  const uris = await listFiles(fileSystem, fileSystem.documentDirectory);
  for (const uri of uris.filter((fileUri) => ORIGINAL_FILE_PATTERN.test(fileUri))) {
    const hash = createHash('sha1').update(await fileSystem.readBytes(uri));
    hashesByPath[uri.replace(fileSystem.documentDirectory, '')] = hash.digest('hex');
  }
  return {
    rows,
    hashesByPath,
    labels: await getLabels(keyValueStore),
    geoExportCount: await getGeoExportCount(keyValueStore),
  };
}

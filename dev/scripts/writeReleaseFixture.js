// Writes dev/testing/releases/<version>/ through the app's services. Run it once for each release
// that changes the schema or a file format, and never regenerate a released directory.
import fs from 'node:fs';
import path from 'node:path';
import { mock } from 'node:test';
import { getPhotoRootUri } from '../../models/photos/photo';
import { getLogoDirectoryUri } from '../../models/reports/letterhead';
import { version } from '../../package.json';
import { dismissReminder } from '../../services/backups/backupReminder';
import { cancelAllLocationRequests } from '../../services/location/locationRequests';
import { listTableNames } from '../../storage/database';
import { backUpToDrive } from '../testing/backups/backupSteps';
import { createFixtureRuntime, exportAllEntities } from './releaseFixture/fixtureRuntime';
import { storePendingState } from './releaseFixture/storePendingState';
import { storeSavedContent } from './releaseFixture/storeSavedContent';

const OUTPUT_DIRECTORY = path.join(__dirname, '../testing/releases', version);

// There is only one draft, and its GPS fix rules these out.
const DEFAULT_ONLY_COLUMNS = ['draft.isLocationOff', 'draft.isInheritanceExcluded'];

/** Throws unless each column differs from its default in at least one row. */
async function assertEveryColumnHasValue(database) {
  const unsetColumns = [];
  for (const table of await listTableNames(database)) {
    const columns = await database.getRows('SELECT * FROM pragma_table_info(?)', [table]);
    for (const { name, dflt_value: defaultSql } of columns) {
      const sql = `SELECT 1 FROM ${table} WHERE ${name} IS NOT ${defaultSql ?? 'NULL'}`;
      if (!(await database.getRow(sql)) && !DEFAULT_ONLY_COLUMNS.includes(`${table}.${name}`)) {
        unsetColumns.push(`${table}.${name}`);
      }
    }
  }
  if (unsetColumns.length > 0) {
    throw new Error(`No row has a value other than the default: columns=${unsetColumns}`);
  }
}

function copyToOutput(source, name) {
  fs.cpSync(source, path.join(OUTPUT_DIRECTORY, name), { recursive: true });
}

async function writeReleaseFixture() {
  process.env.TZ = 'America/Chicago';
  mock.timers.enable({ apis: ['Date'], now: Date.parse('2027-01-04T16:00:00Z') });
  const runtime = await createFixtureRuntime();
  const { adapters, database, externalStorage, fileSystem } = runtime;

  const cardId = await storeSavedContent(runtime);
  const packetUri = await exportAllEntities(runtime);
  const { backupPath } = await backUpToDrive(runtime, externalStorage.createDrive());
  await dismissReminder(runtime);
  await storePendingState(runtime, cardId);
  cancelAllLocationRequests(runtime);
  await assertEveryColumnHasValue(database);

  // mkdirSync fails if the directory of this version exists.
  fs.mkdirSync(OUTPUT_DIRECTORY);
  fs.writeFileSync(path.join(OUTPUT_DIRECTORY, 'field-notes.db'), adapters.database.exportBytes());
  copyToOutput(new URL(getPhotoRootUri(fileSystem)), 'photos');
  copyToOutput(new URL(getLogoDirectoryUri(fileSystem)), 'letterhead');
  copyToOutput(new URL(packetUri), 'packet.ctxpkt');
  copyToOutput(backupPath, 'backup');
  await runtime.dispose();
}

writeReleaseFixture();

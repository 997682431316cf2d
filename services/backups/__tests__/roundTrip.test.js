import fs from 'node:fs';
import {
  backUpToDrive,
  exportToDrive,
  restoreFromPaths,
} from '../../../dev/testing/backups/backupSteps';
import {
  listRestorableColumns,
  readRestorableState,
} from '../../../dev/testing/backups/restorableState';
import { storeEveryField } from '../../../dev/testing/backups/storeEveryField';
import { createTestRuntime } from '../../../dev/testing/createTestRuntime';
import { readPdfText } from '../../../dev/testing/readPdfText';
import { readZipEntries } from '../../../dev/testing/readZipEntries';
import { waitForPendingCalls } from '../../../dev/testing/trackPendingCalls';
import { exportSchema } from '../../../models/packets/dataSchema';
import { EMPTY_FILTER } from '../../../models/search/cardFilter';
import { listCardIds } from '../../../storage/cards';
import { exportReport } from '../../reports/exportReport';
import { deleteAllData } from '../../settings/deleteAllData';

let runtime;
let drivePath;
let report;

beforeEach(async () => {
  runtime = await createTestRuntime();
  drivePath = runtime.externalStorage.createDrive();
  report = await storeEveryField(runtime);
});

afterEach(() => jest.useRealTimers());

/** Returns the results of `readValue()` before Back up, and after Delete all data and Restore. */
async function readAroundRestore(readValue) {
  const expected = await readValue();
  await backUpToDrive(runtime, drivePath);
  await deleteAllData(runtime);
  await restoreFromPaths(runtime, [drivePath]);
  await waitForPendingCalls();
  return { expected, actual: await readValue() };
}

describe('storeEveryField', () => {
  // A new column fails here. Carry it in the backup and give it a value in storeEveryField, or add it
  // to the EXCLUSIONS of restorableState.js.
  it('gives every restorable column a value other than its default', async () => {
    const untestedColumns = [];
    for (const { table, name, defaultSql } of await listRestorableColumns(runtime.database)) {
      if (
        !(await runtime.database.getRow(
          `SELECT 1 FROM ${table} WHERE ${name} IS NOT ${defaultSql}`,
        ))
      ) {
        untestedColumns.push(`${table}.${name}`);
      }
    }

    expect(untestedColumns).toEqual([]);
  });
});

describe('Back up, Delete all data and Restore', () => {
  it('reproduces every stored field and original photo', async () => {
    const { expected, actual } = await readAroundRestore(() => readRestorableState(runtime));

    expect(Object.keys(expected.hashesByPath)).toHaveLength(3);
    expect(actual).toEqual(expected);
  });

  it('keeps the order of cards with the same time', async () => {
    const { expected, actual } = await readAroundRestore(() =>
      listCardIds(runtime.database, EMPTY_FILTER),
    );

    expect(actual).toEqual(expected);
  });

  it('indexes the same texts for search', async () => {
    const { expected, actual } = await readAroundRestore(() =>
      runtime.database.getRows('SELECT foldedText FROM search_documents ORDER BY 1'),
    );

    expect(actual).toEqual(expected);
  });

  it('schedules the notification of a running countdown', async () => {
    const { actual } = await readAroundRestore(() =>
      runtime.notifications.getScheduledNotifications(),
    );

    expect(actual).toHaveLength(1);
  });

  describe('at a fixed time', () => {
    beforeEach(() => {
      jest.useFakeTimers({
        doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate', 'setTimeout', 'clearTimeout'],
      });
    });

    async function exportFile(format) {
      const { files } = await exportReport(runtime, { reportId: report.id, format });
      return files[0].uri;
    }

    it('exports the same DOCX', async () => {
      const { expected, actual } = await readAroundRestore(async () =>
        readZipEntries(runtime.fileSystem, await exportFile('docx')),
      );

      expect(actual).toEqual(expected);
    });

    it('exports the same PDF text', async () => {
      const { expected, actual } = await readAroundRestore(async () =>
        readPdfText(await runtime.fileSystem.readBytes(await exportFile('pdf'))),
      );

      expect(expected).toContain('Inherits on read');
      expect(actual).toBe(expected);
    }, 60_000);
  });
});

describe('Export all data', () => {
  it('reproduces every stored field and original photo on another phone', async () => {
    const otherRuntime = await createTestRuntime();

    await restoreFromPaths(otherRuntime, [
      await exportToDrive(runtime, drivePath, { includePhotos: true }),
    ]);

    expect(await readRestorableState(otherRuntime)).toEqual(await readRestorableState(runtime));
  });

  it('writes only keys of the published schema', async () => {
    const json = JSON.parse(fs.readFileSync(await exportToDrive(runtime, drivePath)));

    expect(exportSchema.parse(json)).toEqual(json);
  });
});

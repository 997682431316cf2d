// all-data.zip is Export all data of release 1.0.0 on the database beside it, with a Group label.
import fs from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { createNodeAdapters } from '../../../dev/fakes/createNodeAdapters';
import { openPaths, restoreFromPaths } from '../../../dev/testing/backups/backupSteps';
import { readRestorableState } from '../../../dev/testing/backups/restorableState';
import { createTestRuntime } from '../../../dev/testing/createTestRuntime';
import { zipFiles } from '../../../dev/testing/packets';
import { readZipEntries } from '../../../dev/testing/readZipEntries';
import { listEntityIds } from '../../../storage/database';
import { getStoredSummary } from '../../../storage/reports';
import { getLabels } from '../../../storage/settings';
import { isRestoreFile } from '../restoreSources';

const RELEASE_DIRECTORY = path.join(__dirname, '../../../dev/testing/releases/1.0.0');
const ZIP_PATH = path.join(RELEASE_DIRECTORY, 'all-data.zip');

let runtime;

beforeEach(async () => {
  runtime = await createTestRuntime();
  await restoreFromPaths(runtime, [ZIP_PATH]);
});

describe('a restore of Export all data of release 1.0.0', () => {
  it.each([
    'id, text, gpsSource, lat, lon, accuracyM, createdAt, updatedAt, deviceId, nextShortId FROM cards',
    '* FROM card_tags',
    'id, title, kind, durationSec, state, accumulatedSec, lastStartedAt FROM activities',
    'id, activityId, eventIndex, type, at, utcOffsetMinutes, lat, note FROM activity_events',
    'id, cardId, eventId, shortId, width, takenAt, lat FROM photos WHERE draftCardId IS NULL',
    'id, title, includeSummary, preparedBy, layout, includeCoordinates FROM reports',
    'cardId, activityId, rank() OVER (ORDER BY sortKey) FROM report_items',
  ])('equals the database of that release in %s', async (selection) => {
    const databaseBytes = fs.readFileSync(path.join(RELEASE_DIRECTORY, 'field-notes.db'));
    const { database } = await createTestRuntime(await createNodeAdapters({ databaseBytes }));
    const sql = `SELECT ${selection} ORDER BY 1, 2`;

    expect(await runtime.database.getRows(sql)).toEqual(await database.getRows(sql));
  });

  it('applies the labels', async () => {
    expect(await getLabels(runtime.keyValueStore)).toEqual({
      group: 'Client',
      subgroup: 'Subgroup',
    });
  });

  it('stores a citation of the summary by photo id', async () => {
    const { reportIds } = await listEntityIds(runtime.database);

    expect((await getStoredSummary(runtime.database, reportIds[0])).text).toContain('{photo:');
  });
});

describe('other forms of that export', () => {
  let target;
  let drivePath;
  let files;

  beforeEach(async () => {
    target = await createTestRuntime();
    drivePath = target.externalStorage.createDrive();
    files = Object.entries(await readZipEntries(target.fileSystem, pathToFileURL(ZIP_PATH).href));
  });

  function writeFile(name, content) {
    const filePath = path.join(drivePath, name);
    fs.mkdirSync(path.dirname(filePath), { recursive: true });
    fs.writeFileSync(filePath, content);
    return filePath;
  }

  async function writeZip(name, entries, options) {
    return writeFile(name, await zipFiles(Object.fromEntries(entries), options));
  }

  function getPartName(index) {
    return `Field notes data 2027-01-08 part ${index + 1} of ${files.length}`;
  }

  function writeParts() {
    return Promise.all(files.map((file, index) => writeZip(`${getPartName(index)}.zip`, [file])));
  }

  function unpackFiles(getDirectoryName) {
    files.forEach(([name, content], index) =>
      writeFile(path.join(getDirectoryName(index), name), content),
    );
    return [drivePath];
  }

  async function writeWindowsZip() {
    const entries = files.map(([name, content]) => [
      `Export/${name}`.replaceAll('/', '\\'),
      content,
    ]);
    return [await writeZip('Export.zip', entries, { compression: 'DEFLATE' })];
  }

  it.each([
    ['split zips in any order', async () => (await writeParts()).reverse()],
    ['one unpacked directory', () => unpackFiles(() => '')],
    ['parts that were each unpacked into a directory', () => unpackFiles(getPartName)],
    ['a directory that Windows zipped again', writeWindowsZip],
  ])('restores the same from %s', async (_, writePaths) => {
    await restoreFromPaths(target, await writePaths());

    expect(await readWithoutGroupIds(target)).toEqual(await readWithoutGroupIds(runtime));
  });

  it('restores the same from one part at a time', async () => {
    for (const partPath of await writeParts()) {
      await restoreFromPaths(target, [partPath]);
    }

    expect(await readWithoutGroupIds(target)).toEqual(await readWithoutGroupIds(runtime));
  });

  it('asks for part 1 if a later part comes first', async () => {
    const partPaths = await writeParts();

    await expect(openPaths(target, [partPaths[1]])).rejects.toThrow('together with part 1');
  });

  it('recognizes each part, and no packet, as a file for Restore', async () => {
    const paths = [...(await writeParts()), path.join(RELEASE_DIRECTORY, 'packet.ctxpkt')];

    const results = await Promise.all(
      paths.map((filePath) => isRestoreFile(target, pathToFileURL(filePath).href)),
    );

    expect(results).toEqual([true, true, true, false]);
  });

  it('never reads a zip whole', async () => {
    const readBytes = jest.spyOn(target.fileSystem, 'readBytes');

    await restoreFromPaths(target, [ZIP_PATH]);

    expect(readBytes).not.toHaveBeenCalledWith(pathToFileURL(ZIP_PATH).href);
  });
});

/** Release 1.0.0 exported no group ids, so each restore creates its own. */
async function readWithoutGroupIds(restoredRuntime) {
  const { rows, hashesByPath } = await readRestorableState(restoredRuntime);
  return {
    hashesByPath,
    photos: rows.photos,
    texts: rows.cards.map((card) => card.text),
    reports: rows.reports,
  };
}

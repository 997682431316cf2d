import fs from 'node:fs';
import {
  backUpToDrive,
  exportToDrive,
  getOriginalPath,
  restoreFromPaths,
  replaceDatabaseFile,
} from '../../../dev/testing/backups/backupSteps';
import { buildPhotos } from '../../../dev/testing/builders';
import { createTestRuntime } from '../../../dev/testing/createTestRuntime';
import { listFiles } from '../../../dev/testing/listFiles';
import { relaunchApp } from '../../../dev/testing/relaunchApp';
import { storeCard } from '../../../dev/testing/storeEntities';
import { getCards } from '../../../storage/cards';
import { listEntityIds } from '../../../storage/database';
import { launchAfterRecovery } from '../../launchApp';
import { deleteAllData } from '../../settings/deleteAllData';
import { getRecoveredRootUri, hasUndismissedRecovery } from '../databaseRecovery';
import { addRecoveredPhotos, listRecoveredPhotos } from '../recoveredPhotos';

const EMPTY_FILE = new Uint8Array(0);
const CORRUPT_FILE = new Uint8Array(8192).fill(7);

let oldRuntime;
let adapters;
let fileSystem;

beforeEach(async () => {
  oldRuntime = await createTestRuntime();
  ({ adapters, fileSystem } = oldRuntime);
});

async function launchWithDatabase(databaseBytes) {
  await replaceDatabaseFile(adapters, databaseBytes);
  return (await relaunchApp(adapters)).runtime;
}

async function readRecoveredPhotos() {
  return (await listRecoveredPhotos(fileSystem)).map(({ uri }) => fs.readFileSync(new URL(uri)));
}

describe('a launch without photos', () => {
  it('recovers nothing after an installation', async () => {
    expect(await hasUndismissedRecovery(await launchWithDatabase(EMPTY_FILE))).toBe(false);
  });

  it('reports a zero-byte database after an earlier launch', async () => {
    await relaunchApp(adapters);

    expect(await hasUndismissedRecovery(await launchWithDatabase(EMPTY_FILE))).toBe(true);
  });
});

describe('a launch with a photo', () => {
  let photo;
  let photoBytes;

  beforeEach(async () => {
    [photo] = (await storeCard(oldRuntime, { photos: buildPhotos(1) })).photos;
    photoBytes = fs.readFileSync(getOriginalPath(oldRuntime, photo));
  });

  it('keeps the photo of a zero-byte database through later launches', async () => {
    await launchWithDatabase(EMPTY_FILE);
    await relaunchApp(adapters);

    expect(await readRecoveredPhotos()).toEqual([photoBytes]);
  });

  it('keeps the photo of a database that lost its schema with its write-ahead log', async () => {
    await replaceDatabaseFile(adapters, EMPTY_FILE);
    const connection = await adapters.database.openConnection();
    await connection.executeScript('PRAGMA user_version = 0');

    await relaunchApp(adapters);

    expect(await readRecoveredPhotos()).toEqual([photoBytes]);
  });

  it('moves nothing by itself if the database cannot be opened', async () => {
    await expect(launchWithDatabase(CORRUPT_FILE)).rejects.toThrow('not a database');

    expect(fs.readFileSync(getOriginalPath(oldRuntime, photo))).toEqual(photoBytes);
  });

  it('keeps the photo and the old file in a recovery that the user starts', async () => {
    await replaceDatabaseFile(adapters, CORRUPT_FILE);

    const { launchTasks } = await launchAfterRecovery(adapters, jest.fn());
    await launchTasks;

    const [recoveryUri] = await fileSystem.listDirectory(getRecoveredRootUri(fileSystem));
    expect(await fileSystem.readBytes(`${recoveryUri}field-notes.db`)).toEqual(CORRUPT_FILE);
    expect(await readRecoveredPhotos()).toEqual([photoBytes]);
  });

  it('adds a recovered photo as a card with the time of its file', async () => {
    const modifiedAt = '2027-01-04T09:30:00.000Z';
    fs.utimesSync(getOriginalPath(oldRuntime, photo), new Date(modifiedAt), new Date(modifiedAt));
    const runtime = await launchWithDatabase(EMPTY_FILE);

    await addRecoveredPhotos(runtime);

    const { cardIds } = await listEntityIds(runtime.database);
    expect(await getCards(runtime.database, cardIds)).toMatchObject([
      { createdAt: modifiedAt, tags: ['recovered'], photos: [{ status: 'ready', width: 320 }] },
    ]);
    expect(await readRecoveredPhotos()).toEqual([]);
  });

  it('offers only the photos that a restored backup lacks', async () => {
    const drivePath = adapters.externalStorage.createDrive();
    await backUpToDrive(oldRuntime, drivePath);
    const newerCard = await storeCard(oldRuntime, { photos: buildPhotos(1) });

    await restoreFromPaths(await launchWithDatabase(EMPTY_FILE), [drivePath]);

    expect(await listRecoveredPhotos(fileSystem)).toMatchObject([{ id: newerCard.photos[0].id }]);
  });

  it('ends the notice once a restore has stored every photo', async () => {
    const drivePath = adapters.externalStorage.createDrive();
    await backUpToDrive(oldRuntime, drivePath);

    await restoreFromPaths(await launchWithDatabase(EMPTY_FILE), [drivePath]);

    expect(await hasUndismissedRecovery(adapters)).toBe(false);
  });

  it('gives a recovered photo to its card in an export without photos', async () => {
    const jsonPath = await exportToDrive(oldRuntime, adapters.externalStorage.createDrive());
    const runtime = await launchWithDatabase(EMPTY_FILE);

    await restoreFromPaths(runtime, [jsonPath]);

    expect(fs.readFileSync(getOriginalPath(runtime, photo))).toEqual(photoBytes);
  });

  it('leaves no recovered file after Delete all data', async () => {
    await deleteAllData(await launchWithDatabase(EMPTY_FILE));

    expect(await listFiles(fileSystem, fileSystem.documentDirectory)).toEqual([]);
  });
});

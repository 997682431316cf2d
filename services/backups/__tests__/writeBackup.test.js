import fs from 'node:fs';
import path from 'node:path';
import {
  backUpToDrive,
  createCancellingOptions,
  getOriginalPath,
  openPaths,
  restoreFromPaths,
} from '../../../dev/testing/backups/backupSteps';
import { buildPhotos, DEVICE_LOCATION } from '../../../dev/testing/builders';
import { createTestRuntime } from '../../../dev/testing/createTestRuntime';
import { storeCard } from '../../../dev/testing/storeEntities';
import { getBackupState } from '../../../storage/backupState';
import { updateCardLocation } from '../../../storage/cards';
import { deleteCards } from '../../cards/deleteCards';
import { deleteAllData } from '../../settings/deleteAllData';

let runtime;
let drivePath;
let card;
let photoName;

beforeEach(async () => {
  runtime = await createTestRuntime();
  drivePath = runtime.externalStorage.createDrive();
  card = await storeCard(runtime, { photos: buildPhotos(1) });
  photoName = `photos/${card.photos[0].id}.jpg`;
});

afterEach(() => jest.restoreAllMocks());

/** Returns an object that maps the relative path of each file in `directoryPath` to its content. */
function readTree(directoryPath) {
  return Object.fromEntries(
    fs
      .readdirSync(directoryPath, { recursive: true })
      .filter((name) => fs.statSync(path.join(directoryPath, name)).isFile())
      .sort()
      .map((name) => [name, fs.readFileSync(path.join(directoryPath, name), 'base64')]),
  );
}

describe('writeBackup', () => {
  it('writes the photos, and then the data file', async () => {
    const createFile = jest.spyOn(runtime.externalStorage, 'createFile');

    const { backupPath } = await backUpToDrive(runtime, drivePath);

    expect(Object.keys(readTree(backupPath))).toEqual(['data-1.json', photoName]);
    expect(createFile.mock.lastCall[1].name).toBe('data-1.json');
  });

  it('needs no space on the phone', async () => {
    runtime.fileSystem.setAvailableBytes(0);

    expect(await backUpToDrive(runtime, drivePath)).toMatchObject({
      cardCount: 1,
      copiedPhotoCount: 1,
    });
  });

  it('copies one photo after one new photo', async () => {
    await backUpToDrive(runtime, drivePath);
    await storeCard(runtime, { photos: buildPhotos(1) });

    expect(await backUpToDrive(runtime, drivePath)).toMatchObject({
      cardCount: 2,
      copiedPhotoCount: 1,
    });
  });

  it('continues in its own directory if the user picks that', async () => {
    const { backupPath } = await backUpToDrive(runtime, drivePath);

    await backUpToDrive(runtime, backupPath);

    expect(Object.keys(readTree(backupPath))).toEqual(['data-1.json', 'data-2.json', photoName]);
  });

  it('replaces a partial copy of a photo', async () => {
    const { backupPath } = await backUpToDrive(runtime, drivePath);
    const expectedFiles = readTree(backupPath);
    fs.truncateSync(path.join(backupPath, photoName), 100);

    await backUpToDrive(runtime, drivePath);

    expect(readTree(backupPath)).toMatchObject(expectedFiles);
  });

  it.each([
    [
      'is truncated on the phone',
      () => fs.truncateSync(getOriginalPath(runtime, card.photos[0]), 100),
    ],
    ['is deleted with its card', () => deleteCards(runtime, [card.id])],
  ])('keeps the copy of a photo that %s', async (_, changePhone) => {
    await backUpToDrive(runtime, drivePath);
    const expectedFiles = readTree(drivePath);
    await changePhone();

    await backUpToDrive(runtime, drivePath);

    expect(readTree(drivePath)).toMatchObject(expectedFiles);
  });

  it('changes no file that it did not write', async () => {
    fs.mkdirSync(path.join(drivePath, 'photos'));
    fs.writeFileSync(path.join(drivePath, photoName), 'Not ours');
    fs.writeFileSync(path.join(drivePath, 'data-1.json'), 'Not ours');
    const expectedFiles = readTree(drivePath);

    await backUpToDrive(runtime, drivePath);

    expect(readTree(drivePath)).toMatchObject(expectedFiles);
  });

  it('leaves the backup of the installation that it was restored from', async () => {
    const { backupPath } = await backUpToDrive(runtime, drivePath);
    const expectedFiles = readTree(backupPath);
    const otherRuntime = await createTestRuntime();
    await restoreFromPaths(otherRuntime, [drivePath]);

    await backUpToDrive(otherRuntime, drivePath);

    expect(readTree(backupPath)).toEqual(expectedFiles);
  });

  it('leaves the backup from before Delete all data as a separate choice', async () => {
    await backUpToDrive(runtime, drivePath);
    await deleteAllData(runtime);

    await backUpToDrive(runtime, drivePath);

    const { backups } = await openPaths(runtime, [drivePath]);
    expect(backups.map((backup) => backup.totals.cardCount)).toEqual([0, 1]);
  });

  it('finishes before a Delete all data that starts meanwhile', async () => {
    const [result] = await Promise.all([backUpToDrive(runtime, drivePath), deleteAllData(runtime)]);

    expect(result).toMatchObject({ cardCount: 1, copiedPhotoCount: 1 });
  });

  it('counts a photo whose file is missing', async () => {
    fs.rmSync(getOriginalPath(runtime, card.photos[0]));

    expect(await backUpToDrive(runtime, drivePath)).toMatchObject({
      cardCount: 1,
      missingPhotoCount: 1,
    });
  });

  it('continues after a photo that cannot be read', async () => {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    const { photos } = await storeCard(runtime, { photos: buildPhotos(2) });
    const onProgress = () => fs.rmSync(getOriginalPath(runtime, photos[0]), { force: true });

    expect(await backUpToDrive(runtime, drivePath, { onProgress })).toMatchObject({
      copiedPhotoCount: 2,
      missingPhotoCount: 1,
    });
  });

  it('leaves no partial file on a full drive', async () => {
    runtime.externalStorage.setAvailableBytes(100);

    await expect(backUpToDrive(runtime, drivePath)).rejects.toThrow('The drive may be full');
    expect(readTree(drivePath)).toEqual({});
  });

  it('does not copy a photo again after a cancellation', async () => {
    await expect(
      backUpToDrive(runtime, drivePath, createCancellingOptions()),
    ).rejects.toMatchObject({ name: 'AbortError' });

    expect((await backUpToDrive(runtime, drivePath)).copiedPhotoCount).toBe(0);
  });
});

describe('getBackupState', () => {
  it('counts every card before the first backup', async () => {
    expect(await getBackupState(runtime.database)).toMatchObject({
      lastBackupAt: null,
      changedCardCount: 1,
    });
  });

  it('counts no card after a backup', async () => {
    await backUpToDrive(runtime, drivePath);

    expect(await getBackupState(runtime.database)).toMatchObject({
      lastBackupAt: expect.any(String),
      changedCardCount: 0,
    });
  });

  it('counts an added card that is dated before the backup', async () => {
    await backUpToDrive(runtime, drivePath);

    await storeCard(runtime, { createdAt: '2020-01-01T00:00:00.000Z' });

    expect((await getBackupState(runtime.database)).changedCardCount).toBe(1);
  });

  it('counts a card that changes during the backup', async () => {
    const onProgress = jest
      .fn()
      .mockImplementationOnce(() => updateCardLocation(runtime.database, card.id, DEVICE_LOCATION));

    await backUpToDrive(runtime, drivePath, { onProgress });

    expect((await getBackupState(runtime.database)).changedCardCount).toBe(1);
  });

  it('records no backup whose data file cannot be read back', async () => {
    const { readBytes } = runtime.fileSystem;
    runtime.fileSystem.readBytes = async (uri) =>
      uri.endsWith('.json') ? new Uint8Array(10) : readBytes(uri);

    await expect(backUpToDrive(runtime, drivePath)).rejects.toThrow(
      'data-1.json is not valid JSON',
    );
    expect((await getBackupState(runtime.database)).lastBackupAt).toBeNull();
  });
});

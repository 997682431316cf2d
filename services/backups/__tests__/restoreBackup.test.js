import fs from 'node:fs';
import path from 'node:path';
import {
  backUpToDrive,
  createCancellingOptions,
  exportToDrive,
  getOriginalPath,
  openPaths,
  restoreFromPaths,
} from '../../../dev/testing/backups/backupSteps';
import { readRestorableState } from '../../../dev/testing/backups/restorableState';
import { buildPhoto, buildPhotos } from '../../../dev/testing/builders';
import { createTestRuntime, waitForPhotoTasks } from '../../../dev/testing/createTestRuntime';
import { storeCard, storeReport } from '../../../dev/testing/storeEntities';
import { storePendingPhoto } from '../../../dev/testing/storePendingPhoto';
import { getBackupState } from '../../../storage/backupState';
import { countCards, getCards, updateCardContent } from '../../../storage/cards';
import { listGroups, renameGroup } from '../../../storage/groups';
import { getLabels, getSettings, setLabel, updateSettings } from '../../../storage/settings';
import { insertVersionRecords, listVersionRecords } from '../../../storage/versionRecords';
import { deleteCards } from '../../cards/deleteCards';
import { restoreBackup } from '../restoreBackup';

let source;
let target;
let drivePath;
let card;
let copyPath;

beforeEach(async () => {
  source = await createTestRuntime();
  target = await createTestRuntime();
  drivePath = source.externalStorage.createDrive();
  await setLabel(source.keyValueStore, 'group', 'Client');
  await updateSettings(source.database, { inheritRadiusM: 120 });
  card = await storeCard(source, {
    groupName: 'Acme Fods',
    subgroupName: 'Dock',
    photos: buildPhotos(1),
  });
  await storeReport(source, [card]);
  const { backupPath } = await backUpToDrive(source, drivePath);
  copyPath = path.join(backupPath, `photos/${card.photos[0].id}.jpg`);
});

async function getCard({ database }) {
  return (await getCards(database, [card.id]))[0];
}

function readOriginal(runtime, photo = card.photos[0]) {
  return fs.readFileSync(getOriginalPath(runtime, photo));
}

describe('restoreBackup', () => {
  it('skips a card and a report whose ids exist', async () => {
    await updateCardContent(source.database, { ...card, text: 'Edited since' });
    const expectedState = await readRestorableState(source);

    const result = await restoreFromPaths(source, [drivePath]);

    expect(result).toMatchObject({ cardCount: 0, reportCount: 0, photoCount: 0 });
    expect(await readRestorableState(source)).toEqual(expectedState);
  });

  it.each([
    ['missing', (filePath) => fs.rmSync(path.dirname(filePath), { recursive: true })],
    ['truncated', (filePath) => fs.truncateSync(filePath, 700)],
  ])('fills in the %s photo file of an existing card', async (_, corruptFile) => {
    const expectedBytes = readOriginal(source);
    corruptFile(getOriginalPath(source, card.photos[0]));

    await restoreFromPaths(source, [drivePath]);

    expect(readOriginal(source)).toEqual(expectedBytes);
  });

  it.each([
    ['missing', () => fs.rmSync(copyPath)],
    ['truncated', () => fs.truncateSync(copyPath, 700)],
    ['not a JPEG', () => fs.writeFileSync(copyPath, Buffer.alloc(fs.statSync(copyPath).size))],
  ])('counts a photo that is %s, and keeps its card', async (_, corruptCopy) => {
    corruptCopy();

    const result = await restoreFromPaths(target, [drivePath]);

    expect(result).toMatchObject({ photoCount: 0, missingPhotoCount: 1 });
    expect(await getCard(target)).toEqual(await getCard(source));
  });

  it('applies no setting if the app has a card', async () => {
    await storeCard(target);

    await restoreFromPaths(target, [drivePath]);

    expect(await getSettings(target.database)).toMatchObject({ inheritRadiusM: 500 });
    expect(await getLabels(target.keyValueStore)).toMatchObject({ group: 'Group' });
  });

  it('does not count restored cards as newer than the last backup', async () => {
    await restoreFromPaths(target, [drivePath]);

    expect(await getBackupState(target.database)).toMatchObject({
      lastBackupAt: expect.any(String),
      changedCardCount: 0,
    });
  });

  it('adds no version record to a card that it skips', async () => {
    const record = { itemId: card.id, originId: card.id, contentHash: card.id, source: 'sent' };
    await insertVersionRecords(source.database, [record]);
    await backUpToDrive(source, drivePath);
    await storeCard(target, { id: card.id, text: 'Another version' });

    await restoreFromPaths(target, [drivePath]);

    expect(await listVersionRecords(target.database)).toEqual([]);
  });

  it('does not count an export without photos as a backup of their card', async () => {
    await restoreFromPaths(target, [await exportToDrive(source, drivePath)]);

    expect((await getBackupState(target.database)).changedCardCount).toBe(1);
  });

  it('puts a card into its group after that was renamed', async () => {
    await deleteCards(source, [card.id]);
    await renameGroup(source.database, card.groupId, 'Acme Foods');

    await restoreFromPaths(source, [drivePath]);

    expect(await getCard(source)).toMatchObject({
      groupName: 'Acme Foods',
      subgroupId: card.subgroupId,
    });
  });

  it('joins a group of the same name', async () => {
    await storeCard(target, { groupName: 'ACME FODS', subgroupName: 'dock' });

    await restoreFromPaths(target, [drivePath]);

    expect(await listGroups(target.database)).toMatchObject([
      { name: 'ACME FODS', subgroups: [{ name: 'dock' }] },
    ]);
  });

  it('gives a photo a new id if another card uses its own', async () => {
    await storeCard(target, { photos: [buildPhoto({ id: card.photos[0].id })] });
    const expectedBytes = readOriginal(target);

    await restoreFromPaths(target, [drivePath]);

    expect(readOriginal(target)).toEqual(expectedBytes);
    expect(readOriginal(target, (await getCard(target)).photos[0])).toEqual(readOriginal(source));
  });

  it('converts a photo that a full phone could not convert before its backup', async () => {
    await storePendingPhoto(source, { cardId: card.id, shortId: 2 }, readOriginal(source));
    source.fileSystem.setAvailableBytes(0);
    await backUpToDrive(source, drivePath);

    await restoreFromPaths(target, [drivePath]);
    await waitForPhotoTasks(target);

    expect((await getCard(source)).photos[1].status).toBe('pending');
    expect((await getCard(target)).photos[1]).toMatchObject({ status: 'ready', width: 320 });
  });

  it('continues after a cancellation', async () => {
    await storeCard(source, { photos: buildPhotos(8, { width: 16, height: 16 }) });
    await storeReport(source, [await storeCard(source, { photos: buildPhotos(1) })]);
    await backUpToDrive(source, drivePath);
    await expect(
      restoreFromPaths(target, [drivePath], createCancellingOptions()),
    ).rejects.toMatchObject({ name: 'AbortError' });

    const result = await restoreFromPaths(target, [drivePath]);

    expect(result).toMatchObject({ cardCount: 1, photoCount: 1, reportCount: 2 });
    expect(await readRestorableState(target)).toEqual(await readRestorableState(source));
  });

  it('stops if the drive is disconnected', async () => {
    const { backups } = await openPaths(target, [drivePath]);
    fs.rmSync(drivePath, { recursive: true });

    await expect(restoreBackup(target, backups[0])).rejects.toThrow('can no longer be reached');
    expect(await countCards(target.database)).toBe(0);
  });

  it('does not start if the photos do not fit', async () => {
    target.fileSystem.setAvailableBytes(5_000_100);

    await expect(restoreFromPaths(target, [drivePath])).rejects.toThrow(
      'Not enough space. The photos need',
    );
    expect(await countCards(target.database)).toBe(0);
  });
});

import fs from 'node:fs';
import path from 'node:path';
import {
  backUpToDrive,
  openPaths,
  restoreFromPaths,
} from '../../../dev/testing/backups/backupSteps';
import { buildPhotos } from '../../../dev/testing/builders';
import { createTestRuntime } from '../../../dev/testing/createTestRuntime';
import { transferEntities } from '../../../dev/testing/packets';
import { storeCard } from '../../../dev/testing/storeEntities';
import { editCard } from '../../../dev/testing/versions';
import { getPhotoUri } from '../../../models/photos/photo';
import { getLetterhead, updateSettings } from '../../../storage/settings';
import { createProposedReport } from '../../reports/createReport';
import { storeLogo } from '../../reports/logo';

let source;
let target;
let card;

beforeEach(async () => {
  source = await createTestRuntime();
  target = await createTestRuntime();
  card = await storeCard(source, { photos: buildPhotos(1) });
});

async function backUpSource() {
  return (await backUpToDrive(source, source.externalStorage.createDrive())).backupPath;
}

async function storeLetterhead() {
  await updateSettings(source.database, { companyName: 'Northside Surveys' });
  await storeLogo(source, getPhotoUri(source.fileSystem, card.photos[0].id, 'full'));
}

describe('the letterhead', () => {
  it('is restored on a phone that holds only an unedited report', async () => {
    await storeLetterhead();
    await createProposedReport(target);

    await restoreFromPaths(target, [await backUpSource()]);

    expect(await getLetterhead(target.database)).toEqual(await getLetterhead(source.database));
  });

  it('gets its logo from a later restore that has the files', async () => {
    await storeLetterhead();
    const backupPath = await backUpSource();
    await restoreFromPaths(target, [path.join(backupPath, 'data-1.json')]);

    await restoreFromPaths(target, [backupPath]);

    expect(await getLetterhead(target.database)).toEqual(await getLetterhead(source.database));
  });

  it('is not cleared by a backup that has none', async () => {
    await updateSettings(target.database, { companyName: 'Harbor Surveys' });

    await restoreFromPaths(target, [await backUpSource()]);

    expect(await getLetterhead(target.database)).toMatchObject({ companyName: 'Harbor Surveys' });
  });
});

describe('opening a backup', () => {
  it('counts a card that is newer than the one on this phone', async () => {
    await transferEntities(source, target, [card]);
    await editCard(source, card.id, { text: 'Edited', updatedAt: '2027-03-02T10:00:00.000Z' });

    const { backups } = await openPaths(target, [await backUpSource()]);

    expect(backups[0].counts.newerCardCount).toBe(1);
  });

  it('explains an interrupted first backup', async () => {
    const backupPath = await backUpSource();
    fs.rmSync(path.join(backupPath, 'data-1.json'));

    await expect(openPaths(target, [backupPath])).rejects.toThrow('finish the backup');
  });
});

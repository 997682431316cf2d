import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import {
  backUpToDrive,
  editJsonFile,
  exportToDrive,
  openPaths,
} from '../../../dev/testing/backups/backupSteps';
import { buildPhotos } from '../../../dev/testing/builders';
import { createTestRuntime } from '../../../dev/testing/createTestRuntime';
import { zipFiles } from '../../../dev/testing/packets';
import { storeActivity, storeCard, storeReport } from '../../../dev/testing/storeEntities';
import { exportReport } from '../../reports/exportReport';

let source;
let target;
let drivePath;
let card;

beforeEach(async () => {
  source = await createTestRuntime();
  target = await createTestRuntime();
  drivePath = source.externalStorage.createDrive();
  card = await storeCard(source, { photos: buildPhotos(2) });
});

function writeDriveFile(name, content) {
  fs.writeFileSync(path.join(drivePath, name), content);
  return path.join(drivePath, name);
}

describe('openBackups', () => {
  it('counts what this phone lacks', async () => {
    const sharedCard = await storeCard(source);
    await storeCard(target, sharedCard);
    await storeReport(source, [await storeActivity(source)]);
    await backUpToDrive(source, drivePath);

    const { backups } = await openPaths(target, [drivePath]);

    expect(backups[0].counts).toEqual({
      cardCount: 1,
      activityCount: 1,
      reportCount: 1,
      photoCount: 2,
      missingPhotoCount: 0,
      existingCount: 1,
      newerCardCount: 0,
      appliesSettings: false,
    });
  });

  it('counts the photos of a JSON export as missing', async () => {
    const { backups } = await openPaths(target, [await exportToDrive(source, drivePath)]);

    expect(backups[0].counts).toMatchObject({ cardCount: 1, photoCount: 0, missingPhotoCount: 2 });
  });

  it('finds an export in a picked directory', async () => {
    await exportToDrive(source, drivePath, { includePhotos: true });

    expect((await openPaths(target, [drivePath])).backups).toMatchObject([
      { counts: { photoCount: 2 } },
    ]);
  });

  it('reports an unreadable file beside a valid backup', async () => {
    await backUpToDrive(source, drivePath);
    writeDriveFile('Field notes data 2027-03-01.zip', 'PK');

    expect(await openPaths(target, [drivePath])).toMatchObject({
      backups: [{ counts: { cardCount: 1 } }],
      failures: [{ name: 'Field notes data 2027-03-01.zip' }],
    });
  });

  it.each([
    ['an empty file', () => '', 'neither a zip nor JSON'],
    ['UTF-16 text', () => Buffer.from('\uFEFF{}', 'utf16le'), 'JSON in UTF-8'],
    ['JSON of another app', () => '{"notes":[]}', 'not a Field Notes backup'],
    ['a truncated zip', () => 'PK\x03\x04', 'may be incomplete'],
    ['a packet', () => zipFiles({ 'packet.json': '{}' }), 'Open it with Import packet'],
    ['a zip of other files', () => zipFiles({ 'a.txt': '' }), 'No Field Notes backup'],
    ['nested arrays', () => `{"cards":${'['.repeat(3_000_000)}`, 'The limit is 15,000,000 values'],
  ])('rejects %s', async (_, createContent, message) => {
    const filePath = writeDriveFile('file', await createContent());

    await expect(openPaths(target, [filePath])).rejects.toThrow(message);
  });

  it('rejects a directory without a backup', async () => {
    await expect(openPaths(target, [drivePath])).rejects.toThrow('No Field Notes backup');
  });

  it('rejects an invalid value, naming the field', async () => {
    const filePath = await exportToDrive(source, drivePath);
    editJsonFile(filePath, (json) => Object.assign(json.cards[0].photos[1], { id: '../../a' }));

    await expect(openPaths(target, [filePath])).rejects.toThrow('error at cards[0].photos[1].id. ');
  });

  it('rejects the JSON export of a report', async () => {
    const report = await storeReport(source, [card], { includeCoordinates: false });
    const { files } = await exportReport(source, { reportId: report.id, format: 'json' });

    await expect(openPaths(target, [fileURLToPath(files[0].uri)])).rejects.toThrow(
      'export of one report',
    );
  });
});

describe('openBackups with data-9.json and data-10.json', () => {
  let newestPath;

  beforeEach(async () => {
    const { backupPath } = await backUpToDrive(source, drivePath);
    fs.renameSync(path.join(backupPath, 'data-1.json'), path.join(backupPath, 'data-9.json'));
    await storeCard(source);
    await backUpToDrive(source, drivePath);
    newestPath = path.join(backupPath, 'data-10.json');
  });

  it('reads the newest', async () => {
    expect((await openPaths(target, [drivePath])).backups).toMatchObject([
      { isFallback: false, totals: { cardCount: 2 } },
    ]);
  });

  it.each([0, 300])(
    'reads the previous one if the newest ends after %d bytes',
    async (byteCount) => {
      fs.truncateSync(newestPath, byteCount);

      expect((await openPaths(target, [drivePath])).backups).toMatchObject([
        { isFallback: true, totals: { cardCount: 1 } },
      ]);
    },
  );

  it('advises an update if the newest is from a newer version', async () => {
    editJsonFile(newestPath, (json) => Object.assign(json, { schemaVersion: 2 }));

    await expect(openPaths(target, [drivePath])).rejects.toThrow('Update the app to restore it');
  });
});

import { createTestRuntime } from '../../../dev/testing/createTestRuntime';
import { listCacheFiles } from '../../../dev/testing/listCacheFiles';
import { createTransparentPng, readPixels } from '../../../dev/testing/readPixels';
import { getLogoDirectoryUri, getLogoUri } from '../../../models/reports/letterhead';
import { getLetterhead } from '../../../storage/settings';
import { pickLogo, removeLogo } from '../logo';

let runtime;
let firstLogoUri;

beforeEach(async () => {
  runtime = await createTestRuntime();
  runtime.imagePicker.queuePhotos([{ bytes: await createTransparentPng() }]);
  await pickLogo(runtime);
  firstLogoUri = await getStoredLogoUri();
});

async function getStoredLogoUri() {
  return getLogoUri(runtime.fileSystem, (await getLetterhead(runtime.database)).logoId);
}

function listLogoFiles() {
  return runtime.fileSystem.listDirectory(getLogoDirectoryUri(runtime.fileSystem));
}

async function expectUnchangedLogo() {
  expect(await getStoredLogoUri()).toBe(firstLogoUri);
  expect(await listLogoFiles()).toEqual([firstLogoUri]);
}

describe('pickLogo', () => {
  it('puts a transparent PNG on white', async () => {
    const { getColor } = await readPixels(await runtime.fileSystem.readBytes(firstLogoUri));

    expect([getColor(0.5, 0.1), getColor(0.5, 0.5)]).toEqual(['white', 'black']);
  });

  it("deletes the picker's copy", async () => {
    expect(await listCacheFiles(runtime.fileSystem)).toEqual([]);
  });

  it('deletes the file of the logo that it replaces', async () => {
    await pickLogo(runtime);

    expect(await listLogoFiles()).toEqual([await getStoredLogoUri()]);
    expect(await getStoredLogoUri()).not.toBe(firstLogoUri);
  });

  it('keeps the logo if the picker is cancelled', async () => {
    runtime.imagePicker.queuePhotos([]);

    await pickLogo(runtime);

    await expectUnchangedLogo();
  });

  it('keeps the logo if the picked file is no image', async () => {
    runtime.imagePicker.queuePhotos([{ bytes: Buffer.from('%PDF-1.7') }]);

    await expect(pickLogo(runtime)).rejects.toThrow('That picture can’t be read');
    await expectUnchangedLogo();
  });

  it('keeps the logo if the disk fills up during the conversion', async () => {
    const { writeJpeg } = runtime.imageProcessor;
    jest.spyOn(runtime.imageProcessor, 'writeJpeg').mockImplementation((request) => {
      runtime.fileSystem.setAvailableBytes(100);
      return writeJpeg(request);
    });

    await expect(pickLogo(runtime)).rejects.toThrow('Not enough space');
    await expectUnchangedLogo();
  });

  it('keeps the logo if the settings cannot be written', async () => {
    await runtime.database.executeScript('PRAGMA query_only = ON');

    await expect(pickLogo(runtime)).rejects.toThrow('readonly');
    await expectUnchangedLogo();
  });
});

describe('removeLogo', () => {
  it('deletes the file', async () => {
    await removeLogo(runtime);

    expect(await listLogoFiles()).toEqual([]);
  });
});

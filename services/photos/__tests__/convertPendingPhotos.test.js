import fs from 'node:fs';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { createSamplePhoto } from '../../../dev/sampleData/createSamplePhoto';
import { captureCard, readCard } from '../../../dev/testing/captureCard';
import { createTestRuntime } from '../../../dev/testing/createTestRuntime';
import { getPhotoDirectoryUri, getPhotoRootUri, getPhotoUri } from '../../../models/photos/photo';
import { launchApp } from '../../launchApp';

const RENDITION_FILE_NAMES = ['full.jpg', 'report.jpg', 'thumbnail.jpg'];

let runtime;
let errorMessages;

beforeEach(async () => {
  runtime = await createTestRuntime();
  errorMessages = [];
  runtime.backgroundErrors.addListener((error) => errorMessages.push(error.message));
});

async function capturePhoto() {
  const card = await readCard(runtime, await captureCard(runtime, { photoCount: 1 }));
  return card.photos[0];
}

async function listFileNames(photo, fileSystem = runtime.fileSystem) {
  const uris = await fileSystem.listDirectory(getPhotoDirectoryUri(fileSystem, photo.id));
  return uris.map((uri) => uri.split('/').at(-1));
}

describe('convertPendingPhotos', () => {
  it('replaces the picked file with three renditions', async () => {
    expect(await listFileNames(await capturePhoto())).toEqual(RENDITION_FILE_NAMES);
  });

  it.each([
    ['full', 2000],
    ['report', 1280],
    ['thumbnail', 400],
  ])('makes the %s rendition of a 2000 px photo %i px wide', async (rendition, expectedWidth) => {
    const bytes = await createSamplePhoto({ seed: 1, width: 2000, height: 1000 });
    runtime.imagePicker.queuePhotos([{ bytes }]);

    const photo = await capturePhoto();

    const path = fileURLToPath(getPhotoUri(runtime.fileSystem, photo.id, rendition));
    expect(await sharp(path).metadata()).toMatchObject({ width: expectedWidth });
  });

  it('finishes at the next launch after the process is killed during conversion', async () => {
    const { writeJpeg } = runtime.imageProcessor;
    jest
      .spyOn(runtime.imageProcessor, 'writeJpeg')
      .mockImplementationOnce(writeJpeg)
      .mockImplementationOnce(() => new Promise(() => {}));
    const photo = await capturePhoto();

    const { launchTasks } = await launchApp(runtime.adapters, runtime.backgroundErrors.emit);
    await launchTasks;

    expect(await listFileNames(photo)).toEqual(RENDITION_FILE_NAMES);
  });

  it('keeps only the picked file when the disk is full', async () => {
    runtime.fileSystem.setAvailableBytes(1_000_000);

    const photo = await capturePhoto();

    expect(errorMessages).toEqual(['Not enough space']);
    expect(await listFileNames(photo)).toEqual(['source.jpg']);
  });

  it('keeps a camera photo that cannot be decoded', async () => {
    runtime.imagePicker.queuePhotos([{ bytes: new Uint8Array([1, 2, 3]) }]);

    expect(await listFileNames(await capturePhoto())).toEqual(['source.jpg']);
  });

  it('finds every rendition after the document directory moves', async () => {
    const photo = await capturePhoto();
    const { fileSystem: movedFileSystem } = await createTestRuntime();

    fs.renameSync(
      fileURLToPath(getPhotoRootUri(runtime.fileSystem)),
      fileURLToPath(getPhotoRootUri(movedFileSystem)),
    );

    expect(await listFileNames(photo, movedFileSystem)).toEqual(RENDITION_FILE_NAMES);
  });
});

import fs from 'node:fs';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { createSamplePhoto } from '../../../dev/sampleData/createSamplePhoto';
import { captureCard, readCard } from '../../../dev/testing/captureCard';
import { createTestRuntime } from '../../../dev/testing/createTestRuntime';
import {
  createPlainPhoto,
  createTransparentPng,
  readPixels,
} from '../../../dev/testing/readPixels';
import { getPhotoDirectoryUri, getPhotoRootUri, getPhotoUri } from '../../../models/photos/photo';
import { openDraft } from '../../cards/drafts';
import { saveCard } from '../../cards/saveCard';
import { launchApp } from '../../launchApp';
import { convertNewPhotos, convertPendingPhotos } from '../convertPendingPhotos';
import { addDraftPhotos } from '../draftPhotos';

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

/** Saves a card with the library photo `bytes`, and returns the card once its conversion has ended. */
async function saveLibraryCard(bytes) {
  const cardId = await openDraft(runtime, null);
  runtime.imagePicker.queuePhotos([{ bytes }]);
  await addDraftPhotos(runtime, cardId, 'library');
  await saveCard(runtime);
  return readCard(runtime, cardId);
}

function readRendition(photo, rendition) {
  return readPixels(fileURLToPath(getPhotoUri(runtime.fileSystem, photo.id, rendition)));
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

describe('renditions', () => {
  it('put transparency on white', async () => {
    const { photos } = await saveLibraryCard(await createTransparentPng());

    const { getColor } = await readRendition(photos[0], 'full');

    expect([getColor(0.5, 0.1), getColor(0.5, 0.5)]).toEqual(['white', 'black']);
  });

  it.each([
    { source: [4032, 3024], full: [4000, 3000], report: [1280, 960] },
    { source: [1080, 9000], full: [1080, 9000], report: [382, 3185] },
    { source: [14000, 2800], full: [7741, 1548], report: [2473, 495] },
  ])('of a $source image measure $full and $report', async ({ source, ...expectedSizes }) => {
    const bytes = await createPlainPhoto({ width: source[0], height: source[1], color: 'gray' });

    const { photos } = await saveLibraryCard(bytes);

    for (const [rendition, [width, height]] of Object.entries(expectedSizes)) {
      expect(await readRendition(photos[0], rendition)).toMatchObject({ width, height });
    }
  });
});

describe('a library photo that fails to decode', () => {
  it('is converted without a message if it fails once', async () => {
    runtime.imageProcessor.failNextDecodes(1);

    const { photos } = await saveLibraryCard();

    expect(photos).toMatchObject([{ status: 'ready' }]);
    expect(errorMessages).toEqual([]);
  });

  it('is kept, and converted by a later call', async () => {
    runtime.imageProcessor.failNextDecodes(2);
    const card = await saveLibraryCard();

    await convertPendingPhotos(runtime);

    expect(card.photos).toMatchObject([{ status: 'pending' }]);
    expect((await readCard(runtime, card.id)).photos).toMatchObject([{ status: 'ready' }]);
  });

  it('is reported once', async () => {
    runtime.imageProcessor.failNextDecodes(Infinity);
    await saveLibraryCard();

    await convertPendingPhotos(runtime);

    expect(errorMessages).toEqual([
      'Photo P1 could not be read. It is tried again when you export.',
    ]);
  });

  it('is not decoded again during capture', async () => {
    runtime.imageProcessor.failNextDecodes(Infinity);
    await saveLibraryCard();
    const writeJpeg = jest.spyOn(runtime.imageProcessor, 'writeJpeg');

    await convertNewPhotos(runtime);

    expect(writeJpeg).not.toHaveBeenCalled();
  });
});

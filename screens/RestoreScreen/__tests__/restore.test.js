import { pathToFileURL } from 'node:url';
import { act, screen } from '@testing-library/react-native';
import { backUpToDrive, exportToDrive } from '../../../dev/testing/backups/backupSteps';
import { buildPhotos } from '../../../dev/testing/builders';
import { createTestRuntime } from '../../../dev/testing/createTestRuntime';
import { listCacheFiles } from '../../../dev/testing/listCacheFiles';
import {
  flushUpdates,
  openTab,
  pressBack,
  pressControl,
  renderApp,
} from '../../../dev/testing/renderApp';
import { storeCard } from '../../../dev/testing/storeEntities';
import { countCards } from '../../../storage/cards';

let source;
let runtime;
let drivePath;

beforeEach(async () => {
  source = await createTestRuntime();
  runtime = await createTestRuntime();
  drivePath = source.externalStorage.createDrive();
  await storeCard(source, { text: 'Valve', photos: buildPhotos(2) });
  await renderApp(runtime);
  await openTab('Settings');
});

async function chooseDrive() {
  runtime.externalStorage.queueDirectory(drivePath);
  await pressControl('Restore');
  await pressControl('Choose a folder');
}

describe('Restore from a directory', () => {
  it('shows the counts, and stores nothing until the user agrees', async () => {
    await backUpToDrive(source, drivePath);

    await chooseDrive();

    expect(await screen.findByText('2 photos')).toBeVisible();
    expect(await countCards(runtime.database)).toBe(0);
  });

  it('leads to the restored cards', async () => {
    await backUpToDrive(source, drivePath);
    await chooseDrive();

    await pressControl('Restore');
    await screen.findByText('Restored 1 card and 2 photos');
    await pressControl('Open Timeline');

    expect(await screen.findByText('Valve')).toBeVisible();
  });

  it('lets the user choose among several backups', async () => {
    await backUpToDrive(source, drivePath);
    await backUpToDrive(runtime, drivePath);
    await chooseDrive();

    await pressControl(/1 card/);
    await pressControl('Restore');

    expect(await screen.findByText('Restored 1 card and 2 photos')).toBeVisible();
  });

  it('continues after Cancel', async () => {
    await storeCard(source, { photos: buildPhotos(6, { width: 16, height: 16 }) });
    const [photo] = (await storeCard(source, { photos: buildPhotos(8, { width: 16, height: 16 }) }))
      .photos;
    await storeCard(source);
    await backUpToDrive(source, drivePath);
    const resumeRead = pauseRead(`${photo.id}.jpg`);
    await chooseDrive();
    await pressControl('Restore');
    await pressControl('Cancel');
    resumeRead();
    await flushUpdates();

    await pressControl('Continue');

    expect(await screen.findByText('Restore finished')).toBeVisible();
    expect(await countCards(runtime.database)).toBe(4);
  });

  it('returns to the choice of a source if the directory has no backup', async () => {
    await chooseDrive();
    await screen.findByText('No Field Notes backup or export was found there.');

    await pressControl('Choose another');

    expect(await screen.findByText('Choose files')).toBeVisible();
  });
});

describe('Restore from Export all data', () => {
  it('shows how many photos are missing', async () => {
    runtime.externalStorage.queueFiles([await exportToDrive(source, drivePath)]);

    await pressControl('Restore');
    await pressControl('Choose files');

    expect(await screen.findByText(/^2 photos are missing/)).toBeVisible();
  });

  it.each([true, false])(
    'opens from Import packet with includePhotos=%s',
    async (includePhotos) => {
      runtime.documentPicker.queueFile({
        path: await exportToDrive(source, drivePath, { includePhotos }),
      });

      await pressControl('Import packet');

      expect(await screen.findByText('Restore will add')).toBeVisible();
    },
  );

  it('opens when another app sends the file', async () => {
    const filePath = await exportToDrive(source, drivePath, { includePhotos: true });

    await act(async () => runtime.linking.emitUrl(pathToFileURL(filePath).href));
    await flushUpdates();

    expect(await screen.findByText('Restore will add')).toBeVisible();
  });

  it('deletes the cached copy on Back', async () => {
    runtime.documentPicker.queueFile({ path: await exportToDrive(source, drivePath) });
    await pressControl('Import packet');
    await screen.findByText('Restore will add');

    await pressBack();

    expect(await listCacheFiles(runtime.fileSystem)).toEqual([]);
  });
});

/** Keeps each read of the file `name` pending until the returned function is called. */
function pauseRead(name) {
  const { readBytes } = runtime.fileSystem;
  let resumeRead;
  const resumption = new Promise((resolve) => {
    resumeRead = resolve;
  });
  runtime.fileSystem.readBytes = (uri) =>
    uri.endsWith(name) ? resumption.then(() => readBytes(uri)) : readBytes(uri);
  return resumeRead;
}

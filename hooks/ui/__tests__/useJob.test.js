import { act, screen } from '@testing-library/react-native';
import { buildCard, buildPhotos } from '../../../dev/testing/builders';
import { createTestRuntime, waitForPhotoTasks } from '../../../dev/testing/createTestRuntime';
import {
  buildPacketJson,
  createPacketFiles,
  writePacketFile,
  zipFiles,
} from '../../../dev/testing/packets';
import {
  emitUrl,
  openTab,
  pressBack,
  pressControl,
  pressImmediately,
  renderApp,
} from '../../../dev/testing/renderApp';
import { openStoredReport, waitForExport } from '../../../dev/testing/reportSteps';
import { storeActivity, storeCard } from '../../../dev/testing/storeEntities';
import { countCards } from '../../../storage/cards';

let runtime;

beforeEach(async () => {
  runtime = await createTestRuntime();
});

/** Presses `buttonName`, and suspends its job at the first directory. Returns `finishJob()`. */
async function startSuspendedJob(buttonName) {
  const { createDirectory } = runtime.fileSystem;
  let resumeJob;
  const suspension = new Promise((resolve) => {
    resumeJob = resolve;
  });
  await screen.findByRole('button', { name: buttonName });
  runtime.fileSystem.createDirectory = (uri) => suspension.then(() => createDirectory(uri));
  await pressControl(buttonName);
  return async function finishJob() {
    await act(async () => resumeJob());
    await waitForExport();
  };
}

async function openPacketLink() {
  const json = buildPacketJson([buildCard({ photos: buildPhotos(1) })]);
  await emitUrl(
    runtime,
    await writePacketFile(runtime, await zipFiles(await createPacketFiles(json))),
  );
}

describe('a double tap that reaches Cancel', () => {
  async function doubleTap(buttonName) {
    const finishJob = await startSuspendedJob(buttonName);
    await pressImmediately('Cancel');
    await finishJob();
  }

  it('lets an export run once', async () => {
    await openStoredReport(runtime, [await storeCard(runtime)]);
    await pressControl('Export');

    await doubleTap('Export PDF');

    expect(runtime.sharing.getSharedFiles()).toHaveLength(1);
  });

  it('lets a packet be shared once', async () => {
    await storeActivity(runtime);
    await renderApp(runtime);
    await openTab('Activities');
    await pressControl('Pump test');
    await pressControl('Share packet');

    await doubleTap('Share');

    expect(runtime.sharing.getSharedFiles()).toHaveLength(1);
  });

  it('lets an import run once', async () => {
    await renderApp(runtime);
    await openPacketLink();

    await doubleTap('Import all');

    expect(await countCards(runtime.database)).toBe(1);
  });
});

describe('an import whose screen closes', () => {
  let finishJob;

  beforeEach(async () => {
    await renderApp(runtime);
    await pressControl('New card');
    await openPacketLink();
    finishJob = await startSuspendedJob('Import all');
  });

  it('finishes after a capture link', async () => {
    await emitUrl(runtime, 'app://capture?mode=compose');

    await finishJob();

    expect(await screen.findByText('Imported 1 card')).toBeOnTheScreen();
  });

  it('is cancelled by Back', async () => {
    await pressBack();

    await finishJob();

    await waitForPhotoTasks(runtime);
    expect(await countCards(runtime.database)).toBe(0);
  });
});

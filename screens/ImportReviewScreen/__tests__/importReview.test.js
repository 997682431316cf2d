import { act, screen } from '@testing-library/react-native';
import { buildActivity, buildCard, buildEvent, buildPhotos } from '../../../dev/testing/builders';
import { createTestRuntime } from '../../../dev/testing/createTestRuntime';
import { listCacheFiles } from '../../../dev/testing/listCacheFiles';
import { buildPacketJson, createPacketFiles, zipFiles } from '../../../dev/testing/packets';
import {
  advanceTime,
  openTab,
  pressBack,
  pressControl,
  renderApp,
} from '../../../dev/testing/renderApp';
import { storeCard } from '../../../dev/testing/storeEntities';
import { listCardTexts } from '../../../dev/testing/versions';

let runtime;

beforeEach(async () => {
  runtime = await createTestRuntime();
});

async function openFile(bytes) {
  runtime.documentPicker.queueFile({ bytes });
  await renderApp(runtime);
  await openTab('Settings');
  await pressControl('Import packet');
}

async function openPacketJson(json) {
  await openFile(await zipFiles(await createPacketFiles(json)));
}

function openEntities(entities) {
  return openPacketJson(buildPacketJson(entities));
}

/** Opens a packet with the new card "Roof", the duplicate "Gauge" and the conflict "Seal, edited". */
async function openMixedPacket() {
  const duplicateCard = await storeCard(runtime, { text: 'Gauge' });
  const editedCard = { ...(await storeCard(runtime, { text: 'Seal' })), text: 'Seal, edited' };
  await openEntities([buildCard({ text: 'Roof' }), duplicateCard, editedCard]);
}

/** Starts an import that waits in its first photo, and returns the function that resumes it. */
async function startSuspendedImport() {
  await openEntities([buildCard({ photos: buildPhotos(1) })]);
  const { writeJpeg } = runtime.imageProcessor;
  let resumeImport;
  const suspension = new Promise((resolve) => {
    resumeImport = resolve;
  });
  runtime.imageProcessor.writeJpeg = (request) => suspension.then(() => writeJpeg(request));
  await pressControl('Import all');
  return resumeImport;
}

/** Opens a packet with the intact card "Roof", and the card "Gate" with a corrupt photo. */
async function openPacketWithCorruptPhoto() {
  const json = buildPacketJson([
    buildCard({ text: 'Gate', photos: buildPhotos(1) }),
    buildCard({ text: 'Roof' }),
  ]);
  const files = await createPacketFiles(json);
  await openFile(await zipFiles({ ...files, [json.cards[0].photos[0].file]: 'corrupt' }));
}

describe('reviewing a packet', () => {
  it('marks a conflict', async () => {
    await openMixedPacket();

    expect(await screen.findByRole('checkbox', { name: 'Seal, edited' })).toHaveTextContent(
      /Conflict/,
    );
  });

  it('explains a conflict', async () => {
    await openMixedPacket();

    expect(await screen.findByText(/adds a copy and keeps yours/)).toBeVisible();
  });

  it('shows what differs in a conflict', async () => {
    await openMixedPacket();

    expect(await screen.findByText(/Text: Seal → Seal, edited/)).toBeVisible();
  });

  it('shows the thumbnail of a card', async () => {
    await openEntities([buildCard({ photos: buildPhotos(1) })]);

    expect(await screen.findByLabelText('Photo P1')).toBeVisible();
  });

  it('deletes its thumbnails on leaving', async () => {
    await openEntities([buildCard({ photos: buildPhotos(1) })]);
    await screen.findByLabelText('Photo P1');

    await pressBack();

    expect(await listCacheFiles(runtime.fileSystem)).toEqual([]);
  });

  it('names the part of a split packet', async () => {
    await openPacketJson({ ...buildPacketJson([buildCard()]), part: { number: 2, count: 2 } });

    expect(await screen.findByText(/This is part 2 of 2/)).toBeVisible();
  });

  it('marks a duplicate', async () => {
    await openMixedPacket();

    expect(await screen.findByText('Duplicate · skipped')).toBeVisible();
  });

  it('offers no checkbox for a duplicate', async () => {
    await openMixedPacket();
    await screen.findByText('Duplicate · skipped');

    expect(screen.queryByRole('checkbox', { name: 'Gauge' })).not.toBeOnTheScreen();
  });

  it('offers no import if every item is a duplicate', async () => {
    await openEntities([await storeCard(runtime)]);

    expect(await screen.findByText('There is nothing new in this packet.')).toBeVisible();
    expect(screen.queryByText('Import all')).not.toBeOnTheScreen();
  });

  it('deletes the cached copy on leaving', async () => {
    await openMixedPacket();
    await screen.findByText('Import all');

    await pressBack();

    expect(await listCacheFiles(runtime.fileSystem)).toEqual([]);
  });
});

describe('importing a packet', () => {
  it('adds new and conflicting cards with Import all', async () => {
    await openMixedPacket();

    await pressControl('Import all');

    expect(await screen.findByText('Imported 2 cards')).toBeVisible();
    expect(await listCardTexts(runtime)).toEqual(['Gauge', 'Roof', 'Seal', 'Seal, edited']);
  });

  it('adds only the checked cards with Import selected', async () => {
    await openMixedPacket();

    await pressControl('Roof', 'checkbox');
    await pressControl('Import selected');

    expect(await screen.findByText('Imported 1 card')).toBeVisible();
    expect(await listCardTexts(runtime)).toEqual(['Gauge', 'Roof', 'Seal']);
  });

  it('leads to the Timeline, which lists the imported card', async () => {
    await openEntities([buildCard({ text: 'Roof' })]);

    await pressControl('Import all');
    await pressControl('Open Timeline');

    expect(await screen.findByRole('button', { name: 'Roof' })).toBeVisible();
  });

  it('schedules the notification of a running countdown', async () => {
    const at = new Date().toISOString();
    const timer = { state: 'running', durationSec: 600, accumulatedSec: 0, lastStartedAt: at };
    await openEntities([
      buildActivity({ ...timer, kind: 'countdown', events: [buildEvent({ at })] }),
    ]);

    await pressControl('Import all');
    await pressControl('Open Activities');

    expect(runtime.notifications.getScheduledNotifications()).toMatchObject([
      { date: new Date(Date.parse(at) + 600_000) },
    ]);
  });

  it('names the part of a split packet in its result', async () => {
    await openPacketJson({ ...buildPacketJson([buildCard()]), part: { number: 2, count: 2 } });

    await pressControl('Import all');
    await screen.findByText('Imported 1 card');

    expect(screen.getByText(/This is part 2 of 2/)).toBeVisible();
  });

  it('omits the card of a corrupt photo with Import the rest', async () => {
    await openPacketWithCorruptPhoto();
    await pressControl('Import all');

    await pressControl('Import the rest');

    expect(await screen.findByText(/^Not imported.*“Gate”/)).toBeVisible();
    expect(await listCardTexts(runtime)).toEqual(['Roof']);
  });

  it('shows progress', async () => {
    await startSuspendedImport();

    expect(await screen.findByRole('progressbar', { name: 'Importing…' })).toBeVisible();
  });

  it('adds nothing after Cancel', async () => {
    const resumeImport = await startSuspendedImport();

    await pressControl('Cancel');
    await act(async () => resumeImport());

    expect(await screen.findByText('Import all')).toBeVisible();
    expect(await listCardTexts(runtime)).toEqual([]);
  });
});

describe('a validation error', () => {
  it('stays on screen for another kind of file', async () => {
    await openFile(new TextEncoder().encode('%PDF-1.7'));

    await advanceTime(60_000);

    expect(await screen.findByText('This file is not a Field Notes packet.')).toBeVisible();
  });

  it('names the path of a malformed field', async () => {
    const json = buildPacketJson([buildCard(), buildCard(), buildCard()]);
    json.cards[2].lat = 'north';

    await openPacketJson(json);

    expect(await screen.findByText(/cards\[2\]\.lat/)).toBeVisible();
  });

  it('names a full disk, and keeps the import available', async () => {
    await openEntities([buildCard({ photos: buildPhotos(1) })]);
    runtime.fileSystem.setAvailableBytes(0);

    await pressControl('Import all');

    expect(await screen.findByText('Not enough space')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Import all' })).toBeEnabled();
  });
});

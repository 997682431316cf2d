import { screen } from '@testing-library/react-native';
import { buildCard } from '../../dev/testing/builders';
import { createTestRuntime } from '../../dev/testing/createTestRuntime';
import {
  buildPacketJson,
  createPacketFiles,
  writeInboxFile,
  writePacketFile,
  zipFiles,
} from '../../dev/testing/packets';
import {
  emitUrl,
  enterText,
  openTab,
  pressBack,
  pressControl,
  renderApp,
  restartApp,
} from '../../dev/testing/renderApp';
import { openStoredReport } from '../../dev/testing/reportSteps';
import { storeCard } from '../../dev/testing/storeEntities';
import { getCards } from '../../storage/cards';

let runtime;

beforeEach(async () => {
  runtime = await createTestRuntime();
});

async function openAtColdStart(url) {
  runtime.linking.setInitialUrl(url);
  await renderApp(runtime);
}

async function openAtWarmStart(url) {
  await renderApp(runtime);
  await emitUrl(runtime, url);
}

async function createPacketBytes() {
  return zipFiles(await createPacketFiles(buildPacketJson([buildCard({ text: 'Incoming card' })])));
}

async function startDraft(text) {
  await renderApp(runtime);
  await pressControl('New card');
  await enterText('Card text', text);
}

describe.each([
  ['cold', openAtColdStart],
  ['warm', openAtWarmStart],
])('a link at a %s start', (_, openUrl) => {
  it('opens the camera for mode=camera', async () => {
    await openUrl('app://capture?mode=camera');

    expect(await screen.findByLabelText('Open photo P1')).toBeVisible();
    expect(runtime.imagePicker.getLaunchCount()).toBe(1);
  });

  it('opens the keyboard for mode=compose', async () => {
    await openUrl('app://capture?mode=compose');

    expect(await screen.findByLabelText('Card text')).toHaveProp('autoFocus', true);
  });

  it('opens the activity form for activities/new', async () => {
    await openUrl('app://activities/new');

    expect(await screen.findByRole('radio', { name: 'Countdown' })).toBeVisible();
  });

  it('opens Import Review for a packet file', async () => {
    await openUrl(await writePacketFile(runtime, await createPacketBytes()));

    expect(await screen.findByText('Incoming card')).toBeVisible();
  });

  it('opens the Timeline for an unknown path', async () => {
    await openUrl('app://unknown');

    expect(await screen.findByText('No cards yet — tap + to capture.')).toBeVisible();
  });
});

describe('a link on another tab', () => {
  it('leaves the Timeline underneath', async () => {
    await renderApp(runtime);
    await openTab('Settings');
    await emitUrl(runtime, 'app://capture?mode=compose');

    await pressBack();

    expect(await screen.findByText('No cards yet — tap + to capture.')).toBeVisible();
  });
});

describe('a link while a modal is open', () => {
  it('closes Set group while it lists the groups', async () => {
    await storeCard(runtime);
    await renderApp(runtime);
    await pressControl('Select');
    await pressControl('Select all');
    await pressControl('Set group');
    await pressControl('Group: None');

    await emitUrl(runtime, 'app://capture?mode=compose');

    expect(screen.queryByLabelText('Close', { includeHiddenElements: true })).toBeNull();
  });

  it('closes the sheet of a report item', async () => {
    await openStoredReport(runtime, [await storeCard(runtime, { text: 'Pump' })]);
    await pressControl('Pump');
    await screen.findByText('Remove from report');

    await emitUrl(runtime, 'app://capture?mode=compose');

    expect(screen.queryByText('Remove from report', { includeHiddenElements: true })).toBeNull();
  });
});

describe('a link while a draft is open', () => {
  it('opens the activity form above the editor', async () => {
    await startDraft('Half-written');
    await emitUrl(runtime, 'app://activities/new');
    await screen.findByRole('radio', { name: 'Countdown' });

    await pressBack();

    expect(screen.getByLabelText('Card text')).toHaveDisplayValue('Half-written');
  });

  it("adds the photo to a new card's draft", async () => {
    await startDraft('Half-written');

    await emitUrl(runtime, 'app://capture?mode=camera');

    expect(await screen.findByLabelText('Open photo P1')).toBeVisible();
    expect(screen.getByLabelText('Card text')).toHaveDisplayValue('Half-written');
  });

  it('reuses the draft that is restored at a cold start', async () => {
    await startDraft('Half-written');
    runtime.linking.setInitialUrl('app://capture?mode=compose');

    await restartApp(runtime);

    expect(await screen.findByLabelText('Card text')).toHaveDisplayValue('Half-written');
  });

  it('stays in the editor for an unknown path', async () => {
    await startDraft('Half-written');

    await emitUrl(runtime, 'app://unknown');

    expect(screen.getByLabelText('Card text')).toHaveDisplayValue('Half-written');
    expect(runtime.dialogs.getShownDialogs()).toEqual([]);
  });

  it.each([
    { answer: 'Save', expectedCardText: 'Edited', expectedEditorText: '' },
    { answer: 'Discard', expectedCardText: 'Original', expectedEditorText: '' },
    { answer: 'Keep editing', expectedCardText: 'Original', expectedEditorText: 'Edited' },
  ])(
    'applies $answer to an edited card',
    async ({ answer, expectedCardText, expectedEditorText }) => {
      const card = await storeCard(runtime, { text: 'Original' });
      await renderApp(runtime);
      await pressControl('Original');
      await enterText('Card text', 'Edited');
      runtime.dialogs.queueButtonPress(answer);

      await emitUrl(runtime, 'app://capture?mode=compose');

      expect(await screen.findByLabelText('Card text')).toHaveDisplayValue(expectedEditorText);
      expect(await getCards(runtime.database, [card.id])).toMatchObject([
        { text: expectedCardText },
      ]);
    },
  );
});

describe('a packet that iOS copied to the Inbox directory', () => {
  it('is opened and deleted at a cold start', async () => {
    const uri = await writeInboxFile(runtime, await createPacketBytes());

    await openAtColdStart(uri);
    await screen.findByText('Incoming card');

    expect(runtime.fileSystem.getFileSize(uri)).toBeNull();
  });

  it('is opened and deleted at a warm start', async () => {
    await renderApp(runtime);
    const uri = await writeInboxFile(runtime, await createPacketBytes());

    await emitUrl(runtime, uri);
    await screen.findByText('Incoming card');

    expect(runtime.fileSystem.getFileSize(uri)).toBeNull();
  });
});

import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildPhotos } from '../../../dev/testing/builders';
import { createTestRuntime } from '../../../dev/testing/createTestRuntime';
import {
  advanceTime,
  enterText,
  openTab,
  pressBack,
  pressControl,
  renderApp,
} from '../../../dev/testing/renderApp';
import { storeCard, storeReport } from '../../../dev/testing/storeEntities';
import { REQUEST_TIMEOUT_MS } from '../../../services/reports/generateReportSummary';
import { saveSummary } from '../../../services/reports/saveSummary';
import { getReportContent, updateReport } from '../../../storage/reports';

const SAVED_TEXT = 'Seal leaks (C1-P2).';

let runtime;
let report;

beforeEach(async () => {
  runtime = await createTestRuntime();
  report = await storeReport(runtime, [await storeCard(runtime, { photos: buildPhotos(2) })]);
});

async function openSummary(savedText = '') {
  await saveSummary(runtime, report.id, savedText);
  await renderApp(runtime);
  await openTab('Reports');
  await pressControl(report.title);
  await pressControl('Summary');
}

async function editSavedSummary(text) {
  await openSummary(SAVED_TEXT);
  await pressControl('Edit');
  await enterText('Summary text', text);
}

async function regenerateSavedSummary() {
  await openSummary(SAVED_TEXT);
  runtime.dialogs.queueButtonPress('Replace');
  await pressControl('Generate');
}

/** Makes the model wait, and returns the function that delivers its output. */
function suspendModel() {
  let deliverOutput;
  const output = new Promise((resolve) => {
    deliverOutput = resolve;
  });
  jest.spyOn(runtime.summarizer, 'generateSummary').mockReturnValue(output);
  return deliverOutput;
}

async function getSummary() {
  return (await getReportContent(runtime.database, report.id)).summary;
}

async function expectUnchangedSummary() {
  expect(screen.getByText(/^Seal leaks \(/)).toBeVisible();
  expect((await getSummary()).text).toBe(SAVED_TEXT);
}

describe('without a model', () => {
  beforeEach(() => runtime.summarizer.setModelAvailable(false));

  it('shows the message and hides Generate', async () => {
    await openSummary();

    expect(await screen.findByText('On-device summary not available on this device')).toBeVisible();
    expect(screen.queryByText('Generate')).not.toBeOnTheScreen();
  });

  it('saves typed text with a picked photo cited at the cursor', async () => {
    await openSummary();
    await pressControl('Write a summary');
    await enterText('Summary text', 'Rust. No leak.');
    const nativeEvent = { selection: { start: 4, end: 4 } };
    fireEvent(screen.getByLabelText('Summary text'), 'selectionChange', { nativeEvent });

    await pressControl('Cite photo');
    await pressControl(/^C1-P2/);
    await pressControl('Save');

    expect((await getSummary()).text).toBe('Rust C1-P2. No leak.');
  });
});

describe('generating', () => {
  it.each([
    ['Narrative', { style: 'narrative', text: expect.stringMatching(/^The visit.*\(C1-P1\)/) }],
    ['Bullets', { style: 'bullets', text: expect.stringMatching(/^- The visit.*\(C1-P1\)/) }],
  ])('gives a summary in the style %s, which Save stores', async (styleName, expected) => {
    await openSummary();

    await pressControl(styleName, 'radio');
    await pressControl('Generate');
    await pressControl('Save');

    expect(await getSummary()).toMatchObject(expected);
  });

  it('keeps saved text if the user declines to replace it', async () => {
    await openSummary(SAVED_TEXT);

    runtime.dialogs.queueButtonPress('Cancel');
    await pressControl('Generate');

    expect(runtime.dialogs.getShownDialogs()).toMatchObject([{ title: 'Replace this summary?' }]);
    await expectUnchangedSummary();
  });

  it('shows a replacement without storing it', async () => {
    await regenerateSavedSummary();

    expect(await screen.findByText(/^The visit/)).toBeVisible();
    expect((await getSummary()).text).toBe(SAVED_TEXT);
  });

  it('shows progress', async () => {
    suspendModel();

    await regenerateSavedSummary();

    expect(await screen.findByRole('progressbar', { name: 'Generating…' })).toBeVisible();
  });

  it('ignores output that arrives after Cancel', async () => {
    const deliverOutput = suspendModel();
    await regenerateSavedSummary();

    await pressControl('Cancel');
    await act(async () => deliverOutput('Late output'));

    await expectUnchangedSummary();
  });

  it('is cancelled by leaving the screen', async () => {
    suspendModel();
    await regenerateSavedSummary();
    expect(runtime.wakeLock.isWakeLockAcquired()).toBe(true);

    await pressBack();

    expect(runtime.wakeLock.isWakeLockAcquired()).toBe(false);
  });

  it('shows a toast and keeps the summary after a failure', async () => {
    jest.spyOn(runtime.summarizer, 'generateSummary').mockRejectedValue(new Error('Rate limited'));

    await regenerateSavedSummary();

    expect(await screen.findByText(/^The summary could not be generated/)).toBeOnTheScreen();
    await expectUnchangedSummary();
  });

  it('shows a toast and keeps the summary after a timeout', async () => {
    suspendModel();
    await regenerateSavedSummary();

    await advanceTime(REQUEST_TIMEOUT_MS);

    expect(await screen.findByText(/^The summary took too long/)).toBeOnTheScreen();
    await expectUnchangedSummary();
  });
});

describe('a saved summary', () => {
  it('opens the photo of a chip', async () => {
    await openSummary(SAVED_TEXT);

    await pressControl('C1-P2', 'link');

    expect(await screen.findByRole('heading', { name: 'Photo C1-P2' })).toBeVisible();
  });

  it('has a notice if exports leave it out', async () => {
    await updateReport(runtime.database, report.id, { includeSummary: false });

    await openSummary(SAVED_TEXT);

    expect(await screen.findByText(/^Exports leave the summary out/)).toBeVisible();
  });

  it('is replaced by text with a name that resembles a photo ID', async () => {
    await editSavedSummary('Breaker C7-P4');

    await pressControl('Save');

    expect((await getSummary()).text).toBe('Breaker C7-P4');
  });

  it('is removed by saving blank text', async () => {
    await editSavedSummary(' ');

    await pressControl('Save');

    expect(await screen.findByText('Summary removed')).toBeOnTheScreen();
    expect(await getSummary()).toBeNull();
  });

  it('keeps unsaved text if the user goes back and declines to discard it', async () => {
    await editSavedSummary('Rust');

    runtime.dialogs.queueButtonPress('Keep editing');
    await pressBack();

    expect(runtime.dialogs.getShownDialogs()).toMatchObject([{ title: 'Discard your changes?' }]);
    expect(screen.getByLabelText('Summary text')).toHaveDisplayValue('Rust');
  });
});

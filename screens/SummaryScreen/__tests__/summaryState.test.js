import { screen } from '@testing-library/react-native';
import { buildPhotos } from '../../../dev/testing/builders';
import { createTestRuntime } from '../../../dev/testing/createTestRuntime';
import {
  enterText,
  flushUpdates,
  pressBack,
  pressControl,
  restartApp,
} from '../../../dev/testing/renderApp';
import { dropItem, openReport, openStoredReport } from '../../../dev/testing/reportSteps';
import { storeCard } from '../../../dev/testing/storeEntities';
import { saveSummary } from '../../../services/reports/saveSummary';
import { getReportContent, getSummaryDraft } from '../../../storage/reports';

let runtime;
let report;

beforeEach(async () => {
  runtime = await createTestRuntime();
  report = await openStoredReport(runtime, [
    await storeCard(runtime, { text: 'Roof', photos: buildPhotos(1) }),
    await storeCard(runtime, { text: 'Panel' }),
  ]);
});

async function getSummary() {
  return (await getReportContent(runtime.database, report.id)).summary;
}

describe('typed text', () => {
  beforeEach(async () => {
    await pressControl('Summary');
    await pressControl('Write a summary');
    await enterText('Summary text', 'Tiles are loose (C1-P1)');
  });

  async function restartInReport() {
    await restartApp(runtime);
    await openReport(report.title);
  }

  it('comes back, unsaved, after the app is killed', async () => {
    await restartInReport();

    await pressControl('Summary');

    expect(await screen.findByText(/^Your unsaved changes are back/)).toBeVisible();
    expect(screen.getByText(/^Tiles are loose/)).toBeVisible();
    expect(await getSummary()).toBeNull();
  });

  it('cites the same photo if the report is reordered before it comes back', async () => {
    await restartInReport();
    dropItem(2, 1);

    await pressControl('Summary');
    await pressControl('Save');

    expect((await getSummary()).text).toBe('Tiles are loose (C2-P1)');
  });

  it('leaves no draft after Save', async () => {
    await pressControl('Save');

    expect(await getSummaryDraft(runtime.database, report.id)).toBeNull();
  });

  it('leaves no draft after Discard', async () => {
    runtime.dialogs.queueButtonPress('Discard');

    await pressBack();

    expect(await getSummaryDraft(runtime.database, report.id)).toBeNull();
  });

  it('stays on screen, with a message, if the disk is full', async () => {
    runtime.fileSystem.setAvailableBytes(0);
    await runtime.database.executeScript('PRAGMA query_only = ON');

    await enterText('Summary text', 'Tiles are missing');

    expect(screen.getByDisplayValue('Tiles are missing')).toBeVisible();
    expect(screen.getByText('This change is not saved. Not enough space')).toBeVisible();
  });
});

describe('an outdated summary', () => {
  it('shows the citation that it lost', async () => {
    await saveSummary(runtime, report.id, 'Roof needs tiles, see C1-P1.');
    await pressControl('Roof');
    await pressControl('Remove from report');

    await pressControl('Summary');

    expect(await screen.findByText(/^The summary is outdated.*C1-P1/)).toBeVisible();
    expect(screen.getByText('Roof needs tiles.')).toBeVisible();
  });

  it('keeps a name as text when it is saved again while a photo has that ID', async () => {
    await saveSummary(runtime, report.id, 'Breaker C2-P1');
    dropItem(2, 1);
    await pressControl('Summary');
    await pressControl('Save');

    dropItem(2, 1);
    await flushUpdates();

    expect((await getSummary()).text).toBe('Breaker C2-P1');
  });
});

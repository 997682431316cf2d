import { screen } from '@testing-library/react-native';
import { DEVICE_LOCATION } from '../../../dev/testing/builders';
import { createTestRuntime } from '../../../dev/testing/createTestRuntime';
import { readPdfText } from '../../../dev/testing/readPdfText';
import {
  advanceTime,
  enterText,
  flushUpdates,
  openTab,
  pressBack,
  pressControl,
} from '../../../dev/testing/renderApp';
import {
  exportFormat,
  getLastSharedUri,
  openReport,
  openStoredReport,
  setSwitch,
} from '../../../dev/testing/reportSteps';
import { storeCard } from '../../../dev/testing/storeEntities';
import { getReport } from '../../../storage/reports';

const YEAR_OR_TIME_PATTERN = /20\d\d|\d\d:\d\d/;

let runtime;
let report;

beforeEach(async () => {
  runtime = await createTestRuntime();
  report = await openStoredReport(runtime, [
    await storeCard(runtime, { groupName: 'Northside', ...DEVICE_LOCATION }),
    await storeCard(runtime, { groupName: 'Northside' }),
  ]);
});

async function exportPdfText() {
  await pressControl('Export');
  await exportFormat('PDF');
  return readPdfText(await runtime.fileSystem.readBytes(getLastSharedUri(runtime)));
}

describe('Report Settings', () => {
  beforeEach(() => pressControl('Report settings'));

  it('acceptance check 11: keeps the "Timestamps omitted" notice on screen', async () => {
    await setSwitch('Include timestamps', false);

    await advanceTime(60_000);

    expect(screen.getByText('Timestamps omitted')).toBeVisible();
  });

  it('acceptance check 11: omits every date and time from the PDF', async () => {
    await setSwitch('Include timestamps', false);
    await pressBack();

    const text = await exportPdfText();

    expect(text).toContain('Timestamps omitted');
    expect(text).not.toMatch(YEAR_OR_TIME_PATTERN);
  });

  it('prints the capture time in the PDF by default', async () => {
    await pressBack();

    expect(await exportPdfText()).toContain('10:05');
  });

  it.each([
    ['Include coordinates', 'includeCoordinates', false],
    ['Card list', 'includeCardList', true],
    ['Include summary', 'includeSummary', false],
    ['AI-ready overview', 'aiOverview', true],
    ['KMZ', 'kmz', true],
    ['GIS bundle', 'gisBundle', true],
  ])('saves the switch "%s"', async (label, field, value) => {
    await setSwitch(label, value);

    expect(await getReport(runtime.database, report.id)).toEqual({ ...report, [field]: value });
  });

  it.each([
    ['Photo log', { layout: 'photo-log' }],
    ['Letter', { paperSize: 'letter' }],
    ['3', { photosPerRow: 3 }],
  ])('saves the option "%s"', async (label, expectedFields) => {
    await pressControl(label, 'radio');

    expect(await getReport(runtime.database, report.id)).toEqual({ ...report, ...expectedFields });
  });

  it.each([
    ['Prepared by', 'preparedBy'],
    ['Prepared for', 'preparedFor'],
    ['Job reference', 'jobReference'],
  ])('saves "%s" while it is typed', async (label, field) => {
    await enterText(label, 'Smith & Sons ');

    expect(await getReport(runtime.database, report.id)).toHaveProperty(field, 'Smith & Sons');
  });

  it('hides Photos per row for a layout that does not use it', async () => {
    await pressControl('Compact', 'radio');

    expect(screen.queryByText('Photos per row')).toBeNull();
  });

  it('shows the GPS coverage and the volume count', async () => {
    expect(await screen.findByText('1 of 2 cards have GPS · 1 volume')).toBeVisible();
  });

  it('counts the cards with GPS although coordinates are off', async () => {
    await setSwitch('Include coordinates', false);
    await pressBack();

    await pressControl('Report settings');
    await flushUpdates();

    expect(screen.getByText('1 of 2 cards have GPS · 1 volume')).toBeVisible();
  });

  describe('on a full disk', () => {
    beforeEach(async () => {
      runtime.fileSystem.setAvailableBytes(0);
      await runtime.database.executeScript('PRAGMA query_only = ON');
    });

    it('saves a switch once there is space again', async () => {
      await setSwitch('KMZ', true);

      await runtime.database.executeScript('PRAGMA query_only = OFF');
      await advanceTime(3000);

      expect(await getReport(runtime.database, report.id)).toMatchObject({ kmz: true });
    });

    it('keeps typed text and marks it as not saved', async () => {
      await enterText('Prepared by', 'Dana Ruiz');

      expect(screen.getByDisplayValue('Dana Ruiz')).toBeVisible();
      expect(screen.getByText('This change is not saved. Not enough space')).toBeVisible();
    });
  });
});

describe('a renamed Group label', () => {
  beforeEach(async () => {
    await pressBack();
    await openTab('Settings');
    await enterText('Group label', 'Client');
    await openReport(report.title);
  });

  it('acceptance check 3: appears in the builder', async () => {
    expect(await screen.findByText('By Client')).toBeVisible();
  });

  it('acceptance check 3: appears in the PDF headings', async () => {
    const text = await exportPdfText();

    expect(text).toMatch(/Client\W*Northside/);
    expect(text).not.toMatch(/group/i);
  });
});

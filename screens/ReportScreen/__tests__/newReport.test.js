import { fireEvent, screen } from '@testing-library/react-native';
import { createTestRuntime } from '../../../dev/testing/createTestRuntime';
import { readPdfText } from '../../../dev/testing/readPdfText';
import {
  enterText,
  flushUpdates,
  openTab,
  pressBack,
  pressControl,
  renderApp,
} from '../../../dev/testing/renderApp';
import { getLastSharedUri, listItemTitles, waitForExport } from '../../../dev/testing/reportSteps';
import { storeActivity, storeCard } from '../../../dev/testing/storeEntities';
import { listReportRows } from '../../../storage/reports';

let runtime;

beforeEach(async () => {
  jest.setSystemTime(new Date(2027, 2, 1, 20));
  runtime = await createTestRuntime();
  await storeCard(runtime, { text: 'Old fence', createdAt: '2027-02-20T16:00:00.000Z' });
  await storeCard(runtime, {
    text: 'Roof',
    groupName: 'Harbor',
    createdAt: '2027-03-01T14:00:00.000Z',
  });
  await storeCard(runtime, { text: 'Valve', groupName: 'Northside' });
  await storeActivity(runtime, { title: 'Pump test', groupName: 'Northside' });
  await renderApp(runtime);
  await openTab('Reports');
});

describe('a new report', () => {
  it('reaches the share sheet as a PDF in three taps from the Reports tab', async () => {
    await pressControl('New report');
    await pressControl('Export');
    await pressControl('Export PDF');
    await waitForExport();

    const bytes = await runtime.fileSystem.readBytes(getLastSharedUri(runtime));
    expect(await readPdfText(bytes)).toMatch(/Valve.*Pump test ran 42 min/);
  });

  it('shows how many cards it left out', async () => {
    await pressControl('New report');

    expect(
      await screen.findByText('Left out: 1 card from today, and 1 card from other days.'),
    ).toBeVisible();
  });

  it('adds the omitted cards of today in one tap', async () => {
    await pressControl('New report');

    await pressControl('Add today’s');

    expect(listItemTitles()).toEqual(['Valve', 'Pump test', 'Roof']);
  });

  it('hides the omitted count after cards are added in the picker', async () => {
    await pressControl('New report');

    await pressControl('Choose what to add');
    await pressControl('Old fence', 'checkbox');
    await pressControl('Add 1 card');

    expect(await screen.findByText('2 cards · 1 activity')).toBeVisible();
    expect(screen.queryByText(/Left out/)).toBeNull();
  });

  it('is listed in the Reports tab with its counts', async () => {
    await pressControl('New report');

    await pressBack();

    const row = await screen.findByRole('button', { name: 'Northside field report' });
    expect(row).toHaveTextContent(/1 card · 1 activity/);
  });

  it('is reopened by New report until it is changed', async () => {
    for (let visitCount = 0; visitCount < 3; visitCount += 1) {
      await pressControl('New report');
      await pressBack();
    }

    expect(await listReportRows(runtime.database)).toHaveLength(1);
  });

  it('takes its title from the cards that replace the proposed ones', async () => {
    await pressControl('New report');

    await pressControl('Remove all');
    await pressControl('Add today’s');

    expect(screen.getByLabelText('Report title')).toHaveDisplayValue('Harbor field report');
  });

  it('keeps a typed title when its cards change', async () => {
    await pressControl('New report');
    await enterText('Report title', 'Spring survey');

    await pressControl('Remove all');

    expect(await listReportRows(runtime.database)).toMatchObject([{ title: 'Spring survey' }]);
  });

  it('is created once on a double tap', async () => {
    const button = await screen.findByRole('button', { name: 'New report' });

    fireEvent.press(button);
    fireEvent.press(button);
    await flushUpdates();

    expect(await listReportRows(runtime.database)).toHaveLength(1);
  });

  it('opens with the cards selected in the Timeline', async () => {
    await openTab('Timeline');
    fireEvent(await screen.findByRole('button', { name: 'Roof' }), 'longPress');

    await pressControl('Add to report');
    await pressControl('New report');

    await screen.findByDisplayValue('Harbor field report');
    expect(listItemTitles()).toEqual(['Roof']);
  });
});

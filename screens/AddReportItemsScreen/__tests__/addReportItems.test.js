import { fireEvent, screen } from '@testing-library/react-native';
import { createTestRuntime } from '../../../dev/testing/createTestRuntime';
import { flushUpdates, pressControl } from '../../../dev/testing/renderApp';
import { openStoredReport } from '../../../dev/testing/reportSteps';
import { storeCardSeries } from '../../../dev/testing/storeCardSeries';
import { storeActivity, storeCard } from '../../../dev/testing/storeEntities';
import { listReportItemRows } from '../../../storage/reportItems';

let runtime;
let report;

beforeEach(async () => {
  runtime = await createTestRuntime();
});

async function openPicker(reportEntities = []) {
  report = await openStoredReport(runtime, reportEntities);
  await pressControl('Add cards or activities');
}

async function listStoredExcerpts() {
  const items = await listReportItemRows(runtime.database, report.id);
  return items.map((item) => item.excerpt);
}

describe('the item picker', () => {
  it('adds every card with Select all, loaded or not, oldest first', async () => {
    const cards = await storeCardSeries(runtime, 100);
    await openPicker();

    await pressControl('Select all');
    await pressControl('Add 100 cards');

    expect(await listStoredExcerpts()).toEqual(cards.map((card) => card.text).reverse());
  });

  it('loads the next page at the end of the list', async () => {
    await storeCardSeries(runtime, 50);
    await openPicker();
    await screen.findByText('50 cards not in this report');

    fireEvent(screen.getByLabelText('Items to add'), 'endReached');
    await flushUpdates();

    expect(screen.getByLabelText('Items to add').props.data).toHaveLength(50);
  });

  it('limits Select all to the filter', async () => {
    await storeCard(runtime, { text: 'Pump', tags: ['leak'] });
    await storeCard(runtime, { text: 'Roof' });
    await openPicker();

    await pressControl('Tag filter');
    await pressControl('leak', 'radio');
    await pressControl('Select all');
    await pressControl('Add 1 card');

    expect(await listStoredExcerpts()).toEqual(['Pump']);
  });

  it('clears the cards that the filter hides with Deselect all', async () => {
    await storeCard(runtime, { text: 'Pump', tags: ['leak'] });
    await storeCard(runtime, { text: 'Roof' });
    await openPicker();
    await pressControl('Select all');
    await pressControl('Tag filter');
    await pressControl('leak', 'radio');

    await pressControl('Deselect all');

    expect(screen.getByRole('button', { name: 'Select what to add' })).toBeDisabled();
  });

  it('adds a card and an activity together', async () => {
    await storeCard(runtime, { text: 'Roof' });
    await storeActivity(runtime, { title: 'Pump test' });
    await openPicker();

    await pressControl('Roof', 'checkbox');
    await pressControl('Activities', 'radio');
    await pressControl('Pump test', 'checkbox');
    await pressControl('Add 1 card and 1 activity');

    expect(await listStoredExcerpts()).toEqual(['Roof', 'Pump test']);
  });

  it('does not list a card that the report holds', async () => {
    await openPicker([await storeCard(runtime)]);

    expect(await screen.findByText('Nothing to add')).toBeVisible();
  });
});

import { fireEvent, screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';
import { buildEvent, DEVICE_LOCATION } from '../../../dev/testing/builders';
import { createTestRuntime } from '../../../dev/testing/createTestRuntime';
import {
  advanceTime,
  enterText,
  flushUpdates,
  pressControl,
  renderApp,
} from '../../../dev/testing/renderApp';
import { storeCardSeries } from '../../../dev/testing/storeCardSeries';
import { storeActivity, storeCard } from '../../../dev/testing/storeEntities';
import * as entryRepository from '../../../storage/entries';

let runtime;

beforeEach(async () => {
  jest.setSystemTime(new Date(2027, 2, 2, 12));
  runtime = await createTestRuntime();
});

afterEach(() => jest.restoreAllMocks());

// Jest computes no layout, so these tests send the list the events that scrolling would.
function getList() {
  return screen.UNSAFE_getByType(FlatList);
}

async function loadNextPage() {
  fireEvent(getList(), 'endReached');
  await flushUpdates();
}

describe('Timeline rows', () => {
  it('lists a card under the date and time of its capture, not of UTC', async () => {
    const createdAt = new Date('2027-01-15T17:30-08:00').toISOString();
    await storeCard(runtime, { text: 'Valve', createdAt, utcOffsetMinutes: -480 });

    await renderApp(runtime);

    expect(await screen.findByText('Friday, 15 January 2027')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Valve' })).toHaveTextContent(/17:30/);
  });

  it('shows one header for the cards of a day', async () => {
    await storeCardSeries(runtime, 3);

    await renderApp(runtime);

    expect(await screen.findAllByText('Yesterday, 1 March 2027')).toHaveLength(1);
  });

  it('marks a position that is inherited from an earlier card', async () => {
    const groupNames = { groupName: 'Northside', subgroupName: 'Pump house' };
    await storeCard(runtime, {
      ...groupNames,
      ...DEVICE_LOCATION,
      createdAt: '2027-03-01T16:00:00.000Z',
    });
    await storeCard(runtime, {
      ...groupNames,
      text: 'Valve',
      createdAt: '2027-03-01T16:30:00.000Z',
    });

    await renderApp(runtime);

    expect(await screen.findByRole('button', { name: 'Valve' })).toHaveTextContent(/GPS inherited/);
  });

  it('opens the sheet of an event', async () => {
    await storeActivity(runtime, { events: [buildEvent()] });
    await renderApp(runtime);

    await pressControl('Pump test');

    expect(await screen.findByLabelText('Event note')).toBeVisible();
  });
});

describe('Timeline paging', () => {
  let cards;

  beforeEach(async () => {
    cards = await storeCardSeries(runtime, 450);
    await renderApp(runtime);
    await screen.findByText('Card 0');
    await loadNextPage();
  });

  it('appends one page at the end of the list', () => {
    expect(getList().props.data).toHaveLength(400);
  });

  it('loads the content of the rows that become visible', async () => {
    const loadEntries = jest.spyOn(entryRepository, 'loadEntries');

    fireEvent(getList(), 'viewableItemsChanged', { viewableItems: [{ index: 300 }] });
    await flushUpdates();

    const [, loadedRows] = loadEntries.mock.lastCall;
    expect(loadedRows.map((row) => row.id)).toContain(cards[300].id);
  });

  it('shows a save without reloading the content of distant rows', async () => {
    await loadNextPage();
    await pressControl('Card 1');
    await enterText('Card text', 'Edited');
    const loadEntries = jest.spyOn(entryRepository, 'loadEntries');

    await pressControl('Done');

    expect(await screen.findByRole('button', { name: 'Edited' })).toBeVisible();
    const loadedRows = loadEntries.mock.calls.flatMap(([, rows]) => rows);
    expect(new Set(loadedRows.map((row) => row.id)).size).toBe(60);
  });

  it('keeps the loaded pages during a long edit', async () => {
    await pressControl('Card 1');
    await enterText('Card text', 'Edited');
    await advanceTime(10 * 60_000);

    await pressControl('Done');

    expect(await screen.findByRole('button', { name: 'Edited' })).toBeVisible();
    expect(getList().props.data).toHaveLength(400);
  });

  it('scrolls a new card into view', async () => {
    const scrollToOffset = jest.spyOn(FlatList.prototype, 'scrollToOffset');

    await pressControl('New card');
    await enterText('Card text', 'Newest');
    await pressControl('Done');

    expect(await screen.findByRole('button', { name: 'Newest' })).toBeVisible();
    expect(scrollToOffset).toHaveBeenCalledWith({ offset: 0, animated: false });
  });
});

import { screen } from '@testing-library/react-native';
import { buildEvent, buildPhotos } from '../../../dev/testing/builders';
import { createTestRuntime } from '../../../dev/testing/createTestRuntime';
import { enterText, openTab, pressControl, renderApp } from '../../../dev/testing/renderApp';
import { storeActivity, storeCard } from '../../../dev/testing/storeEntities';
import { colors } from '../../../theme';

const HIGHLIGHT_STYLE = { backgroundColor: colors.primary };

let runtime;

beforeEach(async () => {
  jest.setSystemTime(new Date('2027-03-15T12:00:00Z'));
  runtime = await createTestRuntime();
});

async function searchFor(text) {
  await renderApp(runtime);
  await openTab('Search');
  await enterText('Search cards', text);
}

describe('searching', () => {
  it('acceptance check 12: lists an event with the word from its note highlighted', async () => {
    await storeCard(runtime, { text: 'Seal leaks' });
    await storeActivity(runtime, { events: [buildEvent({ note: 'Heard cavitation at 4 bar' })] });

    await searchFor('cavitation');

    expect(await screen.findByText('cavitation')).toHaveStyle(HIGHLIGHT_STYLE);
    expect(screen.getByRole('button', { name: 'Pump test' })).toHaveTextContent(
      /Heard cavitation at 4 bar.*Started/,
    );
    expect(screen.queryByText('Seal leaks')).toBeNull();
  });

  it.each([
    ['漏水', '配管から漏水あり', '漏水'],
    ['cafe', 'Roof of the Café', 'Café'],
    ['PUM', 'Main pump', 'pum'],
  ])('highlights %s in %s', async (searchText, text, expectedHighlight) => {
    await storeCard(runtime, { text });

    await searchFor(searchText);

    expect(await screen.findByText(expectedHighlight)).toHaveStyle(HIGHLIGHT_STYLE);
  });

  it('keeps the title of a card that matches on a later line', async () => {
    await storeCard(runtime, { text: 'Outlet valve\nRust on the flange' });

    await searchFor('flange');

    expect(await screen.findByText('Rust on the flange')).toBeVisible();
    expect(screen.getByText('Outlet valve')).toBeVisible();
  });

  it('names the tag and the group that matched', async () => {
    await storeCard(runtime, { text: 'Valve', tags: ['leak', 'urgent'], groupName: 'Northside' });

    await searchFor('urg north');

    expect(await screen.findByText('Group: Northside Tags: leak, urgent')).toBeVisible();
  });

  it.each([
    ['card', (photos) => storeCard(runtime, { photos })],
    ['event', (photos) => storeActivity(runtime, { events: [buildEvent({ photos })] })],
  ])('highlights the word in a caption of the %s', async (ownerType, storeOwner) => {
    await storeOwner(buildPhotos(1, { caption: 'Hairline crack' }));

    await searchFor('crack');

    expect(await screen.findByText('crack')).toHaveStyle(HIGHLIGHT_STYLE);
    expect(screen.getByText('Photo P1: Hairline crack')).toBeVisible();
  });

  it('opens the event of a pressed result', async () => {
    const events = [
      buildEvent({ note: 'Cavitation' }),
      buildEvent({ type: 'stop', note: 'Quiet' }),
    ];
    await storeActivity(runtime, { events });
    await searchFor('cavitation');

    await pressControl('Pump test');

    expect(await screen.findByLabelText('Event note')).toHaveDisplayValue('Cavitation');
  });

  it('shows "No matches." for an empty result', async () => {
    await storeCard(runtime, { text: 'Valve' });

    await searchFor('turbine');

    expect(await screen.findByText('No matches.')).toBeVisible();
  });

  it('drops a result that is opened and edited to no longer match', async () => {
    await storeCard(runtime, { text: 'Main pump' });
    await searchFor('pump');

    await pressControl('Main pump');
    await enterText('Card text', 'Main valve');
    await pressControl('Done');

    expect(await screen.findByText('No matches.')).toBeVisible();
  });

  it('opens the activity of a result', async () => {
    await storeActivity(runtime, { events: [buildEvent({ note: 'Valve open' })] });
    await searchFor('pump');

    await pressControl('Pump test');

    expect(await screen.findByText('Valve open')).toBeVisible();
  });
});

describe('search filters', () => {
  beforeEach(async () => {
    await storeCard(runtime, {
      text: 'Valve',
      groupName: 'Northside',
      subgroupName: 'Pump house',
      tags: ['leak'],
      createdAt: '2027-03-05T16:00:00.000Z',
    });
    await storeCard(runtime, { text: 'Roof', createdAt: '2027-03-10T16:00:00.000Z' });
    await searchFor('');
  });

  it.each([
    ['Group', 'Northside'],
    ['Subgroup', 'Pump house (Northside)'],
    ['Tag', 'leak'],
  ])('lists cards by %s without a search text', async (filterTitle, optionName) => {
    await pressControl(`${filterTitle} filter`);
    await pressControl(optionName, 'radio');

    expect(await screen.findByText('Valve')).toBeVisible();
    expect(screen.queryByText('Roof')).toBeNull();
  });

  it('swaps the dates of a reversed range', async () => {
    await pressControl('From date filter');
    await pressControl('7 March 2027');
    await pressControl('To date filter');
    await pressControl('3 March 2027');

    expect(await screen.findByText('Valve')).toBeVisible();
    expect(screen.getByText('From 3 Mar 2027')).toBeVisible();
    expect(screen.getByText('To 7 Mar 2027')).toBeVisible();
  });

  it('removes a filter', async () => {
    await pressControl('Tag filter');
    await pressControl('leak', 'radio');
    await enterText('Search cards', 'roo');
    await screen.findByText('No matches.');

    await pressControl('Remove filter leak');

    expect(await screen.findByText('Roof')).toBeVisible();
  });
});

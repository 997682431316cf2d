import fc from 'fast-check';
import { buildEvent } from '../../dev/testing/builders';
import { createTestRuntime } from '../../dev/testing/createTestRuntime';
import { searchIds } from '../../dev/testing/searchIds';
import { storeCardSeries } from '../../dev/testing/storeCardSeries';
import { storeActivity, storeCard } from '../../dev/testing/storeEntities';
import { getLocalDate } from '../../models/captureTime';
import { EMPTY_FILTER } from '../../models/search/cardFilter';
import { parseSearchTerms } from '../../models/search/searchText';
import { deleteCardRows, updateCardContent } from '../cards';
import { renameGroup } from '../groups';
import { getSearchPage } from '../search';
import { addTagsToCards } from '../tags';

let runtime;

beforeEach(async () => {
  runtime = await createTestRuntime();
});

describe('searching card text', () => {
  it.each([
    ['P-101', 'Pump P-101 leaks', 'Pump P 101 leaks'],
    ['3/4"', 'A 3/4" pipe', 'A 3/4 turn'],
    ["owner's", "The owner's key", 'The owners key'],
    ['NOT', 'Not sealed', 'Sealed'],
    ['50%', 'Tank at 50%', 'Tank at 500'],
    ['%', 'Tank at 50%', 'Tank at 500'],
    ['_', 'tank_a', 'tank a'],
    ['M8*', 'See M8*', 'See M8s'],
    ['a OR b', 'a or b', 'a b'],
    ['漏水', '配管から漏水あり', '配管の水漏れ'],
    ['から漏水', '配管から漏水あり', '配管の漏水'],
    ['🔧🔧', 'Fix 🔧🔧', 'Fix 🔧'],
    ['cafe', 'Café', 'Cave'],
    ['PUM', 'pump', 'sump'],
    ['łó', 'LODZ', 'Lublin'],
    ['owner’s', "The owner's key", 'The owners key'],
    ['3/4"', 'A 3/4” pipe', 'A 3/4 turn'],
    ['P—101', 'Pump P-101', 'Pump P101'],
    ['P-101', 'Pump P–101', 'Pump P101'],
    ['leak pump', 'Pump seal leaks', 'Pump seal holds'],
    ['leak, pump', 'Pump seal leaks', 'Pump seal holds'],
    ['“pump 2”', 'Pump 2 leaks', 'Pump 3 leaks'],
  ])('finds %s in "%s" and not in "%s"', async (query, matchingText, otherText) => {
    const card = await storeCard(runtime, { text: matchingText });
    await storeCard(runtime, { text: otherText });

    expect(await searchIds(runtime, query)).toEqual([card.id]);
  });

  it('finds a card by any part of its text', async () => {
    const card = await storeCard(runtime);
    const anyCharacter = fc.string({ unit: 'binary', minLength: 1, maxLength: 1 });
    const text = fc.string({
      unit: fc.oneof(fc.constantFrom(...'ab "\'*^:()-%_\\\0ß'), anyCharacter),
    });
    const property = fc.asyncProperty(text, text, text, async (prefix, query, suffix) => {
      await updateCardContent(runtime.database, { ...card, text: prefix + query + suffix });

      expect(await searchIds(runtime, query)).toEqual([card.id]);
    });
    await fc.assert(property, { seed: 1 });
  });

  it('accepts the 100 terms that fit in the query box', async () => {
    const text = Array.from({ length: 100 }, (_, index) =>
      String.fromCodePoint(0x4e00 + index),
    ).join(' ');
    const card = await storeCard(runtime, { text });

    expect(await searchIds(runtime, text)).toEqual([card.id]);
  });
});

describe('searching tags and names', () => {
  let card;

  beforeEach(async () => {
    const names = { groupName: 'Øresund Water', subgroupName: 'Basement', tags: ['Dégât'] };
    card = await storeCard(runtime, { text: 'Valve', ...names });
    await storeCard(runtime, { text: 'Valve', groupName: 'Harbor', tags: ['roof'] });
  });

  it.each(['oresund', 'BASE', 'degat', '#degat', 'valve water basement dé'])(
    'finds the card by %s',
    async (query) => {
      expect(await searchIds(runtime, query)).toEqual([card.id]);
    },
  );

  it('does not combine the fields of two cards', async () => {
    expect(await searchIds(runtime, 'basement roof')).toEqual([]);
  });

  it('matches only the new name of a renamed group', async () => {
    await renameGroup(runtime.database, card.groupId, 'Eastside');

    expect(await searchIds(runtime, 'eastside')).toEqual([card.id]);
    expect(await searchIds(runtime, 'oresund')).toEqual([]);
  });

  it('matches a tag that addTagsToCards added', async () => {
    await addTagsToCards(runtime.database, [card.id], ['urgent'], runtime.deviceId);

    expect(await searchIds(runtime, 'urgent')).toEqual([card.id]);
  });

  it('does not match the text of a deleted card on the next stored card', async () => {
    const deletedCard = await storeCard(runtime, { text: 'Turbine' });
    await deleteCardRows(runtime.database, [deletedCard.id]);
    await storeCard(runtime, { text: 'Gauge' });

    expect(await searchIds(runtime, 'turbine')).toEqual([]);
  });
});

describe('searching activities', () => {
  let activity;
  let notedEvent;

  beforeEach(async () => {
    notedEvent = buildEvent({ type: 'stop', at: '2027-03-02T16:00:00.000Z', note: 'Cavitation' });
    const events = [buildEvent({ note: 'Valve open' }), notedEvent];
    activity = await storeActivity(runtime, { title: 'Pump test', groupName: 'Harbor', events });
  });

  it.each(['pump', 'harbor'])(
    'lists the activity once, without its events, for %s',
    async (query) => {
      expect(await searchIds(runtime, query)).toEqual([activity.id]);
    },
  );

  it.each(['cavitation', 'pump cavitation harbor'])(
    'lists only the event for %s',
    async (query) => {
      expect(await searchIds(runtime, query)).toEqual([notedEvent.id]);
    },
  );

  it('finds an activity that has no event yet', async () => {
    const idleActivity = await storeActivity(runtime, { title: 'Cure', state: 'idle', events: [] });

    expect(await searchIds(runtime, 'cure')).toEqual([idleActivity.id]);
  });

  it('filters an event by the group of its activity', async () => {
    await storeActivity(runtime, { events: [buildEvent({ note: 'Cavitation' })] });

    expect(await searchIds(runtime, 'cavitation', { groupId: activity.groupId })).toEqual([
      notedEvent.id,
    ]);
  });

  it('filters an event by its own date', async () => {
    expect(await searchIds(runtime, '', { startDate: '2027-03-02' })).toEqual([
      notedEvent.id,
      activity.id,
    ]);
  });

  it('finds an activity on a day that it ran into', async () => {
    const filter = { startDate: '2027-03-02', endDate: '2027-03-02' };

    expect(await searchIds(runtime, 'pump', filter)).toEqual([activity.id]);
  });

  it.each([{ endDate: '2027-02-28' }, { startDate: '2027-03-03' }])(
    'omits an activity that is outside %j',
    async (filter) => {
      expect(await searchIds(runtime, 'pump', filter)).toEqual([]);
    },
  );

  it('finds a running activity on the current day', async () => {
    const at = '2020-03-01T16:00:00.000Z';
    const timer = { state: 'running', lastStartedAt: at, events: [buildEvent({ at })] };
    const { id } = await storeActivity(runtime, { title: 'Cure', ...timer });

    expect(await searchIds(runtime, 'cure', { startDate: getLocalDate(new Date()) })).toEqual([id]);
  });

  it('lists no activity or event under a tag filter', async () => {
    expect(await searchIds(runtime, '', { tag: 'pump' })).toEqual([]);
  });
});

describe('search paging', () => {
  function getPage(cursor) {
    const criteria = { terms: parseSearchTerms('card'), filter: EMPTY_FILTER };
    return getSearchPage(runtime.database, criteria, cursor);
  }

  it('lists every match once, newest first', async () => {
    const cards = await storeCardSeries(runtime, 45);

    const firstPage = await getPage(null);
    const lastPage = await getPage(firstPage.nextCursor);

    const entries = [...firstPage.entries, ...lastPage.entries];
    expect(entries.map((entry) => entry.id)).toEqual(cards.map((card) => card.id));
  });

  it('has no nextCursor on the last page', async () => {
    await storeCardSeries(runtime, 45);

    const firstPage = await getPage(null);
    const lastPage = await getPage(firstPage.nextCursor);

    expect(lastPage.nextCursor).toBeNull();
  });
});

import { createTestRuntime } from '../../dev/testing/createTestRuntime';
import { storeCard } from '../../dev/testing/storeEntities';
import { EMPTY_FILTER } from '../../models/search/cardFilter';
import { listCardIds } from '../cards';

let runtime;
let olderCard;
let newerCard;

beforeEach(async () => {
  runtime = await createTestRuntime();
  newerCard = await storeCard(runtime, { tags: ['roof'], createdAt: '2027-01-16T18:00:00.000Z' });
  olderCard = await storeCard(runtime, {
    groupName: 'Northside',
    subgroupName: 'Pump house',
    tags: ['Leak'],
    createdAt: '2027-01-16T01:30:00.000Z',
    utcOffsetMinutes: -480,
  });
});

function listIds(filter) {
  return listCardIds(runtime.database, { ...EMPTY_FILTER, ...filter });
}

describe('listCardIds', () => {
  it('lists all cards, oldest first, for the empty filter', async () => {
    expect(await listIds({})).toEqual([olderCard.id, newerCard.id]);
  });

  it.each(['groupId', 'subgroupId'])('filters by %s', async (key) => {
    expect(await listIds({ [key]: olderCard[key] })).toEqual([olderCard.id]);
  });

  it('filters by tag, ignoring case', async () => {
    expect(await listIds({ tag: 'LEAK' })).toEqual([olderCard.id]);
  });

  it('includes both ends of the date range, in the local date of the capture', async () => {
    expect(await listIds({ startDate: '2027-01-15', endDate: '2027-01-15' })).toEqual([
      olderCard.id,
    ]);
  });

  it('accepts a reversed date range', async () => {
    expect(await listIds({ startDate: '2027-01-20', endDate: '2027-01-16' })).toEqual([
      newerCard.id,
    ]);
  });

  it('requires every part of the filter', async () => {
    expect(await listIds({ groupId: olderCard.groupId, tag: 'roof' })).toEqual([]);
  });
});

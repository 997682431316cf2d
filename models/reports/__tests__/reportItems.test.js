import fc from 'fast-check';
import {
  describeAddition,
  formatItemCounts,
  getItemTitle,
  moveItem,
  parsePosition,
  sortItemsByGroup,
} from '../reportItems';

describe('moveItem', () => {
  it('moves one item and keeps the order of the others', () => {
    const items = [...Array(20).keys()];
    const index = fc.nat(items.length - 1);

    fc.assert(
      fc.property(index, index, (fromIndex, toIndex) => {
        const isOtherItem = (item) => item !== items[fromIndex];
        const movedItems = moveItem(items, fromIndex, toIndex);

        expect(movedItems[toIndex]).toBe(items[fromIndex]);
        expect(movedItems.filter(isOtherItem)).toEqual(items.filter(isOtherItem));
      }),
      { seed: 1 },
    );
  });
});

describe('sortItemsByGroup', () => {
  function buildItem(groupName, subgroupName, hour = 10) {
    return { groupName, subgroupName, createdAt: `2027-03-01T${hour}:00:00.000Z` };
  }

  it.each([
    ['no group first', buildItem(null, null), buildItem('Acme', null)],
    ['names ignoring case', buildItem('acme', null), buildItem('Harbor', null)],
    ['numbers by value', buildItem('Acme', 'Unit 2'), buildItem('Acme', 'Unit 10')],
    ['one subgroup by time', buildItem('Acme', 'Roof', 10), buildItem('Acme', 'Roof', 11)],
  ])('sorts %s', (_, firstItem, secondItem) => {
    expect(sortItemsByGroup([secondItem, firstItem])).toEqual([firstItem, secondItem]);
  });
});

describe('parsePosition', () => {
  it.each(['12', ' 12 ', '012', '１２'])('reads %j as 12', (input) => {
    expect(parsePosition(input, 12)).toBe(12);
  });

  it.each(['', '0', '13', '-1', '1.5', '1e1', 'two'])('rejects %j', (input) => {
    expect(parsePosition(input, 12)).toBeNull();
  });
});

describe('getItemTitle', () => {
  it.each([
    ['Seal leaks \r\nat the flange', 'Seal leaks'],
    ['', 'Photos only'],
  ])('titles the excerpt %j as %j', (excerpt, expectedTitle) => {
    expect(getItemTitle({ excerpt })).toBe(expectedTitle);
  });
});

describe('formatItemCounts', () => {
  it.each([
    [{ cardCount: 1, activityCount: 2, photoCount: 1200 }, '1 card · 2 activities · 1,200 photos'],
    [{ cardCount: 0, activityCount: 1 }, '1 activity'],
    [{ cardCount: 0, activityCount: 0 }, 'No cards'],
  ])('formats %j', (counts, expectedText) => {
    expect(formatItemCounts(counts)).toBe(expectedText);
  });
});

describe('describeAddition', () => {
  it.each([
    [2, 2, 'Added 2 cards to the report'],
    [1, 3, 'Added 1 card to the report. 2 were already in it.'],
    [0, 2, 'Already in that report'],
  ])('describes adding %i of %i cards', (addedCount, selectedCount, expectedText) => {
    const addedItems = Array(addedCount).fill({ itemType: 'card' });

    expect(describeAddition(addedItems, selectedCount)).toBe(expectedText);
  });
});

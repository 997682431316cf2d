import { createTestRuntime } from '../../../dev/testing/createTestRuntime';
import { storeCard } from '../../../dev/testing/storeEntities';
import { dismissReminder, getReminderCardCount } from '../backupReminder';

const DAY_MS = 24 * 60 * 60_000;

let runtime;

beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  runtime = await createTestRuntime();
});

afterEach(() => jest.useRealTimers());

async function storeCardsAndAdvanceTime(cardCount, dayCount) {
  for (let index = 0; index < cardCount; index += 1) {
    await storeCard(runtime, { createdAt: new Date().toISOString() });
  }
  jest.advanceTimersByTime(dayCount * DAY_MS);
}

describe('getReminderCardCount', () => {
  it.each([
    [20, 20, 7],
    [0, 19, 7],
    [0, 20, 6],
  ])('returns %d for %d cards after %d days', async (expected, cardCount, dayCount) => {
    await storeCardsAndAdvanceTime(cardCount, dayCount);

    expect(await getReminderCardCount(runtime)).toBe(expected);
  });

  it('counts only the cards made after a dismissal', async () => {
    await storeCardsAndAdvanceTime(30, 7);
    await dismissReminder(runtime);
    jest.advanceTimersByTime(1);

    await storeCardsAndAdvanceTime(20, 7);

    expect(await getReminderCardCount(runtime)).toBe(20);
  });
});

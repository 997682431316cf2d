import { createYielder } from '../createYielder';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('createYielder', () => {
  it('sets no timer within the time slice', () => {
    const yieldIfDue = createYielder();
    jest.advanceTimersByTime(49);

    yieldIfDue();

    expect(jest.getTimerCount()).toBe(0);
  });

  it('lets a pending task cancel the loop after the time slice', async () => {
    const controller = new AbortController();
    const yieldIfDue = createYielder(controller.signal);
    jest.advanceTimersByTime(50);
    setTimeout(() => controller.abort(), 0);

    const result = yieldIfDue();
    jest.runAllTimers();

    await expect(result).rejects.toMatchObject({ name: 'AbortError' });
  });
});

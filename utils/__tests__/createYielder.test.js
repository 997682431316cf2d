import { createYielder, trackPriorityCall } from '../createYielder';
import { waitForTimer } from '../waitForTimer';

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

describe('trackPriorityCall', () => {
  /** Returns how long a loop pauses while a priority call takes `callDurationMs`. */
  async function measurePauseMs(callDurationMs) {
    const yieldIfDue = createYielder();
    jest.advanceTimersByTime(50);
    const startMs = Date.now();
    trackPriorityCall(waitForTimer(callDurationMs));
    const result = yieldIfDue().then(() => Date.now() - startMs);
    await jest.runAllTimersAsync();
    return result;
  }

  it('pauses a loop until the call has settled', async () => {
    expect(await measurePauseMs(100)).toBe(100);
  });

  it('pauses a loop for at most 250 ms', async () => {
    expect(await measurePauseMs(1000)).toBe(250);
  });
});

import fc from 'fast-check';
import { sumBy } from '../../../utils/sumBy';
import {
  getElapsedSeconds,
  getExpiryTransition,
  getTransition,
  INITIAL_TIMER,
  listUserEventTypes,
} from '../activity';

const PARAMETERS = { seed: 20270301, numRuns: 500 };
const START_MS = Date.parse('2027-03-01T10:00:00Z');
const FINAL_EXPIRY_CHECK = { clockChangeSec: 0, eventType: 'expire' };

/** A durationSec of null gives a stopwatch. */
const durations = fc.option(fc.integer({ min: 1, max: 120 }), { freq: 3 });

/** Each step changes the clock by `clockChangeSec`, then requests an event or checks for expiry. */
function generateSteps(minClockChangeSec) {
  const step = fc.record({
    clockChangeSec: fc.integer({ min: minClockChangeSec, max: 30 }),
    eventType: fc.oneof(
      { arbitrary: fc.constantFrom('start', 'pause', 'resume', 'expire'), weight: 12 },
      { arbitrary: fc.constant('stop'), weight: 1 },
    ),
  });
  return fc.array(step, { maxLength: 40, size: 'max' });
}

const monotonicSteps = generateSteps(0);
const nonMonotonicSteps = generateSteps(-30);

function runSteps(durationSec, steps) {
  const kind = durationSec === null ? 'stopwatch' : 'countdown';
  let activity = { kind, durationSec, ...INITIAL_TIMER, events: [] };
  let now = new Date(START_MS);
  const transitions = [];
  for (const { clockChangeSec, eventType } of [...steps, FINAL_EXPIRY_CHECK]) {
    now = new Date(now.getTime() + Math.round(clockChangeSec * 1000));
    const transition =
      eventType === 'expire'
        ? getExpiryTransition(activity, now)
        : getTransition(activity, eventType, now);
    if (transition) {
      const event = { type: transition.eventType, at: transition.at.toISOString() };
      activity = { ...activity, ...transition.timer, events: [...activity.events, event] };
      transitions.push(transition);
    }
  }
  return { activity, transitions, now };
}

function assertProperty(stepsArbitrary, assertResult) {
  const property = fc.property(durations, stepsArbitrary, (durationSec, steps) =>
    assertResult(runSteps(durationSec, steps)),
  );
  fc.assert(property, PARAMETERS);
}

describe('listUserEventTypes', () => {
  it.each([
    ['idle', ['start']],
    ['running', ['pause', 'stop']],
    ['paused', ['resume', 'stop']],
    ['stopped', []],
    ['expired', []],
  ])('maps state=%s to %j', (state, expected) => {
    expect(listUserEventTypes(state)).toEqual(expected);
  });
});

describe('the activity state machine', () => {
  it('alternates pause and resume between one start and at most one stop or expire', () => {
    assertProperty(nonMonotonicSteps, ({ transitions }) => {
      const sequence = transitions.map(({ eventType }) => eventType).join(' ');

      expect(sequence).toMatch(/^(start( pause resume)*( pause| pause stop| stop| expire)?)?$/);
    });
  });

  it('never decreases accumulatedSec, even when the clock is set back', () => {
    assertProperty(nonMonotonicSteps, ({ transitions }) => {
      const values = [0, ...transitions.map(({ timer }) => timer.accumulatedSec)];

      expect(values).toEqual([...values].sort((left, right) => left - right));
    });
  });

  it('is expired exactly when accumulatedSec has reached durationSec', () => {
    assertProperty(nonMonotonicSteps, ({ activity }) => {
      expect(activity.state === 'expired').toBe(activity.accumulatedSec === activity.durationSec);
    });
  });

  it('has an elapsed time equal to the running intervals between its events', () => {
    assertProperty(monotonicSteps, ({ activity, transitions, now }) => {
      const runningIntervals = transitions
        .map((transition, index) => ({ ...transition, end: transitions[index + 1]?.at ?? now }))
        .filter(({ eventType }) => ['start', 'resume'].includes(eventType));

      expect(getElapsedSeconds(activity, now)).toBe(
        sumBy(runningIntervals, ({ at, end }) => (end - at) / 1000),
      );
    });
  });
});

describe('fractions of a second', () => {
  /** Returns the steps that run for each of `intervalsMs`, with a pause after each. */
  function buildPausingSteps(intervalsMs) {
    return intervalsMs.flatMap((intervalMs, index) => [
      { clockChangeSec: 2.345, eventType: index === 0 ? 'start' : 'resume' },
      { clockChangeSec: intervalMs / 1000, eventType: 'pause' },
    ]);
  }

  it('counts 44 s for 44.7 s of running with nine pauses', () => {
    const { activity } = runSteps(null, buildPausingSteps([...Array(8).fill(4900), 5500]));

    expect(activity.accumulatedSec).toBe(44);
  });

  it('accumulates the whole seconds of the sum of the running intervals', () => {
    const intervals = fc.array(fc.nat(5000), { maxLength: 20 });
    const property = fc.property(intervals, (intervalsMs) => {
      const { activity } = runSteps(null, buildPausingSteps(intervalsMs));

      const totalMs = sumBy(intervalsMs, (intervalMs) => intervalMs);
      expect(activity.accumulatedSec).toBe(Math.floor(totalMs / 1000));
    });
    fc.assert(property, PARAMETERS);
  });

  it('ends a paused countdown after exactly its duration of running', () => {
    const { transitions } = runSteps(10, [
      ...buildPausingSteps([4900]),
      { clockChangeSec: 1, eventType: 'resume' },
      { clockChangeSec: 60, eventType: 'expire' },
    ]);

    const [resumption, expiry] = transitions.slice(-2);
    expect(expiry.at - resumption.at).toBe(5100);
  });
});

import { getElapsedSeconds } from './activity';

/** Maps a state and an event type to the next state. */
const TRANSITIONS = {
  idle: { start: 'running' },
  running: { pause: 'paused', stop: 'stopped', expire: 'expired' },
  paused: { resume: 'running', stop: 'stopped' },
  stopped: {},
  expired: {},
};

export const INITIAL_TIMER = { state: 'idle', accumulatedSec: 0, lastStartedAt: null };

/** Returns the event types that the user can request in `state`. */
export function listUserEventTypes(state) {
  return Object.keys(TRANSITIONS[state]).filter((eventType) => eventType !== 'expire');
}

export function isRunningCountdown(activity) {
  return activity.kind === 'countdown' && activity.state === 'running';
}

/** Returns the Date at which the running countdown `activity` reaches its duration. */
export function getCountdownEnd({ durationSec, accumulatedSec, lastStartedAt }) {
  const remainingSeconds = Math.max(0, durationSec - accumulatedSec);
  return new Date(Date.parse(lastStartedAt) + remainingSeconds * 1000);
}

/**
 * Returns the transition that a request for `eventType` at `now` causes, or null if the state does
 * not allow it. A countdown that has already ended expires instead.
 *
 * A transition is `{ eventType, at, timer }`, where `timer` holds the activity's next `state`,
 * `accumulatedSec` and `lastStartedAt`.
 */
export function getTransition(activity, eventType, now) {
  if (!listUserEventTypes(activity.state).includes(eventType)) {
    return null;
  }
  return getExpiryTransition(activity, now) ?? createTransition(activity, eventType, now);
}

/** Returns the `expire` transition, dated at the countdown's end, if that is not after `now`. */
export function getExpiryTransition(activity, now) {
  if (!isRunningCountdown(activity)) {
    return null;
  }
  const end = getCountdownEnd(activity);
  return end <= now ? createTransition(activity, 'expire', end) : null;
}

function createTransition(activity, eventType, at) {
  const state = TRANSITIONS[activity.state][eventType];
  const timer = {
    state,
    accumulatedSec: getElapsedSeconds(activity, at),
    lastStartedAt: state === 'running' ? at.toISOString() : null,
  };
  return { eventType, at, timer };
}

import { DEVICE_LOCATION } from '../../../dev/testing/builders';
import { captureCard, readCard } from '../../../dev/testing/captureCard';
import { createTestRuntime } from '../../../dev/testing/createTestRuntime';
import { advanceClock } from '../../../dev/testing/trackPendingCalls';

let runtime;

beforeEach(async () => {
  runtime = await createTestRuntime();
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
});

afterEach(() => jest.restoreAllMocks());

async function captureGpsSource() {
  const card = await readCard(runtime, await captureCard(runtime));
  return card.gpsSource;
}

it('gives each card a fix at once after the receiver has had its 45 s', async () => {
  runtime.location.setFirstFixDelay(45_000);
  const gpsSources = [];

  for (let index = 0; index < 6; index += 1) {
    gpsSources.push(await captureGpsSource());
    await advanceClock(20_000);
  }

  expect(gpsSources).toEqual(['none', 'none', 'none', 'device', 'device', 'device']);
});

it('serves several requests with one watch', async () => {
  await captureGpsSource();
  await captureGpsSource();

  expect(runtime.location.getWatchCount()).toBe(1);
});

it.each([
  { idleMs: 299_000, expectedCount: 1 },
  { idleMs: 300_000, expectedCount: 0 },
])(
  'has $expectedCount watches $idleMs ms after the last request',
  async ({ idleMs, expectedCount }) => {
    await captureGpsSource();

    await advanceClock(idleMs);

    expect(runtime.location.getWatchCount()).toBe(expectedCount);
  },
);

it.each([
  { ageMs: 5000, expectedSource: 'device' },
  { ageMs: 5001, expectedSource: 'none' },
])(
  'stores gpsSource=$expectedSource if the last fix is $ageMs ms old',
  async ({ ageMs, expectedSource }) => {
    await captureGpsSource();
    runtime.location.setDefaultFix(null);

    await advanceClock(ageMs);

    expect(await captureGpsSource()).toBe(expectedSource);
  },
);

it.each([-15_000, 15_000])('stores a position when timestamps are off by %d ms', async (skewMs) => {
  runtime.location.setTimestampSkew(skewMs);
  const cardId = await captureCard(runtime);

  await advanceClock(1000);

  expect(await readCard(runtime, cardId)).toMatchObject(DEVICE_LOCATION);
});

it('gives a later card the one fix that approximate access yields', async () => {
  runtime.location.setAccess('approximate');
  runtime.location.setTimestampSkew(-3 * 60_000);
  await captureGpsSource();

  await advanceClock(60_000);

  expect(await captureGpsSource()).toBe('device');
});

it('restarts a watch that has stopped delivering fixes', async () => {
  await captureGpsSource();

  // The clock advances, and the watch's timer does not.
  jest.setSystemTime(Date.now() + 60_000);

  expect(await captureGpsSource()).toBe('device');
});

it('starts a new watch for the next request after a watch error', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  await captureGpsSource();

  runtime.location.emitError(new Error('Could not subscribe to location updates'));

  expect(await captureGpsSource()).toBe('device');
});

it('saves the card without a position if the watch fails to start', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  jest.spyOn(runtime.location, 'watchPosition').mockImplementation(() => {
    throw new Error('No location provider is available');
  });

  expect(await captureGpsSource()).toBe('none');
});

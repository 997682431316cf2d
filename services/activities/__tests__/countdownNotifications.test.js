import { createTestRuntime } from '../../../dev/testing/createTestRuntime';
import { relaunchApp } from '../../../dev/testing/relaunchApp';
import { storeRunningActivity } from '../../../dev/testing/storeEntities';
import { waitForPendingCalls } from '../../../dev/testing/trackPendingCalls';
import { updateActivityTimer } from '../../../storage/activities';
import { createActivity, recordEvent } from '../activityTransitions';
import { restoreCountdownNotifications } from '../countdownNotifications';
import { deleteActivities } from '../deleteActivities';

const FIELDS = {
  title: 'Soak',
  kind: 'countdown',
  durationSec: 60,
  groupId: null,
  subgroupId: null,
};

let runtime;

beforeEach(async () => {
  runtime = await createTestRuntime();
  jest.useFakeTimers({
    now: new Date('2027-03-01T10:00:00Z'),
    doNotFake: ['nextTick', 'setImmediate'],
  });
});

async function startActivity(overrides) {
  const activity = await createActivity(
    runtime,
    { ...FIELDS, ...overrides },
    { shouldStart: true },
  );
  await waitForPendingCalls();
  return activity;
}

async function listScheduledTimes() {
  await waitForPendingCalls();
  return runtime.notifications.getScheduledNotifications().map(({ date }) => date.toISOString());
}

/** Keeps the next permission prompt open, and returns the function that closes it. */
function deferPermissionPrompt() {
  let closePrompt;
  const prompt = new Promise((resolve) => {
    closePrompt = resolve;
  });
  jest.spyOn(runtime.notifications, 'requestPermission').mockReturnValueOnce(prompt);
  return closePrompt;
}

async function runLaunchTasks() {
  const { errorMessages } = await relaunchApp(runtime.adapters);
  expect(errorMessages).toEqual([]);
}

describe('the countdown notification', () => {
  it('is scheduled for the end on start', async () => {
    await startActivity();

    expect(await listScheduledTimes()).toEqual(['2027-03-01T10:01:00.000Z']);
  });

  it.each(['pause', 'stop'])('is cancelled on %s', async (eventType) => {
    const { id } = await startActivity();

    await recordEvent(runtime, id, eventType);

    expect(await listScheduledTimes()).toEqual([]);
  });

  it('is cancelled on delete', async () => {
    const { id } = await startActivity();

    await deleteActivities(runtime, [id]);

    expect(await listScheduledTimes()).toEqual([]);
  });

  it('is scheduled for the remaining time on resume', async () => {
    const { id } = await startActivity();
    jest.setSystemTime(new Date('2027-03-01T10:00:20Z'));
    await recordEvent(runtime, id, 'pause');
    jest.setSystemTime(new Date('2027-03-01T10:05:00Z'));

    await recordEvent(runtime, id, 'resume');

    expect(await listScheduledTimes()).toEqual(['2027-03-01T10:05:40.000Z']);
  });

  it('is not cancelled by a restore at the end, when its delivery may be pending', async () => {
    await startActivity();
    jest.setSystemTime(new Date('2027-03-01T10:01:00Z'));

    await restoreCountdownNotifications(runtime);

    expect(await listScheduledTimes()).toHaveLength(1);
  });
});

describe('the permission prompt', () => {
  it('does not delay the state change', async () => {
    deferPermissionPrompt();

    expect((await startActivity()).state).toBe('running');
  });

  it('leads to no notification if the countdown was paused while it was open', async () => {
    const closePrompt = deferPermissionPrompt();
    const { id } = await startActivity();
    await recordEvent(runtime, id, 'pause');

    closePrompt({ isGranted: true, isExact: true });

    expect(await listScheduledTimes()).toEqual([]);
  });

  it('does not open for a stopwatch', async () => {
    const requestPermission = jest.spyOn(runtime.notifications, 'requestPermission');

    await startActivity({ kind: 'stopwatch', durationSec: null });

    expect(requestPermission).not.toHaveBeenCalled();
  });
});

describe('a launch after a kill that followed the state change', () => {
  it('schedules the missing notification of a running countdown', async () => {
    await storeRunningActivity(runtime, FIELDS);

    await runLaunchTasks();

    expect(await listScheduledTimes()).toEqual(['2027-03-01T10:01:00.000Z']);
  });

  it.each(['paused', 'stopped'])('cancels the notification of a %s countdown', async (state) => {
    const { id } = await startActivity();
    await updateActivityTimer(runtime.database, id, {
      state,
      accumulatedSec: 0,
      lastStartedAt: null,
    });

    await runLaunchTasks();

    expect(await listScheduledTimes()).toEqual([]);
  });
});

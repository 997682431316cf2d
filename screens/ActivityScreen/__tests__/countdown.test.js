import { act, screen } from '@testing-library/react-native';
import {
  closeEventSheet,
  openActivity,
  openActivityForm,
} from '../../../dev/testing/activitySteps';
import { createTestRuntime } from '../../../dev/testing/createTestRuntime';
import { buildPacketJson, createPacketFiles, zipFiles } from '../../../dev/testing/packets';
import {
  advanceTime,
  changeAppState,
  enterText,
  flushUpdates,
  openTab,
  pressControl,
  renderApp,
  restartApp,
} from '../../../dev/testing/renderApp';
import { storeRunningActivity } from '../../../dev/testing/storeEntities';
import { getActivity } from '../../../storage/activities';

const STARTED_AT = '2027-03-01T10:00:00.000Z';
const ENDS_AT = '2027-03-01T10:01:00.000Z';
const ONE_HOUR_LATER = new Date('2027-03-01T11:00:00.000Z');

let runtime;

beforeEach(async () => {
  runtime = await createTestRuntime();
  jest.setSystemTime(new Date(STARTED_AT));
});

function storeCountdown(durationSec = 60) {
  return storeRunningActivity(runtime, { title: 'Soak', kind: 'countdown', durationSec });
}

async function openCountdown() {
  await storeCountdown();
  await renderApp(runtime);
  await openActivity('Soak');
}

async function submitCountdown(minutes) {
  await openActivityForm(runtime, 'Soak');
  await pressControl('Countdown', 'radio');
  await enterText('Minutes', minutes);
  jest.setSystemTime(new Date(STARTED_AT));
  await pressControl('Start');
}

async function listExpiryTimes(activity) {
  const { events } = await getActivity(runtime.database, activity.id);
  return events.filter((event) => event.type === 'expire').map((event) => event.at);
}

describe('a countdown', () => {
  it('acceptance check 5: has a notification at its end, and then is expired', async () => {
    await submitCountdown('1');
    await closeEventSheet();

    await advanceTime(60_000);

    expect(await screen.findByText('Expired')).toBeVisible();
    expect(runtime.notifications.getScheduledNotifications()).toMatchObject([
      { title: 'Countdown ended', body: 'Soak', date: new Date(ENDS_AT) },
    ]);
  });

  it('shows the remaining time', async () => {
    await openCountdown();

    await advanceTime(15_000);

    expect(screen.getByRole('timer')).toHaveTextContent('00:45');
  });

  it.each(['0', 'ten'])('rejects minutes=%j with the allowed range', async (minutes) => {
    await submitCountdown(minutes);

    expect(screen.getByText(/from 1 second to 999 hours/)).toBeVisible();
  });
});

describe('expiry', () => {
  it('happens once, at the true end, if the app was closed', async () => {
    const countdown = await storeCountdown();
    jest.setSystemTime(ONE_HOUR_LATER);

    await renderApp(runtime);
    await restartApp(runtime);
    await flushUpdates();

    expect(await listExpiryTimes(countdown)).toEqual([ENDS_AT]);
  });

  it('is dated at the true end if timers were suspended in the background', async () => {
    const countdown = await storeCountdown();
    await renderApp(runtime);
    await flushUpdates();

    jest.setSystemTime(ONE_HOUR_LATER);
    await advanceTime(1000);

    expect(await listExpiryTimes(countdown)).toEqual([ENDS_AT]);
  });

  it('happens while the card editor is open', async () => {
    const countdown = await storeCountdown();
    await renderApp(runtime);
    await pressControl('New card');

    await advanceTime(60_000);

    expect(await listExpiryTimes(countdown)).toEqual([ENDS_AT]);
  });

  it('happens for a countdown that was imported while the app is open', async () => {
    const countdown = await storeRunningActivity(await createTestRuntime(), {
      kind: 'countdown',
      durationSec: 60,
    });
    const bytes = await zipFiles(await createPacketFiles(buildPacketJson([countdown])));
    runtime.documentPicker.queueFile({ bytes });
    await renderApp(runtime);
    await openTab('Settings');
    await pressControl('Import packet');
    await pressControl('Import all');
    await pressControl('Open Activities');

    await advanceTime(60_000);

    expect(await listExpiryTimes(countdown)).toEqual([ENDS_AT]);
  });

  it('continues with the next countdown', async () => {
    await storeCountdown(30);
    const laterCountdown = await storeCountdown(60);
    await renderApp(runtime);
    await flushUpdates();

    await advanceTime(31_000);
    await advanceTime(30_000);

    expect(await listExpiryTimes(laterCountdown)).toEqual([ENDS_AT]);
  });
});

describe('the alert notice', () => {
  it('shows a notice that notifications are off while the countdown still runs', async () => {
    runtime.notifications.setPermission({ isGranted: false });

    await submitCountdown('1');
    await closeEventSheet();

    expect(screen.getByText(/Notifications are off/)).toBeVisible();
    expect(screen.getByText('Running')).toBeVisible();
  });

  it('opens the system settings', async () => {
    runtime.notifications.setPermission({ isGranted: false });
    await openCountdown();

    await pressControl('Open settings');

    expect(runtime.linking.getSettingsOpenCount()).toBe(1);
  });

  describe('after the permission is granted in the system settings', () => {
    beforeEach(async () => {
      runtime.notifications.setPermission({ isGranted: false });
      await openCountdown();
      await screen.findByText(/Notifications are off/);
      runtime.notifications.setPermission({ isGranted: true });
      await changeAppState('active');
    });

    it('is hidden', () => {
      expect(screen.queryByText(/Notifications are off/)).not.toBeOnTheScreen();
    });

    it('is replaced by a scheduled notification', () => {
      expect(runtime.notifications.getScheduledNotifications()).toHaveLength(1);
    });
  });

  it('warns of a late alert until exact alarms are allowed', async () => {
    runtime.notifications.setPermission({ isExact: false });
    await openCountdown();
    await screen.findByText(/up to an hour late/);

    await pressControl('Open settings');

    expect(screen.queryByText(/up to an hour late/)).not.toBeOnTheScreen();
  });
});

describe('the end of a countdown', () => {
  it('shows a toast on another tab when notifications are off', async () => {
    runtime.notifications.setPermission({ isGranted: false });
    await storeCountdown();
    await renderApp(runtime);
    await flushUpdates();

    await advanceTime(60_000);

    expect(await screen.findByText('Countdown ended: Soak')).toBeOnTheScreen();
  });

  it('opens its activity on a tap of the notification', async () => {
    const { id } = await storeCountdown();
    await renderApp(runtime);

    await act(async () => runtime.notifications.tapNotification(id));

    expect(await screen.findByRole('heading', { name: 'Soak' })).toBeVisible();
  });

  it('opens its activity when the tap launches the app', async () => {
    const { id } = await storeCountdown();
    jest.setSystemTime(ONE_HOUR_LATER);
    runtime.notifications.tapNotification(id);

    await renderApp(runtime);

    expect(await screen.findByRole('heading', { name: 'Soak' })).toBeVisible();
  });
});

import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { notifications } from '../notifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  getPermissionsAsync: async () => ({ status: 'granted', granted: true }),
  getExactAlarmPermissionsAsync: async () => ({ status: 'denied', granted: false }),
  requestPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  getLastNotificationResponse: jest.fn(() => null),
  clearLastNotificationResponse: jest.fn(),
}));

function scheduleAt(timestamp) {
  return notifications.scheduleNotification({
    id: 'a',
    title: 'Cure',
    body: 'Done',
    date: new Date(timestamp),
  });
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers({ now: new Date('2027-03-01T10:00:00Z') });
});

it('reports the notification and exact alarm permissions separately', async () => {
  expect(await notifications.requestPermission()).toEqual({ isGranted: true, isExact: false });
});

it('creates a channel on Android only', async () => {
  await notifications.requestPermission();

  expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledTimes(
    Platform.select({ android: 1, ios: 0 }),
  );
});

it('schedules under the id, at the next whole second', async () => {
  await scheduleAt('2027-03-01T10:01:00.400Z');

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'a',
    content: { title: 'Cure', body: 'Done', sound: true },
    trigger: { type: 'date', date: new Date('2027-03-01T10:01:01Z'), channelId: 'countdowns' },
  });
});

it('cancels instead of scheduling for a past date', async () => {
  await scheduleAt('2027-03-01T09:59:00Z');

  expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith('a');
  expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
});

describe('subscribeToTaps', () => {
  const response = {
    actionIdentifier: 'expo.modules.notifications.actions.DEFAULT',
    notification: { request: { identifier: 'a' } },
  };
  const listener = jest.fn();

  function emitResponse() {
    const [responseListener] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
    responseListener(response);
  }

  it('delivers the id of a tapped notification', () => {
    notifications.subscribeToTaps(listener);

    emitResponse();

    expect(listener.mock.calls).toEqual([['a']]);
  });

  it('delivers the tap that launched the app', () => {
    Notifications.getLastNotificationResponse.mockReturnValueOnce(response);

    notifications.subscribeToTaps(listener);

    expect(listener.mock.calls).toEqual([['a']]);
  });

  it('clears a delivered tap', () => {
    notifications.subscribeToTaps(listener);

    emitResponse();

    expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
  });
});

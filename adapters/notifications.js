import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

const CHANNEL_ID = 'countdowns';
const MS_PER_SECOND = 1000;

// No handler is set: the default one of expo-notifications shows a notification in the foreground.

async function createChannel() {
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: 'Countdowns',
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
}

async function getPermission() {
  const permission = await Notifications.getPermissionsAsync();
  const exactAlarmPermission = await Notifications.getExactAlarmPermissionsAsync();
  // Unlike `granted`, `status` also reflects Android's app-wide notification switch.
  return { isGranted: permission.status === 'granted', isExact: exactAlarmPermission.granted };
}

async function requestPermission() {
  await createChannel();
  await Notifications.requestPermissionsAsync();
  return getPermission();
}

async function requestExactAlarmPermission() {
  await Notifications.requestExactAlarmPermissionsAsync();
}

// iOS rounds the date down to a whole second, and throws unless the result is in the future.
function getTriggerDate(date) {
  const earliestMs = Math.max(date.getTime(), Date.now() + MS_PER_SECOND);
  return new Date(Math.ceil(earliestMs / MS_PER_SECOND) * MS_PER_SECOND);
}

async function scheduleNotification({ id, title, body, date }) {
  if (date.getTime() <= Date.now()) {
    await cancelNotification(id);
    return;
  }
  await createChannel();
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: getTriggerDate(date),
      channelId: CHANNEL_ID,
    },
  });
}

async function cancelNotification(id) {
  await Notifications.cancelScheduledNotificationAsync(id);
}

async function cancelAllNotifications() {
  await Notifications.cancelAllScheduledNotificationsAsync();
  await Notifications.dismissAllNotificationsAsync();
}

// The library keeps the last tap. Each is cleared on delivery, or a remounted app would repeat it.
function subscribeToTaps(listener) {
  function deliverResponse(response) {
    Notifications.clearLastNotificationResponse();
    listener(response.notification.request.identifier);
  }
  const subscription = Notifications.addNotificationResponseReceivedListener(deliverResponse);
  // The tap that launches the app precedes this subscription.
  const undeliveredResponse = Notifications.getLastNotificationResponse();
  if (undeliveredResponse) {
    deliverResponse(undeliveredResponse);
  }
  return () => subscription.remove();
}

export const notifications = {
  requestPermission,
  getPermission,
  requestExactAlarmPermission,
  scheduleNotification,
  cancelNotification,
  cancelAllNotifications,
  subscribeToTaps,
};

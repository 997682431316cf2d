import {
  EVENT_LABELS,
  getCountdownEnd,
  isRunningCountdown,
} from '../../models/activities/activity';
import { getActivity, listRecentCountdownIds } from '../../storage/activities';

/**
 * Schedules or cancels the notification of `activity` to match its stored state, and asks for
 * permission first if it is a running countdown. Call it after the transaction that changed or
 * deleted `activity`. It never rejects, so callers need not wait for the permission prompt.
 */
export async function syncCountdownNotification(runtime, activity) {
  if (activity.kind !== 'countdown') {
    return;
  }
  try {
    if (isRunningCountdown(activity)) {
      await runtime.notifications.requestPermission();
      runtime.dataChanges.emit();
    }
    await runtime.enqueueNotificationUpdate(() => updateNotification(runtime, activity.id));
  } catch (error) {
    runtime.backgroundErrors.emit(error);
  }
}

/** Repairs the schedule after a process kill or a permission change. It never prompts. */
export async function restoreCountdownNotifications(runtime) {
  for (const activityId of await listRecentCountdownIds(runtime.database, new Date())) {
    await runtime.enqueueNotificationUpdate(() => updateNotification(runtime, activityId));
  }
}

/** Shows the prompt or the system settings page that grants the missing permission. */
export async function enableCountdownNotifications(runtime) {
  const { notifications, linking } = runtime;
  if ((await notifications.getPermission()).isGranted) {
    await notifications.requestExactAlarmPermission();
  } else if (!(await notifications.requestPermission()).isGranted) {
    await linking.openSystemSettings();
  }
  await restoreCountdownNotifications(runtime);
}

/** A notification has the id of its activity, so scheduling it again replaces it. */
async function updateNotification({ database, notifications }, activityId) {
  const { isGranted } = await notifications.getPermission();
  // The state is read here, because it can change while the permission prompt is open.
  const activity = await getActivity(database, activityId);
  if (!['running', 'expired'].includes(activity?.state)) {
    await notifications.cancelNotification(activityId);
    return;
  }
  // The notification of an ended countdown is left as it is: its delivery may still be pending.
  if (isGranted && isRunningCountdown(activity) && getCountdownEnd(activity) > new Date()) {
    await notifications.scheduleNotification({
      id: activityId,
      title: EVENT_LABELS.expire,
      body: activity.title,
      date: getCountdownEnd(activity),
    });
  }
}

import { deleteActivityRows, getActivities } from '../../storage/activities';
import { cancelLocationRequest } from '../location/locationRequests';
import { deletePhotoFiles } from '../photos/photoCleanup';
import { runTransactionWithReserve } from '../spaceReserve';
import { syncCountdownNotification } from './countdownNotifications';

/** Deletes the activities `activityIds` with their notifications, GPS requests and photos. */
export async function deleteActivities(runtime, activityIds) {
  const activities = await getActivities(runtime.database, activityIds);
  const countdowns = activities.filter((activity) => activity.kind === 'countdown');
  try {
    // Cancelling comes first: after a kill, no launch could find the notification of a deleted row.
    for (const countdown of countdowns) {
      await runtime.notifications.cancelNotification(countdown.id);
    }
    const photoIds = await runTransactionWithReserve(runtime, (transaction) =>
      deleteActivityRows(transaction, activityIds),
    );
    deletePhotoFiles(runtime, photoIds);
  } finally {
    // Schedules the notifications again if the deletion failed.
    countdowns.forEach((countdown) => syncCountdownNotification(runtime, countdown));
  }
  for (const event of activities.flatMap((activity) => activity.events)) {
    cancelLocationRequest(runtime, event.id);
  }
}

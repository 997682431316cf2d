import { useDataQuery } from './useDataQuery';

/** Returns `{ isGranted, isExact }`, or undefined while it loads. */
export function useNotificationPermission() {
  return useDataQuery(['notificationPermission'], ({ notifications }) =>
    notifications.getPermission(),
  ).data;
}

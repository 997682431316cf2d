export function createFakeNotifications() {
  const notificationsById = new Map();
  let permission = { isGranted: true, isExact: true };

  return {
    requestPermission: async () => permission,
    getPermission: async () => permission,
    async requestExactAlarmPermission() {
      permission = { ...permission, isExact: true };
    },
    async scheduleNotification({ id, title, body, date }) {
      notificationsById.delete(id);
      // expo-notifications drops a past date.
      if (date.getTime() > Date.now()) {
        notificationsById.set(id, { id, title, body, date });
      }
    },
    async cancelNotification(id) {
      notificationsById.delete(id);
    },
    async cancelAllNotifications() {
      notificationsById.clear();
    },

    // Test controls
    /** `changes` holds `isGranted`, `isExact` or both. */
    setPermission(changes) {
      permission = { ...permission, ...changes };
    },
    getScheduledNotifications: () => [...notificationsById.values()],
  };
}

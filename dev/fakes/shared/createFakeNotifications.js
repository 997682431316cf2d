export function createFakeNotifications() {
  const notificationsById = new Map();
  const tapListeners = new Set();
  let permission = { isGranted: true, isExact: true };
  let undeliveredTapId = null;

  function tapNotification(id) {
    undeliveredTapId = tapListeners.size === 0 ? id : null;
    tapListeners.forEach((listener) => listener(id));
  }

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
    subscribeToTaps(listener) {
      tapListeners.add(listener);
      if (undeliveredTapId) {
        tapNotification(undeliveredTapId);
      }
      return () => {
        tapListeners.delete(listener);
      };
    },

    // Test controls
    /** `changes` holds `isGranted`, `isExact` or both. */
    setPermission(changes) {
      permission = { ...permission, ...changes };
    },
    getScheduledNotifications: () => [...notificationsById.values()],
    /** A tap before the app is launched is delivered to the first subscriber. */
    tapNotification,
  };
}

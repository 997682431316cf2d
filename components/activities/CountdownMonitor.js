import { useCountdownExpiry, useNotificationRefresh } from '../../hooks/activities/useCountdowns';

/** Keeps countdowns and their notifications current on every screen. App mounts it once. */
export function CountdownMonitor() {
  useCountdownExpiry();
  useNotificationRefresh();
  return null;
}

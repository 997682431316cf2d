import { useCountdownExpiry } from '../hooks/useCountdownExpiry';
import { useNotificationRefresh } from '../hooks/useNotificationRefresh';

/** Keeps countdowns and their notifications current on every screen. App mounts it once. */
export function CountdownMonitor() {
  useCountdownExpiry();
  useNotificationRefresh();
  return null;
}

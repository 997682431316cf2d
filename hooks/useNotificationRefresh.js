import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useRuntime } from '../contexts/RuntimeContext';
import { restoreCountdownNotifications } from '../services/countdownNotifications';

/**
 * Reloads all queries and schedules the countdown notifications again when the app returns to the
 * foreground, because the user may have changed a permission in the system settings.
 */
export function useNotificationRefresh() {
  const runtime = useRuntime();
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') {
        runtime.dataChanges.emit();
        restoreCountdownNotifications(runtime).catch(runtime.backgroundErrors.emit);
      }
    });
    return () => subscription.remove();
  }, [runtime]);
}

import { useNotificationPermission } from '../../hooks/activities/useCountdowns';
import { useAction } from '../../hooks/ui/useAction';
import { enableCountdownNotifications } from '../../services/activities/countdownNotifications';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

const DENIED_MESSAGE =
  'Notifications are off, so a countdown alerts you only while the app is open.';
const INEXACT_MESSAGE =
  'A countdown’s alert can be up to an hour late. Allow “Alarms & reminders” to get it on time.';

/** Warns of a missing or late countdown notification, if a permission is off. */
export function CountdownAlertNotice() {
  const permission = useNotificationPermission();
  const [enableNotifications] = useAction(enableCountdownNotifications);
  if (!permission || (permission.isGranted && permission.isExact)) {
    return null;
  }
  return (
    <Notice message={permission.isGranted ? INEXACT_MESSAGE : DENIED_MESSAGE}>
      <Button title="Open settings" variant="text" onPress={enableNotifications} />
    </Notice>
  );
}

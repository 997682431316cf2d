import { Button } from '../../components/ui/Button';
import { Notice } from '../../components/ui/Notice';
import { useLocationAccess } from '../../hooks/location/useLocation';
import { useAction } from '../../hooks/ui/useAction';
import { enablePreciseLocation } from '../../services/location/locationWatch';

/** Explains location that is off, or approximate on a card that `isLocating`, and offers the remedy. */
export function LocationAccessNotice({ isLocationOff, isLocating, onEnabled }) {
  const access = useLocationAccess();
  const [openSystemSettings] = useAction(({ linking }) => linking.openSystemSettings());
  const [enablePrecision] = useAction(async (runtime) => {
    if (await enablePreciseLocation(runtime)) {
      await onEnabled();
    }
  });

  if (isLocationOff) {
    return (
      <Notice message="To add GPS, turn on location for this app, then tap Refresh.">
        <Button title="Open settings" variant="text" onPress={openSystemSettings} />
      </Notice>
    );
  }
  if (isLocating && access === 'approximate') {
    return (
      <Notice message="This app only has your approximate location, which can be kilometers off.">
        <Button title="Turn on precise location" variant="text" onPress={enablePrecision} />
      </Notice>
    );
  }
  return null;
}

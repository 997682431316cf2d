import { Button } from '../../components/ui/Button';
import { Notice } from '../../components/ui/Notice';
import { useCurrentFix } from '../../hooks/location/useLocation';
import { isCoarseFix } from '../../models/location/location';

/** Offers a precise fix that arrives after a request has ended without one. */
export function LateFixNotice({ hasRefreshFailed, onApply }) {
  const fix = useCurrentFix();
  if (fix && !isCoarseFix(fix)) {
    return (
      <Notice message="GPS has found where you are now.">
        <Button title="Use this position" variant="text" onPress={() => onApply(fix)} />
      </Notice>
    );
  }
  return (
    hasRefreshFailed && <Notice message="No new position was found. Try again under open sky." />
  );
}

import { useFailedRefetch } from '../../hooks/ui/useDataQuery';
import { Button } from './Button';
import { Notice } from './Notice';

/** Shows that the screen holds earlier data, for as long as reloading it fails. */
export function RefetchErrorNotice() {
  const [hasFailedRefetch, retryRefetch] = useFailedRefetch();
  if (!hasFailedRefetch) {
    return null;
  }
  return (
    <Notice tone="error" message="This screen could not be updated.">
      <Button title="Try again" variant="text" onPress={retryRefetch} />
    </Notice>
  );
}

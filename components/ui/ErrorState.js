import { getErrorMessage } from '../../hooks/ui/toasts';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

export function ErrorState({ error, onRetry }) {
  return (
    <EmptyState
      icon="alert-circle-outline"
      title="This could not be opened"
      message={getErrorMessage(error, 'What you saved is still on this phone.')}
    >
      <Button title="Try again" onPress={onRetry} />
    </EmptyState>
  );
}

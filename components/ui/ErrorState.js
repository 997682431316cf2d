import { UserError } from '../../utils/UserError';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

export function ErrorState({ error, onRetry }) {
  return (
    <EmptyState
      icon="alert-circle-outline"
      title="This could not be opened"
      message={
        error instanceof UserError ? error.message : 'What you saved is still on this phone.'
      }
    >
      <Button title="Try again" onPress={onRetry} />
    </EmptyState>
  );
}

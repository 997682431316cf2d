import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';

/** Its props go to the Button that opens the editor. */
export function EmptySummary(buttonProps) {
  return (
    <EmptyState
      icon="reader-outline"
      title="No summary yet"
      message="A summary opens the report and can cite its photos."
    >
      <Button title="Write a summary" icon="create-outline" {...buttonProps} />
    </EmptyState>
  );
}

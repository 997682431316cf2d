import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { UserError } from '../../utils/UserError';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { ErrorState } from '../ui/ErrorState';

/** The screen for a launch that failed with `error`. */
export function LaunchError({ error, onRetry, onRecover }) {
  // After a full disk or with a newer release's database, the data is intact.
  if (error instanceof UserError) {
    return <ErrorState error={error} onRetry={onRetry} />;
  }
  return (
    <EmptyState
      icon="alert-circle-outline"
      title="Your cards could not be opened"
      message="If trying again does not help, recover your photos, and then restore a backup."
    >
      <View style={styles.buttons}>
        <Button title="Try again" onPress={onRetry} />
        <Button title="Recover photos" variant="secondary" isDestructive onPress={onRecover} />
      </View>
    </EmptyState>
  );
}

const styles = StyleSheet.create({ buttons: { alignSelf: 'stretch', gap: spacing.sm } });

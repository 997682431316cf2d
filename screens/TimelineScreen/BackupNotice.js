import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/ui/Button';
import { Notice } from '../../components/ui/Notice';
import { useBackupNotices, useStartBackup } from '../../hooks/backups/useBackups';
import { useAction } from '../../hooks/ui/useAction';
import { dismissReminder } from '../../services/backups/backupReminder';
import { spacing } from '../../theme';
import { formatCount } from '../../utils/formatCount';
import { RecoveryNotice } from './RecoveryNotice';

/** The Timeline's notice of a database recovery, or else its reminder to back up. Usually neither. */
export function BackupNotice() {
  const { hasRecovery, reminderCardCount } = useBackupNotices() ?? {};
  const startBackup = useStartBackup();
  const [dismissNotice] = useAction(dismissReminder);

  if (!hasRecovery && !reminderCardCount) {
    return null;
  }
  return (
    <View style={styles.container}>
      {hasRecovery ? (
        <RecoveryNotice />
      ) : (
        <Notice
          message={`${formatCount(reminderCardCount, 'card')} have gone a week without a backup.`}
        >
          <Button title="Not now" variant="text" isDestructive onPress={dismissNotice} />
          <Button title="Back up" variant="text" onPress={startBackup} />
        </Notice>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ container: { marginTop: spacing.lg } });

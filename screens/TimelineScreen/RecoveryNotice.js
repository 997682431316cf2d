import { useNavigation } from '@react-navigation/native';
import { StyleSheet, Text, View } from 'react-native';
import { RecoveredPhotos } from '../../components/backups/RecoveredPhotos';
import { Button } from '../../components/ui/Button';
import { IconButton } from '../../components/ui/IconButton';
import { useBackupStateQuery } from '../../hooks/backups/useBackups';
import { useAction } from '../../hooks/ui/useAction';
import { dismissRecoveries } from '../../services/backups/databaseRecovery';
import { colors, sharedStyles, sizes, spacing, typography } from '../../theme';

/** Tells the user that the database was replaced, and offers the two ways to get data back. */
export function RecoveryNotice() {
  const navigation = useNavigation();
  const [dismissNotice] = useAction(dismissRecoveries);
  const { lastBackupAt, backupName } = useBackupStateQuery().data ?? {};
  // Only a restore sets the time of a backup without its name.
  const isRestored = Boolean(lastBackupAt) && !backupName;
  return (
    <View style={styles.notice}>
      <View style={styles.header}>
        <Text role="alert" style={[typography.title, sharedStyles.fill]}>
          Your saved cards could not be read
        </Text>
        <IconButton
          icon="close"
          label="Dismiss notice"
          color={colors.textSecondary}
          isDestructive
          onPress={dismissNotice}
        />
      </View>
      <Text style={typography.body}>
        {isRestored
          ? 'Some of their photos were not in your backup.'
          : 'Their photos are still on this phone. If you have a backup, restore it first.'}
      </Text>
      {!isRestored && <Button title="Restore" onPress={() => navigation.navigate('Restore')} />}
      <RecoveredPhotos />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    gap: spacing.sm,
    padding: spacing.md,
    paddingTop: spacing.xs,
    borderRadius: sizes.borderRadius,
    backgroundColor: colors.dangerTint,
  },
  header: { ...sharedStyles.row, marginRight: -spacing.md, marginBottom: -spacing.sm },
});

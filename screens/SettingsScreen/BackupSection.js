import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { RecoveredPhotos } from '../../components/backups/RecoveredPhotos';
import { Button } from '../../components/ui/Button';
import { ListRow } from '../../components/ui/ListRow';
import { Notice } from '../../components/ui/Notice';
import { useBackupStateQuery, useStartBackup } from '../../hooks/backups/useBackups';
import { describeChangedCards, formatBackupTime } from '../../models/backups/backupMessages';
import { sharedStyles } from '../../theme';
import { SettingsSection } from './SettingsSection';

export function BackupSection() {
  const navigation = useNavigation();
  const { data: state } = useBackupStateQuery();
  const startBackup = useStartBackup();
  return (
    <SettingsSection title="Backup">
      <Notice message="Your data is not in your phone’s own backups. Back it up to a drive or a folder off this phone." />
      {state && (
        <ListRow
          title={
            state.lastBackupAt
              ? `Last backup: ${formatBackupTime(state.lastBackupAt)}`
              : 'No backup yet'
          }
          titleLineCount={2}
          subtitle={
            state.changedCardCount > 0
              ? describeChangedCards(state)
              : state.lastBackupAt && 'No card is newer'
          }
        />
      )}
      <View style={sharedStyles.wrappingRow}>
        <Button title="Back up" icon="save-outline" style={styles.button} onPress={startBackup} />
        <Button
          title="Restore"
          icon="refresh-outline"
          variant="secondary"
          style={styles.button}
          onPress={() => navigation.navigate('Restore')}
        />
      </View>
      <RecoveredPhotos />
    </SettingsSection>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });

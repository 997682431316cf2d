import { useEffect } from 'react';
import { Button } from '../components/ui/Button';
import { JobProgress } from '../components/ui/JobProgress';
import { Notice } from '../components/ui/Notice';
import { OutcomeScreen } from '../components/ui/OutcomeScreen';
import { useBackupJob } from '../hooks/backups/useBackups';
import { formatEntityCounts } from '../models/backups/backupMessages';
import { formatCount } from '../utils/formatCount';

/** Backs up into `route.params.directory`, a result of externalStorage.pickDirectory. */
export function BackupScreen({ navigation, route }) {
  const { startJob, percent, result, errorMessage } = useBackupJob(route.params.directory);
  useEffect(() => {
    startJob();
  }, [startJob]);

  if (errorMessage !== null) {
    return (
      <OutcomeScreen
        icon="alert-circle-outline"
        title="The backup didn’t finish"
        message={errorMessage}
        footer={<Button title="Try again" onPress={startJob} />}
      />
    );
  }
  if (!result) {
    return (
      <OutcomeScreen
        icon="save-outline"
        title="Copying your cards and photos"
        message="Keep the drive connected. Photos that are already there are skipped."
        footer={<JobProgress title="Backing up…" percent={percent} onCancel={navigation.goBack} />}
      />
    );
  }
  return (
    <OutcomeScreen
      icon="checkmark-circle-outline"
      title={`Backed up ${formatEntityCounts(result) || 'your settings'}`}
      message={`${formatCount(result.copiedPhotoCount, 'new photo')} copied. The backup is the folder “${result.backupName}”.`}
      footer={<Button title="Done" onPress={navigation.goBack} />}
    >
      {result.missingPhotoCount > 0 && (
        <Notice
          tone="error"
          message={`The backup lacks ${formatCount(result.missingPhotoCount, 'photo')} that could not be read.`}
        />
      )}
    </OutcomeScreen>
  );
}

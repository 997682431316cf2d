import { useNavigation } from '@react-navigation/native';
import { getReminderCardCount } from '../../services/backups/backupReminder';
import { hasUndismissedRecovery } from '../../services/backups/databaseRecovery';
import { addRecoveredPhotos, listRecoveredPhotos } from '../../services/backups/recoveredPhotos';
import { writeBackup } from '../../services/backups/writeBackup';
import { trackPrompt } from '../../services/dialogs';
import { getBackupState } from '../../storage/backupState';
import { formatCount } from '../../utils/formatCount';
import { showSuccessToast } from '../ui/toasts';
import { useAction } from '../ui/useAction';
import { useDataQuery } from '../ui/useDataQuery';
import { useJob } from '../ui/useJob';

export function useBackupStateQuery() {
  return useDataQuery(['backupState'], ({ database }) => getBackupState(database));
}

/** Returns `{ hasRecovery, reminderCardCount }`, or undefined while it loads. */
export function useBackupNotices() {
  return useDataQuery(['backupNotices'], async (runtime) => ({
    hasRecovery: await hasUndismissedRecovery(runtime),
    reminderCardCount: await getReminderCardCount(runtime),
  })).data;
}

/** Returns the action that asks for a directory, and opens the Backup screen for it. */
export function useStartBackup() {
  const navigation = useNavigation();
  const [startBackup] = useAction(async (runtime) => {
    const directory = await trackPrompt(runtime, runtime.externalStorage.pickDirectory());
    if (directory) {
      navigation.navigate('Backup', { directory });
    }
  });
  return startBackup;
}

export function useBackupJob(directory) {
  return useJob((runtime, options) => writeBackup(runtime, directory, options), {
    failureMessage: 'Earlier backups are unchanged. Please try again.',
    describeResult: ({ missingPhotoCount }) =>
      missingPhotoCount > 0
        ? `Backed up, without ${formatCount(missingPhotoCount, 'photo')}`
        : 'Backed up',
  });
}

/** Returns the `photoCount` of all recoveries, and the `addJob` that makes cards of them. */
export function useRecoveredPhotos() {
  const { data: photoCount = 0 } = useDataQuery(
    ['recoveredPhotoCount'],
    async ({ fileSystem }) => (await listRecoveredPhotos(fileSystem)).length,
  );
  const addJob = useJob(
    async (runtime, options) =>
      showSuccessToast(`Added ${formatCount(await addRecoveredPhotos(runtime, options), 'card')}`),
    { failureMessage: 'Not all photos were added. The others are kept. Please try again.' },
  );
  return { photoCount, addJob };
}

import { describeChangedCards } from '../../models/backups/backupMessages';
import { getBackupState } from '../../storage/backupState';
import { formatCount } from '../../utils/formatCount';
import { listRecoveredPhotos } from '../backups/recoveredPhotos';
import { showDialog } from '../dialogs';

/** States what no backup holds, and resolves to the choice: 'delete', 'backUp' or null. */
export async function askToDeleteAllData(runtime) {
  const state = await getBackupState(runtime.database);
  const recoveredCount = (await listRecoveredPhotos(runtime.fileSystem)).length;
  const sentences = [
    state.changedCardCount > 0 && `${describeChangedCards(state)}.`,
    recoveredCount > 0 && `No backup holds the ${formatCount(recoveredCount, 'recovered photo')}.`,
    'Every card, photo, activity, report and setting is removed from this phone. This cannot be undone. Backups are not touched.',
  ];
  return showDialog(runtime, {
    title: 'Delete all data?',
    message: sentences.filter(Boolean).join(' '),
    buttons: [
      { label: 'Cancel', value: null, style: 'cancel' },
      { label: 'Back up first', value: 'backUp' },
      { label: 'Delete everything', value: 'delete', style: 'destructive' },
    ],
  });
}

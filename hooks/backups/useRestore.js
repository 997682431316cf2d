import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useRuntime } from '../../contexts/RuntimeContext';
import { describeRestore } from '../../models/backups/backupMessages';
import { openBackups } from '../../services/backups/openBackups';
import { restoreBackup } from '../../services/backups/restoreBackup';
import { trackPrompt } from '../../services/dialogs';
import { tryDeleteEntry } from '../../utils/tryDeleteEntry';
import { useAction } from '../ui/useAction';
import { SINGLE_LOAD_OPTIONS } from '../ui/useDataQuery';
import { useJob } from '../ui/useJob';

/** Returns the actions that ask for a directory or for files, and pass the entries to `onPicked`. */
export function useRestorePickers(onPicked) {
  const [pickDirectory] = useAction(async (runtime) => {
    const directory = await trackPrompt(runtime, runtime.externalStorage.pickDirectory());
    if (directory) {
      onPicked([directory]);
    }
  });
  const [pickFiles] = useAction(async (runtime) => {
    const files = await trackPrompt(runtime, runtime.externalStorage.pickFiles());
    if (files.length > 0) {
      onPicked(files);
    }
  });
  return { pickDirectory, pickFiles };
}

/** Returns the query for openBackups. Unmounting deletes those of `entries` that are copies. */
export function useBackupsQuery(entries) {
  const runtime = useRuntime();

  useEffect(
    () => () => {
      for (const { uri } of entries.filter((entry) => entry.isCopy)) {
        // A restore goes on reading its file after a link has closed the screen.
        runtime.enqueueBackupTask(() => tryDeleteEntry(runtime.fileSystem, uri));
      }
    },
    [entries, runtime],
  );

  return useQuery({
    queryKey: ['backups', entries],
    queryFn: ({ signal }) => openBackups(runtime, entries, { signal }),
    ...SINGLE_LOAD_OPTIONS,
  });
}

export function useRestoreJob(backup) {
  return useJob((runtime, options) => restoreBackup(runtime, backup, options), {
    failureMessage: 'The restore didn’t finish. What it added so far is kept.',
    describeResult: describeRestore,
  });
}

import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useRuntime } from '../../contexts/RuntimeContext';
import { describeRestore } from '../../models/backups/backupMessages';
import { openBackups } from '../../services/backups/openBackups';
import { restoreBackup } from '../../services/backups/restoreBackup';
import { isRestoreFile } from '../../services/backups/restoreSources';
import { trackPrompt } from '../../services/dialogs';
import { tryDeleteEntry } from '../../utils/tryDeleteEntry';
import { useAction } from '../ui/useAction';
import { useJob } from '../ui/useJob';

/** Returns the `{ name, params }` of the screen that opens `uri`, a copy in the cache directory. */
export async function getFileRoute(runtime, uri) {
  if (await isRestoreFile(runtime, uri)) {
    const entry = { name: 'Export', uri, isDirectory: false, isCopy: true };
    return { name: 'Restore', params: { entries: [entry] } };
  }
  return { name: 'ImportReview', params: { uri } };
}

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
    // It is too slow to repeat after each data change, and too large to keep cached.
    staleTime: 'static',
    gcTime: 0,
    structuralSharing: false,
  });
}

export function useRestoreJob(backup) {
  return useJob((runtime, options) => restoreBackup(runtime, backup, options), {
    failureMessage: 'The restore didn’t finish. What it added so far is kept.',
    describeResult: describeRestore,
  });
}

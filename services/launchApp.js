import { isDisposable } from '../models/cards/draft';
import { getDraft } from '../storage/draft';
import { retryOnFullDisk } from '../utils/diskSpace';
import { logError } from '../utils/logError';
import { restoreCountdownNotifications } from './activities/countdownNotifications';
import { moveDataToRecovery, recoverEarlierFiles } from './backups/databaseRecovery';
import { discardDraft } from './cards/drafts';
import { requestAutomaticFix } from './location/draftLocation';
import { openRuntime } from './openRuntime';
import { deleteInboxFiles, deleteIncomingFiles } from './packets/incomingFiles';
import { convertPendingPhotos } from './photos/convertPendingPhotos';
import { recoverDraftPhoto } from './photos/draftPhotos';
import { recoverEventPhotos } from './photos/eventPhotos';
import { deleteOrphanFiles, deletePickerFiles } from './photos/photoCleanup';
import { redrawOutdatedPhotos } from './photos/repairPhotos';
import { deleteCachedExports } from './runExportJob';
import { createSpaceReserve, getReserveUri } from './spaceReserve';

// Every launch repeats these tasks, so a failure is logged and not shown.
const LAUNCH_TASKS = [
  deleteOrphanFiles,
  deleteCachedExports,
  deleteIncomingFiles,
  (runtime) => convertPendingPhotos(runtime, logError),
  (runtime) => redrawOutdatedPhotos(runtime, logError),
  requestAutomaticFix,
  restoreCountdownNotifications,
  createSpaceReserve,
];

// Android can remount the app in a running process. A second runtime would interleave its
// transactions and photo tasks with those of the first.
const runtimesByAdapters = new WeakMap();

/**
 * Opens the runtime and resumes what the previous process left unfinished. `onBackgroundError`
 * receives a failure of camera recovery, and all later background errors.
 *
 * Returns `runtime`, the `draftCardId` to reopen and the `initialUrl` to open, each possibly null,
 * and the promise `launchTasks`, which the first screen does not wait for.
 */
export async function launchApp(adapters, onBackgroundError) {
  if (!runtimesByAdapters.has(adapters)) {
    const { fileSystem } = adapters;
    const newRuntime = await retryOnFullDisk(fileSystem, {
      write: () => openRuntime(adapters, { beforeCreation: () => recoverEarlierFiles(adapters) }),
      // A pending migration needs space.
      freeSpace: () => fileSystem.deleteEntry(getReserveUri(fileSystem)),
    });
    newRuntime.backgroundErrors.addListener(onBackgroundError);
    runtimesByAdapters.set(adapters, newRuntime);
  }
  const runtime = runtimesByAdapters.get(adapters);
  // A prompt of a destroyed Android activity never settles.
  runtime.openPrompts.clear();

  // Saved cards must open even if these writes fail, as on a full disk.
  await recoverCameraPhotos(runtime).catch(onBackgroundError);
  await discardUnchangedDraft(runtime).catch(logError);
  const draft = await getDraft(runtime.database);
  const initialUrl = await adapters.linking.getInitialUrl();

  // initialUrl can name a file in the Inbox.
  const tasks = initialUrl ? LAUNCH_TASKS : [...LAUNCH_TASKS, deleteInboxFiles];
  const launchTasks = Promise.all(tasks.map((runTask) => runTask(runtime).catch(logError)));
  return { runtime, draftCardId: draft?.cardId ?? null, initialUrl, launchTasks };
}

/** Like launchApp, with a new database in place of one that could not be opened. */
export async function launchAfterRecovery(adapters, onBackgroundError) {
  runtimesByAdapters.delete(adapters);
  await moveDataToRecovery(adapters);
  return launchApp(adapters, onBackgroundError);
}

async function recoverCameraPhotos(runtime) {
  await recoverDraftPhoto(runtime);
  await recoverEventPhotos(runtime);
  await deletePickerFiles(runtime);
}

async function discardUnchangedDraft(runtime) {
  const draft = await getDraft(runtime.database);
  if (draft && isDisposable(draft)) {
    await discardDraft(runtime, draft.cardId);
  }
}

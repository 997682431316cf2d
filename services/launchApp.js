import { hasUnsavedChanges } from '../models/draft';
import { getDraft } from '../storage/draft';
import { convertPendingPhotos } from './convertPendingPhotos';
import { restoreCountdownNotifications } from './countdownNotifications';
import { discardDraft } from './discardDraft';
import { requestAutomaticFix } from './draftLocation';
import { recoverDraftPhoto } from './draftPhotos';
import { recoverEventPhotos } from './eventPhotos';
import { deleteIncomingFiles } from './incomingFiles';
import { openRuntime } from './openRuntime';
import { deleteOrphanFiles } from './photoCleanup';
import { deleteCachedExports } from './runExportJob';

const LAUNCH_TASKS = [
  deleteOrphanFiles,
  deleteCachedExports,
  deleteIncomingFiles,
  convertPendingPhotos,
  requestAutomaticFix,
  restoreCountdownNotifications,
];

/**
 * Opens the runtime and resumes what the previous process left unfinished. `onBackgroundError`
 * receives the errors of that work, and all later background errors.
 *
 * Returns `runtime`, the `draftCardId` to reopen and the `initialUrl` to open, each possibly null,
 * and the promise `launchTasks`, which the first screen does not wait for.
 */
export async function launchApp(adapters, onBackgroundError) {
  const runtime = await openRuntime(adapters);
  runtime.backgroundErrors.addListener(onBackgroundError);

  // Saved cards must open even if these writes fail, as on a full disk.
  await restoreDraft(runtime).catch(onBackgroundError);
  await recoverEventPhotos(runtime).catch(onBackgroundError);
  const draft = await getDraft(runtime.database);
  const initialUrl = await adapters.linking.getInitialUrl();

  const launchTasks = Promise.all(
    LAUNCH_TASKS.map((runTask) => runTask(runtime).catch(onBackgroundError)),
  );
  return { runtime, draftCardId: draft?.cardId ?? null, initialUrl, launchTasks };
}

async function restoreDraft(runtime) {
  const draft = await getDraft(runtime.database);
  if (!draft) {
    return;
  }
  await recoverDraftPhoto(runtime, draft);
  if (!hasUnsavedChanges(await getDraft(runtime.database))) {
    await discardDraft(runtime, draft.cardId);
  }
}

import { runWithWakeLock } from '../runWithWakeLock';

/** Runs `task` with the screen kept awake, after any running backup, restore or Delete all data. */
export function runBackupTask(runtime, task) {
  return runtime.enqueueBackupTask(() => runWithWakeLock(runtime, task));
}

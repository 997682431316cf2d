// Importing this module registers the afterEach hook that disposes of what it created.
import { cancelAllLocationRequests } from '../../services/location/locationRequests';
import { openRuntime } from '../../services/openRuntime';
import { createNodeAdapters } from '../fakes/createNodeAdapters';
import { trackPendingCalls, waitForPendingCalls } from './trackPendingCalls';

const openRuntimes = [];

/** Returns a runtime over new Node fakes, or over `adapters`. They are also at `runtime.adapters`. */
export async function createTestRuntime(adapters) {
  const runtimeAdapters = adapters ?? (await createNodeAdapters());
  trackPendingCalls(runtimeAdapters);
  const runtime = { ...(await openRuntime(runtimeAdapters)), adapters: runtimeAdapters };
  openRuntimes.push(runtime);
  return runtime;
}

/** Resolves when the photo conversions and file deletions that are queued have finished. */
export function waitForPhotoTasks(runtime) {
  return runtime.enqueuePhotoTask(() => {});
}

afterEach(async () => {
  await waitForPendingCalls();
  for (const runtime of openRuntimes.splice(0)) {
    cancelAllLocationRequests(runtime);
    await runtime.adapters.dispose();
  }
});

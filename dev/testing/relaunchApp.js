import { launchApp } from '../../services/launchApp';
import { cancelAllLocationRequests } from '../../services/location/locationRequests';
import { waitForPendingCalls } from './trackPendingCalls';

/**
 * Launches a new process on `adapters`, and waits for its launch tasks. Returns the result of
 * launchApp with `errorMessages`, those of the errors that the user is shown.
 */
export async function relaunchApp(adapters) {
  const errorMessages = [];
  // launchApp keeps one runtime per adapters object, so a new process needs a copy.
  const result = await launchApp({ ...adapters }, (error) => errorMessages.push(error.message));
  await result.launchTasks;
  await waitForPendingCalls();
  cancelAllLocationRequests(result.runtime);
  return { ...result, errorMessages };
}

import { importPacket } from '../services/importPacket';
import { useCancellableJob } from './useCancellableJob';

const FAILURE_MESSAGE = 'The import didn’t finish, and nothing was added. Please try again.';

/**
 * Returns a job whose `startAction(itemIds)` imports those items of `packet`, or all by default,
 * and passes the result to `onImported`.
 */
export function usePacketImport(packet, onImported) {
  return useCancellableJob(async (runtime, options, itemIds) => {
    onImported(await importPacket(runtime, packet, { ...options, itemIds }));
  }, FAILURE_MESSAGE);
}

import { useState } from 'react';
import { importPacket } from '../services/importPacket';
import { getFailureMessage } from './getFailureMessage';
import { useCancellableAction } from './useCancellableAction';

const FAILURE_MESSAGE = 'The import didn’t finish, and nothing was added. Please try again.';

/**
 * Returns `{ startImport, cancelImport, isRunning, percent, errorMessage }`. `startImport(itemIds)`
 * imports those items of `packet`, or all by default, and passes the result to `onImported`.
 */
export function usePacketImport(packet, onImported) {
  const [errorMessage, setErrorMessage] = useState(null);
  const { startAction, cancelAction, ...progress } = useCancellableAction(
    async (runtime, { onProgress, signal }, itemIds) => {
      setErrorMessage(null);
      try {
        onImported(await importPacket(runtime, packet, { itemIds, onProgress, signal }));
      } catch (error) {
        setErrorMessage(signal.aborted ? null : getFailureMessage(error, FAILURE_MESSAGE));
      }
    },
  );
  return { ...progress, errorMessage, startImport: startAction, cancelImport: cancelAction };
}

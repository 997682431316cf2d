import { useCallback, useEffect } from 'react';
import { useRuntime } from '../../contexts/RuntimeContext';
import { estimatePacket, exportPacket } from '../../services/packets/exportPacket';
import { importPacket } from '../../services/packets/importPacket';
import { openPacket } from '../../services/packets/openPacket';
import { getActivities, listActivityIds } from '../../storage/activities';
import { useFormQuery } from '../ui/useDataQuery';
import { useCancellableJob, useExportJob, useUncachedData } from '../ui/useJob';

/** Returns the query for the activities that a packet can hold: all of them, newest first. */
export function usePacketActivitiesQuery() {
  return useFormQuery(['packetActivities'], async ({ database }) =>
    getActivities(database, await listActivityIds(database)),
  );
}

/**
 * Returns the `exportJob` of a packet and its `estimate`, a result of useUncachedData. Both arrays
 * must keep their identity between renders.
 */
export function usePacketExport({ cardIds, activityIds }) {
  const loadEstimate = useCallback(
    (runtime, signal) => estimatePacket(runtime, { cardIds, activityIds, signal }),
    [cardIds, activityIds],
  );
  const estimate = useUncachedData(loadEstimate, 'The size could not be worked out.');
  const exportJob = useExportJob((runtime, options) =>
    exportPacket(runtime, { ...options, cardIds, activityIds }),
  );
  return { estimate, exportJob };
}

/**
 * Opens the packet at `uri`, a copy in the cache directory, and returns `{ packet, errorMessage }`.
 * Unmounting releases the archive from memory and deletes the copy.
 */
export function usePacketFile(uri) {
  const { fileSystem, backgroundErrors } = useRuntime();
  const loadPacket = useCallback((runtime, signal) => openPacket(runtime, uri, { signal }), [uri]);
  const { data, errorMessage } = useUncachedData(loadPacket, 'This file could not be opened.');

  useEffect(
    () => () => {
      if (uri.startsWith(fileSystem.cacheDirectory)) {
        fileSystem.deleteEntry(uri).catch(backgroundErrors.emit);
      }
    },
    [uri, fileSystem, backgroundErrors],
  );

  return { packet: data, errorMessage };
}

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

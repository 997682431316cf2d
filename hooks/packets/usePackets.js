import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useRuntime } from '../../contexts/RuntimeContext';
import { describeImport } from '../../models/packets/packetNotices';
import { estimatePacket, exportPacket } from '../../services/packets/exportPacket';
import { importPacket } from '../../services/packets/importPacket';
import { openPacket } from '../../services/packets/openPacket';
import { EXPORT_FAILURE_MESSAGE, shareSingleFile } from '../../services/runExportJob';
import { getActivities, listActivityIds } from '../../storage/activities';
import { usePendingPhotoConversion } from '../photos/usePhotos';
import { useFormQuery } from '../ui/useDataQuery';
import { useJob } from '../ui/useJob';

const IMPORT_FAILURE_MESSAGE = 'The import didn’t finish, and nothing was added. Please try again.';

// For a query that is too slow to repeat after each data change, and too large to keep cached.
const SINGLE_LOAD_OPTIONS = { staleTime: 'static', gcTime: 0, structuralSharing: false };

/** Returns the query for the activities that a packet can hold: all of them, newest first. */
export function usePacketActivitiesQuery() {
  return useFormQuery(['packetActivities'], async ({ database }) =>
    getActivities(database, await listActivityIds(database)),
  );
}

/** Returns the `exportJob` of a packet, and the `estimateQuery` for its estimatePacket. */
export function usePacketExport({ cardIds, activityIds }) {
  const runtime = useRuntime();
  usePendingPhotoConversion();
  const estimateQuery = useQuery({
    queryKey: ['packetEstimate', cardIds, activityIds],
    queryFn: ({ signal }) => estimatePacket(runtime, { cardIds, activityIds, signal }),
    gcTime: 0,
  });
  const exportJob = useJob(
    async (_, options) =>
      shareSingleFile(runtime, await exportPacket(runtime, { ...options, cardIds, activityIds })),
    { failureMessage: EXPORT_FAILURE_MESSAGE },
  );
  return { estimateQuery, exportJob };
}

/**
 * Returns the query for the packet at `uri`, a copy in the cache directory. Unmounting releases the
 * archive from memory and deletes the copy.
 */
export function usePacketQuery(uri) {
  const runtime = useRuntime();
  const { fileSystem, backgroundErrors } = runtime;

  useEffect(
    () => () => {
      if (uri.startsWith(fileSystem.cacheDirectory)) {
        fileSystem.deleteEntry(uri).catch(backgroundErrors.emit);
      }
    },
    [uri, fileSystem, backgroundErrors],
  );

  return useQuery({
    queryKey: ['packet', uri],
    queryFn: ({ signal }) => openPacket(runtime, uri, { signal }),
    ...SINGLE_LOAD_OPTIONS,
  });
}

/**
 * Returns a job whose `startJob(itemIds)` imports those items of `packet`, or all by default, and
 * passes the result to `onImported`.
 */
export function usePacketImport(packet, onImported) {
  async function importItems(runtime, options, itemIds) {
    const result = await importPacket(runtime, packet, { ...options, itemIds });
    onImported(result);
    return result;
  }

  return useJob(importItems, {
    failureMessage: IMPORT_FAILURE_MESSAGE,
    describeResult: describeImport,
  });
}

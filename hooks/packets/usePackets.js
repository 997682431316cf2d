import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useRuntime } from '../../contexts/RuntimeContext';
import { CorruptPacketError } from '../../exporters/packet/packetErrors';
import { getLocalDate } from '../../models/captureTime';
import { describeCorruptItems, describeImport } from '../../models/packets/packetNotices';
import { estimatePacket, exportPacket } from '../../services/packets/exportPacket';
import { importPacket } from '../../services/packets/importPacket';
import { writeIncomingThumbnail } from '../../services/packets/incomingThumbnails';
import { openPacket } from '../../services/packets/openPacket';
import { EXPORT_FAILURE_MESSAGE, shareSingleFile } from '../../services/runExportJob';
import { getActivities, listActivityIds } from '../../storage/activities';
import { proposeActivityIds } from '../../storage/packetProposal';
import { tryDeleteEntry } from '../../utils/tryDeleteEntry';
import { usePendingPhotoConversion } from '../photos/usePhotos';
import { SINGLE_LOAD_OPTIONS, useFormQuery } from '../ui/useDataQuery';
import { useJob } from '../ui/useJob';

const IMPORT_FAILURE_MESSAGE = 'The import didn’t finish, and nothing was added. Please try again.';

/**
 * Returns the query for `{ activities, proposedIds }`: all activities, newest first, and the ids of
 * those that are among `activityIds` or belong with the cards `cardIds`.
 */
export function usePacketActivitiesQuery({ cardIds, activityIds }) {
  return useFormQuery(['packetActivities', cardIds, activityIds], async ({ database }) => {
    const storedIds = await listActivityIds(database);
    const relatedIds = await proposeActivityIds(database, cardIds, getLocalDate(new Date()));
    const proposedIds = new Set([...activityIds, ...relatedIds]);
    return {
      activities: await getActivities(database, storedIds),
      proposedIds: storedIds.filter((id) => proposedIds.has(id)),
    };
  });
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
 * Returns the URI of a thumbnail of a packet's optional `photo`, or null until it is written. The file
 * is deleted on unmount. `enqueue` is a serial queue, so an import waits for at most one thumbnail.
 */
export function usePacketThumbnail(photo, enqueue) {
  const runtime = useRuntime();
  const [uri, setUri] = useState(null);

  useEffect(() => {
    if (!photo) {
      return undefined;
    }
    const controller = new AbortController();
    const writeThumbnail = () => writeIncomingThumbnail(runtime, photo, controller.signal);
    // After a failure the row keeps its icon. The import reports a corrupt photo.
    const result = enqueue(() => runtime.enqueuePhotoTask(writeThumbnail)).catch(() => null);
    result.then(setUri);
    return () => {
      controller.abort();
      result.then((writtenUri) => writtenUri && tryDeleteEntry(runtime.fileSystem, writtenUri));
    };
  }, [runtime, photo, enqueue]);

  return uri;
}

/**
 * Returns a job whose `startJob({ itemIds })` imports those items of `packet`, or all by default, and
 * passes the result to `onImported`. After a corrupt photo has stopped it, its `importIntactItems()`
 * repeats that import without the items of such photos; otherwise that is null.
 */
export function usePacketImport(packet, onImported) {
  const [retryRequest, setRetryRequest] = useState(null);

  async function importItems(runtime, options, request) {
    setRetryRequest(null);
    try {
      const result = await importPacket(runtime, packet, { ...options, ...request });
      onImported(result);
      return result;
    } catch (error) {
      if (error instanceof CorruptPacketError) {
        setRetryRequest({ ...request, skipsCorruptItems: true });
      }
      throw error;
    }
  }

  const job = useJob(importItems, { failureMessage: IMPORT_FAILURE_MESSAGE, describeResult });
  return { ...job, importIntactItems: retryRequest && (() => job.startJob(retryRequest)) };
}

function describeResult(result) {
  return result.corruptTitles.length > 0
    ? `${describeImport(result)}. ${describeCorruptItems(result.corruptTitles)}`
    : describeImport(result);
}

import { useCallback } from 'react';
import { estimatePacket, exportPacket } from '../services/exportPacket';
import { useExportJob } from './useExportJob';
import { useUncachedData } from './useUncachedData';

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

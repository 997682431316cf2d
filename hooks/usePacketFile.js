import { useCallback, useEffect } from 'react';
import { useRuntime } from '../contexts/RuntimeContext';
import { openPacket } from '../services/openPacket';
import { useUncachedData } from './useUncachedData';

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

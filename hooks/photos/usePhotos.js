import { useEffect, useSyncExternalStore } from 'react';
import { useRuntime } from '../../contexts/RuntimeContext';
import { getPhotoUri } from '../../models/photos/photo';
import { convertPendingPhotos } from '../../services/photos/convertPendingPhotos';
import { DERIVED_RENDITIONS } from '../../services/photos/photoRenditions';
import { prepareReportPhotos } from '../../services/photos/repairPhotos';
import { logError } from '../../utils/logError';

/** Retries the conversion of pending photos once, when a screen that estimates a packet opens. */
export function usePendingPhotoConversion() {
  const runtime = useRuntime();
  useEffect(() => {
    convertPendingPhotos(runtime);
  }, [runtime]);
}

/** Converts and repairs the photos of `reportId`, when a screen that estimates its export opens. */
export function useReportPhotoPreparation(reportId) {
  const runtime = useRuntime();
  useEffect(() => {
    const controller = new AbortController();
    // The export repeats the call, and shows its failure.
    prepareReportPhotos(runtime, reportId, controller.signal).catch(logError);
    return () => controller.abort();
  }, [runtime, reportId]);
}

/** Returns the URI at which an image view loads `rendition`. It changes when the file is rewritten. */
export function useRenditionUri(photoId, rendition) {
  const { dataChanges, fileSystem, renditionVersions } = useRuntime();
  const version = useSyncExternalStore(dataChanges.addListener, () =>
    DERIVED_RENDITIONS.includes(rendition) ? renditionVersions.get(photoId) : undefined,
  );
  const uri = getPhotoUri(fileSystem, photoId, rendition);
  // expo-image caches by URI, and on Android it ignores the cacheKey of a local file.
  return version ? `${uri}?version=${version}` : uri;
}

/** Returns whether the last attempt to convert `photoId` failed to decode it. */
export function useIsUndecodable(photoId) {
  const { dataChanges, undecodablePhotoIds } = useRuntime();
  return useSyncExternalStore(dataChanges.addListener, () => undecodablePhotoIds.has(photoId));
}

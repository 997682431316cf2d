import { useEffect } from 'react';
import { useRuntime } from '../../contexts/RuntimeContext';
import { convertPendingPhotos } from '../../services/photos/convertPendingPhotos';

/** Retries the conversion of pending photos once, when a screen that estimates an export opens. */
export function usePendingPhotoConversion() {
  const runtime = useRuntime();
  useEffect(() => {
    convertPendingPhotos(runtime);
  }, [runtime]);
}

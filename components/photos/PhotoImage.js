import { Image } from 'expo-image';
import { useRuntime } from '../../contexts/RuntimeContext';
import { useRenditionUri } from '../../hooks/photos/usePhotos';
import { repairPhoto } from '../../services/photos/repairPhotos';
import { logError } from '../../utils/logError';

/**
 * Shows `rendition` of `photo`, or the picked file while the photo is pending. A derived rendition
 * that fails to load is rebuilt. A photo that is not stored, as in a packet, names its file in `uri`.
 */
export function PhotoImage({ photo, rendition = 'thumbnail', ...imageProps }) {
  const runtime = useRuntime();
  const storedUri = useRenditionUri(photo.id, photo.status === 'ready' ? rendition : 'source');
  return (
    <Image
      source={{ uri: photo.uri ?? storedUri }}
      accessibilityLabel={`Photo P${photo.shortId}`}
      // A disk cache would keep copies of deleted photos.
      cachePolicy="memory"
      recyclingKey={photo.id}
      onError={() => repairPhoto(runtime, photo.id).catch(logError)}
      {...imageProps}
    />
  );
}

import { Image } from 'expo-image';
import { useRuntime } from '../../contexts/RuntimeContext';
import { getPhotoUri } from '../../models/photos/photo';

/** Shows `rendition` of `photo`, or the picked file while the photo is pending. */
export function PhotoImage({ photo, rendition = 'thumbnail', ...imageProps }) {
  const { fileSystem } = useRuntime();
  const uri = getPhotoUri(fileSystem, photo.id, photo.status === 'ready' ? rendition : 'source');
  return (
    <Image
      source={{ uri }}
      accessibilityLabel={`Photo P${photo.shortId}`}
      // A disk cache would keep copies of deleted photos.
      cachePolicy="memory"
      recyclingKey={photo.id}
      {...imageProps}
    />
  );
}

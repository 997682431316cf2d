import { getPhotoFileName, PHOTO_DIRECTORY_NAME } from '../../models/backups/backupFiles';
import { getPhotoUri } from '../../models/photos/photo';

/** Returns the zip entry of a photo. `file` is the `{ uri, byteCount }` of its full rendition. */
export function buildPhotoEntry(photoId, file) {
  return { name: `${PHOTO_DIRECTORY_NAME}/${getPhotoFileName(photoId)}`, ...file };
}

/** Returns the zip entry of the stored `photo`, or null if it has no full rendition. */
export function findPhotoEntry(fileSystem, photo) {
  const uri = getPhotoUri(fileSystem, photo.id, 'full');
  const byteCount = photo.status === 'ready' && fileSystem.getFileSize(uri);
  return byteCount ? buildPhotoEntry(photo.id, { uri, byteCount }) : null;
}

import { getPhotoDirectoryUri, getPhotoUri } from '../../models/photos/photo';
import { insertPhoto } from '../../storage/photos';
import { buildPhoto } from './builders';

/** Stores `sourceBytes` as a picked photo that awaits conversion. `overrides` names its owner. */
export async function storePendingPhoto({ database, fileSystem }, overrides, sourceBytes) {
  const photo = buildPhoto({ status: 'pending', width: null, height: null, ...overrides });
  await fileSystem.createDirectory(getPhotoDirectoryUri(fileSystem, photo.id));
  await fileSystem.writeBytes(getPhotoUri(fileSystem, photo.id, 'source'), sourceBytes);
  await insertPhoto(database, photo);
}

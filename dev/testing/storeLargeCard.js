import fs from 'node:fs';
import { fileURLToPath } from 'node:url';
import { getPhotoUri } from '../../models/photos/photo';
import { buildPhotos, DEVICE_LOCATION } from './builders';
import { storeCard } from './storeEntities';

const PHOTO_BYTE_COUNT = 5_000_000;

/** Stores a card with GPS and `byteCount` bytes of photos: JPEGs padded with zeros to 5 MB each. */
export async function storeLargeCard(runtime, byteCount) {
  const photos = buildPhotos(byteCount / PHOTO_BYTE_COUNT);
  const card = await storeCard(runtime, { ...DEVICE_LOCATION, photos });
  for (const photo of photos) {
    const uri = getPhotoUri(runtime.fileSystem, photo.id, 'full');
    fs.truncateSync(fileURLToPath(uri), PHOTO_BYTE_COUNT);
  }
  return card;
}

import { v4 as createUuid } from 'uuid';
import { readPhotoBytes } from '../../exporters/packet/openPacketArchive';
import { buildOverlay } from '../../models/photos/markup';
import { RENDITIONS } from '../../models/photos/photo';
import { throwIfAborted } from '../../utils/throwIfAborted';
import { tryDeleteEntry } from '../../utils/tryDeleteEntry';
import { getIncomingDirectoryUri } from './incomingFiles';

/** Writes a thumbnail of `photo`, a photo of an open packet, into the cache, and returns its URI. */
export async function writeIncomingThumbnail({ fileSystem, imageProcessor }, photo, signal) {
  throwIfAborted(signal);
  const directoryUri = getIncomingDirectoryUri(fileSystem);
  const sourceUri = `${directoryUri}${createUuid()}.jpg`;
  const outputUri = `${directoryUri}${createUuid()}.jpg`;
  const overlay = photo.markup.length > 0 ? buildOverlay(photo) : null;
  const bytes = await readPhotoBytes(photo, signal);
  try {
    await fileSystem.createDirectory(directoryUri);
    await fileSystem.writeBytes(sourceUri, bytes);
    await imageProcessor.writeJpeg({ sourceUri, outputUri, overlay, ...RENDITIONS.thumbnail });
    return outputUri;
  } finally {
    await tryDeleteEntry(fileSystem, sourceUri);
  }
}

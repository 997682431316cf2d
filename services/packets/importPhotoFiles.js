import { readPhotoBytes } from '../../exporters/packet/openPacketArchive';
import { CorruptPacketError, describePhoto } from '../../exporters/packet/packetErrors';
import { getPhotoDirectoryUri, getPhotoUri } from '../../models/photos/photo';
import { writeDerivedRenditions } from '../photos/photoRenditions';

/** Verifies a packet's `photo`, writes its three renditions, and returns its `{ width, height }`. */
export async function importPhotoFiles(runtime, photo, signal) {
  const { fileSystem } = runtime;
  const bytes = await readPhotoBytes(photo, signal);

  // No row has this id, so an existing directory is an orphan of an interrupted operation.
  await fileSystem.deleteEntry(getPhotoDirectoryUri(fileSystem, photo.id));
  await fileSystem.createDirectory(getPhotoDirectoryUri(fileSystem, photo.id));
  await fileSystem.writeBytes(getPhotoUri(fileSystem, photo.id, 'full'), bytes);
  try {
    return correctSize(photo, await writeDerivedRenditions(runtime, photo));
  } catch (error) {
    throw error.name === 'ImageDecodeError'
      ? new CorruptPacketError(`${describePhoto(photo)} is corrupted`, error)
      : error;
  }
}

/**
 * Returns the declared size, unless it has another aspect ratio than the decoded photo. Reports lay
 * a photo out by its stored size, and would distort it.
 */
function correctSize({ width, height }, decodedSize) {
  const scale = Math.max(width, height) / Math.max(decodedSize.width, decodedSize.height);
  const isWithinOnePixel =
    Math.abs(width / scale - decodedSize.width) <= 1 &&
    Math.abs(height / scale - decodedSize.height) <= 1;
  const scaleEdge = (edgePx) => Math.max(1, Math.round(edgePx * scale));
  return isWithinOnePixel
    ? { width, height }
    : { width: scaleEdge(decodedSize.width), height: scaleEdge(decodedSize.height) };
}

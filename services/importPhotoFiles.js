import { createDamageError } from '../exporters/packet/openPacketArchive';
import { getPhotoDirectoryUri, getPhotoUri, RENDITIONS } from '../models/photo';

/** Writes the three renditions of a packet's `photo`, and returns its `{ width, height }`. */
export async function importPhotoFiles({ fileSystem, imageProcessor }, photo) {
  const getUri = (rendition) => getPhotoUri(fileSystem, photo.id, rendition);
  const writeRendition = (sourceRendition, rendition) =>
    imageProcessor.writeJpeg({
      sourceUri: getUri(sourceRendition),
      outputUri: getUri(rendition),
      ...RENDITIONS[rendition],
    });

  // No row has this id, so an existing directory is an orphan of an interrupted operation.
  await fileSystem.deleteEntry(getPhotoDirectoryUri(fileSystem, photo.id));
  await fileSystem.createDirectory(getPhotoDirectoryUri(fileSystem, photo.id));
  await fileSystem.writeBytes(getUri('full'), await photo.entry.readBytes());
  try {
    const reportSize = await writeRendition('full', 'report');
    await writeRendition('report', 'thumbnail');
    return correctSize(photo, reportSize);
  } catch (error) {
    throw error.name === 'ImageDecodeError'
      ? createDamageError(`the photo at ${photo.fieldPath} is corrupted`, error)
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

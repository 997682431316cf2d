// `full` is a photo's only original. `report` and `thumbnail` are derived from it and the markup.
import { buildOverlay } from '../../models/photos/markup';
import { getMaxEdgePx, getPhotoUri, RENDITIONS } from '../../models/photos/photo';
import { runWithSpaceCheck } from '../../utils/diskSpace';
import { tryDeleteEntry } from '../../utils/tryDeleteEntry';

export const DERIVED_RENDITIONS = ['report', 'thumbnail'];

// An upper estimate for the three renditions of one photo.
const RENDITIONS_BYTE_COUNT = 8_000_000;

/** Writes every rendition of a pending `photo`, or none. Returns the `{ width, height }` of `full`. */
export async function writeRenditions(runtime, photo) {
  const { fileSystem } = runtime;
  await deleteRenditions(fileSystem, photo.id, Object.keys(RENDITIONS));
  try {
    return await runWithSpaceCheck(fileSystem, RENDITIONS_BYTE_COUNT, async () => {
      const request = buildRequest(fileSystem, photo.id, 'source', 'full');
      const size = await writeLegibleJpeg(runtime, request);
      await writeDerivedRenditions(runtime, { ...photo, ...size });
      return size;
    });
  } catch (error) {
    for (const rendition of Object.keys(RENDITIONS)) {
      await tryDeleteEntry(fileSystem, getPhotoUri(fileSystem, photo.id, rendition));
    }
    throw error;
  }
}

/**
 * Replaces the derived renditions of `photo`, which has `id`, `width`, `height` and `markup`, and needs
 * no row. Returns the `{ width, height }` of `report`.
 */
export async function writeDerivedRenditions(runtime, photo) {
  const { fileSystem, imageProcessor, renditionVersions } = runtime;
  await deleteRenditions(fileSystem, photo.id, DERIVED_RENDITIONS);
  const reportSize = await writeLegibleJpeg(runtime, {
    ...buildRequest(fileSystem, photo.id, 'full', 'report'),
    overlay: photo.markup.length > 0 ? buildOverlay(photo) : null,
  });
  await imageProcessor.writeJpeg(buildRequest(fileSystem, photo.id, 'report', 'thumbnail'));
  renditionVersions.set(photo.id, (renditionVersions.get(photo.id) ?? 0) + 1);
  return reportSize;
}

function buildRequest(fileSystem, photoId, sourceRendition, rendition) {
  return {
    sourceUri: getPhotoUri(fileSystem, photoId, sourceRendition),
    outputUri: getPhotoUri(fileSystem, photoId, rendition),
    ...RENDITIONS[rendition],
  };
}

/** The proportions are known only after decoding, so an image longer than 2:1 is written twice. */
async function writeLegibleJpeg({ fileSystem, imageProcessor }, request) {
  const size = await imageProcessor.writeJpeg(request);
  const isUnscaled = Math.max(size.width, size.height) < request.maxEdgePx;
  const maxEdgePx = getMaxEdgePx(size, request.maxEdgePx);
  if (isUnscaled || maxEdgePx === request.maxEdgePx) {
    return size;
  }
  await fileSystem.deleteEntry(request.outputUri);
  return imageProcessor.writeJpeg({ ...request, maxEdgePx });
}

async function deleteRenditions(fileSystem, photoId, renditions) {
  for (const rendition of renditions) {
    await fileSystem.deleteEntry(getPhotoUri(fileSystem, photoId, rendition));
  }
}

import { listDocumentPhotos } from '../../exporters/buildReportDocument';
import { getMaxEdgePx, RENDITIONS } from '../../models/photos/photo';
import { throwIfAborted } from '../../utils/throwIfAborted';
import { UserError } from '../../utils/UserError';

const SMALL_RENDITION = { maxEdgePx: 800, quality: 0.6 };

// The size of a Small photo over that of its `report` rendition, per pixel, for phone photos.
const QUALITY_SIZE_RATIO = 0.95;

/** Returns `document` with each `report` byteCount replaced by an estimate for the Small size. */
export function estimateSmallPhotos(document) {
  return replaceReportFiles(document, (photo) => {
    const { width, height, files } = photo;
    const reportEdgePx = Math.min(
      getMaxEdgePx(photo, RENDITIONS.report.maxEdgePx),
      Math.max(width, height),
    );
    const scale = Math.min(1, getMaxEdgePx(photo, SMALL_RENDITION.maxEdgePx) / reportEdgePx);
    return { ...files.report, byteCount: files.report.byteCount * scale ** 2 * QUALITY_SIZE_RATIO };
  });
}

/** Writes Small photos to `outputDirectory`, and returns `document` with them as `report` files. */
export async function writeSmallPhotos(runtime, { document, outputDirectory, onProgress, signal }) {
  const photos = listDocumentPhotos(document).filter((photo) => photo.files);
  const filesByPhotoId = new Map();
  await runtime.fileSystem.createDirectory(outputDirectory);
  for (const photo of photos) {
    throwIfAborted(signal);
    filesByPhotoId.set(photo.id, await writeSmallPhoto(runtime, photo, outputDirectory));
    onProgress(filesByPhotoId.size / photos.length);
  }
  return replaceReportFiles(document, (photo) => filesByPhotoId.get(photo.id));
}

async function writeSmallPhoto({ fileSystem, imageProcessor }, photo, outputDirectory) {
  const outputUri = `${outputDirectory}${photo.id}.jpg`;
  try {
    await imageProcessor.writeJpeg({
      sourceUri: photo.files.report.uri,
      outputUri,
      maxEdgePx: getMaxEdgePx(photo, SMALL_RENDITION.maxEdgePx),
      quality: SMALL_RENDITION.quality,
    });
  } catch (error) {
    if (error.name === 'ImageDecodeError') {
      const message = `Photo ${photo.reference} could not be made smaller. Try again, or choose Standard.`;
      throw new UserError(message, { cause: error });
    }
    throw error;
  }
  return { uri: outputUri, byteCount: fileSystem.getFileSize(outputUri) };
}

function replaceReportFiles(document, getReportFile) {
  const replaceFile = (photo) =>
    photo.files ? { ...photo, files: { ...photo.files, report: getReportFile(photo) } } : photo;
  const items = document.items.map((item) => ({ ...item, photos: item.photos.map(replaceFile) }));
  return { ...document, items };
}

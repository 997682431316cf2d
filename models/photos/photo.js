import { UserError } from '../../utils/UserError';

export const MAX_PHOTO_COUNT = 12;
export const MAX_CAPTION_LENGTH = 200;
export const MAX_SHAPE_COUNT = 50;

/** JPEG renditions of every photo, largest first. */
export const RENDITIONS = {
  // Android rounds its sample size down to a power of two: at 4096 px it would decode a 50 MP photo whole.
  full: { maxEdgePx: 4000, quality: 0.85 },
  report: { maxEdgePx: 1280, quality: 0.7 },
  thumbnail: { maxEdgePx: 400, quality: 0.7 },
};

const MAX_JPEG_EDGE_PX = 65_500;

/**
 * Returns the limit for the long edge of an image of the given proportions. It is `maxEdgePx` up to
 * 2:1. A longer image gets the pixel count of a 4:3 photo at `maxEdgePx`, so that it stays legible.
 */
export function getMaxEdgePx({ width, height }, maxEdgePx) {
  const longEdgePx = Math.max(width, height);
  // The added pixel allows for a size that was rounded when the image was scaled.
  const aspectRatio = longEdgePx / (Math.min(width, height) + 1);
  if (aspectRatio <= 2) {
    return maxEdgePx;
  }
  return Math.min(MAX_JPEG_EDGE_PX, Math.floor(maxEdgePx * Math.sqrt((3 / 4) * aspectRatio)));
}

/** Returns `photoEdits`, which maps a photo id to its new `caption` or `markup`, with `changes` added. */
export function addPhotoEdit(photoEdits, photoId, changes) {
  return { ...photoEdits, [photoId]: { ...photoEdits[photoId], ...changes } };
}

/** Returns `photos` as edited. With `isMarkupEdited`, a photo's thumbnail may show earlier markup. */
export function applyPhotoEdits(photos, photoEdits) {
  return photos.map((photo) => {
    const edit = photoEdits[photo.id];
    return edit ? { ...photo, ...edit, isMarkupEdited: 'markup' in edit } : photo;
  });
}

/** Throws a UserError if `photoCount` exceeds the limit of one card or event. */
export function assertPhotoCount(photoCount) {
  if (photoCount > MAX_PHOTO_COUNT) {
    throw new UserError(`Maximum ${MAX_PHOTO_COUNT} photos`);
  }
}

// URIs are derived on each use and never stored, because iOS moves the document directory on update.

export function getPhotoRootUri(fileSystem) {
  return `${fileSystem.documentDirectory}photos/`;
}

export function getPhotoDirectoryUri(fileSystem, photoId) {
  return `${getPhotoRootUri(fileSystem)}${photoId}/`;
}

/** `rendition` is a key of RENDITIONS, or 'source' for the picked file of a pending photo. */
export function getPhotoUri(fileSystem, photoId, rendition) {
  return `${getPhotoDirectoryUri(fileSystem, photoId)}${rendition}.jpg`;
}

/** Returns the URI of the only original of `photo`, which is the picked file until it is converted. */
export function getOriginalUri(fileSystem, { id, status }) {
  return getPhotoUri(fileSystem, id, status === 'ready' ? 'full' : 'source');
}

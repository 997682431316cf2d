import { UserError } from '../../utils/UserError';

export const MAX_PHOTO_COUNT = 12;
export const MAX_CAPTION_LENGTH = 200;
export const MAX_SHAPE_COUNT = 50;

/** JPEG renditions of every photo, largest first. */
export const RENDITIONS = {
  full: { maxEdgePx: 4096, quality: 0.85 },
  report: { maxEdgePx: 1280, quality: 0.7 },
  thumbnail: { maxEdgePx: 400, quality: 0.7 },
};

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

export function createImageDecodeError(sourceUri, cause) {
  const error = new Error(`Cannot decode the image: sourceUri=${sourceUri}`, { cause });
  error.name = 'ImageDecodeError';
  return error;
}

/** The rejection of `imageProcessor.writeJpeg` for a source that it cannot decode. */
export class ImageDecodeError extends Error {
  name = 'ImageDecodeError';

  constructor(sourceUri, cause) {
    super(`Cannot decode the image: sourceUri=${sourceUri}`, { cause });
  }
}

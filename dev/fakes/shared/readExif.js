import exifr from 'exifr';

const TAG_NAMES = [
  'DateTimeOriginal',
  'OffsetTimeOriginal',
  'GPSLatitude',
  'GPSLatitudeRef',
  'GPSLongitude',
  'GPSLongitudeRef',
];

/**
 * Returns the EXIF tags of the image `bytes` as the iOS picker does: flat, with dates as written and
 * coordinates in unsigned degrees. Returns null for a file that has none.
 */
export async function readExif(bytes) {
  // exifr rejects a file that is not an image.
  const tags = await exifr.parse(bytes, { pick: TAG_NAMES, reviveValues: false }).catch(() => null);
  if (!tags) {
    return null;
  }
  const names = TAG_NAMES.filter((name) => name in tags);
  return Object.fromEntries(
    names.map((name) => [
      name,
      Array.isArray(tags[name]) ? getDecimalDegrees(tags[name]) : tags[name],
    ]),
  );
}

function getDecimalDegrees([degrees, minutes, seconds]) {
  return degrees + minutes / 60 + seconds / 3600;
}

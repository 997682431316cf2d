/** A SQL expression over `photos`. A subquery returns one column, so it packs the row as JSON. */
export const THUMBNAIL_PHOTOS_JSON = `json_array(
  json_object('id', photos.id, 'shortId', photos.shortId, 'status', photos.status)
)`;

/** Returns a copy of `row` whose `thumbnailPhotos`, that JSON or null, is an array. */
export function decodeThumbnailPhotos(row) {
  return { ...row, thumbnailPhotos: JSON.parse(row.thumbnailPhotos ?? '[]') };
}

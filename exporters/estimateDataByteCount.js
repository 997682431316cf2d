import { getUtf8ByteCount } from '../utils/getUtf8ByteCount';
import { sumBy } from '../utils/sumBy';

/**
 * Estimates the size of a JSON, KMZ or GIS export of the document items `items` without rendering it.
 * A record is a card, an activity or an event. The format writes each text `textCopyCount` times, and
 * the files of each photo's `renditions`.
 */
export function estimateDataByteCount(items, sizes) {
  const { perFile, perRecord, perPhoto, textCopyCount, renditions } = sizes;
  const records = items.flatMap((item) => [item, ...(item.events ?? [])]);
  const photos = items.flatMap((item) => item.photos);
  const texts = [...records.map(({ text }) => text), ...photos.map(({ caption }) => caption)];
  const imageByteCount = sumBy(photos, ({ files }) =>
    sumBy(renditions, (rendition) => files?.[rendition].byteCount ?? 0),
  );
  return (
    perFile +
    perRecord * records.length +
    perPhoto * photos.length +
    textCopyCount * getUtf8ByteCount(texts.join('')) +
    imageByteCount
  );
}

import { listItemPhotos, mapItemPhotos } from '../../models/packetItem';
import { createYielder } from '../../utils/createYielder';
import { getUtf8ByteCount } from '../../utils/getUtf8ByteCount';
import { MAX_VOLUME_BYTE_COUNT, splitIntoVolumes } from '../../utils/splitIntoVolumes';
import { UserError } from '../../utils/UserError';
import { getZipByteCount, getZipEntriesByteCount } from '../../utils/writeZip';
import { findPhotoEntry } from '../json/photoEntries';
import { serializeActivity, serializeCard, serializeData } from '../json/serializeData';
import { MAX_PACKET_BYTE_COUNT, PACKET_JSON_NAME } from './packetFormat';

/**
 * Returns the stored `item` as a packet carries it: each photo has the zip `entry` of its file, and
 * a photo without a file is left out.
 */
export function attachPhotoEntries(fileSystem, item) {
  return mapItemPhotos(item, (photos) =>
    photos
      .map((photo) => ({ ...photo, entry: findPhotoEntry(fileSystem, photo) }))
      .filter((photo) => photo.entry !== null),
  );
}

/** Returns the zip entries of each self-contained volume. `items` have their photo entries. */
export async function buildPacketVolumes(items, { labels, now, signal }) {
  const getPhotoFields = (photo) => ({ file: photo.entry.name });
  const context = { now, labels, includeTimestamps: true, getPhotoFields };
  const emptyByteCount = getZipByteCount(buildVolumeEntries([], context));

  const yieldIfDue = createYielder(signal);
  const measuredItems = [];
  for (const item of items) {
    const byteCount = getItemByteCount(item, context);
    if (emptyByteCount + byteCount > MAX_PACKET_BYTE_COUNT) {
      const name = item.activity ? `“${item.activity.title}”` : 'One card';
      throw new UserError(`${name} has more than 300 MB of photos, too much for a packet.`);
    }
    measuredItems.push({ ...item, byteCount });
    await yieldIfDue();
  }
  return splitIntoVolumes(measuredItems, MAX_VOLUME_BYTE_COUNT - emptyByteCount).map((volume) =>
    buildVolumeEntries(volume, context),
  );
}

function getItemByteCount(item, context) {
  const value = item.card
    ? serializeCard(item.card, context)
    : serializeActivity(item.activity, context);
  return (
    getUtf8ByteCount(`${JSON.stringify(value)},`) + getZipEntriesByteCount(listPhotoEntries(item))
  );
}

function buildVolumeEntries(items, context) {
  const cards = items.flatMap((item) => item.card ?? []);
  const activities = items.flatMap((item) => item.activity ?? []);
  const text = JSON.stringify(serializeData({ cards, activities, reportContents: [] }, context));
  return [{ name: PACKET_JSON_NAME, text }, ...items.flatMap(listPhotoEntries)];
}

function listPhotoEntries(item) {
  return listItemPhotos(item).map((photo) => photo.entry);
}

import { listItemPhotos, mapItemPhotos } from '../../models/item';
import { quoteItemTitle } from '../../models/packets/itemNames';
import { getUtf8ByteCount } from '../../utils/getUtf8ByteCount';
import { mapWithYields } from '../../utils/mapWithYields';
import { MAX_VOLUME_BYTE_COUNT, splitIntoVolumes } from '../../utils/splitIntoVolumes';
import { UserError } from '../../utils/UserError';
import { getZipByteCount, getZipEntriesByteCount } from '../../utils/writeZip';
import { findPhotoEntry } from '../json/photoEntries';
import { serializeActivity, serializeCard, serializeHeader } from '../json/serializeData';
import { MAX_PACKET_BYTE_COUNT, PACKET_JSON_NAME } from './packetFormat';

/** Returns the stored `item` with the zip `entry` of each photo, which is null without a file. */
export function attachPhotoEntries(fileSystem, item) {
  return mapItemPhotos(item, (photos) =>
    photos.map((photo) => ({ ...photo, entry: findPhotoEntry(fileSystem, photo) })),
  );
}

/**
 * Returns the zip entries of each self-contained volume. Each of `items` has its `ancestorHashes`,
 * and an `entry` for each photo.
 */
export async function buildPacketVolumes(items, { labels, now, signal }) {
  const getPhotoFields = (photo) => ({ file: photo.entry.name });
  const context = { exportedAt: now.toISOString(), labels, getPhotoFields };
  const longestPart = { number: items.length, count: items.length };
  const emptyByteCount = getZipByteCount(buildVolumeEntries([], longestPart, context));

  const serializedItems = await mapWithYields(
    items,
    (item) => serializeItem(item, context),
    signal,
  );
  const oversizedItem = serializedItems.find(
    (item) => emptyByteCount + item.byteCount > MAX_PACKET_BYTE_COUNT,
  );
  if (oversizedItem) {
    const title = quoteItemTitle(oversizedItem);
    throw new UserError(`${title} has more than 300 MB of photos, too much for a packet.`);
  }
  const volumes = splitIntoVolumes(serializedItems, MAX_VOLUME_BYTE_COUNT - emptyByteCount);
  return mapWithYields(
    volumes,
    (volume, index) =>
      buildVolumeEntries(volume, { number: index + 1, count: volumes.length }, context),
    signal,
  );
}

/** Returns the serialized `card` or `activity`, its `photoEntries`, and their total `byteCount`. */
function serializeItem(item, context) {
  const { ancestorHashes } = item;
  const card = item.card && { ...serializeCard(item.card, context), ancestorHashes };
  const activity = item.activity && {
    ...serializeActivity(item.activity, context),
    ancestorHashes,
  };
  const photoEntries = listItemPhotos(item).map((photo) => photo.entry);
  const jsonByteCount = getUtf8ByteCount(`${JSON.stringify(card ?? activity)},`);
  const byteCount = jsonByteCount + getZipEntriesByteCount(photoEntries);
  return { card, activity, photoEntries, byteCount };
}

function buildVolumeEntries(serializedItems, part, context) {
  const text = JSON.stringify({
    ...serializeHeader(context),
    part,
    cards: serializedItems.flatMap((item) => item.card ?? []),
    activities: serializedItems.flatMap((item) => item.activity ?? []),
    reports: [],
  });
  const photoEntries = serializedItems.flatMap((item) => item.photoEntries);
  return [{ name: PACKET_JSON_NAME, text }, ...photoEntries];
}

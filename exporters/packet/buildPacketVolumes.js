import { listItemPhotos, mapItemPhotos } from '../../models/item';
import { getUtf8ByteCount } from '../../utils/getUtf8ByteCount';
import { mapWithYields } from '../../utils/mapWithYields';
import { MAX_VOLUME_BYTE_COUNT, splitIntoVolumes } from '../../utils/splitIntoVolumes';
import { UserError } from '../../utils/UserError';
import { getZipByteCount, getZipEntriesByteCount } from '../../utils/writeZip';
import { findPhotoEntry } from '../json/photoEntries';
import { serializeActivity, serializeCard, serializeHeader } from '../json/serializeData';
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
  const context = { exportedAt: now.toISOString(), labels, getPhotoFields };
  const emptyByteCount = getZipByteCount(buildVolumeEntries([], context));

  const serializedItems = await mapWithYields(
    items,
    (item) => serializeItem(item, context),
    signal,
  );
  const oversizedItem = serializedItems.find(
    (item) => emptyByteCount + item.byteCount > MAX_PACKET_BYTE_COUNT,
  );
  if (oversizedItem) {
    const name = oversizedItem.activity ? `“${oversizedItem.activity.title}”` : 'One card';
    throw new UserError(`${name} has more than 300 MB of photos, too much for a packet.`);
  }
  const volumes = splitIntoVolumes(serializedItems, MAX_VOLUME_BYTE_COUNT - emptyByteCount);
  return mapWithYields(volumes, (volume) => buildVolumeEntries(volume, context), signal);
}

/** Returns the serialized `card` or `activity`, its `photoEntries`, and their total `byteCount`. */
function serializeItem(item, context) {
  const card = item.card && serializeCard(item.card, context);
  const activity = item.activity && serializeActivity(item.activity, context);
  const photoEntries = listItemPhotos(item).map((photo) => photo.entry);
  const jsonByteCount = getUtf8ByteCount(`${JSON.stringify(card ?? activity)},`);
  const byteCount = jsonByteCount + getZipEntriesByteCount(photoEntries);
  return { card, activity, photoEntries, byteCount };
}

function buildVolumeEntries(serializedItems, context) {
  const text = JSON.stringify({
    ...serializeHeader(context),
    cards: serializedItems.flatMap((item) => item.card ?? []),
    activities: serializedItems.flatMap((item) => item.activity ?? []),
    reports: [],
  });
  const photoEntries = serializedItems.flatMap((item) => item.photoEntries);
  return [{ name: PACKET_JSON_NAME, text }, ...photoEntries];
}

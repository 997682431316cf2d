/* global require */
import { createActivityItem, createCardItem, listItemPhotos } from '../../models/item';
import { mapWithYields } from '../../utils/mapWithYields';
import { sumBy } from '../../utils/sumBy';
import { deserializeActivity, deserializeCard } from '../json/deserializeData';
import { openPacketArchive, readPacketJsonBytes } from './openPacketArchive';
import { assertPacketSize, CorruptPacketError, describePhoto } from './packetErrors';

/**
 * Returns `{ exportedAt, part, items }` of the packet file `bytes`, or throws a UserError. Cards come
 * first. Each item has its `ancestorHashes`, and each photo its zip `entry`, whose content is
 * verified later, by readPhotoBytes.
 */
export async function readPacket(bytes, signal) {
  // The inline require keeps zod and its schemas out of the app's launch.
  const { parsePacketJson } = require('../../models/packets/parsePacketJson');

  const archive = await openPacketArchive(bytes, signal);
  const data = await parsePacketJson(await readPacketJsonBytes(archive, signal), signal);
  const cards = await mapWithYields(
    data.cards,
    (card, index) => readCard(archive, card, `cards[${index}]`),
    signal,
  );
  const activities = await mapWithYields(
    data.activities,
    (activity, index) => readActivity(archive, activity, `activities[${index}]`),
    signal,
  );
  const items = [...cards, ...activities];
  // Several photos can name the same file, and each gets its own copy.
  assertPacketSize(sumBy(items.flatMap(listItemPhotos), (photo) => photo.entry.byteCount));
  return { exportedAt: data.exportedAt, part: data.part, items };
}

function readCard(archive, { ancestorHashes, ...json }, fieldPath) {
  const card = deserializeCard(json, (photos) =>
    readPhotos(archive, photos, { card: json }, fieldPath),
  );
  return { ...createCardItem(card), ancestorHashes };
}

function readActivity(archive, { ancestorHashes, ...json }, fieldPath) {
  const activity = deserializeActivity(json, (photos, eventIndex) =>
    readPhotos(archive, photos, { activity: json }, `${fieldPath}.events[${eventIndex}]`),
  );
  return { ...createActivityItem(activity), ancestorHashes };
}

/** `owner` and `fieldPath` identify a photo in an error message. */
function readPhotos(archive, photos, owner, parentPath) {
  return photos.map((json, index) => {
    const fieldPath = `${parentPath}.photos[${index}].file`;
    const photo = { ...json, entry: archive.get(json.file), owner, fieldPath };
    if (!photo.entry) {
      throw new CorruptPacketError(`${describePhoto(photo)} is missing`);
    }
    return photo;
  });
}

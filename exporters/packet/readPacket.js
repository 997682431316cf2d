/* global require */
import { createActivityItem, createCardItem, listItemPhotos } from '../../models/item';
import { NO_LOCATION } from '../../models/location/location';
import { quoteItemTitle } from '../../models/packets/packetNotices';
import { mapWithYields } from '../../utils/mapWithYields';
import { sumBy } from '../../utils/sumBy';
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
  return { exportedAt: data.exportedAt, part: data.part ?? null, items };
}

function readCard(archive, { group, subgroup, ancestorHashes = [], ...card }, fieldPath) {
  const { lat, lon, gpsSource } = card;
  const item = createCardItem({
    ...card,
    // Only a device fix has an accuracy and an altitude.
    ...(gpsSource !== 'device' && { ...NO_LOCATION, lat, lon, gpsSource }),
    groupName: group,
    subgroupName: subgroup,
    nextShortId: getNextShortId(card, card.photos),
    photos: readPhotos(archive, card.photos, fieldPath, quoteItemTitle({ card })),
  });
  return { ...item, ancestorHashes };
}

function readActivity(archive, { group, subgroup, ancestorHashes = [], ...activity }, fieldPath) {
  const itemTitle = quoteItemTitle({ activity });
  const events = activity.events.map((event, index) => ({
    ...event,
    photos: readPhotos(archive, event.photos, `${fieldPath}.events[${index}]`, itemTitle),
  }));
  const photos = events.flatMap((event) => event.photos);
  const nextShortId = getNextShortId(activity, photos);
  const groupNames = { groupName: group, subgroupName: subgroup };
  const item = createActivityItem({ ...activity, ...groupNames, nextShortId, events });
  return { ...item, ancestorHashes };
}

// A declared value that is too low would give the next photo a number that is in use.
function getNextShortId({ nextShortId }, photos) {
  return photos.reduce((result, photo) => Math.max(result, photo.shortId + 1), nextShortId);
}

function readPhotos(archive, photos, ownerPath, itemTitle) {
  return photos.map((photo, index) => {
    const fieldPath = `${ownerPath}.photos[${index}].file`;
    const packetPhoto = { ...photo, entry: archive.get(photo.file), fieldPath, itemTitle };
    if (!packetPhoto.entry) {
      throw new CorruptPacketError(`${describePhoto(packetPhoto)} is missing`);
    }
    return packetPhoto;
  });
}

// Reverses serializeData.js for validated JSON. `mapPhotos(photos, eventIndex)` returns the photos of
// a card, or of the event with that index.
import { NO_LOCATION } from '../../models/location/location';

export function deserializeCard({ group, subgroup, ...card }, mapPhotos) {
  const { lat, lon, gpsSource } = card;
  return {
    ...card,
    // Only a device fix has an accuracy and an altitude.
    ...(gpsSource !== 'device' && { ...NO_LOCATION, lat, lon, gpsSource }),
    groupName: group,
    subgroupName: subgroup,
    nextShortId: getNextShortId(card, card.photos),
    photos: mapPhotos(card.photos),
  };
}

export function deserializeActivity({ group, subgroup, ...activity }, mapPhotos) {
  const photos = activity.events.flatMap((event) => event.photos);
  return {
    ...activity,
    groupName: group,
    subgroupName: subgroup,
    nextShortId: getNextShortId(activity, photos),
    events: activity.events.map((event, index) => ({
      ...event,
      photos: mapPhotos(event.photos, index),
    })),
  };
}

// A declared value that is too low would give the next photo a number that is in use.
function getNextShortId({ nextShortId }, photos) {
  return photos.reduce((result, photo) => Math.max(result, photo.shortId + 1), nextShortId);
}

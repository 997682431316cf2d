import { createCaptureTime, getUtcOffsetMinutes } from '../captureTime';
import { createDeviceLocation, NO_LOCATION } from '../location/location';
import { getEntryTime } from './card';

// A photo's origin is the time and position at which it was taken.

const MAX_PHOTO_LEAD_MS = 10 * 60_000;

/** Returns whether `photo` was taken over 10 min before `card`, a card or a draft. */
export function isEarlierPhoto(card, photo) {
  return Date.parse(card.createdAt) - Date.parse(photo.takenAt) > MAX_PHOTO_LEAD_MS;
}

/** Returns the fields that give `card` the origin of `photo`. */
export function getPhotoOriginFields(card, { takenAt, utcOffsetMinutes, lat, lon }) {
  return {
    createdAt: takenAt,
    utcOffsetMinutes: utcOffsetMinutes ?? getUtcOffsetMinutes(new Date(takenAt)),
    enteredAt: getEntryTime(card),
    ...(lat === null ? NO_LOCATION : createDeviceLocation({ lat, lon })),
  };
}

/** Returns the changes that take the origin of `removedPhoto` back from `draft`, if it has that. */
export function getOriginRemovalFields(draft, removedPhoto) {
  if (draft.enteredAt === null || draft.createdAt !== removedPhoto.takenAt) {
    return {};
  }
  const hasPhotoPosition = draft.lat === removedPhoto.lat && draft.lon === removedPhoto.lon;
  return {
    ...createCaptureTime(new Date(draft.enteredAt)),
    enteredAt: null,
    ...(hasPhotoPosition && { ...NO_LOCATION, isLocationEdited: true }),
  };
}

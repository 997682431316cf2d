import { formatCount } from '../../utils/formatCount';
import { sanitizeText } from '../../utils/sanitizeText';
import { UserError } from '../../utils/UserError';
import { createCaptureTime } from '../captureTime';
import { NO_LOCATION } from '../location/location';

export const MAX_TEXT_LENGTH = 50_000;

const MAX_RECENT_AGE_MS = 2 * 60 * 60_000;

/** Returns the message for a card text or event note that is too long, otherwise null. */
export function getTextLengthError(text) {
  const excessLength = text.length - MAX_TEXT_LENGTH;
  return excessLength > 0
    ? `Maximum ${formatCount(MAX_TEXT_LENGTH, 'character')}. Remove ${formatCount(excessLength, 'character')}.`
    : null;
}

export function hasCardContent({ text, photos }) {
  return photos.length > 0 || sanitizeText(text).trim() !== '';
}

/** Throws a UserError if a card with this `text` and these `photos` cannot be saved. */
export function assertCardContent({ text, photos }) {
  if (!hasCardContent({ text, photos })) {
    throw new UserError('Add some text or a photo first');
  }
  const lengthError = getTextLengthError(text);
  if (lengthError) {
    throw new UserError(lengthError);
  }
}

/** Returns the first line of the card's text, or "Photos only" if it has no text. */
export function getCardTitle({ text }) {
  return text.match(/\S.*/)?.[0].trim() ?? 'Photos only';
}

/** Returns when a card or draft was made. Its `createdAt` is earlier if it came from an old photo. */
export function getEntryTime({ enteredAt, createdAt }) {
  return enteredAt ?? createdAt;
}

/** Returns whether a card or draft was made under 2 h before `now`. */
export function isRecentlyEntered(card, now) {
  return now.getTime() - Date.parse(getEntryTime(card)) < MAX_RECENT_AGE_MS;
}

/** Returns an empty card with the id `id`, which the device `deviceId` makes at `date`. */
export function createEmptyCard(id, deviceId, date) {
  return {
    id,
    text: '',
    tags: [],
    photos: [],
    nextShortId: 1,
    groupId: null,
    subgroupId: null,
    ...NO_LOCATION,
    ...createCaptureTime(date),
    enteredAt: null,
    updatedAt: date.toISOString(),
    deviceId,
    originDeviceId: deviceId,
  };
}

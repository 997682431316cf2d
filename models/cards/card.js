import { formatCount } from '../../utils/formatCount';
import { sanitizeText } from '../../utils/sanitizeText';
import { UserError } from '../../utils/UserError';

export const MAX_TEXT_LENGTH = 50_000;

/** Returns the message for a card text or event note that is too long, otherwise null. */
export function getTextLengthError(text) {
  const excessLength = text.length - MAX_TEXT_LENGTH;
  return excessLength > 0
    ? `Maximum ${formatCount(MAX_TEXT_LENGTH, 'character')}. Remove ${formatCount(excessLength, 'character')}.`
    : null;
}

/** Throws a UserError if a card with this `text` and these `photos` cannot be saved. */
export function assertCardContent({ text, photos }) {
  if (sanitizeText(text).trim() === '' && photos.length === 0) {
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

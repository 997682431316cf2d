import { getTextLengthError } from '../../models/cards/card';
import { updateEventNote } from '../../storage/activityEvents';
import { classifyWriteError } from '../../utils/diskSpace';
import { UserError } from '../../utils/UserError';

/** Stores `text` as typed as the note of `eventId`. Blank `text` removes the note. */
export async function saveEventNote({ database, fileSystem }, eventId, text) {
  const lengthError = getTextLengthError(text);
  if (lengthError) {
    throw new UserError(lengthError);
  }
  try {
    await updateEventNote(database, eventId, text.trim() === '' ? null : text);
  } catch (error) {
    throw classifyWriteError(fileSystem, error);
  }
}

import { countOverdueCards } from '../../storage/backupState';
import { updateSettings } from '../../storage/settings';

const MIN_CARD_COUNT = 20;
const REMINDER_DELAY_MS = 7 * 24 * 60 * 60_000;

/** Returns the number of cards that have gone a week without a backup, or 0 if no reminder is due. */
export async function getReminderCardCount({ database }) {
  const cutoffAt = new Date(Date.now() - REMINDER_DELAY_MS).toISOString();
  const cardCount = await countOverdueCards(database, cutoffAt);
  return cardCount >= MIN_CARD_COUNT ? cardCount : 0;
}

/** Only cards that change from now on count toward the next reminder. */
export function dismissReminder({ database }) {
  return updateSettings(database, { backupReminderDismissedAt: new Date().toISOString() });
}

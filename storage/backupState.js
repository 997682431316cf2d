// Triggers keep one row in card_changes for each card that no backup holds in its current state.
import { updateSettings } from './settings';

/** Returns `{ backupName, lastBackupAt, changedCardCount }`. The first two can be null. */
export function getBackupState(database) {
  return database.getRow(
    `SELECT backupName, lastBackupAt, (SELECT count(*) FROM card_changes) AS changedCardCount
     FROM settings`,
  );
}

/** Counts the cards that have lacked a backup since `cutoffAt`, except those of a dismissed reminder. */
export async function countOverdueCards(database, cutoffAt) {
  const { cardCount } = await database.getRow(
    `SELECT count(*) AS cardCount FROM card_changes
     WHERE firstChangedAt <= ?
       AND firstChangedAt > (SELECT coalesce(backupReminderDismissedAt, '') FROM settings)`,
    [cutoffAt],
  );
  return cardCount;
}

export function listCardChanges(database) {
  return database.getRows('SELECT cardId, changeCount FROM card_changes');
}

/** Records a backup that holds `cardChanges`. A card that has changed again since keeps its row. */
export async function recordBackup(transaction, lastBackupAt, cardChanges) {
  await transaction.runStatement(
    `DELETE FROM card_changes WHERE (cardId, changeCount) IN (
       SELECT value ->> 'cardId', value ->> 'changeCount' FROM json_each(?)
     )`,
    [cardChanges],
  );
  await updateSettings(transaction, { lastBackupAt, backupReminderDismissedAt: null });
}

export async function deleteCardChanges(database, cardIds) {
  await database.runStatement(
    'DELETE FROM card_changes WHERE cardId IN (SELECT value FROM json_each(?))',
    [cardIds],
  );
}

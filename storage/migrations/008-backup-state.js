export const backupState = `
  ALTER TABLE settings ADD COLUMN backupName TEXT;
  ALTER TABLE settings ADD COLUMN lastBackupAt TEXT;
  ALTER TABLE settings ADD COLUMN backupReminderDismissedAt TEXT;

  -- One row for each card that no backup holds in its current state.
  CREATE TABLE card_changes (
    cardId TEXT PRIMARY KEY NOT NULL REFERENCES cards (id) ON DELETE CASCADE,
    firstChangedAt TEXT NOT NULL,
    changeCount INTEGER NOT NULL DEFAULT 1
  ) WITHOUT ROWID;
  CREATE INDEX card_changes_by_time ON card_changes (firstChangedAt);
  INSERT INTO card_changes (cardId, firstChangedAt)
    SELECT id, coalesce(enteredAt, createdAt) FROM cards;
  CREATE TRIGGER card_inserted AFTER INSERT ON cards BEGIN
    INSERT INTO card_changes (cardId, firstChangedAt)
    VALUES (new.id, coalesce(new.enteredAt, new.createdAt));
  END;
  CREATE TRIGGER card_updated AFTER UPDATE ON cards BEGIN
    INSERT INTO card_changes (cardId, firstChangedAt) VALUES (new.id, new.updatedAt)
    ON CONFLICT (cardId) DO UPDATE SET changeCount = changeCount + 1;
  END;
`;

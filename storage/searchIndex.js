import { foldSearchText } from '../models/searchText';

/**
 * Indexes `text` for the row `ownerId`. `ownerColumn` is 'cardId', 'activityId' or 'eventId'.
 * Deleting the owner removes the entry by cascade.
 */
export async function indexText(database, ownerColumn, ownerId, text) {
  await database.runStatement(
    `INSERT INTO search_documents (${ownerColumn}, foldedText) VALUES (?, ?)
     ON CONFLICT (${ownerColumn}) DO UPDATE SET foldedText = excluded.foldedText`,
    [ownerId, foldSearchText(text)],
  );
}

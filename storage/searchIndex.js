import { foldSearchText } from '../models/searchText';
import { insertRows } from './rows';

const TRIGRAM_LENGTH = 3;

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

/** Like indexText, for `cards` that have no entry yet. */
export function indexNewCards(database, cards) {
  const rows = cards.map((card) => ({ cardId: card.id, foldedText: foldSearchText(card.text) }));
  return insertRows(database, 'search_documents', rows);
}

/**
 * Returns the condition that the indexed text of an owner contains the folded `term`. `ownerIdSql` is
 * the SQL expression for the owner's id.
 */
export function buildTextCondition(ownerColumn, ownerIdSql, term) {
  // The trigram index cannot match a term of fewer code points than a trigram.
  if ([...term].length < TRIGRAM_LENGTH) {
    return {
      sql: `EXISTS (SELECT 1 FROM search_documents
        WHERE ${ownerColumn} = ${ownerIdSql} AND instr(foldedText, ?) > 0)`,
      params: [term],
    };
  }
  // Inside double quotes, FTS5 reads operators and punctuation as text.
  return {
    sql: `${ownerIdSql} IN (SELECT ${ownerColumn} FROM search_documents
      WHERE id IN (SELECT rowid FROM search_index WHERE search_index MATCH ?))`,
    params: [`"${term.replaceAll('"', '""')}"`],
  };
}

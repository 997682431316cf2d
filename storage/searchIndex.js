import { foldSearchText } from '../models/search/searchText';

const TRIGRAM_LENGTH = 3;

/**
 * Indexes each `{ id, text }` of `owners`. `ownerColumn` is 'cardId', 'activityId' or 'eventId'.
 * Deleting the owner removes the entry by cascade.
 */
export async function indexTexts(database, ownerColumn, owners) {
  // Without a WHERE clause, SQLite would parse ON CONFLICT as the start of a join constraint.
  await database.runStatement(
    `INSERT INTO search_documents (${ownerColumn}, foldedText)
     SELECT value ->> 0, value ->> 1 FROM json_each(?) WHERE TRUE
     ON CONFLICT (${ownerColumn}) DO UPDATE SET foldedText = excluded.foldedText`,
    [owners.map(({ id, text }) => [id, foldSearchText(text)])],
  );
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

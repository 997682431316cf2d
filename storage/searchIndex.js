import { foldSearchText } from '../models/search/searchText';

const TRIGRAM_LENGTH = 3;
const DOCUMENTS_WITH_PHOTOS = 'search_documents LEFT JOIN photos ON photos.id = photoId';

/**
 * Indexes each `{ id, text }` of `owners`. `ownerColumn` is 'cardId', 'activityId', 'eventId' or
 * 'photoId'. Deleting the owner removes the entry by cascade.
 */
export async function indexTexts(database, ownerColumn, owners) {
  if (owners.length === 0) {
    return;
  }
  // Without a WHERE clause, SQLite would parse ON CONFLICT as the start of a join constraint.
  await database.runStatement(
    `INSERT INTO search_documents (${ownerColumn}, foldedText)
     SELECT value ->> 0, value ->> 1 FROM json_each(?) WHERE TRUE
     ON CONFLICT (${ownerColumn}) DO UPDATE SET foldedText = excluded.foldedText`,
    [owners.map(({ id, text }) => [id, foldSearchText(text)])],
  );
}

/**
 * Returns the condition that the folded `term` is in the indexed text of an owner, or in a caption of
 * its photos. `ownerIdSql` is the SQL expression for the owner's id.
 */
export function buildTextCondition(ownerColumn, ownerIdSql, term) {
  // An activity has no photos of its own.
  const photoOwnerSql = ownerColumn === 'activityId' ? 'NULL' : `photos.${ownerColumn}`;
  // The trigram index cannot match a term of fewer code points than a trigram.
  if ([...term].length < TRIGRAM_LENGTH) {
    return {
      sql: `EXISTS (SELECT 1 FROM search_documents
          WHERE ${ownerColumn} = ${ownerIdSql} AND instr(foldedText, ?) > 0)
        OR ${ownerIdSql} IN (SELECT ${photoOwnerSql} FROM ${DOCUMENTS_WITH_PHOTOS}
          WHERE photoId IS NOT NULL AND instr(foldedText, ?) > 0)`,
      params: [term, term],
    };
  }
  // Inside double quotes, FTS5 reads operators and punctuation as text.
  return {
    sql: `${ownerIdSql} IN (
      SELECT coalesce(search_documents.${ownerColumn}, ${photoOwnerSql}) FROM ${DOCUMENTS_WITH_PHOTOS}
      WHERE search_documents.id IN (SELECT rowid FROM search_index WHERE search_index MATCH ?))`,
    params: [`"${term.replaceAll('"', '""')}"`],
  };
}

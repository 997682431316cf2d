// A caption has a search document of its own, which is deleted with its photo.
export const captionSearch = `
  ALTER TABLE search_documents ADD COLUMN photoId TEXT REFERENCES photos (id) ON DELETE CASCADE;
  CREATE UNIQUE INDEX search_documents_by_photo ON search_documents (photoId);
`;

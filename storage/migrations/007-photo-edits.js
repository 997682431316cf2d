export const photoEdits = `
  -- photoEdits maps a photo id to its unsaved { caption, markup }.
  ALTER TABLE draft ADD COLUMN photoEdits TEXT NOT NULL DEFAULT '{}';
  -- Set from a change of markup until report.jpg and thumbnail.jpg show it.
  ALTER TABLE photos ADD COLUMN hasOutdatedRenditions INTEGER NOT NULL DEFAULT 0;
  CREATE INDEX photos_with_outdated_renditions ON photos (hasOutdatedRenditions)
    WHERE hasOutdatedRenditions = 1;
`;

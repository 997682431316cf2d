// enteredAt is when a card was made, if its createdAt is that of an earlier photo.
// siteConfirmedAt is the time of the card on which the user last chose or confirmed its site.
function addCaptureColumns(table) {
  return `
    ALTER TABLE ${table} ADD COLUMN isInheritanceExcluded INTEGER NOT NULL DEFAULT 0;
    ALTER TABLE ${table} ADD COLUMN enteredAt TEXT;
    ALTER TABLE ${table} ADD COLUMN siteConfirmedAt TEXT;`;
}

export const captureAndReportFields = `
  ${addCaptureColumns('cards')}
  ${addCaptureColumns('draft')}
  DROP INDEX cards_by_origin;
  CREATE INDEX cards_by_entry_time ON cards (originDeviceId, coalesce(enteredAt, createdAt));
  CREATE INDEX cards_from_earlier_photos ON cards (enteredAt) WHERE enteredAt IS NOT NULL;

  ALTER TABLE cards ADD COLUMN originId TEXT;
  ALTER TABLE activities ADD COLUMN originId TEXT;
  CREATE INDEX cards_by_origin_id ON cards (originId) WHERE originId IS NOT NULL;
  CREATE INDEX activities_by_origin_id ON activities (originId) WHERE originId IS NOT NULL;

  ALTER TABLE photos ADD COLUMN utcOffsetMinutes INTEGER;
  ALTER TABLE photos ADD COLUMN caption TEXT;
  ALTER TABLE photos ADD COLUMN markup TEXT NOT NULL DEFAULT '[]';

  ALTER TABLE reports ADD COLUMN layout TEXT NOT NULL DEFAULT 'detailed';
  ALTER TABLE reports ADD COLUMN jobReference TEXT NOT NULL DEFAULT '';
  ALTER TABLE reports ADD COLUMN includeCardList INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE reports ADD COLUMN includeCoordinates INTEGER NOT NULL DEFAULT 1;

  ALTER TABLE settings ADD COLUMN isOneCardPerPhoto INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE settings ADD COLUMN companyName TEXT NOT NULL DEFAULT '';
  ALTER TABLE settings ADD COLUMN companyDetails TEXT NOT NULL DEFAULT '';
  ALTER TABLE settings ADD COLUMN logoId TEXT;
  ALTER TABLE settings ADD COLUMN logoWidth INTEGER;
  ALTER TABLE settings ADD COLUMN logoHeight INTEGER;
`;

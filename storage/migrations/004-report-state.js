// A proposed title is computed on read. A stored title that equals today's proposal becomes one.
// isPristine marks a report from New report that was neither edited nor exported.
// contentHash is that of the report's items when the summary was saved; null if that is unknown.
export const reportState = `
  ALTER TABLE reports ADD COLUMN isTitleProposed INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE reports ADD COLUMN isPristine INTEGER NOT NULL DEFAULT 0;
  UPDATE reports SET isTitleProposed = title = (
    SELECT iif(count(DISTINCT groups.id) = 1, min(groups.name) || ' field report', 'Field report')
    FROM report_items
    LEFT JOIN cards ON cards.id = report_items.cardId
    LEFT JOIN activities ON activities.id = report_items.activityId
    JOIN groups ON groups.id = coalesce(cards.groupId, activities.groupId)
    WHERE report_items.reportId = reports.id
  );

  ALTER TABLE settings ADD COLUMN defaultLayout TEXT NOT NULL DEFAULT 'compact';

  ALTER TABLE summaries ADD COLUMN contentHash TEXT;
  CREATE TABLE summary_drafts (
    reportId TEXT PRIMARY KEY NOT NULL REFERENCES reports (id) ON DELETE CASCADE,
    text TEXT NOT NULL
  );
`;

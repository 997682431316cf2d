// The styles of PDF and DOCX reports. Each format generates its style sheet from these values.

// The colors are neutral and not the app's own, so that they suit any company's logo.
export const COLORS = {
  text: '1F2328',
  secondary: '59626C',
  accent: '1F4E79',
  rule: 'D0D5DB',
  fill: 'ECEFF2',
};

const HAIRLINE = { widthPt: 0.75, color: COLORS.rule };

function defineStyle(sizePt, lineHeightPt, spaceBeforePt, properties) {
  return { sizePt, lineHeightPt, spaceBeforePt, color: COLORS.text, ...properties };
}

/**
 * Paragraph styles, by Word style ID. They have no space after, because CSS collapses adjacent
 * margins and word processors differ on whether they do. A line height is a multiple of 0.75 pt,
 * because WebKit rounds it down to whole CSS pixels.
 */
export const PARAGRAPH_STYLES = {
  CompanyName: defineStyle(12, 16.5, 0, { isBold: true }),
  CompanyDetails: defineStyle(8.5, 11.25, 0, { color: COLORS.secondary }),
  Title: defineStyle(22, 27, 0, {
    isBold: true,
    rule: { side: 'bottom', widthPt: 1.5, color: COLORS.text, gapPt: 9 },
  }),
  Heading1: defineStyle(15, 18.75, 22, { isBold: true, headingLevel: 1 }),
  Heading2: defineStyle(12, 15, 16, { isBold: true, color: COLORS.accent, headingLevel: 2 }),
  Heading3: defineStyle(10.5, 13.5, 12, {
    isBold: true,
    headingLevel: 3,
    rule: { side: 'top', ...HAIRLINE, gapPt: 6 },
  }),
  BodyText: defineStyle(9.5, 13.5, 5),
  ListBullet: defineStyle(9.5, 13.5, 3, { bulletIndentPt: 14 }),
  Tags: defineStyle(8, 14.25, 4),
  Event: defineStyle(7.5, 13.5, 7, { color: COLORS.secondary }),
  Details: defineStyle(7.5, 10.5, 4, { color: COLORS.secondary }),
  Caption: defineStyle(8.5, 10.5, 3.75),
  PhotoDetails: defineStyle(7.5, 10.5, 1, { color: COLORS.secondary }),
  FieldLabel: defineStyle(8, 12, 0, { color: COLORS.secondary }),
  FieldValue: defineStyle(9.5, 12.75, 0, { isBold: true }),
  TableHeading: defineStyle(8, 12, 0, { isBold: true }),
  TableText: defineStyle(8.5, 12, 0),
  TableNote: defineStyle(8.5, 12, 0, { color: COLORS.secondary }),
  Header: defineStyle(8, 12, 0, { color: COLORS.secondary }),
  Footer: defineStyle(8, 12, 0, { color: COLORS.secondary }),
};

/** Character styles, by Word style ID. */
export const RUN_STYLES = {
  Hyperlink: { color: COLORS.accent },
  PhotoId: { color: COLORS.accent, isBold: true },
  QuotedText: { color: COLORS.secondary },
  EventLabel: { color: COLORS.text, isBold: true, sizePt: 9.5 },
  Tag: { color: COLORS.text, fillColor: COLORS.fill },
};

/** Styles of table rows, by Word style ID. `rule` is drawn below the row. */
export const ROW_STYLES = {
  Letterhead: { paddingTopPt: 0, paddingBottomPt: 24 },
  ReportFields: { paddingTopPt: 8, paddingBottomPt: 0 },
  RuledRows: { paddingTopPt: 2.25, paddingBottomPt: 2.25, rule: { side: 'bottom', ...HAIRLINE } },
  CompactRows: { paddingTopPt: 4.5, paddingBottomPt: 0 },
  PhotoRows: { paddingTopPt: 7.5, paddingBottomPt: 4.5 },
};

/** The default space between the cells of a row. */
export const CELL_GAP_PT = 16;

// The styles of PDF and DOCX reports. Each format generates its style sheet from these values.

export const COLORS = {
  text: '1F2328',
  secondary: '59626C',
  accent: '9A5B00',
  primary: 'FFAC32',
  rule: 'D9DCE0',
};

const HAIRLINE = { widthPt: 0.75, color: COLORS.rule };

function defineStyle(sizePt, lineHeightPt, spaceBeforePt, properties) {
  return { sizePt, lineHeightPt, spaceBeforePt, color: COLORS.text, ...properties };
}

/**
 * Paragraph styles, by Word style ID. They have no space after, because CSS collapses adjacent
 * margins and word processors differ on whether they do.
 */
export const PARAGRAPH_STYLES = {
  Title: defineStyle(22, 27, 0, {
    isBold: true,
    rule: { side: 'bottom', widthPt: 2.25, color: COLORS.primary, gapPt: 10 },
  }),
  Heading1: defineStyle(16, 20, 26, { isBold: true, headingLevel: 1 }),
  Heading2: defineStyle(13, 17, 22, { isBold: true, color: COLORS.accent, headingLevel: 2 }),
  Heading3: defineStyle(11, 15, 18, {
    isBold: true,
    headingLevel: 3,
    rule: { side: 'top', ...HAIRLINE, gapPt: 8 },
  }),
  BodyText: defineStyle(10, 14.25, 6),
  ListBullet: defineStyle(10, 14.25, 4, { bulletIndentPt: 14 }),
  Event: defineStyle(8.5, 14.25, 10, { color: COLORS.secondary }),
  Details: defineStyle(8.5, 12, 1, { color: COLORS.secondary }),
  Caption: defineStyle(8.5, 11.25, 4, { color: COLORS.secondary }),
  FieldLabel: defineStyle(9, 13.5, 0, { color: COLORS.secondary }),
  FieldValue: defineStyle(9, 13.5, 0, { isBold: true }),
  TableText: defineStyle(9, 13.5, 0),
  Header: defineStyle(8, 12, 0, { color: COLORS.secondary }),
  Footer: defineStyle(8, 12, 0, { color: COLORS.secondary }),
};

/** Character styles, by Word style ID. */
export const RUN_STYLES = {
  Hyperlink: { color: COLORS.accent },
  PhotoId: { color: COLORS.accent, isBold: true },
  EventLabel: { color: COLORS.text, isBold: true, sizePt: 10 },
};

/** Styles of table rows. `rule` is drawn below the row. */
export const ROW_STYLES = {
  PhotoRows: { paddingTopPt: 10, paddingBottomPt: 0 },
  RuledRows: { paddingTopPt: 4, paddingBottomPt: 3, rule: { side: 'bottom', ...HAIRLINE } },
};

export const MISSING_PHOTO_BORDER = HAIRLINE;

/** The space between the cells of a row. Text extractors merge captions that are much closer. */
export const CELL_GAP_PT = 16;

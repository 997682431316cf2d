import {
  CELL_GAP_PT,
  PARAGRAPH_STYLES,
  MISSING_PHOTO_BORDER,
  ROW_STYLES,
  RUN_STYLES,
} from '../layout/styles';

const RESERVED_LINES_HEIGHT_PT = 3 * PARAGRAPH_STYLES.BodyText.lineHeightPt;

/**
 * Returns CSS that both Chromium and WebKit print.
 *
 * WebKit ignores `break-after: avoid`, so `.keep` wraps a heading together with what follows it.
 * Before a long paragraph, `.reserve` instead claims the height of that paragraph's first lines.
 * WebKit scales a page to the width of its content, so the width of `body` fixes the scale at 100%.
 * Ligatures are off because text extractors return them as single characters.
 */
export function renderStyleSheet({ contentWidthPt }) {
  return [
    `html { -webkit-text-size-adjust: none; -webkit-print-color-adjust: exact; text-rendering: geometricPrecision; }
body { margin: 0; width: ${contentWidthPt}pt; font-family: "Helvetica Neue", Roboto, Arial, sans-serif; }
h1, h2, h3, p { margin: 0; white-space: pre-wrap; overflow-wrap: break-word; font-variant-ligatures: no-common-ligatures; }
aside { page-break-after: always; }
a { display: inline-block; }
img { display: block; }
.overlay { width: 0; min-width: 100%; height: 12pt; margin-bottom: -12pt; }
.end { width: 3pt; height: 3pt; margin-top: -3pt; }
.nowrap { white-space: nowrap; }
.keep, .row { page-break-inside: avoid; break-inside: avoid; }
.reserve { padding-bottom: ${RESERVED_LINES_HEIGHT_PT}pt; margin-bottom: -${RESERVED_LINES_HEIGHT_PT}pt; }
.cell { display: table-cell; vertical-align: top; }
.cell + .cell { padding-left: ${CELL_GAP_PT}pt; }
.missingPhoto { box-sizing: border-box; border: ${formatBorder(MISSING_PHOTO_BORDER)}; text-align: center; }`,
    ...renderRules({ ...PARAGRAPH_STYLES, ...RUN_STYLES }, listTextDeclarations),
    ...renderRules(ROW_STYLES, listRowDeclarations),
  ].join('\n');
}

function renderRules(styles, listDeclarations) {
  return Object.entries(styles).map(
    ([className, style]) =>
      `.${className} { ${listDeclarations(style).filter(Boolean).join('; ')}; }`,
  );
}

function listTextDeclarations(style) {
  const { color, sizePt, lineHeightPt, spaceBeforePt, isBold, bulletIndentPt, rule } = style;
  return [
    `color: #${color}`,
    sizePt && `font-size: ${sizePt}pt`,
    lineHeightPt && `line-height: ${lineHeightPt}pt`,
    spaceBeforePt && `margin-top: ${spaceBeforePt}pt`,
    isBold && 'font-weight: bold',
    bulletIndentPt && `display: list-item; margin-inline-start: ${bulletIndentPt}pt`,
    rule && `border-${rule.side}: ${formatBorder(rule)}; padding-${rule.side}: ${rule.gapPt}pt`,
  ];
}

function listRowDeclarations({ paddingTopPt, paddingBottomPt, rule }) {
  return [
    `padding: ${paddingTopPt}pt 0 ${paddingBottomPt}pt`,
    rule && `border-${rule.side}: ${formatBorder(rule)}`,
  ];
}

function formatBorder({ widthPt, color }) {
  return `${widthPt}pt solid #${color}`;
}

import { COLORS, PARAGRAPH_STYLES, ROW_STYLES, RUN_STYLES } from '../layout/styles';

const RESERVED_LINES_HEIGHT_PT = 3 * PARAGRAPH_STYLES.BodyText.lineHeightPt;
const PAGE_NUMBER_WIDTH_PT = 80;
const LABEL_DECLARATIONS =
  'display: inline-block; box-sizing: border-box; max-width: 100%; padding: 0 4pt; border-radius: 2pt; line-height: 12pt';

/**
 * Returns CSS that both Chromium and WebKit print.
 *
 * WebKit ignores `break-after: avoid`, so `.keep` wraps a heading together with what follows it.
 * Before a long paragraph, `.reserve` instead claims the height of that paragraph's first lines.
 * WebKit scales a page to the width of its content, so the width of `body` fixes the scale at 100%.
 * `.overlay` covers the next line and takes no space. It is not positioned, because engines draw
 * positioned elements last, which would change the order of extracted text.
 * Ligatures are off because text extractors return them as single characters.
 */
export function renderStyleSheet({ contentWidthPt }) {
  return [
    `html { -webkit-text-size-adjust: none; -webkit-print-color-adjust: exact; text-rendering: geometricPrecision; }
body { margin: 0; width: ${contentWidthPt}pt; font-family: "Helvetica Neue", Roboto, Arial, sans-serif; }
h1, h2, h3, p { margin: 0; white-space: pre-wrap; overflow-wrap: break-word; font-variant-ligatures: no-common-ligatures; }
aside { height: 50pt; page-break-after: always; }
a { display: inline-block; }
img { display: block; }
.overlay { width: 0; min-width: 100%; height: 12pt; margin-bottom: -12pt; }
.end { width: 3pt; height: 3pt; margin-top: -3pt; }
.nowrap { white-space: nowrap; }
.keep, .row, h3 { page-break-inside: avoid; break-inside: avoid; }
.reserve { padding-bottom: ${RESERVED_LINES_HEIGHT_PT}pt; margin-bottom: -${RESERVED_LINES_HEIGHT_PT}pt; }
.cell { display: table-cell; vertical-align: top; }
.frame { display: flex; align-items: center; justify-content: center; background: #${COLORS.fill}; }
.center { text-align: center; }
.right { text-align: right; }
.Footer { padding-right: ${PAGE_NUMBER_WIDTH_PT}pt; }`,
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
  const { color, sizePt, lineHeightPt, spaceBeforePt, isBold, bulletIndentPt, rule, fillColor } =
    style;
  return [
    `color: #${color}`,
    sizePt && `font-size: ${sizePt}pt`,
    lineHeightPt && `line-height: ${lineHeightPt}pt`,
    spaceBeforePt && `margin-top: ${spaceBeforePt}pt`,
    isBold && 'font-weight: bold',
    fillColor && `background: #${fillColor}; ${LABEL_DECLARATIONS}`,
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

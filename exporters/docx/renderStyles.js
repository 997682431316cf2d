import { COLORS, PARAGRAPH_STYLES, ROW_STYLES, RUN_STYLES } from '../layout/styles';
import {
  convertToTwips,
  joinXml,
  renderBorder,
  renderLength,
  renderShading,
  renderXmlPart,
} from './xml';

// Windows, macOS and iOS have this font, and other systems substitute one with the same metrics.
const FONT_NAME = 'Arial';

// Word recognizes a built-in style by its name, not by its ID.
const BUILT_IN_STYLE_NAMES = {
  Title: 'Title',
  Heading1: 'heading 1',
  Heading2: 'heading 2',
  Heading3: 'heading 3',
  BodyText: 'Body Text',
  ListBullet: 'List Bullet',
  Caption: 'caption',
  Header: 'header',
  Footer: 'footer',
  Hyperlink: 'Hyperlink',
};

const BULLET_NUMBERING_ID = 1;

export function renderStyles() {
  const fonts = `<w:rFonts w:ascii="${FONT_NAME}" w:hAnsi="${FONT_NAME}" w:cs="${FONT_NAME}"/>`;
  const defaultFormat = renderRunFormat({
    sizePt: PARAGRAPH_STYLES.BodyText.sizePt,
    color: COLORS.text,
  });
  return renderXmlPart(
    'w:styles',
    joinXml([
      `<w:docDefaults><w:rPrDefault><w:rPr>${fonts}${defaultFormat}</w:rPr></w:rPrDefault>`,
      '<w:pPrDefault><w:pPr><w:widowControl/></w:pPr></w:pPrDefault></w:docDefaults>',
      '<w:style w:type="paragraph" w:default="1" w:styleId="Normal">',
      '<w:name w:val="Normal"/><w:qFormat/></w:style>',
      ...Object.entries(PARAGRAPH_STYLES).map(([id, style]) => renderParagraphStyle(id, style)),
      ...Object.entries(RUN_STYLES).map(([id, style]) =>
        renderStyle('character', id, `<w:rPr>${renderRunFormat(style)}</w:rPr>`),
      ),
      '<w:style w:type="table" w:default="1" w:styleId="TableNormal">',
      '<w:name w:val="Normal Table"/></w:style>',
      ...Object.entries(ROW_STYLES).map(([id, style]) => renderTableStyle(id, style)),
    ]),
  );
}

export function renderNumbering() {
  const indent = convertToTwips(PARAGRAPH_STYLES.ListBullet.bulletIndentPt);
  return renderXmlPart(
    'w:numbering',
    joinXml([
      '<w:abstractNum w:abstractNumId="0"><w:lvl w:ilvl="0"><w:start w:val="1"/>',
      '<w:numFmt w:val="bullet"/><w:pStyle w:val="ListBullet"/><w:lvlText w:val="•"/>',
      `<w:pPr><w:ind w:left="${indent}" w:hanging="${indent}"/></w:pPr></w:lvl></w:abstractNum>`,
      `<w:num w:numId="${BULLET_NUMBERING_ID}"><w:abstractNumId w:val="0"/></w:num>`,
    ]),
  );
}

function renderStyle(type, id, content) {
  const builtInName = BUILT_IN_STYLE_NAMES[id];
  const name = builtInName ?? id.replace(/\B[A-Z]/g, ' $&');
  const attributes = `w:type="${type}"${builtInName ? '' : ' w:customStyle="1"'} w:styleId="${id}"`;
  return `<w:style ${attributes}><w:name w:val="${name}"/>${content}</w:style>`;
}

function renderParagraphStyle(id, style) {
  const { headingLevel, bulletIndentPt, rule } = style;
  const [before, line] = [style.spaceBeforePt, style.lineHeightPt].map(convertToTwips);
  const content = joinXml([
    '<w:basedOn w:val="Normal"/>',
    headingLevel && '<w:next w:val="BodyText"/>',
    '<w:qFormat/><w:pPr>',
    headingLevel && '<w:keepNext/><w:keepLines/>',
    bulletIndentPt && `<w:numPr><w:numId w:val="${BULLET_NUMBERING_ID}"/></w:numPr>`,
    rule && `<w:pBdr>${renderBorder(rule)}</w:pBdr>`,
    `<w:spacing w:before="${before}" w:after="0" w:line="${line}" w:lineRule="atLeast"/>`,
    headingLevel && `<w:outlineLvl w:val="${headingLevel - 1}"/>`,
    `</w:pPr><w:rPr>${renderRunFormat(style)}</w:rPr>`,
  ]);
  return renderStyle('paragraph', id, content);
}

function renderTableStyle(id, { paddingTopPt, paddingBottomPt, rule }) {
  const content = joinXml([
    '<w:basedOn w:val="TableNormal"/><w:tblPr>',
    rule &&
      `<w:tblBorders>${renderBorder(rule)}${renderBorder({ ...rule, side: 'insideH' })}</w:tblBorders>`,
    '<w:tblCellMar>',
    renderLength('top', paddingTopPt),
    renderLength('left', 0),
    renderLength('bottom', paddingBottomPt),
    renderLength('right', 0),
    '</w:tblCellMar></w:tblPr>',
  ]);
  return renderStyle('table', id, content);
}

// Sizes are in half points. The `Cs` elements format complex scripts, such as Arabic.
function renderRunFormat({ isBold, color, sizePt, fillColor }) {
  return joinXml([
    isBold && '<w:b/><w:bCs/>',
    `<w:color w:val="${color}"/>`,
    sizePt && `<w:sz w:val="${sizePt * 2}"/><w:szCs w:val="${sizePt * 2}"/>`,
    // A border in the fill color pads the text.
    fillColor && renderBorder({ side: 'bdr', widthPt: 1.5, color: fillColor }),
    fillColor && renderShading(fillColor),
  ]);
}
